import { parseJson } from '../grading/json';

/** Deeper values are not indented further, which keeps the result linear in the input's size. */
const MAX_INDENT_DEPTH = 12;
const LAYOUT_TOKEN = /"[^"\\]*(?:\\.[^"\\]*)*"|\{\s*\}|\[\s*\]|[{}[\],:]|[^\s{}[\],:"]+/g;
const COLOR_TOKEN = /("[^"\\\n]*(?:\\.[^"\\\n]*)*")(:)?|(-?\d[\d.eE+-]*)|(true|false|null)|[^]/g;

export interface JsonSpan {
  kind: 'name' | 'string' | 'number' | 'literal' | 'punctuation';
  text: string;
}

function getLineBreak(depth: number): string {
  return `\n${'  '.repeat(Math.min(depth, MAX_INDENT_DEPTH))}`;
}

/**
 * Indents `text`, or returns null if it is not JSON. Only whitespace changes: a round trip through
 * JSON.stringify would turn 10.0 into 10, round 64-bit integers and reorder numeric keys.
 */
export function indentJson(text: string): string | null {
  if (parseJson(text) === undefined) return null;
  let depth = 0;
  const parts = (text.match(LAYOUT_TOKEN) ?? []).map(token => {
    if (token === '{' || token === '[') return token + getLineBreak(++depth);
    if (token === '}' || token === ']') return getLineBreak(--depth) + token;
    if (token === ',') return token + getLineBreak(depth);
    if (token === ':') return ': ';
    return token.startsWith('"') ? token : token.replace(/\s/g, '');
  });
  return parts.join('');
}

function getSpanKind([, string, colon, number, literal]: RegExpMatchArray): JsonSpan['kind'] {
  if (string) return colon ? 'name' : 'string';
  if (number) return 'number';
  return literal ? 'literal' : 'punctuation';
}

/** Splits lines of `indentJson`'s result into spans for colouring. */
export function splitJsonSpans(lines: string): JsonSpan[] {
  const spans: JsonSpan[] = [];
  for (const match of lines.matchAll(COLOR_TOKEN)) {
    const kind = getSpanKind(match);
    const previousSpan = spans.at(-1);
    if (previousSpan?.kind === kind) previousSpan.text += match[0];
    else spans.push({ kind, text: match[0] });
  }
  return spans;
}
