import isEqual from 'fast-deep-equal';
import { mergeProfile } from './mergeProfile';
import { mergeProgress } from './mergeProgress';
import { mergeSnippet } from './mergeSnippet';
import { getRecordKey, type SyncRecord } from './syncRecord';

/** Returns the stored record that has the same key as `incoming`, tombstones included. */
export type FindStoredRecord = (incoming: SyncRecord) => SyncRecord | undefined;

export interface MergeResult {
  /** The records to store, conflict copies included: one per key, and none that is unchanged. */
  changed: SyncRecord[];
  /** The keys of the conflict copies in `changed`. A client must mark them as unsent. */
  copyKeys: string[];
}

function mergePair(
  stored: SyncRecord,
  incoming: SyncRecord,
): { merged: SyncRecord; copy?: SyncRecord } {
  if (stored.kind === 'profile' && incoming.kind === 'profile') {
    return { merged: { kind: 'profile', value: mergeProfile(stored.value, incoming.value) } };
  }
  if (stored.kind === 'progress' && incoming.kind === 'progress') {
    return { merged: { kind: 'progress', value: mergeProgress(stored.value, incoming.value) } };
  }
  if (stored.kind === 'snippet' && incoming.kind === 'snippet') {
    const { merged, copy } = mergeSnippet(stored.value, incoming.value);
    return {
      merged: { kind: 'snippet', value: merged },
      copy: copy ? { kind: 'snippet', value: copy } : undefined,
    };
  }
  throw new Error(`Cannot merge a ${incoming.kind} record into a ${stored.kind} record.`);
}

/** Merges `incoming` into the stored records. Idempotent, and shared by the app and the server. */
export function mergeRecords(findStored: FindStoredRecord, incoming: SyncRecord[]): MergeResult {
  const changed = new Map<string, SyncRecord>();
  const copyKeys = new Set<string>();

  function mergeRecord(record: SyncRecord): void {
    const key = getRecordKey(record);
    const stored = changed.get(key) ?? findStored(record);
    // Merging a new record with itself sorts its study dates and versions.
    const { merged, copy } = mergePair(stored ?? record, record);
    if (!isEqual(merged, stored)) changed.set(key, merged);
    if (copy) {
      copyKeys.add(getRecordKey(copy));
      mergeRecord(copy);
    }
  }

  incoming.forEach(mergeRecord);
  return {
    changed: [...changed.values()],
    copyKeys: [...copyKeys].filter(key => changed.has(key)),
  };
}
