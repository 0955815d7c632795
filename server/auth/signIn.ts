import type { PoolClient } from 'pg';
import type { Challenge, Session, SignInRequest } from '../../core/api/auth';
import { findAccount, findOrCreateAccount } from '../account/accounts';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/pool';
import { ApiError } from '../http/apiError';
import { composeCodeMail, type CodePurpose } from '../mail/codeMail';
import { MailError } from '../mail/mailer';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/counters';
import { getCodesPerIpLimit, getMailsPerAddressLimit } from '../rateLimits/limits';
import { createChallenge, deleteChallenge, verifyCode, type ChallengeCode } from './challenges';
import { issueToken } from './tokens';

/** Mails a code without looking for an account, so the reply cannot reveal whether one exists. */
export async function sendCode(
  { pool, settings, mailer }: ServerContext,
  { email, ip, purpose }: { email: string; ip: string; purpose: CodePurpose },
): Promise<Challenge> {
  const addressLimit = getMailsPerAddressLimit(settings, email);
  await consumeRateLimit(pool, getCodesPerIpLimit(settings, ip));
  await consumeRateLimit(pool, addressLimit);

  const { challengeId, code } = await createChallenge(pool, settings.AUTH_SECRET, email, purpose);
  try {
    await mailer.sendMail(composeCodeMail(email, code, purpose));
  } catch (cause) {
    // Retries during a mail outage must not lock the address out once it ends.
    await refundRateLimit(pool, addressLimit);
    await deleteChallenge(pool, challengeId);
    const isRejected = cause instanceof MailError && cause.isRecipientRejected;
    throw new ApiError(isRejected ? 'address_rejected' : 'mail_unavailable', { cause });
  }
  return { challengeId };
}

/**
 * Verifies and consumes the code, and runs `action` for the address that it was mailed to, in one
 * transaction. If `action` rejects, the code stays valid.
 */
export async function redeemCode<Result>(
  { pool, settings }: ServerContext,
  attempt: ChallengeCode,
  action: (client: PoolClient, email: string) => Promise<Result>,
): Promise<Result> {
  const outcome = await runTransaction(pool, async client => {
    const verification = await verifyCode(client, settings.AUTH_SECRET, attempt);
    if ('error' in verification) return new ApiError(verification.error);
    await deleteChallenge(client, attempt.challengeId);
    return action(client, verification.email);
  });
  // Thrown only after the commit, so that a failed attempt stays counted.
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** Exchanges a code for a token. Only issuing the token consumes the code. */
export function createSession(
  context: ServerContext,
  { challengeId, code, create }: SignInRequest,
): Promise<Session> {
  return redeemCode(context, { challengeId, code, purpose: 'signIn' }, async (client, email) => {
    const account = create
      ? await findOrCreateAccount(client, email)
      : await findAccount(client, email);
    if (!account) throw new ApiError('no_account');
    return { token: await issueToken(client, account.id), account };
  });
}
