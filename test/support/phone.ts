import { vi } from 'vitest';
import { createMemoryBackend } from '../../dev/standIns/memoryBackend';
import * as backendErrorModule from '../../src/services/backend/backendError';
import { createMemoryStorage } from './memoryStorage';
import { smallCourse } from './smallCourse';

export const ANA = 'ana@example.test';

/** The in-memory backend with its inbox. */
export function createServer() {
  let lastCode;
  const backend = createMemoryBackend({
    course: smallCourse,
    onMail: mail => (lastCode = mail.code),
  });

  async function createSignInRequest(email, create = true) {
    const { challengeId } = await backend.requestCode(email);
    return { challengeId, code: lastCode, create };
  }

  return { backend, createSignInRequest };
}

function createMemoryTokenStore() {
  let stored = null;
  return {
    getToken: async () => stored,
    saveToken: async storedToken => void (stored = storedToken),
    deleteToken: async () => void (stored = null),
  };
}

/** The stores are module-level, so each launch evaluates its own copy of the modules. */
async function importStateModules(course) {
  vi.resetModules();
  vi.doMock('../../src/services/course', () => ({ course }));
  // Shared with the backend, so that `instanceof BackendError` holds in every copy.
  vi.doMock('../../src/services/backend/backendError', () => backendErrorModule);
  return {
    ...(await import('../../src/state/loadState')),
    ...(await import('../../src/state/deferredLoad')),
    ...(await import('../../src/state/learnerStore')),
    ...(await import('../../src/state/certificateActions')),
    ...(await import('../../src/state/deviceStore')),
    ...(await import('../../src/state/draftStore')),
    ...(await import('../../src/state/profileActions')),
    ...(await import('../../src/state/progressActions')),
    ...(await import('../../src/state/snippetActions')),
    ...(await import('../../src/state/storage/rowStore')),
    ...(await import('../../src/state/storage/storageStatus')),
    ...(await import('../../src/state/account/session')),
    ...(await import('../../src/state/account/accountActions')),
    ...(await import('../../src/state/sync/runSync')),
    ...(await import('../../src/state/sync/syncQueue')),
    ...(await import('../../src/state/sync/syncScheduler')),
  };
}

/**
 * Launches the app's real state layer and returns its exports with the phone's stand-ins.
 * Replace a method of `phone.backend` to give this phone alone a network fault.
 */
export async function launchPhone({
  server = createServer(),
  course = smallCourse,
  storage = createMemoryStorage(),
  tokenStore = createMemoryTokenStore(),
  waitsForDeferredLoad = true,
} = {}) {
  const app = await importStateModules(course);
  const services = {
    backend: { ...server.backend },
    tokenStore,
    reminders: { cancel: vi.fn(async () => {}) },
    documents: { deleteAll: vi.fn(async () => {}) },
  };
  await app.loadState(storage);
  await app.restoreSession(services);
  if (waitsForDeferredLoad) await app.waitForDeferredLoad();

  return {
    ...app,
    ...services,
    server,
    storage,
    getState: app.useLearnerStore.getState,
    listSnippets: () =>
      Object.values(app.useLearnerStore.getState().snippets).filter(record => !record.isDeleted),
    async signInAs(email) {
      await app.signIn(await server.createSignInRequest(email));
    },
    /** Kills the app with no flush, and launches it on what had reached storage by then. */
    async relaunch(options = {}) {
      await new Promise(resolve => setImmediate(resolve));
      const storageCopy = createMemoryStorage(Object.fromEntries(storage.rows));
      return launchPhone({ server, course, tokenStore, storage: storageCopy, ...options });
    },
  };
}

/** A phone that is signed in as ANA and has synced once. */
export async function launchSignedInPhone(options = {}) {
  const phone = await launchPhone(options);
  await phone.signInAs(ANA);
  await phone.runSync();
  return phone;
}

/** Lets the server handle the next call of `method`, and holds its reply until `release()`. */
export function holdNextReply(phone, method) {
  return new Promise(resolveHandled => {
    phone.backend[method] = async (...parameters) => {
      phone.backend[method] = phone.server.backend[method];
      const reply = await phone.backend[method](...parameters);
      await new Promise(release => resolveHandled({ release }));
      return reply;
    };
  });
}
