export interface Reminders {
  /** Shows the system's prompt if it still can. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces the daily reminder. `time` is local, as `HH:mm`. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
}
