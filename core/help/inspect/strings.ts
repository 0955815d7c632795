import { getLineTokens, type CodeToken } from '../source';
import type { Finding, RuleContext } from '../types';

const VALID_TOKEN_AFTER_STRING =
  /^(?:[;,.)\]}:?+]|\?>|=>|[=!]==?|&&|\|\||\?\?|\|>|and|or|xor|as)$/i;
const CODE_BEFORE_STRING = /(?:[(=.,[]|[?:] |=>|\b(?:echo|print|return|case)) ?["']$|,\s+["']$/;
/** A string whose first escaped quote is followed by what would follow the end of a string. */
const ESCAPED_CLOSING_QUOTE = /^(["'])(?:[^\\\n]|\\(?!\1).)*\\\1 ?(?:[,;.)\]:?\n]|[=!]=|=>)/;
const CONTEXT_LENGTH = 40;

function isQuotedString(token: CodeToken): boolean {
  return token.kind === 'string' && !token.text.startsWith('<<<');
}

/** Whether the closing quote of `token` is directly followed by a word, as in `'It's'`. */
function touchesNextWord({ start, text, next }: CodeToken): boolean {
  return next?.start === start + text.length && /^[\w\\\u0080-\uffff]/.test(next.text);
}

/** Whether `token` is a string that ends at the end of the file or at another's opening quote. */
function isUnterminatedString(token: CodeToken): boolean {
  if (!isQuotedString(token)) return false;
  const { text, next } = token;
  if (!next) return text.length === 1 || !text.endsWith(text.charAt(0));
  if (token.line === token.endLine) return false;
  const hasInvalidNext = next.line === token.endLine && !VALID_TOKEN_AFTER_STRING.test(next.text);
  return hasInvalidNext || CODE_BEFORE_STRING.test(text.slice(-CONTEXT_LENGTH));
}

/** Whether the quoted string from `start` up to `end` stops at the opening quote of another. */
export function endsAtOpeningQuote(code: string, start: number, end: number): boolean {
  const text = code.slice(start, end);
  if (/[\w\\$“‘]/.test(code.charAt(end))) return true;
  return text.includes('\n') && CODE_BEFORE_STRING.test(text.slice(-CONTEXT_LENGTH));
}

/** Whether `tokens` has a string that PHP cannot parse: unterminated, or touching a word. */
export function hasMalformedString(tokens: CodeToken[]): boolean {
  return tokens.some(token => {
    if (!isQuotedString(token)) return false;
    if (!token.next) return isUnterminatedString(token);
    const { kind, text, line } = token.next;
    if (text === '\\') return true;
    return line === token.endLine && ['name', 'number', 'variable', 'string'].includes(kind);
  });
}

/** One missing quote inverts every string after it, so the first unterminated one is the cause. */
export function findMissingQuote({ source, line }: RuleContext): Finding | null {
  const token = source.tokens.find(isUnterminatedString);
  if (!token || token.line > line || !hasMalformedString(source.tokens)) return null;
  return { line: token.line, values: { quote: token.text.charAt(0) } };
}

/** Finds a string whose closing quote is escaped by mistake, as in `'C:\'`. */
export function findEscapedClosingQuote(context: RuleContext): Finding | null {
  const finding = findMissingQuote(context);
  const tokens = getLineTokens(context.source, finding?.line ?? 0);
  return tokens.some(({ text }) => ESCAPED_CLOSING_QUOTE.test(text)) ? finding : null;
}

/** Finds an apostrophe or quotation that ends its string early, as in `'It's'` or `"a "b" c"`. */
export function findUnescapedQuote({ source, line }: RuleContext): Finding | null {
  const strings = getLineTokens(source, line).filter(isQuotedString);
  if (strings.some(token => token.line < line && isUnterminatedString(token))) return null;
  const areQuotesPaired = !strings.some(isUnterminatedString);
  const token = strings.find(candidate => {
    const { text, next } = candidate;
    const isApostrophe =
      /\w'/.test(text.slice(-2)) && touchesNextWord(candidate) && next?.text !== 'as';
    const isHtmlAttribute =
      /\w=["']/.test(text.slice(-3)) && /<\w/.test(text) && next?.text !== '.';
    const isQuotedVariable = ['""$', '""{$'].some(prefix =>
      source.code.startsWith(prefix, candidate.start),
    );
    const isQuotation = isHtmlAttribute || isQuotedVariable || touchesNextWord(candidate);
    return isApostrophe || (areQuotesPaired && isQuotation);
  });
  return token ? { values: { quote: token.text.charAt(0) } } : null;
}

/** Finds `"{$name"`: a variable in braces that a quote or a word follows in place of `}`. */
export function findUnclosedInterpolation({ source, line }: RuleContext): Finding | null {
  const brace = source.rawTokens.find(
    ({ text, start, stringStart }) =>
      text === '{' &&
      stringStart !== undefined &&
      /^\{\$[\w>-]+(?:["\\!,.]| \w)/.test(source.code.slice(start, start + CONTEXT_LENGTH)),
  );
  return brace && brace.line <= line ? { line: brace.line } : null;
}

export function findUnclosedHeredoc({ source, line }: RuleContext): Finding | null {
  const token = source.tokens[source.tokens.length - 1];
  const label = /^<<<[ \t]*["']?(\w+)/.exec(token?.text ?? '')?.[1];
  if (!token || !label || line < token.line || token.text.endsWith(label)) return null;
  return { line: token.line, values: { label } };
}
