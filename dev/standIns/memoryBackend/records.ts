import { v4 as createUuid } from 'uuid';
import {
  areItemsDone,
  formatSerial,
  SERIAL_BYTE_COUNT,
  type CertificateRequest,
  type CourseOutline,
} from '../../../core/api/certificate';
import {
  MAX_PULL_RECORD_COUNT,
  MAX_PUSH_BYTES,
  TARGET_BATCH_BYTES,
} from '../../../core/api/limits';
import type { PullReply, PushReply } from '../../../core/api/sync';
import type { Certificate } from '../../../core/records';
import { parsePushedRecords, planPush } from '../../../core/sync/planPush';
import type { SyncRecord } from '../../../core/sync/syncRecord';
import { BackendError } from '../../../src/services/backend/backendError';
import type { StoredAccount } from './database';

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function readRecords(account: StoredAccount): Map<string, SyncRecord> {
  return new Map(Object.entries(account.rows).map(([key, row]) => [key, row.record]));
}

export function pushRecords(account: StoredAccount, records: unknown[]): PushReply {
  if (countJsonBytes({ records }) > MAX_PUSH_BYTES) throw new BackendError('payload_too_large');
  const plan = planPush(readRecords(account), account.usage, parsePushedRecords(records));
  for (const [key, record] of plan.changed) {
    account.version += 1;
    account.rows[key] = { version: account.version, record };
  }
  account.usage = plan.usage;
  return { refused: plan.refused };
}

export function pullRecords(account: StoredAccount, since: number): PullReply {
  const candidates = Object.values(account.rows)
    .filter(row => row.version > since)
    .sort((first, second) => first.version - second.version)
    .slice(0, MAX_PULL_RECORD_COUNT);

  const records: SyncRecord[] = [];
  let cursor = since;
  let byteCount = 0;
  for (const row of candidates) {
    if (byteCount >= TARGET_BATCH_BYTES) break;
    records.push(row.record);
    cursor = row.version;
    byteCount += countJsonBytes(row.record);
  }
  return { records, cursor, hasMore: cursor < account.version, certificate: account.certificate };
}

export function issueCertificate(
  account: StoredAccount,
  course: CourseOutline,
  { printedName, contentVersion }: CertificateRequest,
  now: number,
): Certificate {
  if (account.certificate) {
    account.certificate.printedName = printedName;
    return account.certificate;
  }
  if (contentVersion !== course.contentVersion) throw new BackendError('unknown_content_version');
  const itemIds = course.units.flatMap(unit => unit.itemIds);
  if (!areItemsDone(readRecords(account), itemIds)) throw new BackendError('course_incomplete');

  account.certificate = {
    id: createUuid(),
    serial: formatSerial(crypto.getRandomValues(new Uint8Array(SERIAL_BYTE_COUNT))),
    printedName,
    issuedAt: new Date(now).toISOString(),
    contentVersion,
  };
  return account.certificate;
}
