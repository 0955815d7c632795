export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_MAILS_PER_ADDRESS_PER_HOUR = 5;
export const TOKEN_IDLE_DAYS = 90;

/** The body limit of every route but `POST /sync/push`. */
export const MAX_BODY_BYTES = 8 * 1024;
export const MAX_PUSH_BYTES = 1024 * 1024;
export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PULL_RECORD_COUNT = 500;
/** The size at which a push batch or pull page ends; small enough for a slow connection. */
export const TARGET_BATCH_BYTES = 256 * 1024;

/** Per account, not counting tombstones. */
export const MAX_SNIPPET_COUNT = 1_000;
/** Per account: records of every kind, tombstones included. */
export const MAX_RECORD_COUNT = 50_000;
