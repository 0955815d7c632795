/** For code set as adjacent Text views: native text layout may not measure a trailing space. */
export function preserveSpaces(code: string): string {
  return code.replaceAll(' ', '\u00a0');
}
