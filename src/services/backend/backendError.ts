import { getErrorMessage, type ApiErrorCode } from '../../../core/api/errors';

/**
 * An API error code, or a failure to get an API reply at all. After one of the latter the server
 * may or may not have handled the request. `malformed_reply` covers, for example, the HTML page of
 * a captive portal.
 */
export type BackendErrorCode = ApiErrorCode | 'offline' | 'timeout' | 'malformed_reply';

const TRANSIENT_CODES: BackendErrorCode[] = [
  'offline',
  'timeout',
  'malformed_reply',
  'rate_limited',
  'internal_error',
  'mail_unavailable',
  'unavailable',
];

function getMessage(code: BackendErrorCode, retryAfterSeconds?: number): string {
  switch (code) {
    case 'offline':
      return 'No connection. Check your internet and try again.';
    case 'timeout':
      return 'The server took too long to answer. Please try again.';
    case 'malformed_reply':
      return 'We got an unexpected answer. If this Wi-Fi has a sign-in page, open that first.';
    default:
      return getErrorMessage(code, retryAfterSeconds);
  }
}

/** `message` is written for the learner. */
export class BackendError extends Error {
  readonly code: BackendErrorCode;
  /** Whether the same call may succeed later. */
  readonly isTransient: boolean;
  /** Set with `rate_limited`. */
  readonly retryAfterSeconds: number | undefined;

  constructor(code: BackendErrorCode, retryAfterSeconds?: number) {
    super(getMessage(code, retryAfterSeconds));
    this.name = 'BackendError';
    this.code = code;
    this.isTransient = TRANSIENT_CODES.includes(code);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
