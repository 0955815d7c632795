/** No-break spaces never wrap, and native text layout measures them at the end of a text too. */
export function preserveSpaces(code: string): string {
  return code.replaceAll(' ', '\u00a0');
}
