import * as v from 'valibot';
import { contentVersionSchema, printedNameSchema } from '../records';
import { getProgressKey, type SyncRecord } from '../sync/syncRecord';

export const certificateRequestSchema = v.object({
  printedName: printedNameSchema,
  contentVersion: contentVersionSchema,
});
export type CertificateRequest = v.InferOutput<typeof certificateRequestSchema>;

/** Crockford's base 32, which omits the easily misread I, L, O and U. */
const SERIAL_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SERIAL_BYTE_COUNT = 12;

/** Formats SERIAL_BYTE_COUNT random bytes as a serial such as `TL-7K2M-9QXD-4HBW`. */
export function formatSerial(randomBytes: Uint8Array): string {
  const symbols = Array.from(randomBytes, byte =>
    SERIAL_ALPHABET.charAt(byte % SERIAL_ALPHABET.length),
  ).join('');
  return `TL-${symbols.slice(0, 4)}-${symbols.slice(4, 8)}-${symbols.slice(8)}`;
}

/** The part of a course pack that a backend needs to check completion. */
export const courseOutlineSchema = v.object({
  contentVersion: contentVersionSchema,
  units: v.array(v.object({ itemIds: v.array(v.string()) })),
});
export type CourseOutline = v.InferOutput<typeof courseOutlineSchema>;

export function areItemsDone(records: ReadonlyMap<string, SyncRecord>, itemIds: string[]): boolean {
  return itemIds.every(itemId => {
    const record = records.get(getProgressKey(itemId));
    return record?.kind === 'progress' && record.value.status === 'done';
  });
}
