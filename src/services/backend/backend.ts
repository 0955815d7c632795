import type { AdsReply } from '../../../core/api/ads';
import type { Challenge, Session, SignInRequest } from '../../../core/api/auth';
import type { CertificateRequest } from '../../../core/api/certificate';
import type { PullReply, PushReply } from '../../../core/api/sync';
import type { Certificate } from '../../../core/records';
import type { SyncRecord } from '../../../core/sync/syncRecord';

/**
 * The server's API. Every method rejects with a BackendError and nothing else. Any call can fail
 * with a transient code, and any call that takes a token with `unauthorized`.
 */
export interface Backend {
  /** Mails a code. Rejects with `rate_limited`, `address_rejected` or `mail_unavailable`. */
  requestCode(email: string): Promise<Challenge>;

  /**
   * Rejects with `wrong_code`, `code_expired`, `too_many_attempts` or `no_account`. After
   * `no_account` the same code still works with `create: true`.
   *
   * After every sign-in the client marks all its records as unsent and resets its cursor to 0: the
   * account may be a new one, or restored from a backup.
   */
  signIn(request: SignInRequest): Promise<Session>;

  /** Revokes `token`. Also succeeds if it is revoked already. */
  signOut(token: string): Promise<void>;

  /**
   * Sends one batch from takePushBatch. Repeating a push is harmless, so after a rejection the
   * client keeps its unsent marks and retries with the records' current state. Base versions
   * travel inside the snippets (core/sync/snippetEdits.ts), and the reply changes no record.
   *
   * - A record that has changed locally since it was sent stays unsent, whatever the reply says.
   * - Otherwise, a record whose index is not in `refused` is committed: clear its mark.
   * - A refused record changed nothing on the server. Keep it locally, marked as refused so that it
   *   leaves the queue. Queue it again when it changes (by an edit or a pull), when a snippet is
   *   deleted, and on a manual sync.
   */
  push(token: string, records: SyncRecord[]): Promise<PushReply>;

  /**
   * Returns one page of the records changed after cursor `since` (0 for all), this device's own
   * included; repeat while `hasMore`. Pass each page to mergeRecords against the current local
   * records. Then store `changed`, an unsent mark for each of `copyKeys`, and `cursor` in one
   * atomic write. A pull never clears a mark.
   */
  pull(token: string, since: number): Promise<PullReply>;

  /**
   * Issues the certificate from synced progress, so push first. A repeat changes `printedName`
   * only. Rejects with `course_incomplete` or `unknown_content_version`.
   */
  issueCertificate(token: string, request: CertificateRequest): Promise<Certificate>;

  /** Deletes the account with its records, certificate and tokens. */
  deleteAccount(token: string): Promise<void>;

  /** Sends nothing about the learner. */
  getAds(): Promise<AdsReply>;
}
