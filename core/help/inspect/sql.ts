import { findNearName } from '../nearName';
import { findLastToken, hasText, type CodeToken, type Source } from '../source';
import type { Finding, RuleContext } from '../types';

const SQL_KEYWORDS = `SELECT FROM WHERE INSERT INTO VALUES UPDATE DELETE CREATE TABLE ORDER GROUP
  HAVING LIMIT OFFSET JOIN PRIMARY ALTER INDEX`.split(/\s+/);
const SQL_START = /\b(?:select|from|where|insert|into|update|delete|table|values)\b/i;
const QUOTED_VARIABLE = /'%?\{?(\$\w+)/;

function isSqlString(token: CodeToken): boolean {
  return token.kind === 'string' && SQL_START.test(token.text);
}

function getWords(text: string): string[] {
  return text.match(/\w+/g) ?? [];
}

function containsTerm(text: string, term: string): boolean {
  return /^\w+$/.test(term) ? getWords(text).includes(term) : text.includes(term);
}

/** The last SQL string with `term`, up to the end of the statement on `line`. */
function findQuery(source: Source, line: number, term = ''): CodeToken | undefined {
  const statementEnd = source.tokens.find(token => token.line >= line && token.text === ';');
  if (line === 0 || !statementEnd) return undefined;
  return findLastToken(
    source,
    token =>
      token.start < statementEnd.start && isSqlString(token) && containsTerm(token.text, term),
  );
}

/** PHP reports the call that ran a query. This finds the line of the query with `values.name`. */
export function findQueryLine({ source, line, values }: RuleContext): Finding {
  const term = values.name ?? '';
  const query = findQuery(source, line, term);
  if (!query) return {};
  return { line: query.line + query.text.split('\n').findIndex(text => containsTerm(text, term)) };
}

export function suggestSqlName(context: RuleContext): Finding {
  const schemaWords = context.source.tokens
    .filter(token => token.kind === 'string' && /\b(?:create|alter) table\b/i.test(token.text))
    .flatMap(token => getWords(token.text))
    .filter(word => word !== word.toUpperCase());
  const name = context.values.name ?? '';
  const suggestion = schemaWords.includes(name) ? undefined : findNearName(name, schemaWords);
  return { ...findQueryLine(context), suggestion };
}

export function suggestSqlKeyword(context: RuleContext): Finding {
  const name = context.values.name?.toUpperCase() ?? '';
  const suggestion = SQL_KEYWORDS.includes(name) ? undefined : findNearName(name, SQL_KEYWORDS);
  return { ...findQueryLine(context), suggestion };
}

/** Applies when `values.name`, where the SQL broke, can only come from a variable in quotes. */
export function findInterpolatedValue({ source, line, values }: RuleContext): Finding | null {
  const query = findQuery(source, line);
  if (!query || containsTerm(query.text, values.name ?? '')) return null;
  const variable = QUOTED_VARIABLE.exec(query.text)?.[1];
  if (!variable) return null;
  const lineIndex = query.text.split('\n').findIndex(text => QUOTED_VARIABLE.test(text));
  return { line: query.line + lineIndex, values: { variable } };
}

/** Finds a blank string passed to `query()` or `prepare()`, or as the argument after `$db`. */
export function findBlankQuery({ source }: RuleContext): Finding | null {
  const query = source.tokens.find(
    ({ text, previous }) =>
      /^["']\s*["']$/.test(text) && hasText(previous?.previous, 'query', 'prepare', '$db'),
  );
  return query ? { line: query.line } : null;
}
