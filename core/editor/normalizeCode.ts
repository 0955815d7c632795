/** Removes a leading byte-order mark and converts CRLF and CR to LF. */
export function normalizeCode(code: string): string {
  return code.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}
