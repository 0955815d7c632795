import { readCourseOutline } from '../../server/certificate/courseVersions';
import { createServer } from '../../server/createServer';
import type { App } from '../../server/http/app';
import { parseSettings } from '../../server/settings';
import { createDevEnvironment } from './devEnvironment';
import { startSmtpInbox } from './smtpInbox';

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

interface DevServerOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
}

/**
 * Starts the real server on loopback with a local SMTP inbox, and adds `GET /dev/mail`, which
 * returns `[{to, code}]`, newest first.
 */
export async function startDevServer({
  databaseUrl,
  port = 0,
}: DevServerOptions): Promise<DevServer> {
  const inbox = await startSmtpInbox();
  let app: App | undefined;

  async function close(): Promise<void> {
    await app?.close();
    await inbox.close();
  }

  try {
    const settings = parseSettings(createDevEnvironment(databaseUrl, inbox.url));
    app = await createServer({ settings, course: readCourseOutline() });
    app.get('/dev/mail', () => inbox.mails.map(({ to, code }) => ({ to, code })));
    return { url: await app.listen({ host: '127.0.0.1', port }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
