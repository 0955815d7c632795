import { createHash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { TOKEN_IDLE_DAYS } from '../../core/api/limits';
import type { Account } from '../../core/records';
import type { Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function readBearerToken(request: Pick<FastifyRequest, 'headers'>): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized');
  return token;
}

export async function issueToken(database: Queryable, accountId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.query(
    `INSERT INTO tokens (token_hash, account_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashToken(token), accountId, TOKEN_IDLE_DAYS],
  );
  return token;
}

export async function revokeToken(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM tokens WHERE token_hash = $1', [hashToken(token)]);
}

/**
 * Returns the account of the request's bearer token, or throws `unauthorized`. It extends the
 * token's expiry at most once an hour, so that most requests write nothing.
 */
export async function authenticateRequest(
  database: Queryable,
  request: Pick<FastifyRequest, 'headers'>,
): Promise<Account> {
  const values = [hashToken(readBearerToken(request)), TOKEN_IDLE_DAYS];
  const { rows } = await database.query<Account & { needs_extension: boolean }>(
    `SELECT id, email, expires_at < now() + make_interval(days => $2, hours => -1) AS needs_extension
     FROM tokens JOIN accounts ON accounts.id = tokens.account_id
     WHERE token_hash = $1 AND expires_at > now()`,
    values,
  );
  const [row] = rows;
  if (!row) throw new ApiError('unauthorized');
  if (row.needs_extension) {
    await database.query(
      'UPDATE tokens SET expires_at = now() + make_interval(days => $2) WHERE token_hash = $1',
      values,
    );
  }
  return { id: row.id, email: row.email };
}
