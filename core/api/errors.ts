import * as v from 'valibot';

/** Every error code of the API, with its HTTP status and the text that a learner reads. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The server could not understand that request.' },
  wrong_code: {
    status: 400,
    message: 'That code is not right. Check the newest email and try again.',
  },
  unauthorized: { status: 401, message: 'You have been signed out. Please sign in again.' },
  no_account: { status: 404, message: 'There is no account for this email address.' },
  not_found: { status: 404, message: 'The server has nothing at this address.' },
  course_incomplete: { status: 409, message: 'Finish every unit to get your certificate.' },
  unknown_content_version: {
    status: 409,
    message: 'The server does not know this version of the course yet. Please try again later.',
  },
  code_expired: { status: 410, message: 'That code has expired. Ask for a new one.' },
  payload_too_large: { status: 413, message: 'That is too much to send at once.' },
  too_many_attempts: { status: 429, message: 'Too many wrong tries. Ask for a new code.' },
  rate_limited: { status: 429, message: 'Too many requests. Please try again later.' },
  internal_error: { status: 500, message: 'The server had a problem. Please try again soon.' },
  mail_unavailable: {
    status: 503,
    message: 'We could not send the email. Please try again in a few minutes.',
  },
  address_rejected: {
    status: 422,
    message: 'We could not deliver to that address. Check the spelling.',
  },
  unavailable: { status: 503, message: 'The server is not available. Please try again soon.' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const errorReplySchema = v.object({
  error: v.picklist(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: v.optional(v.string()),
  /** Set with `rate_limited`. */
  retryAfterSeconds: v.optional(v.number()),
});
export type ErrorReply = v.InferOutput<typeof errorReplySchema>;

/** Returns the learner's text for `code`, naming the wait where there is one. */
export function getErrorMessage(code: ApiErrorCode, retryAfterSeconds?: number): string {
  if (retryAfterSeconds === undefined) return API_ERRORS[code].message;
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return `Too many requests. Please try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
}

const MAX_ISSUE_LENGTH = 200;

/** Names the field and its fault. The text is truncated, since valibot quotes the received value. */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  return (path ? `${path}: ${issue.message}` : issue.message).slice(0, MAX_ISSUE_LENGTH);
}
