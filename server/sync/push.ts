import type { Pool, PoolClient } from 'pg';
import type { PushReply } from '../../core/api/sync';
import {
  parsePushedRecords,
  planPush,
  type ParsedRecord,
  type PushPlan,
  type Usage,
} from '../../core/sync/planPush';
import { getRecordKey } from '../../core/sync/syncRecord';
import { lockAccount } from '../account/accounts';
import { runTransaction } from '../database/pool';
import { readRecords } from './records';

/**
 * A conflict copy's key is known only after merging, and the copy may be stored already. So the
 * push is planned again until every key that it needs has been read; without a conflict, once.
 */
async function loadPushPlan(
  client: PoolClient,
  accountId: string,
  usage: Usage,
  pushed: ParsedRecord[],
): Promise<PushPlan> {
  const keys = new Set(
    pushed.flatMap(parsed => (parsed.success ? getRecordKey(parsed.output) : [])),
  );
  for (;;) {
    const plan = planPush(await readRecords(client, accountId, [...keys]), usage, pushed);
    const unreadKeys = [...plan.consultedKeys].filter(key => !keys.has(key));
    if (unreadKeys.length === 0) return plan;
    unreadKeys.forEach(key => keys.add(key));
  }
}

/** Gives each changed record the next version after `version`. */
async function writePushPlan(
  client: PoolClient,
  accountId: string,
  version: number,
  { changed, usage }: PushPlan,
): Promise<void> {
  await client.query(
    `INSERT INTO records (account_id, key, version, record)
     SELECT $1, key, $2 + ordinality, record
     FROM unnest($3::text[], $4::json[]) WITH ORDINALITY AS changed (key, record, ordinality)
     ON CONFLICT (account_id, key)
     DO UPDATE SET version = excluded.version, record = excluded.record`,
    [accountId, version, [...changed.keys()], [...changed.values()]],
  );
  await client.query(
    'UPDATE accounts SET version = $2, record_count = $3, snippet_count = $4 WHERE id = $1',
    [accountId, version + changed.size, usage.recordCount, usage.snippetCount],
  );
}

/** The account's lock makes versions commit in order, so a pull can never skip one. */
export function pushRecords(pool: Pool, accountId: string, records: unknown[]): Promise<PushReply> {
  const pushed = parsePushedRecords(records);
  return runTransaction(pool, async client => {
    const { version, usage } = await lockAccount(client, accountId);
    const plan = await loadPushPlan(client, accountId, usage, pushed);
    if (plan.changed.size > 0) await writePushPlan(client, accountId, version, plan);
    return { refused: plan.refused };
  });
}
