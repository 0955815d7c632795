import { MAX_PUSH_RECORD_COUNT, TARGET_BATCH_BYTES } from '../api/limits';
import type { SyncRecord } from './syncRecord';

/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Returns the leading records of `unsent` that fit in one push: at least one, unless it is empty. */
export function takePushBatch(unsent: SyncRecord[]): SyncRecord[] {
  const batch: SyncRecord[] = [];
  let byteCount = 0;
  for (const record of unsent.slice(0, MAX_PUSH_RECORD_COUNT)) {
    byteCount += JSON.stringify(record).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > TARGET_BATCH_BYTES && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}
