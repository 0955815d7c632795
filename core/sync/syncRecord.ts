import * as v from 'valibot';
import { profileSchema, progressSchema, snippetRecordSchema } from '../records';

/** The unit of sync: the whole current state of one record. */
export const syncRecordSchema = v.variant('kind', [
  v.object({ kind: v.literal('profile'), value: profileSchema }),
  v.object({ kind: v.literal('progress'), value: progressSchema }),
  v.object({ kind: v.literal('snippet'), value: snippetRecordSchema }),
]);
export type SyncRecord = v.InferOutput<typeof syncRecordSchema>;

/** Record keys are part of the stored format, on the phone and on the server. */
export const PROGRESS_PREFIX = 'progress:';
export const SNIPPET_PREFIX = 'snippet:';

export function isTombstone(record: SyncRecord): boolean {
  return record.kind === 'snippet' && record.value.isDeleted;
}

export function getProgressKey(itemId: string): string {
  return PROGRESS_PREFIX + itemId;
}

/** Returns `profile`, `progress:<itemId>` or `snippet:<id>`, which is unique within an account. */
export function getRecordKey(record: SyncRecord): string {
  switch (record.kind) {
    case 'profile':
      return 'profile';
    case 'progress':
      return getProgressKey(record.value.itemId);
    case 'snippet':
      return SNIPPET_PREFIX + record.value.id;
  }
}
