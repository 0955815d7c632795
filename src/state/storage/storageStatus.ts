import { create } from 'zustand';

interface StorageStatus {
  /** Some changes exist only in memory because the last write failed. */
  hasFailedWrite: boolean;
  /** The last attempt to read drafts and snippets failed. */
  hasFailedRead: boolean;
  /** Rows that could not be parsed since launch and were quarantined. */
  unreadableRowCount: number;
}

export const useStorageStatus = create<StorageStatus>(() => ({
  hasFailedWrite: false,
  hasFailedRead: false,
  unreadableRowCount: 0,
}));

export function dismissUnreadableRows(): void {
  useStorageStatus.setState({ unreadableRowCount: 0 });
}
