import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { ApiErrorCode } from '../../core/api/errors';
import { emailSchema, signInCodeSchema, uuidSchema } from '../../core/records';
import { deleteAccount } from '../account/accounts';
import { redeemCode, sendCode } from '../auth/signIn';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import type { App } from '../http/app';
import { prepareErrorReply } from '../http/errorHandler';
import { createRequestLimitHook } from '../rateLimits/limits';
import { loadTemplate } from '../templates';
import { sendPage } from './sendPage';

/** The fields as typed. The first step posts `email`; the second adds the other two. */
const formSchema = v.object({
  email: v.optional(v.string(), ''),
  challengeId: v.optional(uuidSchema),
  code: v.optional(v.string(), ''),
});
type Form = v.InferOutput<typeof formSchema>;

const EMPTY_FORM: Form = { email: '', code: '' };

/** After these errors the challenge is of no further use, so the form returns to its first step. */
const RESTART_CODES: ApiErrorCode[] = ['code_expired', 'too_many_attempts', 'no_account'];

type FormView = Form & { error: string | null };
const renderEmailStep = loadTemplate<FormView>(__dirname, 'templates/deleteEmailStep.html');
const renderCodeStep = loadTemplate<FormView>(__dirname, 'templates/deleteCodeStep.html');
const renderDeleted = loadTemplate<{ email: string }>(__dirname, 'templates/accountDeleted.html');

function sendForm(reply: FastifyReply, form: Form, error: string | null = null): FastifyReply {
  return form.challengeId
    ? sendPage(reply, 'Check your email', renderCodeStep({ ...form, error }))
    : sendPage(reply, 'Delete your account', renderEmailStep({ ...form, error }));
}

function sendFormWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = prepareErrorReply(error, reply);
  const form = v.parse(v.fallback(formSchema, EMPTY_FORM), request.body);
  const challengeId = RESTART_CODES.includes(code) ? undefined : form.challengeId;
  sendForm(reply, { ...form, challengeId }, message);
}

function parseField(schema: v.GenericSchema<string>, input: string): string {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new ApiError('invalid_request', { message: result.issues[0].message });
  return result.output;
}

/** Returns the address of the deleted account. */
function deleteAccountWithCode(
  context: ServerContext,
  challengeId: string,
  code: string,
): Promise<string> {
  const attempt = { challengeId, code, purpose: 'deleteAccount' } as const;
  return redeemCode(context, attempt, async (client, email) => {
    if (!(await deleteAccount(client, context.settings, email))) throw new ApiError('no_account');
    return email;
  });
}

export function registerDeleteAccountRoutes(app: App, context: ServerContext): void {
  app.get('/delete-account', (_request, reply) => sendForm(reply, EMPTY_FORM));

  app.post(
    '/delete-account',
    {
      onRequest: createRequestLimitHook(context),
      schema: { body: formSchema },
      errorHandler: sendFormWithError,
    },
    async ({ body, ip }, reply) => {
      if (!body.challengeId) {
        const email = parseField(emailSchema, body.email);
        const { challengeId } = await sendCode(context, { email, ip, purpose: 'deleteAccount' });
        return sendForm(reply, { email, challengeId, code: '' });
      }
      const code = parseField(signInCodeSchema, body.code);
      const email = await deleteAccountWithCode(context, body.challengeId, code);
      return sendPage(reply, 'Your account is deleted', renderDeleted({ email }));
    },
  );
}
