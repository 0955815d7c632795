import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { v4 as createUuid } from 'uuid';
import type { Session, SignInRequest } from '../../../core/api/auth';
import {
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  MAX_MAILS_PER_ADDRESS_PER_HOUR,
  TOKEN_IDLE_DAYS,
} from '../../../core/api/limits';
import { SIGN_IN_CODE_LENGTH, type Account } from '../../../core/records';
import { BackendError } from '../../../src/services/backend/backendError';
import type { MemoryDatabase, StoredAccount } from './database';

const TOKEN_IDLE_MS = TOKEN_IDLE_DAYS * millisecondsInDay;

function consumeMailLimit(database: MemoryDatabase, email: string, now: number): void {
  const counter = database.mailCounters.find(row => row.email === email);
  if (!counter) {
    database.mailCounters.push({ email, hitCount: 1, expiresAt: now + millisecondsInHour });
  } else if (counter.hitCount < MAX_MAILS_PER_ADDRESS_PER_HOUR) {
    counter.hitCount += 1;
  } else {
    throw new BackendError('rate_limited', Math.ceil((counter.expiresAt - now) / 1000));
  }
}

export function createChallenge(database: MemoryDatabase, email: string, now: number) {
  consumeMailLimit(database, email, now);
  const randomValues = crypto.getRandomValues(new Uint32Array(SIGN_IN_CODE_LENGTH));
  const challenge = {
    id: createUuid(),
    email,
    code: randomValues.map(value => value % 10).join(''),
    failedAttemptCount: 0,
    expiresAt: now + CODE_LIFETIME_MINUTES * millisecondsInMinute,
  };
  database.challenges.push(challenge);
  return challenge;
}

/** Returns the address that the code was mailed to. */
function verifyCode(database: MemoryDatabase, { challengeId, code }: SignInRequest): string {
  const challenge = database.challenges.find(row => row.id === challengeId);
  if (!challenge) throw new BackendError('code_expired');
  if (challenge.code !== code) challenge.failedAttemptCount += 1;
  if (challenge.failedAttemptCount >= MAX_CODE_ATTEMPTS)
    throw new BackendError('too_many_attempts');
  if (challenge.code !== code) throw new BackendError('wrong_code');
  return challenge.email;
}

function createAccount(database: MemoryDatabase, email: string): StoredAccount {
  const usage = { recordCount: 0, snippetCount: 0 };
  const account = { id: createUuid(), email, version: 0, usage, rows: {}, certificate: null };
  database.accounts.push(account);
  return account;
}

export function createSession(
  database: MemoryDatabase,
  request: SignInRequest,
  now: number,
): Session {
  const email = verifyCode(database, request);
  const existingAccount = database.accounts.find(row => row.email === email);
  if (!existingAccount && !request.create) throw new BackendError('no_account');

  const { id } = existingAccount ?? createAccount(database, email);
  const token = createUuid();
  database.challenges = database.challenges.filter(row => row.id !== request.challengeId);
  database.tokens.push({ token, accountId: id, expiresAt: now + TOKEN_IDLE_MS });
  return { token, account: { id, email } };
}

export function authenticateToken(
  database: MemoryDatabase,
  token: string,
  now: number,
): StoredAccount {
  const tokenRow = database.tokens.find(row => row.token === token);
  const account = database.accounts.find(row => row.id === tokenRow?.accountId);
  if (!tokenRow || !account) throw new BackendError('unauthorized');
  tokenRow.expiresAt = now + TOKEN_IDLE_MS;
  return account;
}

export function revokeToken(database: MemoryDatabase, token: string): void {
  database.tokens = database.tokens.filter(row => row.token !== token);
}

export function deleteAccount(database: MemoryDatabase, { id, email }: Account): void {
  database.accounts = database.accounts.filter(row => row.id !== id);
  database.tokens = database.tokens.filter(row => row.accountId !== id);
  database.challenges = database.challenges.filter(row => row.email !== email);
  database.mailCounters = database.mailCounters.filter(row => row.email !== email);
}
