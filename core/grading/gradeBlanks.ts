import { BLANK_MARKER, fillBlanks } from '../course/blanks';
import type { BlankQuestion } from '../course/types';
import { isSameToken, listComparableTokens, type ComparableToken } from './comparableTokens';

export { BLANK_MARKER };

/** A string or heredoc that opens with an SQL statement in the course's upper-case style. */
const SQL_STRING =
  /^(['"]|<<<.*\n)\s*(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA|EXPLAIN)\s+[\w*]/;
const SQL_TOKEN = /'[^']*'|:?\w+|[<>!=|]+|\S/g;

/** Undoes smart punctuation. A long dash may stand for one hyphen or two, so both are listed. */
function listPlainSpellings(answer: string): string[] {
  const text = answer
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll('…', '...');
  const spellings = [answer, text.replace(/[–—−]/g, '-'), text.replace(/[–—]/g, '--')];
  return [...new Set(spellings)];
}

/** SQL ignores spacing and case, except in quoted values and named placeholders. */
function normalizeSql(stringToken: string): string {
  const sqlTokens = stringToken.slice(1).match(SQL_TOKEN) ?? [];
  return sqlTokens.map(text => (/^[':]/.test(text) ? text : text.toLowerCase())).join(' ');
}

function isEquivalentToken(
  expected: ComparableToken,
  actual: ComparableToken | undefined,
): boolean {
  if (expected.kind !== actual?.kind) return false;
  return expected.kind === 'string' && SQL_STRING.test(expected.text)
    ? normalizeSql(expected.text) === normalizeSql(actual.text)
    : isSameToken(expected, actual);
}

function isEquivalentCode(expectedCode: string, actualCode: string): boolean {
  const expectedTokens = listComparableTokens(expectedCode);
  const actualTokens = listComparableTokens(actualCode);
  return (
    expectedTokens.length === actualTokens.length &&
    expectedTokens.every((token, index) => isEquivalentToken(token, actualTokens[index]))
  );
}

/**
 * Returns whether each blank is right. An answer is compared within the completed code, because
 * the same letters may be a function name, a constant or text in a string.
 */
export function gradeBlanks(
  question: Pick<BlankQuestion, 'starterCode' | 'acceptedAnswers'>,
  answers: readonly string[],
): boolean[] {
  const modelAnswers = question.acceptedAnswers.map(([firstSpelling = '']) => firstSpelling);
  return question.acceptedAnswers.map((acceptedSpellings, blankIndex) => {
    const completeCode = (spelling: string) =>
      fillBlanks(
        question.starterCode,
        modelAnswers.map((answer, index) => (index === blankIndex ? spelling.trim() : answer)),
      );
    return listPlainSpellings(answers[blankIndex] ?? '').some(spelling =>
      acceptedSpellings.some(accepted =>
        isEquivalentCode(completeCode(accepted), completeCode(spelling)),
      ),
    );
  });
}
