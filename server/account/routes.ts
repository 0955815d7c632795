import { authenticateRequest } from '../auth/tokens';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createRequestLimitHook } from '../rateLimits/limits';
import { deleteAccount } from './accounts';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.delete('/account', { onRequest: createRequestLimitHook(context) }, async (request, reply) => {
    await deleteAccount(context, await authenticateRequest(context.pool, request));
    return reply.code(204).send();
  });
}
