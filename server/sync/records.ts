import type { SyncRecord } from '../../core/sync/syncRecord';
import type { Queryable } from '../database/pool';

/** Returns those of the account's records that have one of `keys`, by key. */
export async function readRecords(
  database: Queryable,
  accountId: string,
  keys: string[],
): Promise<Map<string, SyncRecord>> {
  const { rows } = await database.query<{ key: string; record: SyncRecord }>(
    'SELECT key, record FROM records WHERE account_id = $1 AND key = ANY($2)',
    [accountId, keys],
  );
  return new Map(rows.map(row => [row.key, row.record]));
}
