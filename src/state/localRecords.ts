import { getRecordKey, type SyncRecord } from '../../core/sync/syncRecord';
import { saveLocalFields, useLearnerStore } from './learnerStore';
import { getRowStore } from './storage/rowStore';

/** Progress comes before snippets, so that a long first sync sends it first. */
export function listLocalRecords(): SyncRecord[] {
  const { profile, progress, snippets } = useLearnerStore.getState();
  return [
    { kind: 'profile', value: profile },
    ...Object.values(progress).map(value => ({ kind: 'progress' as const, value })),
    ...Object.values(snippets).map(value => ({ kind: 'snippet' as const, value })),
  ];
}

/** Returns the local record that has the same key as `record`. */
export function findLocalRecord(record: SyncRecord): SyncRecord | undefined {
  const { profile, progress, snippets } = useLearnerStore.getState();
  switch (record.kind) {
    case 'profile':
      return { kind: 'profile', value: profile };
    case 'progress': {
      const value = progress[record.value.itemId];
      return value && { kind: 'progress', value };
    }
    case 'snippet': {
      const value = snippets[record.value.id];
      return value && { kind: 'snippet', value };
    }
  }
}

/** Puts `records` in the store and in storage, without queueing them for sync. */
export function storeRecords(records: SyncRecord[]): void {
  let { profile, progress, snippets } = useLearnerStore.getState();
  const progressEntries = [];
  const snippetEntries = [];
  for (const record of records) {
    getRowStore().writeRow(getRecordKey(record), record.value);
    const { kind, value } = record;
    if (kind === 'profile') profile = value;
    else if (kind === 'progress') progressEntries.push([value.itemId, value] as const);
    else snippetEntries.push([value.id, value] as const);
  }
  // An unchanged collection keeps its identity, so that its screens do not render again.
  if (progressEntries.length > 0)
    progress = { ...progress, ...Object.fromEntries(progressEntries) };
  if (snippetEntries.length > 0) snippets = { ...snippets, ...Object.fromEntries(snippetEntries) };
  useLearnerStore.setState({ profile, progress, snippets });
}

export function markUnsent(recordKeys: string[]): void {
  const { syncQueue } = useLearnerStore.getState();
  if (!syncQueue || recordKeys.length === 0) return;
  const marks = { ...syncQueue.marks };
  for (const key of recordKeys) marks[key] = 'unsent';
  saveLocalFields({ syncQueue: { ...syncQueue, marks } });
}

/** Stores the learner's own changes with their unsent marks, in one atomic write. */
export function saveRecords(records: SyncRecord[]): void {
  storeRecords(records);
  markUnsent(records.map(getRecordKey));
}
