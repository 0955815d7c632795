import { fillBlanks, getModelAnswers } from '../course/blanks';
import type { BlankQuestion } from '../course/types';
import { isSameToken, listComparableTokens, type ComparableToken } from './comparableTokens';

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

/** True for a string that opens an SQL statement, and for one that is concatenated to it. */
function isSqlString(tokens: ComparableToken[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'string') return false;
  if (SQL_STRING.test(token.text)) return true;
  return tokens[index - 1]?.text === '.' && isSqlString(tokens, index - 2);
}

function isEquivalentCode(expectedCode: string, actualCode: string): boolean {
  const expectedTokens = listComparableTokens(expectedCode);
  const actualTokens = listComparableTokens(actualCode);
  if (expectedTokens.length !== actualTokens.length) return false;
  return expectedTokens.every((expected, index) => {
    const actual = actualTokens[index];
    if (expected.kind !== actual?.kind) return false;
    return isSqlString(expectedTokens, index)
      ? normalizeSql(expected.text) === normalizeSql(actual.text)
      : isSameToken(expected, actual);
  });
}

/**
 * Returns whether each blank is right. An answer is compared within the completed code, because
 * the same letters may be a function name, a constant or text in a string.
 */
export function gradeBlanks(
  question: Pick<BlankQuestion, 'starterCode' | 'acceptedAnswers'>,
  answers: readonly string[],
): boolean[] {
  const modelAnswers = getModelAnswers(question.acceptedAnswers);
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
