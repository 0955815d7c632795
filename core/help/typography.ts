import { PhpTokenizer, type PhpToken } from '../php/tokenize';
import { CURLY_QUOTE, straightenQuote, straightenString } from './curlyQuotes';
import { endsAtOpeningQuote, hasMalformedString } from './inspect/strings';
import { parseSource } from './source';

export type TypographyKind = 'quote' | 'dash' | 'space' | 'symbol';

/** Replaces the code from `start` up to `end` with `text`. */
export interface TypographyEdit {
  kind: TypographyKind;
  start: number;
  end: number;
  text: string;
}

const NON_ASCII = /[\u0080-\uffff]/;
const SPECIAL_SPACE = /[\u00a0\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]/;
const ZERO_WIDTH = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/;
const LONG_DASH = /[\u2010-\u2015\u2212]/;
const FULL_WIDTH_OR_ELLIPSIS = /[\uff01-\uff5e…]/;
const SYMBOLS: Record<string, string> = {
  '×': '*',
  '÷': '/',
  '≠': '!==',
  '≤': '<=',
  '≥': '>=',
  '→': '->',
  '⇒': '=>',
};
const OPEN_TAG_WITH_SPECIAL_SPACE = new RegExp(
  `<\\?php(?:${SPECIAL_SPACE.source}|${ZERO_WIDTH.source})`,
  'i',
);
const DASH_CONTEXT_LENGTH = 40;

/** Keyboards make a long dash from `--`, and word processors from `-`. The operands tell which. */
function getDashReplacement(code: string, offset: number): string {
  const before = code.slice(Math.max(0, offset - DASH_CONTEXT_LENGTH), offset);
  const after = code.slice(offset + 1, offset + DASH_CONTEXT_LENGTH);
  const adjacentCharacters = before.slice(-1) + after.charAt(0);
  if (adjacentCharacters.includes('-') || LONG_DASH.test(adjacentCharacters)) return '-';

  const isPostfix = /^\s*(?:$|[;,)\]}<]|[=!]=|>[\s\d=]|\?>|\.\s)/.test(after);
  const prefixContext = code[offset] === '—' ? /(?:[;{}(,=[\n]|echo|return)\s*$/ : /[;{}]\s*$/;
  const isPrefix = after.startsWith('$') && prefixContext.test(before);
  return isPostfix || isPrefix ? '--' : '-';
}

function getCharacterEdit(code: string, start: number): TypographyEdit | null {
  const character = code.charAt(start);
  const range = { start, end: start + 1 };
  if (SPECIAL_SPACE.test(character)) return { ...range, kind: 'space', text: ' ' };
  if (ZERO_WIDTH.test(character)) return { ...range, kind: 'space', text: '' };
  if (LONG_DASH.test(character)) {
    return { ...range, kind: 'dash', text: getDashReplacement(code, start) };
  }
  if (CURLY_QUOTE.test(character)) {
    return { ...range, kind: 'quote', text: straightenQuote(character) };
  }
  const text = FULL_WIDTH_OR_ELLIPSIS.test(character)
    ? character.normalize('NFKC')
    : SYMBOLS[character];
  return text ? { ...range, kind: 'symbol', text } : null;
}

interface TokenRepair {
  edits: TypographyEdit[];
  /** Set when the last edit changes how the rest is tokenized: the offset to tokenize again from. */
  resumeOffset?: number;
}

function repairOpenTag(token: PhpToken): TokenRepair {
  const match = OPEN_TAG_WITH_SPECIAL_SPACE.exec(token.text);
  if (!match) return { edits: [] };
  const end = token.start + match.index + match[0].length;
  return { edits: [{ kind: 'space', start: end - 1, end, text: ' ' }], resumeOffset: end };
}

/** Repairs a string that opens with a straight quote and closes with a curly one. */
function repairMixedString(code: string, { start, stringStart }: PhpToken): TokenRepair {
  const string = start === stringStart ? straightenString(code, start) : null;
  if (!string) return { edits: [] };
  return { edits: [{ kind: 'quote', start, ...string }], resumeOffset: string.end };
}

/** PHP reads every non-ASCII character in code as part of a name or a variable. */
function repairName(code: string, token: PhpToken): TokenRepair {
  const edits: TypographyEdit[] = [];
  const isInString = token.stringStart !== undefined;
  // In "$name’s" the apostrophe is text, although PHP reads it as part of the variable.
  if (!NON_ASCII.test(token.text) || (isInString && token.kind === 'variable')) return { edits };

  for (let start = token.start; start < token.start + token.text.length; start++) {
    const edit = getCharacterEdit(code, start);
    const string = edit?.kind === 'quote' && !isInString ? straightenString(code, start) : null;
    if (string) {
      return { edits: [...edits, { kind: 'quote', start, ...string }], resumeOffset: string.end };
    }
    if (edit) edits.push(edit);
  }
  return { edits };
}

function repairToken(code: string, token: PhpToken, hasStringError: boolean): TokenRepair {
  if (token.kind === 'html') return repairOpenTag(token);
  if (token.kind === 'name' || token.kind === 'variable') return repairName(code, token);
  if (token.kind === 'string' && hasStringError) return repairMixedString(code, token);
  return { edits: [] };
}

/** Repairs tokens from `startOffset` until one needs the rest of the code tokenized again. */
function repairTokensFrom(code: string, startOffset: number, hasStringError: boolean): TokenRepair {
  const edits: TypographyEdit[] = [];
  let stringStart: number | undefined;
  for (const token of new PhpTokenizer(code, startOffset > 0, startOffset).readTokens()) {
    const endedStringStart = token.stringStart === stringStart ? undefined : stringStart;
    stringStart = token.stringStart;
    if (
      hasStringError &&
      endedStringStart !== undefined &&
      endsAtOpeningQuote(code, endedStringStart, token.start)
    ) {
      // From the line of a missing straight quote on, text cannot be told from code.
      const lineStart = code.lastIndexOf('\n', endedStringStart);
      return { edits: edits.filter(edit => edit.start < lineStart) };
    }
    const repair = repairToken(code, token, hasStringError);
    repair.edits.forEach(edit => edits.push(edit));
    if (repair.resumeOffset !== undefined) return { edits, resumeOffset: repair.resumeOffset };
  }
  return { edits };
}

/** Lists, in order, the typographic characters in `code` outside strings, comments and HTML. */
export function findTypographyEdits(code: string): TypographyEdit[] {
  if (!NON_ASCII.test(code)) return [];
  const hasStringError = hasMalformedString(parseSource(code).tokens);
  const repairs: TokenRepair[] = [];
  let offset: number | undefined = 0;
  while (offset !== undefined) {
    const repair: TokenRepair = repairTokensFrom(code, offset, hasStringError);
    repairs.push(repair);
    offset = repair.resumeOffset;
  }
  return repairs.flatMap(repair => repair.edits);
}

function applyEdits(code: string, edits: TypographyEdit[]): string {
  const parts = edits.map(
    (edit, index) => code.slice(edits[index - 1]?.end ?? 0, edit.start) + edit.text,
  );
  return parts.join('') + code.slice(edits[edits.length - 1]?.end ?? 0);
}

/**
 * Replaces curly quotes, long dashes and special spaces in PHP code with what was meant. The text
 * of strings, comments and HTML is kept.
 */
export function repairTypography(code: string): string {
  // The first pass turns “{$a[‘key’]}” into a string, and the second repairs the code inside it.
  const firstPass = applyEdits(code, findTypographyEdits(code));
  return applyEdits(firstPass, findTypographyEdits(firstPass));
}
