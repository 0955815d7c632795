import { getDoBlock, getHeaderKeyword, getLineTokens, hasText, type CodeToken } from '../source';
import type { RuleContext } from '../types';

const UNEXPECTED = /unexpected ([a-z -]+?)(?: "(.*?)(?:\.\.\.)?")?(?:, expecting .*)?$/;
const CAST_TYPES = ['int', 'float', 'string', 'bool', 'array', 'object'];
const VALUE_KEYWORDS = ['true', 'false', 'null', 'break', 'continue', 'exit', 'die'];
const INFIX_KEYWORDS = ['as', 'and', 'or', 'xor', 'instanceof', 'extends', 'implements'];
const BEFORE_TYPE = [
  '(',
  ',',
  '?',
  '|',
  ']',
  'public',
  'private',
  'protected',
  'readonly',
  'static',
];

/** Whether `brace` opens the body of a match or a closure, which are expressions. */
function isExpressionBrace(brace: CodeToken | undefined): boolean {
  if (hasText(getHeaderKeyword(brace?.previous), 'match')) return true;
  let token = brace?.previous;
  while (token && !hasText(token, ';', '{', '}', 'function')) token = token.previous;
  return hasText(token, 'function') && hasText(token?.next, '(');
}

/** Whether an expression or a simple statement can end with `token`. */
export function isValueEnd(token: CodeToken | undefined): token is CodeToken {
  if (!token) return false;
  if (hasText(token, ')')) {
    if (getDoBlock(getHeaderKeyword(token))) return true;
    const isCast = hasText(token.previous, ...CAST_TYPES) && token.opener?.next === token.previous;
    return !isCast && !getHeaderKeyword(token) && !hasText(token.previous, 'set');
  }
  if (hasText(token, ']')) return !hasText(token.opener, '#[');
  if (hasText(token, '}')) return isExpressionBrace(token.opener);
  if (hasText(token, '++', '--')) return token.previous?.endLine === token.line;
  if (hasText(token, 'return')) return hasText(token.next, '}');
  if (hasText(token, 'class')) return hasText(token.previous, '::');
  if (token.kind === 'name') return !isTypeName(token);
  return ['variable', 'string', 'number'].includes(token.kind) || hasText(token, ...VALUE_KEYWORDS);
}

function isTypeName({ previous, next, text }: CodeToken): boolean {
  return next?.kind === 'variable' && /^[A-Z\\]/.test(text) && hasText(previous, ...BEFORE_TYPE);
}

/** Whether an expression or a statement can start with `token`. */
export function isValueStart(token: CodeToken): boolean {
  if (hasText(token, '@', '#[')) return true;
  if (hasText(token, 'use')) return !hasText(token.next, '(');
  return token.kind !== 'operator' && token.kind !== 'tag' && !hasText(token, ...INFIX_KEYWORDS);
}

/** Whether `token` is inside round or square brackets other than the header of a for loop. */
export function isInList({ opener }: CodeToken): boolean {
  return hasText(opener, '(', '[') && !hasText(opener?.previous, 'for');
}

function isMisplaced(token: CodeToken): boolean {
  if (isValueStart(token) || hasText(token, '}')) return isValueEnd(token.previous);
  if (hasText(token, ';') && isInList(token)) return true;
  const { previous } = token;
  return previous?.kind === 'operator' && !hasText(previous, '(', '[', ')', ']', '}', '++', '--');
}

function matchesDescription(token: CodeToken, description: string, text: string): boolean {
  if (/string|quote|heredoc/.test(description)) {
    return token.kind === 'string' && token.text.includes(text);
  }
  return token.text.toLowerCase() === text.toLowerCase() || (text === ';' && token.text === '?>');
}

/** Finds the token that a syntax error calls unexpected. PHP gives its text and line, no column. */
export function findUnexpectedToken(context: RuleContext): CodeToken | undefined {
  const [, description, text = ''] = UNEXPECTED.exec(context.diagnostic.message) ?? [];
  if (!description) return undefined;
  const candidates = getLineTokens(context.source, context.line).filter(token =>
    matchesDescription(token, description, text),
  );
  return candidates.find(isMisplaced) ?? candidates[0];
}
