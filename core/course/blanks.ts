export const BLANK_MARKER = '___';

export function countBlanks(code: string): number {
  return code.split(BLANK_MARKER).length - 1;
}

/** Replaces each blank of `code` with the answer of the same index. */
export function fillBlanks(code: string, answers: readonly string[]): string {
  const [head = '', ...tails] = code.split(BLANK_MARKER);
  return head + tails.map((tail, index) => (answers[index] ?? '') + tail).join('');
}

/** The first accepted spelling of each blank. */
export function getModelAnswers(acceptedAnswers: string[][]): string[] {
  return acceptedAnswers.map(([firstSpelling = '']) => firstSpelling);
}
