import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { startTestServer } from '../support/testServer';

/** Gives the calling test file one database, and helpers that clean up after each test. */
export function setUpDatabase() {
  const database = {} as TestDatabase;
  beforeAll(async () => {
    Object.assign(database, await createTestDatabase());
  });
  afterAll(() => database.drop?.());

  async function startServer(options = {}) {
    const server = await startTestServer(database, options);
    onTestFinished(() => server.close());
    return server;
  }

  /**
   * Blocks writes to `table`, but not `SELECT ... FOR UPDATE`. For `accounts`, this pauses a push
   * after it has inserted its records and before it commits.
   */
  async function pauseWrites(table: string) {
    const client = new Client({ connectionString: database.url });
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
    return { resume: () => client.query('COMMIT') };
  }

  async function waitForBlockedQueries(expectedCount: number) {
    const sql = `SELECT 1 FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => database.query(sql), { timeout: 10_000 }).toHaveLength(expectedCount);
  }

  /** Returns every row of every table as text, by table name. */
  async function readAllTables() {
    const tables = await database.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const rowsByTable: Record<string, string[]> = {};
    for (const { tablename } of tables) {
      const rows = await database.query(
        `SELECT ${tablename}::text AS text FROM ${tablename} ORDER BY 1`,
      );
      rowsByTable[tablename] = rows.map(row => row.text);
    }
    return rowsByTable;
  }

  return { database, startServer, pauseWrites, waitForBlockedQueries, readAllTables };
}

/** Resolves with `ok`, or with the code of the BackendError that `call` rejects with. */
export function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    error => error.code,
  );
}
