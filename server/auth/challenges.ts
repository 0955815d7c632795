import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { ApiErrorCode } from '../../core/api/errors';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '../../core/api/limits';
import { SIGN_IN_CODE_LENGTH } from '../../core/records';
import type { Queryable } from '../database/pool';
import type { CodePurpose } from '../mail/codeMail';
import { computeHmac } from './hmac';

export interface ChallengeCode {
  challengeId: string;
  code: string;
  /** Part of the HMAC, so a code works only for what its mail announced. */
  purpose: CodePurpose;
}

function hashCode(secret: string, { challengeId, code, purpose }: ChallengeCode): Buffer {
  return computeHmac(secret, ['code', purpose, challengeId, code]);
}

export async function createChallenge(
  database: Queryable,
  secret: string,
  email: string,
  purpose: CodePurpose,
): Promise<ChallengeCode> {
  const challenge = {
    challengeId: randomUUID(),
    code: String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
    purpose,
  };
  await database.query(
    `INSERT INTO challenges (id, email, code_hmac, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [challenge.challengeId, email, hashCode(secret, challenge), CODE_LIFETIME_MINUTES],
  );
  return challenge;
}

/**
 * Locks the challenge until the transaction of `client` ends, and counts a wrong code. It returns a
 * failure instead of throwing it, because the caller must commit that count.
 */
export async function verifyCode(
  client: PoolClient,
  secret: string,
  attempt: ChallengeCode,
): Promise<{ email: string } | { error: ApiErrorCode }> {
  const { rows } = await client.query<{
    email: string;
    code_hmac: Buffer;
    failed_attempt_count: number;
  }>(
    `SELECT email, code_hmac, failed_attempt_count FROM challenges
     WHERE id = $1 AND expires_at > now() FOR UPDATE`,
    [attempt.challengeId],
  );
  const [challenge] = rows;
  if (!challenge) return { error: 'code_expired' };
  if (challenge.failed_attempt_count >= MAX_CODE_ATTEMPTS) return { error: 'too_many_attempts' };
  if (timingSafeEqual(challenge.code_hmac, hashCode(secret, attempt))) {
    return { email: challenge.email };
  }

  const failedAttemptCount = challenge.failed_attempt_count + 1;
  await client.query('UPDATE challenges SET failed_attempt_count = $2 WHERE id = $1', [
    attempt.challengeId,
    failedAttemptCount,
  ]);
  return { error: failedAttemptCount < MAX_CODE_ATTEMPTS ? 'wrong_code' : 'too_many_attempts' };
}

export async function deleteChallenge(database: Queryable, challengeId: string): Promise<void> {
  await database.query('DELETE FROM challenges WHERE id = $1', [challengeId]);
}
