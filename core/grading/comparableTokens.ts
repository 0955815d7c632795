import { tokenizePhp, type PhpToken, type TokenizeOptions } from '../php/tokenize';

/** A token whose `text` is normalized for comparison. */
export interface ComparableToken extends PhpToken {
  ignoresCase: boolean;
}

const CASE_INSENSITIVE_NAME =
  /^(true|false|null|int|float|string|bool|void|never|mixed|object|iterable|self|parent|__[a-z]+__)$/i;
const CLASS_NAME_PREFIX = /^(new|extends|implements|instanceof)$/i;
const SINGLE_QUOTED = /^'[^]*'$/;
const DOUBLE_QUOTED = /^"[^]*"$/;
const DOUBLE_QUOTE_ESCAPE = /\\([\\"$]|[nrtvef0-7]|x[\dA-Fa-f]|u\{)/g;

function isCaseInsensitive(token: PhpToken, previous?: PhpToken, next?: PhpToken): boolean {
  if (token.kind !== 'name') return ['keyword', 'tag', 'number'].includes(token.kind);
  return (
    CASE_INSENSITIVE_NAME.test(token.text) ||
    CLASS_NAME_PREFIX.test(previous?.text ?? '') ||
    next?.kind === 'variable' ||
    next?.text === '(' ||
    next?.text === '::'
  );
}

/** Gives two whole literals the same text if they differ only in an equivalent quote style. */
function normalizeStringLiteral(literal: string): string {
  const content = literal.slice(1, -1);
  if (SINGLE_QUOTED.test(literal)) return `'${content.replace(/\\([\\'])/g, '$1')}'`;
  if (!DOUBLE_QUOTED.test(literal)) return literal;
  // An escape such as \n has no single-quoted form, so NUL replaces its backslash.
  const unescaped = content.replace(DOUBLE_QUOTE_ESCAPE, (_match, escaped: string) =>
    '\\"$'.includes(escaped) ? escaped : `\0${escaped}`,
  );
  return `'${unescaped}'`;
}

function normalizeText({ kind, text }: PhpToken): string {
  if (kind === 'name') return text.replace(/^\\/, '');
  if (kind === 'number') return text.replaceAll('_', '');
  if (kind === 'comment') return text.replace(/\s/g, '');
  if (kind === 'string') return normalizeStringLiteral(text);
  return text;
}

/** Tokenizes `code` without whitespace. */
export function listComparableTokens(code: string, options?: TokenizeOptions): ComparableToken[] {
  return tokenizePhp(code, options)
    .filter(token => token.kind !== 'whitespace')
    .map((token, index, tokens) => ({
      ...token,
      text: normalizeText(token),
      ignoresCase: isCaseInsensitive(token, tokens[index - 1], tokens[index + 1]),
    }));
}

export function isSameToken(first: ComparableToken, second: ComparableToken): boolean {
  return first.ignoresCase || second.ignoresCase
    ? first.text.toLowerCase() === second.text.toLowerCase()
    : first.text === second.text;
}
