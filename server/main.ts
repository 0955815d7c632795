import { existsSync } from 'node:fs';
import closeWithGrace from 'close-with-grace';
import { readCourseOutline } from './certificate/courseVersions';
import { createServer } from './createServer';
import { parseSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const settings = parseSettings(process.env);
  const app = await createServer({ settings, course: readCourseOutline() });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Closing after an unhandled error');
    else app.log.info({ signal }, 'Closing');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

runServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
