import * as v from 'valibot';
import {
  challengeSchema,
  codeRequestSchema,
  sessionSchema,
  signInRequestSchema,
} from '../../core/api/auth';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createRequestLimitHook } from '../rateLimits/limits';
import { createSession, sendCode } from './signIn';
import { readBearerToken, revokeToken } from './tokens';

// Unlike a union, this reports the invalid field of the step that the client meant.
const signInBodySchema = v.lazy(body =>
  typeof body === 'object' && body !== null && 'challengeId' in body
    ? signInRequestSchema
    : codeRequestSchema,
);

export function registerAuthRoutes(app: App, context: ServerContext): void {
  const onRequest = createRequestLimitHook(context);

  app.post(
    '/auth/signin',
    {
      onRequest,
      schema: { body: signInBodySchema, response: { 200: sessionSchema, 202: challengeSchema } },
    },
    async ({ body, ip }, reply) => {
      if ('challengeId' in body) return createSession(context, body);
      const challenge = await sendCode(context, { email: body.email, ip, purpose: 'signIn' });
      return reply.code(202).send(challenge);
    },
  );

  app.post('/auth/signout', { onRequest }, async (request, reply) => {
    await revokeToken(context.pool, readBearerToken(request));
    return reply.code(204).send();
  });
}
