import * as v from 'valibot';
import { adsReplySchema } from '../../core/api/ads';
import { codeRequestSchema, signInRequestSchema } from '../../core/api/auth';
import { certificateRequestSchema, type CourseOutline } from '../../core/api/certificate';
import { pullQuerySchema, pushRequestSchema } from '../../core/api/sync';
import shippedAds from '../../server/ads/ads.json';
import type { Backend } from '../../src/services/backend/backend';
import { BackendError } from '../../src/services/backend/backendError';
import {
  authenticateToken,
  createChallenge,
  createSession,
  deleteAccount,
  revokeToken,
} from './memoryBackend/auth';
import {
  createVolatileStorage,
  loadDatabase,
  saveDatabase,
  type MemoryDatabase,
  type StoredAccount,
  type TextStorage,
} from './memoryBackend/database';
import { issueCertificate, pullRecords, pushRecords } from './memoryBackend/records';

export interface MemoryBackendOptions {
  /** Receives each code in place of an email. */
  onMail: (mail: { to: string; code: string }) => void;
  /** The course that a certificate requires. */
  course: CourseOutline;
  /** Pass `localStorage` to keep the data across page reloads. */
  storage?: TextStorage;
  getNow?: () => Date;
}

function parseRequest<T>(schema: v.GenericSchema<unknown, T>, request: unknown): T {
  const result = v.safeParse(schema, request);
  if (!result.success) throw new BackendError('invalid_request');
  return result.output;
}

/** The server's rules without a server, apart from its limits per IP address. */
export function createMemoryBackend({
  onMail,
  course,
  storage = createVolatileStorage(),
  getNow = () => new Date(),
}: MemoryBackendOptions): Backend {
  const getTime = () => getNow().getTime();

  /** Saves even if `handle` throws, so that a wrong code stays counted. */
  function runRequest<T>(handle: (database: MemoryDatabase) => T): Promise<T> {
    return Promise.resolve().then(() => {
      const database = loadDatabase(storage, getTime());
      try {
        return handle(database);
      } finally {
        saveDatabase(storage, database);
      }
    });
  }

  function runAccountRequest<T>(
    token: string,
    handle: (account: StoredAccount, database: MemoryDatabase) => T,
  ): Promise<T> {
    return runRequest(database => handle(authenticateToken(database, token, getTime()), database));
  }

  return {
    requestCode: typedEmail =>
      runRequest(database => {
        const { email } = parseRequest(codeRequestSchema, { email: typedEmail });
        const { id, code } = createChallenge(database, email, getTime());
        onMail({ to: email, code });
        return { challengeId: id };
      }),
    signIn: request =>
      runRequest(database =>
        createSession(database, parseRequest(signInRequestSchema, request), getTime()),
      ),
    signOut: token => runRequest(database => revokeToken(database, token)),
    push: (token, records) =>
      runAccountRequest(token, account =>
        pushRecords(account, parseRequest(pushRequestSchema, { records }).records),
      ),
    pull: (token, since) =>
      runAccountRequest(token, account =>
        pullRecords(account, parseRequest(pullQuerySchema, { since: String(since) }).since),
      ),
    issueCertificate: (token, request) =>
      runAccountRequest(token, account =>
        issueCertificate(
          account,
          course,
          parseRequest(certificateRequestSchema, request),
          getTime(),
        ),
      ),
    deleteAccount: token =>
      runAccountRequest(token, (account, database) => deleteAccount(database, account)),
    getAds: () => Promise.resolve(v.parse(adsReplySchema, shippedAds)),
  };
}
