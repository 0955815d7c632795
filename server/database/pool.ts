import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 15_000;

/** A pool, or a client inside a transaction. */
export type Queryable = Pool | PoolClient;

export function createPool(databaseUrl: string, log: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'trunkline',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Enforced by the client, for a database host that stops answering.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
    // Releases the row locks of an instance that disappears during a transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. A dropped connection emits one on its client,
  // and the pool repeats it if that client was idle.
  pool.on('connect', client => {
    client.on('error', error => log.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}

/** Resolves only after COMMIT. Rolls back if `run` rejects. */
export async function runTransaction<T>(
  pool: Pool,
  run: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}.`);
  return row;
}
