/** The subset of AsyncStorage that the app uses. Every method rejects on failure. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
