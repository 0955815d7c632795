import type { Pool } from 'pg';
import { MAX_PULL_RECORD_COUNT, TARGET_BATCH_BYTES } from '../../core/api/limits';
import type { PullReply } from '../../core/api/sync';
import type { SyncRecord } from '../../core/sync/syncRecord';
import { findCertificate } from '../certificate/certificates';

/** A page ends at MAX_PULL_RECORD_COUNT records, or with the one that passes TARGET_BATCH_BYTES. */
export async function pullRecords(
  pool: Pool,
  accountId: string,
  since: number,
): Promise<PullReply> {
  const { rows } = await pool.query<{ record: SyncRecord; version: string; has_next: boolean }>(
    `WITH candidates AS (
       SELECT record, version, byte_count FROM records
       WHERE account_id = $1 AND version > $2
       ORDER BY version LIMIT $3
     ), offsets AS (
       SELECT record, version, sum(byte_count) OVER (ORDER BY version) - byte_count AS byte_offset
       FROM candidates
     )
     SELECT record, version, version < (SELECT version FROM accounts WHERE id = $1) AS has_next
     FROM offsets WHERE byte_offset < $4 ORDER BY version`,
    [accountId, since, MAX_PULL_RECORD_COUNT, TARGET_BATCH_BYTES],
  );
  const lastRow = rows.at(-1);
  return {
    records: rows.map(row => row.record),
    cursor: lastRow ? Number(lastRow.version) : since,
    hasMore: lastRow?.has_next ?? false,
    certificate: await findCertificate(pool, accountId),
  };
}
