import {
  getHeaderKeyword,
  getIndent,
  hasText,
  isFirstOnLine,
  type CodeToken,
  type Source,
} from '../source';
import type { Finding, RuleContext } from '../types';
import { isInList } from './unexpectedToken';

export interface BracketPair {
  open: string;
  close: string;
}

export const ROUND_BRACKETS = { open: '(', close: ')' };
export const SQUARE_BRACKETS = { open: '[', close: ']' };
export const BRACES = { open: '{', close: '}' };

function isOpener(token: CodeToken, { open }: BracketPair): boolean {
  return token.text === open || token.text === `#${open}`;
}

/** Opening brackets minus closing brackets. */
function getBalance(source: Source, pair: BracketPair): number {
  const closerCount = source.tokens.filter(token => token.text === pair.close).length;
  return source.tokens.filter(token => isOpener(token, pair)).length - closerCount;
}

/** Whether the indentation of `token` puts it outside the brackets that `opener` begins. */
function isIndentedOutside(source: Source, token: CodeToken, opener: CodeToken): boolean {
  if (!isFirstOnLine(token) || token.kind === 'tag' || hasText(token, 'case', 'default')) {
    return false;
  }
  const headerLine = getHeaderKeyword(opener.previous)?.line ?? opener.line;
  const depth = getIndent(source, token.line) - getIndent(source, headerLine);
  return hasText(token, ')', ']', '}') ? depth < 0 : depth <= 0;
}

/**
 * Finds the unmatched opening bracket of `pair`. PHP pairs brackets from the inside out and reports
 * the outermost, so indentation is used to find the one that the learner left open.
 */
export function findUnclosedBracket(context: RuleContext, pair: BracketPair): Finding | null {
  const { source, line } = context;
  if (getBalance(source, pair) <= 0) return null;
  const isIndented = source.lines.some(text => /^[ \t]+\S/.test(text));
  const openers: CodeToken[] = [];
  let lastToken: CodeToken | undefined;
  for (const token of source.tokens) {
    const opener = openers[openers.length - 1];
    if (opener && (isIndented || pair !== BRACES) && isIndentedOutside(source, token, opener))
      break;
    if (opener && hasText(token, ';') && token.opener === opener && isInList(token)) break;
    if (isOpener(token, pair)) openers.push(token);
    if (token.text === pair.close) openers.pop();
    lastToken = token;
  }
  const opener = openers.pop();
  if (!opener || !lastToken || opener.line > line) return null;
  // A list ends where its statement does. Where a block should end is the learner's decision.
  const lineToFix = pair === BRACES ? opener.line : Math.min(lastToken.endLine, line);
  return { line: lineToFix, values: { ...pair, openLine: String(opener.line) } };
}

/** The last token before the indented lines that `closer` ends. */
function findBlockHeader(source: Source, closer: CodeToken): CodeToken | undefined {
  const indent = getIndent(source, closer.line);
  let lineEnd = closer.previous;
  for (let token = closer.previous; token; token = token.previous) {
    if (!isFirstOnLine(token)) continue;
    if (getIndent(source, token.line) <= indent) return lineEnd;
    lineEnd = token.previous;
  }
  return undefined;
}

function findUnmatchedCloser(source: Source, pair: BracketPair): CodeToken | undefined {
  if (getBalance(source, pair) >= 0) return undefined;
  const openers: CodeToken[] = [];
  return source.tokens.find(token => {
    if (isOpener(token, pair)) openers.push(token);
    if (token.text !== pair.close) return false;
    const opener = openers.pop();
    if (!opener) return true;
    const alignsWithOpener = pair === BRACES || isFirstOnLine(token);
    return alignsWithOpener && getIndent(source, token.line) > getIndent(source, opener.line);
  });
}

/** Finds the line that begins an indented block or list without its opening bracket. */
export function findMissingOpener(context: RuleContext, pair: BracketPair): Finding | null {
  const closer = findUnmatchedCloser(context.source, pair);
  const header = closer && isFirstOnLine(closer) && findBlockHeader(context.source, closer);
  if (!header || header.line > context.line || header.kind === 'tag') return null;
  if (hasText(header, ';', '}', pair.open)) return null;
  return { line: header.line, values: { ...pair } };
}

export function findExtraCloser(context: RuleContext, pair: BracketPair): Finding | null {
  const closer = findUnmatchedCloser(context.source, pair);
  if (!closer || closer.line > context.line) return null;
  return { line: closer.line, values: { ...pair } };
}

/** Finds an `if (...):` or a loop in the colon syntax that lacks its `endif` or equivalent. */
export function findUnclosedColonBlock({ source, line }: RuleContext): Finding | null {
  const openKeywords: CodeToken[] = [];
  for (const token of source.tokens) {
    const keyword = hasText(token, ':') ? getHeaderKeyword(token.previous) : undefined;
    if (keyword && !hasText(keyword, 'elseif')) openKeywords.push(keyword);
    if (!hasText(token, 'endif', 'endforeach', 'endfor', 'endwhile', 'endswitch')) continue;
    if (!hasText(token, `end${openKeywords[openKeywords.length - 1]?.text}`)) break;
    openKeywords.pop();
  }
  const keyword = openKeywords.pop();
  if (!keyword || keyword.line > line) return null;
  return { line: keyword.line, values: { keyword: keyword.text } };
}
