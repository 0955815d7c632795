import { PHP_KEYWORDS } from '../../php/keywords';
import { findNearName } from '../nearName';
import {
  findLastToken,
  getHeaderKeyword,
  getIndent,
  getLineTokens,
  hasText,
  isFirstOnLine,
  type CodeToken,
} from '../source';
import type { Finding, RuleContext } from '../types';
import { findUnexpectedToken, isInList, isValueEnd, isValueStart } from './unexpectedToken';
import { getVariableNames } from './variables';

function isInCommaList(token: CodeToken): boolean {
  if (hasText(getHeaderKeyword(token.opener?.previous), 'match')) return !hasText(token, '}');
  return isInList(token) && !hasText(token.opener?.previous, 'if', 'elseif', 'while', 'foreach');
}

function describeGap(token: CodeToken): Finding | null {
  if (!isValueEnd(token.previous)) return null;
  const { endLine, text } = token.previous;
  return { line: endLine, values: { previous: text, token: token.text } };
}

export function findMissingSemicolon(context: RuleContext): Finding | null {
  const token = findUnexpectedToken(context);
  if (!token || isInList(token) || isInCommaList(token)) return null;
  const startsStatement =
    hasText(token, '}', 'echo', 'return', 'if', 'foreach', 'break', 'continue', 'case') ||
    (hasText(token.opener?.previous, 'for') && isValueStart(token)) ||
    (token.kind === 'variable' && hasText(token.next, '=') && token.previous?.kind !== 'name') ||
    (isFirstOnLine(token) && isValueStart(token) && token.kind !== 'string');
  return startsStatement ? describeGap(token) : null;
}

export function findMissingCaseColon(context: RuleContext): Finding | null {
  const finding = findMissingSemicolon(context);
  const tokens = getLineTokens(context.source, finding?.line ?? 0);
  const [label] = tokens;
  const isInSwitch = hasText(getHeaderKeyword(label?.opener?.previous), 'switch');
  const hasColon = tokens.some(token => hasText(token, ':'));
  return hasText(label, 'case') && isInSwitch && !hasColon ? finding : null;
}

/** Finds a missing semicolon before a line that PHP could start to read as a continuation. */
export function findSemicolonMissingAbove({ source, line }: RuleContext): Finding | null {
  const [token] = getLineTokens(source, line);
  if (!token?.previous || !hasText(token, '[', '(', '++', '--') || isInList(token)) return null;
  const isContinuation = getIndent(source, line) > getIndent(source, token.previous.line);
  return isContinuation ? null : describeGap(token);
}

export function findMissingLastSemicolon({ source, line }: RuleContext): Finding | null {
  const lastToken = source.tokens[source.tokens.length - 1];
  return line > 0 && isValueEnd(lastToken) ? { line: lastToken.endLine } : null;
}

export function findLastCodeLine({ source, line }: RuleContext): Finding {
  return line > 0 ? { line: source.tokens[source.tokens.length - 1]?.endLine } : {};
}

export function findMissingComma(context: RuleContext): Finding | null {
  const token = findUnexpectedToken(context);
  if (!token) return null;
  // Without its comma, a row of a nested array is read as a key of the row above.
  const row = hasText(token, '=>', ',') ? token.opener : undefined;
  if (row && hasText(row, '[') && hasText(row.previous, ']') && isInCommaList(row)) {
    return describeGap(row);
  }
  return isInCommaList(token) && isValueStart(token) ? describeGap(token) : null;
}

export function findMissingOperator(context: RuleContext): Finding | null {
  const token = findUnexpectedToken(context);
  return token && isValueStart(token) ? describeGap(token) : null;
}

export function findSemicolonInList(context: RuleContext): Finding | null {
  const token = findUnexpectedToken(context);
  return token && hasText(token, ';') && isInCommaList(token) ? {} : null;
}

/** Finds an operator with nothing on its right, as in `$total = ;`. */
export function findMissingOperand(context: RuleContext): Finding | null {
  const token = findUnexpectedToken(context);
  const operator = token?.previous;
  if (!operator || !hasText(token, ';', ')', ']', ',', '}', '?>')) return null;
  const needsOperand = /^(?:[-+*/%.,]|[-+*/%.!=<>?]*[=>]|&&|\|\||\?\?|<|echo)$/.test(operator.text);
  return needsOperand ? { line: operator.line, values: { operator: operator.text } } : null;
}

const BEFORE_BARE_NAME = ['->', '?->', '::', 'const', 'case', 'function', 'new', 'class', 'enum'];
const AFTER_VARIABLE = ['=', '+=', '-=', '*=', '/=', '.=', '??=', '++', '--', '->', '['];

export function findMissingDollar(context: RuleContext): Finding | null {
  const variableNames = new Set(getVariableNames(context.source));
  const unexpectedToken = findUnexpectedToken(context);
  const expectsVariable = /expecting (?:variable|"->")/.test(context.diagnostic.message);
  // The last parameter of a list is read as a type, so PHP reports the token after it.
  const candidates = getLineTokens(context.source, context.line);
  if (expectsVariable && unexpectedToken?.previous) candidates.push(unexpectedToken.previous);

  const token = candidates.find(candidate => {
    const { kind, text, previous, next, opener } = candidate;
    if (kind !== 'name' && !(kind === 'keyword' && hasText(next, '='))) return false;
    if (hasText(previous, ...BEFORE_BARE_NAME) || hasText(next, '(', '::', ':')) return false;
    if (hasText(opener?.previous, 'declare') || hasText(previous?.previous, 'const')) return false;
    if (variableNames.has(`$${text}`) || hasText(next, ...AFTER_VARIABLE)) return true;
    const isAtError = candidate === unexpectedToken || next === unexpectedToken;
    return expectsVariable && isAtError && hasText(next, ')', ',', ';', '=>');
  });
  return token ? { line: token.line, values: { name: token.text } } : null;
}

/** Finds a word such as `ecko` or `fucntion` where PHP expects a keyword. */
export function findMisspelledKeyword({ source, line }: RuleContext): Finding | null {
  const tokens = getLineTokens(source, line);
  const opensBlock = hasText(tokens[tokens.length - 1], '{');
  const word = tokens.find(({ kind, previous, next }) => {
    const startsStatement =
      previous?.kind === 'tag' || hasText(previous, ';', '{', '}', 'public', 'private', 'static');
    if (kind !== 'name' || !startsStatement || next?.line !== line) return false;
    return opensBlock || isValueStart(next);
  });
  const suggestion = word && findNearName(word.text, PHP_KEYWORDS);
  return suggestion ? { suggestion, values: { name: word.text } } : null;
}

/** Finds the last `if (...);` or the like, up to `maxLine`, whose semicolon is its whole body. */
export function findEmptyBody(
  { source, line: maxLine }: Pick<RuleContext, 'source' | 'line'>,
  keywords: string[],
): Finding | null {
  const semicolon = findLastToken(
    source,
    token =>
      token.line <= maxLine &&
      hasText(token, ';') &&
      hasText(getHeaderKeyword(token.previous), ...keywords),
  );
  return semicolon ? { line: semicolon.line } : null;
}
