const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const TIME_LIMIT_MS = 5000;
/** Applies to stdout and to stderr separately. */
export const MAX_OUTPUT_BYTES = 64 * KILOBYTE;
/** PHP's `memory_limit`. */
export const MAX_PHP_MEMORY_BYTES = 64 * MEGABYTE;
/** The whole WebAssembly heap, since SQLite allocates outside `memory_limit`. */
export const MAX_HEAP_BYTES = 256 * MEGABYTE;
/** All in-memory files during one run. */
export const MAX_DISK_BYTES = 32 * MEGABYTE;
/** The files that a visit carries from one request to the next. */
export const MAX_VISIT_BYTES = 8 * MEGABYTE;
/** A request's body, with its form fields and uploads. */
export const MAX_REQUEST_BODY_BYTES = 4 * MEGABYTE;
/** PHP's `upload_max_filesize`. A larger file arrives with UPLOAD_ERR_INI_SIZE. */
export const MAX_UPLOAD_BYTES = 2 * MEGABYTE;
/** A request's method, path and headers. */
export const MAX_REQUEST_HEAD_CHARACTERS = 32_000;
export const MAX_CODE_CHARACTERS = 200_000;
export const MAX_STDIN_CHARACTERS = 1_000_000;

export function toMegabytes(byteCount: number): number {
  return byteCount / MEGABYTE;
}
