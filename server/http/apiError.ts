import { getErrorMessage, type ApiErrorCode } from '../../core/api/errors';

interface ApiErrorOptions {
  message?: string;
  retryAfterSeconds?: number;
  /** Logged, and never sent to the client. */
  cause?: unknown;
}

/** A failure that is reported to the client under `code`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, { message, retryAfterSeconds, cause }: ApiErrorOptions = {}) {
    super(message ?? getErrorMessage(code, retryAfterSeconds), { cause });
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
