import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '../../core/sync/syncRecord';
import type { Backend } from '../../src/services/backend/backend';

export const TEST_ITEM_IDS = ['echo', 'loops', 'quiz'];
export const TEST_COURSE = { contentVersion: 1, units: [{ itemIds: TEST_ITEM_IDS }] };

export function createEmail(): string {
  return `learner-${randomUUID()}@example.com`;
}

export function getWrongCode(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}

/** Multi-call steps over `backend`. `mails` is its inbox, newest first. */
export function createBackendClient(backend: Backend, mails: { to: string; code: string }[]) {
  async function receiveCode(email = createEmail()) {
    const { challengeId } = await backend.requestCode(email);
    const mail = mails.find(({ to }) => to === email);
    if (!mail) throw new Error(`No mail was sent to ${email}.`);
    return { challengeId, code: mail.code };
  }

  async function signUp(email = createEmail()) {
    return backend.signIn({ ...(await receiveCode(email)), create: true });
  }

  async function pullAll(token: string, since = 0): Promise<SyncRecord[]> {
    const { records, cursor, hasMore } = await backend.pull(token, since);
    return hasMore ? [...records, ...(await pullAll(token, cursor))] : records;
  }

  return { backend, mails, receiveCode, signUp, pullAll };
}
