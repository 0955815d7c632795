import type { OutputDifference } from '../../../core/grading/compareOutput';

function revealWhitespace(text: string): string {
  return text.replaceAll(' ', '·').replaceAll('\t', '→').replaceAll('\u00a0', '°');
}

/** Marks `text` from the first difference to the end of that line, whose spaces become visible. */
export function splitAtDifference(
  text: string,
  { line, column }: Pick<OutputDifference, 'line' | 'column'>,
) {
  const lines = text.split('\n');
  if (line > lines.length) return { before: text, marked: '', after: '' };
  const differingLine = revealWhitespace(lines[line - 1] ?? '');
  return {
    before: [...lines.slice(0, line - 1), differingLine.slice(0, column - 1)].join('\n'),
    marked: differingLine.slice(column - 1),
    after: ['', ...lines.slice(line)].join('\n'),
  };
}
