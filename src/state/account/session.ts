import { create } from 'zustand';
import type { Backend } from '../../services/backend/backend';
import { BackendError } from '../../services/backend/backendError';
import { useDevice, type Device } from '../../services/device';
import { useLearnerStore } from '../learnerStore';
import { createMutex } from '../mutex';

export type AccountServices = Pick<Device, 'backend' | 'tokenStore' | 'reminders' | 'documents'>;

/** `unavailable` is a build with no server address. `expired` keeps the data and its owner. */
export type SessionStatus = 'unavailable' | 'guest' | 'active' | 'expired';

export type AuthenticatedCall<Reply> = (backend: Backend, token: string) => Promise<Reply>;

interface SessionState {
  token: string | null;
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, isExpired: false }));

let accountServices: AccountServices | null = null;

/** Restoring and ending a session both clear the token, which the other would treat as a 401. */
const runExclusively = createMutex();

export function getAccountServices(): AccountServices {
  if (!accountServices) throw new Error('restoreSession(services) has not been called.');
  return accountServices;
}

export function getBackend(): Backend {
  const { backend } = getAccountServices();
  if (!backend) throw new BackendError('unavailable');
  return backend;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'unauthorized';
}

export function useSessionStatus(): SessionStatus {
  const { backend } = useDevice();
  const hasAccount = useLearnerStore(state => state.account !== null);
  const isExpired = useSessionStore(state => state.isExpired);
  if (!backend) return 'unavailable';
  if (!hasAccount) return 'guest';
  return isExpired ? 'expired' : 'active';
}

/** A token that survives a failed deletion is refused or discarded at the next launch. */
async function discardStoredToken(): Promise<void> {
  await getAccountServices()
    .tokenStore.deleteToken()
    .catch(() => undefined);
}

async function loadStoredToken(services: AccountServices): Promise<void> {
  useSessionStore.setState(useSessionStore.getInitialState());
  const stored = await services.tokenStore.getToken().catch(() => null);
  const { account } = useLearnerStore.getState();
  if (stored && stored.accountId === account?.id) {
    useSessionStore.setState({ token: services.backend ? stored.token : null });
    return;
  }
  useSessionStore.setState({ isExpired: account !== null });
  // The iOS Keychain outlives a reinstall, so a token may have no local owner.
  if (stored) await discardStoredToken();
}

/** Call once per launch, after loadState. An unreadable Keychain counts as an expired session. */
export function restoreSession(services: AccountServices): Promise<void> {
  accountServices = services;
  return runExclusively(() => loadStoredToken(services));
}

/** For a token that the server no longer accepts. The data and its owner stay. */
export function expireSession(): void {
  useSessionStore.setState({ token: null, isExpired: true });
  void discardStoredToken();
}

/**
 * Rejects with `unauthorized` when there is no token, after a 401, and when the session ended
 * during the call, so that a late reply is never applied to another learner's data.
 */
export async function callWithToken<Reply>(call: AuthenticatedCall<Reply>): Promise<Reply> {
  const { token } = useSessionStore.getState();
  if (token === null) throw new BackendError('unauthorized');
  const isSameSession = () => useSessionStore.getState().token === token;

  const reply = await call(getBackend(), token).catch((error: unknown) => {
    if (isUnauthorized(error) && isSameSession()) expireSession();
    throw error;
  });
  if (!isSameSession()) throw new BackendError('unauthorized');
  return reply;
}

/**
 * Withdraws the token from sync, then runs `cleanUp`. If that rejects, the session resumes unless
 * it has expired.
 */
export function endSession(cleanUp: (token: string | null) => Promise<void>): Promise<void> {
  return runExclusively(async () => {
    const { token } = useSessionStore.getState();
    useSessionStore.setState({ token: null });
    try {
      await cleanUp(token);
    } catch (error) {
      if (isUnauthorized(error)) expireSession();
      if (!useSessionStore.getState().isExpired) useSessionStore.setState({ token });
      throw error;
    }
    useSessionStore.setState({ isExpired: false });
    await discardStoredToken();
  });
}
