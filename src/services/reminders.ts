export interface Reminders {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder. `time` is local, as `HH:mm`. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
}
