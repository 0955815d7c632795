import { createDevEnvironment } from '../../dev/server/devEnvironment';
import { startSmtpInbox } from '../../dev/server/smtpInbox';
import { createServer } from '../../server/createServer';
import { parseSettings } from '../../server/settings';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { createBackendClient, TEST_COURSE } from './backendClient';
import type { TestDatabase } from './database';

/** Starts one instance of the real server on loopback, with its own pool and SMTP inbox. */
export async function startTestServer(
  database: TestDatabase,
  { environment = {}, course = TEST_COURSE, smtpOptions = {} } = {},
) {
  const inbox = await startSmtpInbox(smtpOptions);
  const logLines: string[] = [];
  const app = await createServer({
    settings: parseSettings({
      ...createDevEnvironment(database.url, inbox.url),
      LOG_LEVEL: 'info',
      ...environment,
    }),
    course,
    logStream: { write: line => logLines.push(line) },
  }).catch(async error => {
    await inbox.close();
    throw error;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...createBackendClient(createHttpBackend(url), inbox.mails),
    app,
    url,
    inbox,
    logLines,
    async close() {
      await app.close();
      await inbox.close();
    },
  };
}
