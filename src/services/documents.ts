export interface Documents {
  /** Removes every file that the app has written. */
  deleteAll(): Promise<void>;
}
