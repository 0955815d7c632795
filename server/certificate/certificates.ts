import { randomBytes } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import {
  areItemsDone,
  formatSerial,
  SERIAL_BYTE_COUNT,
  type CertificateRequest,
} from '../../core/api/certificate';
import type { Certificate } from '../../core/records';
import { getProgressKey } from '../../core/sync/syncRecord';
import { lockAccount } from '../account/accounts';
import { getOnlyRow, runTransaction, type Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';
import { readRecords } from '../sync/records';
import { findCourseItemIds } from './courseVersions';

interface CertificateRow {
  id: string;
  serial: string;
  printed_name: string;
  issued_at: Date;
  content_version: number;
}

const CERTIFICATE_COLUMNS = 'id, serial, printed_name, issued_at, content_version';

function convertRow(row: CertificateRow): Certificate {
  return {
    id: row.id,
    serial: row.serial,
    printedName: row.printed_name,
    issuedAt: row.issued_at.toISOString(),
    contentVersion: row.content_version,
  };
}

export async function findCertificate(
  database: Queryable,
  accountId: string,
): Promise<Certificate | null> {
  const { rows } = await database.query<CertificateRow>(
    `SELECT ${CERTIFICATE_COLUMNS} FROM certificates WHERE account_id = $1`,
    [accountId],
  );
  return rows[0] ? convertRow(rows[0]) : null;
}

async function assertCourseComplete(
  client: PoolClient,
  accountId: string,
  contentVersion: number,
): Promise<void> {
  const itemIds = await findCourseItemIds(client, contentVersion);
  if (!itemIds) throw new ApiError('unknown_content_version');
  const records = await readRecords(client, accountId, itemIds.map(getProgressKey));
  if (!areItemsDone(records, itemIds)) throw new ApiError('course_incomplete');
}

/** A reissue changes only the name, and stays possible after the course has grown. */
export function issueCertificate(
  pool: Pool,
  accountId: string,
  { printedName, contentVersion }: CertificateRequest,
): Promise<Certificate> {
  return runTransaction(pool, async client => {
    await lockAccount(client, accountId);
    const renamed = await client.query<CertificateRow>(
      `UPDATE certificates SET printed_name = $2 WHERE account_id = $1
       RETURNING ${CERTIFICATE_COLUMNS}`,
      [accountId, printedName],
    );
    if (renamed.rows[0]) return convertRow(renamed.rows[0]);

    await assertCourseComplete(client, accountId, contentVersion);
    const inserted = await client.query<CertificateRow>(
      `INSERT INTO certificates (account_id, serial, printed_name, content_version)
       VALUES ($1, $2, $3, $4) RETURNING ${CERTIFICATE_COLUMNS}`,
      [accountId, formatSerial(randomBytes(SERIAL_BYTE_COUNT)), printedName, contentVersion],
    );
    return convertRow(getOnlyRow(inserted.rows));
  });
}
