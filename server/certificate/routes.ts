import { certificateRequestSchema } from '../../core/api/certificate';
import { certificateSchema } from '../../core/records';
import { authenticateRequest } from '../auth/tokens';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createRequestLimitHook } from '../rateLimits/limits';
import { issueCertificate } from './certificates';

export function registerCertificateRoutes(app: App, context: ServerContext): void {
  app.put(
    '/certificate',
    {
      onRequest: createRequestLimitHook(context),
      schema: { body: certificateRequestSchema, response: { 200: certificateSchema } },
    },
    async request => {
      const account = await authenticateRequest(context.pool, request);
      return issueCertificate(context.pool, account.id, request.body);
    },
  );
}
