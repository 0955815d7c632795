import { authenticateRequest } from '../auth/tokens';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/pool';
import type { App } from '../http/app';
import { createRequestLimitHook } from '../rateLimits/limits';
import { deleteAccount } from './accounts';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.delete('/account', { onRequest: createRequestLimitHook(context) }, async (request, reply) => {
    const { email } = await authenticateRequest(context.pool, request);
    await runTransaction(context.pool, client => deleteAccount(client, context.settings, email));
    return reply.code(204).send();
  });
}
