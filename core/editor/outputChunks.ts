export const MAX_CHUNK_LINES = 40;
export const MAX_CHUNK_LENGTH = 2000;

// The `u` flag counts code points, so a surrogate pair is never split.
const SEGMENT_PATTERN = new RegExp(`[^]{1,${MAX_CHUNK_LENGTH}}`, 'gu');

/**
 * Splits `output` into the rows of a virtualized list, since one native text view of 64 KB takes
 * seconds to lay out. Each boundary between chunks stands for a line break.
 */
export function splitIntoChunks(output: string): string[] {
  if (output === '') return [];
  const lines = output
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .flatMap(line => (line.length > MAX_CHUNK_LENGTH ? (line.match(SEGMENT_PATTERN) ?? []) : line));
  const chunks: string[] = [];
  let chunkLines: string[] = [];
  let chunkLength = 0;
  for (const line of lines) {
    const isFull =
      chunkLines.length === MAX_CHUNK_LINES || chunkLength + line.length > MAX_CHUNK_LENGTH;
    if (isFull && chunkLines.length > 0) {
      chunks.push(chunkLines.join('\n'));
      chunkLines = [];
      chunkLength = 0;
    }
    chunkLines.push(line);
    chunkLength += line.length;
  }
  return [...chunks, chunkLines.join('\n')];
}
