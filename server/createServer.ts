import type { CourseOutline } from '../core/api/certificate';
import { registerAccountRoutes } from './account/routes';
import { registerAdRoutes } from './ads/routes';
import { registerAuthRoutes } from './auth/routes';
import { recordCourseVersion } from './certificate/courseVersions';
import { registerCertificateRoutes } from './certificate/routes';
import type { ServerContext } from './context';
import { scheduleCleanup } from './database/cleanup';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { registerHealthRoutes } from './health/routes';
import { createApp, type App } from './http/app';
import type { LogStream } from './http/logging';
import { createSmtpMailer } from './mail/smtpMailer';
import { registerPageRoutes } from './pages/routes';
import type { Settings } from './settings';
import { registerSyncRoutes } from './sync/routes';

interface ServerOptions {
  settings: Settings;
  course: CourseOutline;
  /** Defaults to stdout. */
  logStream?: LogStream;
}

async function registerRoutes(app: App, context: ServerContext): Promise<void> {
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerSyncRoutes(app, context);
  registerCertificateRoutes(app, context);
  registerAccountRoutes(app, context);
  await registerAdRoutes(app, context);
  await registerPageRoutes(app, context);
}

/** Migrates the database and returns the app, not yet listening. Closing it closes the pool. */
export async function createServer({ settings, course, logStream }: ServerOptions): Promise<App> {
  const app = await createApp(settings, logStream);
  const pool = createPool(settings.DATABASE_URL, app.log);
  app.addHook('onClose', () => pool.end());
  try {
    await migrateDatabase(settings.DATABASE_URL, app.log);
    await recordCourseVersion(pool, course);
    await scheduleCleanup(app, pool);
    await registerRoutes(app, { settings, pool, mailer: createSmtpMailer(settings) });
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}
