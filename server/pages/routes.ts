import { readFile } from 'node:fs/promises';
import path from 'node:path';
import formBody from '@fastify/formbody';
import { PRIVACY_POLICY } from '../../core/privacy';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { loadTemplate } from '../templates';
import { registerDeleteAccountRoutes } from './deleteAccountRoutes';
import { sendPage } from './sendPage';

const CONTENT_TYPE_BY_ASSET = {
  'site.css': 'text/css; charset=utf-8',
  'mark.svg': 'image/svg+xml',
};

const renderPrivacy = loadTemplate<typeof PRIVACY_POLICY>(__dirname, 'templates/privacy.html');

/** The pages use relative links only, so they also work behind a proxy's path prefix. */
export async function registerPageRoutes(app: App, context: ServerContext): Promise<void> {
  for (const [fileName, contentType] of Object.entries(CONTENT_TYPE_BY_ASSET)) {
    const content = await readFile(path.join(__dirname, 'assets', fileName));
    app.get(`/assets/${fileName}`, (_request, reply) =>
      reply.type(contentType).header('Cache-Control', 'public, max-age=3600').send(content),
    );
  }

  app.get('/privacy', (_request, reply) =>
    sendPage(reply, 'Privacy', renderPrivacy(PRIVACY_POLICY)),
  );

  // A child scope, so that the JSON API does not accept form posts from other sites.
  await app.register(async (scope: App) => {
    await scope.register(formBody);
    registerDeleteAccountRoutes(scope, context);
  });
}
