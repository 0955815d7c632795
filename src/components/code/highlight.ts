import { codeColors } from '../../../core/php/codeColors';
import { tokenizePhp, type PhpToken, type PhpTokenKind } from '../../../core/php/tokenize';

export interface ColoredSpan {
  text: string;
  color: string;
}

const TOKEN_COLORS: Partial<Record<PhpTokenKind, string>> = {
  tag: codeColors.keyword,
  keyword: codeColors.keyword,
  comment: codeColors.comment,
  string: codeColors.string,
  variable: codeColors.variable,
  number: codeColors.number,
};

const PHP_LITERAL_OR_TYPE =
  /^(true|false|null|int|float|string|bool|void|mixed|never|iterable|self|parent)$/i;

/** Each pattern has one capture group, so that `split` puts its matches at the odd indexes. */
const MARKUP_RULE = { pattern: /(<[/!?]?[\w-]+|\/?>)/, color: codeColors.keyword };
const LANGUAGE_RULES: Record<string, { pattern: RegExp; color: string }> = {
  html: MARKUP_RULE,
  xml: MARKUP_RULE,
  sql: { pattern: /\b([A-Z_]{2,})\b/, color: codeColors.keyword },
  json: { pattern: /("(?:[^"\\]|\\.)*")/, color: codeColors.string },
  http: { pattern: /^([\w-]+:|[A-Z]+ |HTTP\S*)/m, color: codeColors.keyword },
  ini: { pattern: /^([\w.]+)/m, color: codeColors.variable },
  sh: { pattern: /^([\w./-]+)/m, color: codeColors.call },
};

function highlightByRule(code: string, language: string): ColoredSpan[] {
  const rule = LANGUAGE_RULES[language];
  if (!rule) return [{ text: code, color: codeColors.text }];
  return code
    .split(rule.pattern)
    .map((text, index) => ({ text, color: index % 2 === 1 ? rule.color : codeColors.text }));
}

function getTokenColor(token: PhpToken, nextToken: PhpToken | undefined): string {
  if (token.kind === 'name' && nextToken?.text === '(') return codeColors.call;
  if (token.kind === 'name' && PHP_LITERAL_OR_TYPE.test(token.text)) return codeColors.keyword;
  return TOKEN_COLORS[token.kind] ?? codeColors.text;
}

function highlightPhp(code: string): ColoredSpan[] {
  const tokens = tokenizePhp(code, { startInPhp: !/^\s*<|<\?(php|=)/.test(code) });
  return tokens.flatMap((token, index) =>
    token.kind === 'html'
      ? highlightByRule(token.text, 'html')
      : [{ text: token.text, color: getTokenColor(token, tokens[index + 1]) }],
  );
}

/** Splits `code` into as few coloured spans as possible, since each becomes a native text node. */
export function highlightCode(code: string, language: string): ColoredSpan[] {
  const merged: ColoredSpan[] = [];
  for (const span of language === 'php' ? highlightPhp(code) : highlightByRule(code, language)) {
    const previous = merged.at(-1);
    if (previous && (previous.color === span.color || span.text.trim() === ''))
      previous.text += span.text;
    else merged.push(span);
  }
  return merged;
}
