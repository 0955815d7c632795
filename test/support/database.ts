import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface TestDatabase {
  url: string;
  /** Runs `sql` on a connection of its own and returns the rows. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

async function runQuery<Row extends QueryResultRow>(url: string, sql: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(
      `PostgreSQL is required at ${client.host}:${client.port}; start it or set DATABASE_URL (${reason}).`,
    );
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty, uniquely named database on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `trunkline_test_${randomBytes(8).toString('hex')}`;
  await runQuery(SERVER_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    query: (sql, values) => runQuery(url.href, sql, values),
    async drop() {
      await runQuery(SERVER_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
