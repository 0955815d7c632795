import * as v from 'valibot';
import { certificateSchema, createIntegerSchema } from '../records';
import { syncRecordSchema } from '../sync/syncRecord';
import { MAX_PUSH_RECORD_COUNT } from './limits';

const cursorSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

/** Each record is validated separately, so that a bad one is refused alone. */
export const pushRequestSchema = v.object({
  records: v.pipe(
    v.array(v.unknown()),
    v.maxLength(MAX_PUSH_RECORD_COUNT, `A push holds at most ${MAX_PUSH_RECORD_COUNT} records.`),
  ),
});

export const REFUSAL_REASONS = ['invalid_record', 'snippet_limit', 'record_limit'] as const;

export const refusalSchema = v.object({
  /** The record's index in the request. */
  index: createIntegerSchema(0, MAX_PUSH_RECORD_COUNT - 1),
  reason: v.picklist(REFUSAL_REASONS),
  /** Technical detail, not for display. */
  message: v.string(),
});
export type Refusal = v.InferOutput<typeof refusalSchema>;

export const pushReplySchema = v.object({ refused: v.array(refusalSchema) });
export type PushReply = v.InferOutput<typeof pushReplySchema>;

export const pullQuerySchema = v.object({
  since: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number), cursorSchema), '0'),
});

export const pullReplySchema = v.object({
  records: v.array(syncRecordSchema),
  /** The `since` of the next pull. */
  cursor: cursorSchema,
  hasMore: v.boolean(),
  /** The account's certificate, on every page. */
  certificate: v.nullable(certificateSchema),
});
export type PullReply = v.InferOutput<typeof pullReplySchema>;

/**
 * The app's view of a pull. It skips a record that it cannot parse, such as one written by a later
 * release, because rejecting the page would block every record after it.
 */
export const lenientPullReplySchema = v.object({
  ...pullReplySchema.entries,
  records: v.pipe(
    v.array(v.fallback(v.nullable(syncRecordSchema), null)),
    v.transform(records => records.filter(record => record !== null)),
  ),
});
