import { BLANK_MARKER, fillBlanks } from '../../../core/course/blanks';
import type { BlankQuestion } from '../../../core/course/types';
import { highlightCode, type ColoredSpan } from '../code/highlight';

export type LinePart = ColoredSpan | { blankIndex: number };

function sliceSpans(spans: ColoredSpan[], start: number, end: number): ColoredSpan[] {
  let offset = 0;
  return spans.map(({ text, color }) => {
    const slice = text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    offset += text.length;
    return { text: slice, color };
  });
}

/** Colours the code with its answers filled in, since a blank may hide a quote, then cuts them out. */
export function buildBlankLines({ starterCode, acceptedAnswers }: BlankQuestion): LinePart[][] {
  const answers = acceptedAnswers.map(([firstSpelling = '']) => firstSpelling);
  const spans = highlightCode(fillBlanks(starterCode, answers), 'php');
  const lines: LinePart[][] = [[]];
  let offset = 0;
  for (const [blankIndex, segment] of starterCode.trimEnd().split(BLANK_MARKER).entries()) {
    for (const span of sliceSpans(spans, offset, offset + segment.length)) {
      span.text.split('\n').forEach((text, index) => {
        if (index > 0) lines.push([]);
        if (text !== '') lines.at(-1)?.push({ text, color: span.color });
      });
    }
    if (blankIndex < answers.length) lines.at(-1)?.push({ blankIndex });
    offset += segment.length + (answers[blankIndex]?.length ?? 0);
  }
  return lines;
}
