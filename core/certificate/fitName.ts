/** The space for the name on the certificate, in points. */
export const NAME_BOX = { width: 660, height: 88 };
export const MAX_NAME_FONT_SIZE = 56;
export const NAME_LINE_HEIGHT = 1.25;

const MAX_TWO_LINE_FONT_SIZE = 30;
/** Below this size, a break inside a word reads better than smaller type. */
const MIN_WHOLE_WORD_FONT_SIZE = 15;

const WORD_PATTERN = /[^ -]*[ -]|[^ -]+/g;
const CHARACTER_WITH_MARKS_PATTERN = /.\p{M}*/gu;

export interface FittedName {
  lines: string[];
  fontSize: number;
}

/** Returns the width of `text` at a font size of 1. */
export type MeasureText = (text: string) => number;

/** Joins `segments` into the two most even lines, or into one line if there is one segment. */
function balanceLines(segments: string[]): string[] {
  const getMaxLength = (lines: string[]) => Math.max(...lines.map(line => line.length));
  let bestLines = [segments.join('')];
  for (let index = 1; index < segments.length; index += 1) {
    const lines = [segments.slice(0, index), segments.slice(index)].map(part =>
      part.join('').trim(),
    );
    if (getMaxLength(lines) < getMaxLength(bestLines)) bestLines = lines;
  }
  return bestLines;
}

/** Breaks `text` at the space or hyphen nearest its middle, if it has one. */
export function splitBetweenWords(text: string): string[] {
  return balanceLines(text.match(WORD_PATTERN) ?? []);
}

/** Sets `name` on one or two lines, as large as fits the width of NAME_BOX. */
export function fitName(name: string, measureText: MeasureText): FittedName {
  function fitLines(lines: string[]): FittedName {
    const maxFontSize = lines.length === 1 ? MAX_NAME_FONT_SIZE : MAX_TWO_LINE_FONT_SIZE;
    const lineWidth = Math.max(...lines.map(measureText));
    return { lines, fontSize: Math.min(maxFontSize, NAME_BOX.width / lineWidth) };
  }

  const oneLine = fitLines([name]);
  if (oneLine.fontSize >= MAX_TWO_LINE_FONT_SIZE) return oneLine;
  const wholeWords = fitLines(splitBetweenWords(name));
  if (wholeWords.fontSize >= MIN_WHOLE_WORD_FONT_SIZE) return wholeWords;
  return fitLines(balanceLines(name.match(CHARACTER_WITH_MARKS_PATTERN) ?? []));
}
