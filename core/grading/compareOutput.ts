export interface OutputDifference {
  /** 1-based. */
  line: number;
  /** 1-based, in UTF-16 code units; never inside a surrogate pair. */
  column: number;
  /** Null when the text ends before `line`. */
  expectedLine: string | null;
  actualLine: string | null;
}

/** Splits `output` into lines without trailing whitespace, dropping trailing blank lines. */
export function splitOutputLines(output: string): string[] {
  const trimmed = output.trimEnd();
  return trimmed === '' ? [] : trimmed.split('\n').map(line => line.trimEnd());
}

export function normalizeOutput(output: string): string {
  return splitOutputLines(output).join('\n');
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  for (const character of first) {
    if (!second.startsWith(character, length)) break;
    length += character.length;
  }
  return length;
}

/** Returns the first difference between the normalized outputs, or null when they match. */
export function compareOutput(expected: string, actual: string): OutputDifference | null {
  const expectedLines = splitOutputLines(expected);
  const actualLines = splitOutputLines(actual);
  for (let index = 0; index < Math.max(expectedLines.length, actualLines.length); index++) {
    const expectedLine = expectedLines[index] ?? null;
    const actualLine = actualLines[index] ?? null;
    if (expectedLine !== actualLine) {
      const column = getCommonPrefixLength(expectedLine ?? '', actualLine ?? '') + 1;
      return { line: index + 1, column, expectedLine, actualLine };
    }
  }
  return null;
}

export function isSameOutput(expected: string, actual: string): boolean {
  return compareOutput(expected, actual) === null;
}

/** Describes `difference` in one sentence for the learner. */
export function describeDifference(difference: OutputDifference): string {
  const { line, column, expectedLine, actualLine } = difference;
  if (actualLine === null) {
    return line === 1 ? 'Your code printed nothing.' : `Your output stops before line ${line}.`;
  }
  if (expectedLine === null) {
    return line === 1
      ? 'Your code should print nothing here.'
      : `Your output should end after line ${line - 1}.`;
  }
  if (/\/n|\\n/.test(actualLine.slice(column - 1, column + 1))) {
    return `Line ${line} needs a line break: write \\n, with a backslash, inside double quotes.`;
  }
  if (expectedLine.replace(/\s/g, '') === actualLine.replace(/\s/g, '')) {
    return `Line ${line} differs only in its spaces.`;
  }
  if (expectedLine.toLowerCase() === actualLine.toLowerCase()) {
    return `Line ${line} differs only in its capital letters.`;
  }
  return `Line ${line} first differs at character ${column}.`;
}
