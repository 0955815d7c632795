import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS } from './pool';

/**
 * Applies pending migrations under an advisory lock, so instances can start together. It uses its
 * own connection, because the pool's statement timeout would cancel a long migration.
 */
export async function migrateDatabase(databaseUrl: string, log: FastifyBaseLogger): Promise<void> {
  // node-pg-migrate is an ES module, and the server runs as CommonJS.
  const { runner } = await import('node-pg-migrate');
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`);
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: {
        info: message => log.info(message),
        warn: message => log.warn(message),
        error: message => log.error(message),
      },
    });
  } finally {
    await client.end();
  }
}
