import { mergeRecords } from '../../core/sync/mergeRecords';
import { getRecordKey, type SyncRecord } from '../../core/sync/syncRecord';

export type RecordStore = Map<string, SyncRecord>;

export function mergeIntoStore(store: RecordStore, incoming: SyncRecord[]) {
  const result = mergeRecords(record => store.get(getRecordKey(record)), incoming);
  result.changed.forEach(record => store.set(getRecordKey(record), record));
  return result;
}

/** Merges `records` in order, starting from nothing. */
export function mergeAll(records: SyncRecord[]): SyncRecord[] {
  return mergeRecords(() => undefined, records).changed;
}
