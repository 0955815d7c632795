import type { PoolClient } from 'pg';
import type { Account } from '../../core/records';
import type { Usage } from '../../core/sync/planPush';
import { getOnlyRow } from '../database/pool';
import { ApiError } from '../http/apiError';
import { resetRateLimit } from '../rateLimits/counters';
import { getMailsPerAddressLimit } from '../rateLimits/limits';
import type { Settings } from '../settings';

/** The account cannot be deleted until the transaction of `client` ends. */
export async function findAccount(client: PoolClient, email: string): Promise<Account | undefined> {
  const { rows } = await client.query<Account>(
    'SELECT id, email FROM accounts WHERE email = $1 FOR KEY SHARE',
    [email],
  );
  return rows[0];
}

export async function findOrCreateAccount(client: PoolClient, email: string): Promise<Account> {
  // DO NOTHING would return no row for an existing account.
  const { rows } = await client.query<Account>(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email],
  );
  return getOnlyRow(rows);
}

/**
 * Serialises writes to the account until the transaction of `client` ends. Throws `unauthorized`
 * if the account was deleted after the request was authenticated.
 */
export async function lockAccount(
  client: PoolClient,
  accountId: string,
): Promise<{ version: number; usage: Usage }> {
  const { rows } = await client.query<{
    version: string;
    record_count: number;
    snippet_count: number;
  }>('SELECT version, record_count, snippet_count FROM accounts WHERE id = $1 FOR UPDATE', [
    accountId,
  ]);
  const [row] = rows;
  if (!row) throw new ApiError('unauthorized');
  return {
    version: Number(row.version),
    usage: { recordCount: row.record_count, snippetCount: row.snippet_count },
  };
}

/**
 * Deletes the account of `email` in the transaction of `client`, and returns whether one existed.
 * Tokens, records and the certificate are deleted by cascade.
 */
export async function deleteAccount(
  client: PoolClient,
  settings: Settings,
  email: string,
): Promise<boolean> {
  // Challenges before the account: sign-in locks in this order, so the two cannot deadlock.
  await client.query('DELETE FROM challenges WHERE email = $1', [email]);
  const { rowCount } = await client.query('DELETE FROM accounts WHERE email = $1', [email]);
  await resetRateLimit(client, getMailsPerAddressLimit(settings, email));
  return rowCount === 1;
}
