import { MAX_PUSH_BYTES } from '../../core/api/limits';
import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '../../core/api/sync';
import { authenticateRequest } from '../auth/tokens';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createRequestLimitHook } from '../rateLimits/limits';
import { pullRecords } from './pull';
import { pushRecords } from './push';

export function registerSyncRoutes(app: App, context: ServerContext): void {
  const { pool } = context;
  const onRequest = createRequestLimitHook(context);

  app.post(
    '/sync/push',
    {
      onRequest,
      bodyLimit: MAX_PUSH_BYTES,
      schema: { body: pushRequestSchema, response: { 200: pushReplySchema } },
    },
    async request => {
      const account = await authenticateRequest(pool, request);
      return pushRecords(pool, account.id, request.body.records);
    },
  );

  app.get(
    '/sync/pull',
    { onRequest, schema: { querystring: pullQuerySchema, response: { 200: pullReplySchema } } },
    async request => {
      const account = await authenticateRequest(pool, request);
      return pullRecords(pool, account.id, request.query.since);
    },
  );
}
