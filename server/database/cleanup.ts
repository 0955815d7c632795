import type { Pool } from 'pg';
import type { App } from '../http/app';

const CLEANUP_INTERVAL_MS = 5 * 60 * 1000;

async function deleteExpiredRows(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM challenges WHERE expires_at <= now()');
  await pool.query('DELETE FROM tokens WHERE expires_at <= now()');
  await pool.query('DELETE FROM rate_limits WHERE expires_at <= now()');
}

/** Deletes expired codes, tokens and rate counters now, and then at intervals until `app` closes. */
export async function scheduleCleanup(app: App, pool: Pool): Promise<void> {
  await deleteExpiredRows(pool);
  const timer = setInterval(() => {
    deleteExpiredRows(pool).catch((error: unknown) =>
      app.log.warn({ err: error }, 'Cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', (_app, done) => {
    clearInterval(timer);
    done();
  });
}
