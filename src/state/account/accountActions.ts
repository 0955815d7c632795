import type { Challenge, SignInRequest } from '../../../core/api/auth';
import { BackendError } from '../../services/backend/backendError';
import { countDrafts, type DraftCounts } from '../draftKeys';
import { useDraftStore } from '../draftStore';
import { saveLocalFields, useLearnerStore } from '../learnerStore';
import { startLearning } from '../progressActions';
import { runSync } from '../sync/runSync';
import { getQueueCounts, type QueueCounts } from '../sync/syncQueue';
import { eraseLocalData, prepareErasure } from './eraseLocalData';
import {
  endSession,
  expireSession,
  getAccountServices,
  getBackend,
  useSessionStore,
} from './session';

/** What exists only on this phone. */
export interface UnsyncedWork extends QueueCounts {
  draftCounts: DraftCounts;
}

export function requestSignInCode(email: string): Promise<Challenge> {
  return getBackend().requestCode(email);
}

/** True when signing in as `email`, an output of emailSchema, would erase this phone's data. */
export function isOwnedByAnotherAddress(email: string): boolean {
  const { account } = useLearnerStore.getState();
  return account !== null && account.email !== email;
}

/**
 * The data of a guest, or of the same address, merges into the account. That of another address is
 * erased once the code is accepted, so ask first when isOwnedByAnotherAddress is true.
 */
export async function signIn(request: SignInRequest): Promise<void> {
  const { token, account } = await getBackend().signIn(request);
  if (isOwnedByAnotherAddress(account.email)) await signOut();

  // If the Keychain refuses the token, the session lasts until the app closes.
  const { tokenStore } = getAccountServices();
  await tokenStore.saveToken({ accountId: account.id, token }).catch(() => undefined);

  saveLocalFields({ account, hasSeenSignInPrompt: false, syncQueue: null });
  useSessionStore.setState({ token, isExpired: false });
  startLearning();
}

/** Tries one sync, then counts what a sign-out would lose. */
export async function findUnsyncedWork(): Promise<UnsyncedWork> {
  await runSync().catch(() => undefined);
  return { ...getQueueCounts(), draftCounts: countDrafts(useDraftStore.getState().drafts) };
}

/** Erases the learner's data on this phone only. It works offline, and for a guest. */
export function signOut(): Promise<void> {
  return endSession(async token => {
    await eraseLocalData();
    // A token that cannot be revoked now is on no device, and expires by itself.
    if (token !== null)
      getBackend()
        .signOut(token)
        .catch(() => undefined);
  });
}

/** Deletes the account on the server, and only then the data on this phone. */
export function deleteAccount(): Promise<void> {
  return endSession(async token => {
    if (token === null) throw new BackendError('unauthorized');
    await prepareErasure();
    await getBackend().deleteAccount(token);
    try {
      await eraseLocalData();
    } catch (error) {
      // The token was deleted with the account, so the session must not resume.
      expireSession();
      throw error;
    }
  });
}

export function markSignInPromptSeen(): void {
  saveLocalFields({ hasSeenSignInPrompt: true });
}
