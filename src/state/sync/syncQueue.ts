import isEqual from 'fast-deep-equal';
import type { PullReply, PushReply } from '../../../core/api/sync';
import type { Certificate } from '../../../core/records';
import { mergeRecords } from '../../../core/sync/mergeRecords';
import { getRecordKey, isTombstone, type SyncRecord } from '../../../core/sync/syncRecord';
import { course } from '../../services/course';
import { saveLocalFields, useLearnerStore, type SyncQueue } from '../learnerStore';
import { findLocalRecord, listLocalRecords, markUnsent, storeRecords } from '../localRecords';
import { saveCertificate, updateOpenUnitCount } from '../profileActions';

export interface QueueCounts {
  unsentCount: number;
  refusedCount: number;
}

/** Without a stored queue nothing is known to be on the server, so every record is unsent. */
export function getSyncQueue(): SyncQueue {
  const { syncQueue } = useLearnerStore.getState();
  if (syncQueue) return syncQueue;
  const entries = listLocalRecords().map(record => [getRecordKey(record), 'unsent'] as const);
  return { cursor: 0, marks: Object.fromEntries(entries) };
}

export function countChanges(
  queue: SyncQueue | null,
  hasUnsentCertificateName: boolean,
): QueueCounts {
  const marks = Object.values(queue?.marks ?? {});
  if (hasUnsentCertificateName) marks.push('unsent');
  const unsentCount = marks.filter(mark => mark === 'unsent').length;
  return { unsentCount, refusedCount: marks.length - unsentCount };
}

export function getQueueCounts(): QueueCounts {
  return countChanges(getSyncQueue(), useLearnerStore.getState().hasUnsentCertificateName);
}

/** Tombstones come first: they make room for new snippets in a full account. */
export function listUnsentRecords(): SyncRecord[] {
  const { marks } = getSyncQueue();
  const records = listLocalRecords().filter(record => marks[getRecordKey(record)] === 'unsent');
  return [...records.filter(isTombstone), ...records.filter(record => !isTombstone(record))];
}

export function requeueRefusedRecords(): void {
  const marks = useLearnerStore.getState().syncQueue?.marks ?? {};
  markUnsent(Object.keys(marks).filter(key => marks[key] !== 'unsent'));
}

/** Makes the next pull start from the beginning. */
export function resetCursor(): void {
  const { syncQueue } = useLearnerStore.getState();
  if (syncQueue) saveLocalFields({ syncQueue: { ...syncQueue, cursor: 0 } });
}

/** Drops the marks of records that a content update removed or that were unreadable. */
export function removeOrphanedMarks(): void {
  const queue = getSyncQueue();
  const recordKeys = new Set(listLocalRecords().map(getRecordKey));
  const entries = Object.entries(queue.marks);
  if (entries.every(([key]) => recordKeys.has(key))) return;
  const marks = Object.fromEntries(entries.filter(([key]) => recordKeys.has(key)));
  saveLocalFields({ syncQueue: { ...queue, marks } });
}

export function applyPushReply(batch: SyncRecord[], reply: PushReply): void {
  const queue = getSyncQueue();
  const marks = { ...queue.marks };
  const reasonsByIndex = new Map(reply.refused.map(({ index, reason }) => [index, reason]));
  batch.forEach((record, index) => {
    // Records are immutable, so a different object means an edit made during the push.
    if (findLocalRecord(record)?.value !== record.value) return;
    const reason = reasonsByIndex.get(index);
    if (reason) marks[getRecordKey(record)] = reason;
    else delete marks[getRecordKey(record)];
  });
  saveLocalFields({ syncQueue: { ...queue, marks } });
}

function applyPulledCertificate(pulled: Certificate): void {
  const { certificate, hasUnsentCertificateName } = useLearnerStore.getState();
  if (!hasUnsentCertificateName && !isEqual(pulled, certificate)) saveCertificate(pulled);
}

/** Runs in one tick, so the records, marks and cursor are stored in one atomic write. */
export function applyPullReply({ records, cursor, certificate }: PullReply): void {
  const queue = getSyncQueue();
  if (cursor !== queue.cursor) saveLocalFields({ syncQueue: { ...queue, cursor } });

  const knownRecords = records.filter(
    record => record.kind !== 'progress' || course.findItem(record.value.itemId),
  );
  const { changed, copyKeys } = mergeRecords(findLocalRecord, knownRecords);
  storeRecords(changed);
  markUnsent(copyKeys);
  // A deletion elsewhere makes room, and a merge may have changed a refused record itself.
  if (changed.some(record => isTombstone(record) || getRecordKey(record) in queue.marks)) {
    requeueRefusedRecords();
  }
  updateOpenUnitCount();
  if (certificate) applyPulledCertificate(certificate);
}
