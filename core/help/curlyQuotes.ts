interface QuoteFamily {
  straight: string;
  /** Every character that keyboards put in place of `straight`. */
  curly: string;
  /** Matches an escape sequence, a line break or any quote of the family. */
  delimiter: RegExp;
}

function createFamily(straight: string, curly: string): QuoteFamily {
  return { straight, curly, delimiter: new RegExp(`\\\\.|[\\n${straight}${curly}]`, 'g') };
}

const QUOTE_FAMILIES = [createFamily('"', '“”„‟«»″＂'), createFamily("'", '‘’‚‛‹›′´＇')];

export const CURLY_QUOTE = new RegExp(`[${QUOTE_FAMILIES.map(({ curly }) => curly).join('')}]`);

/** The code that can follow a string. It tells a closing quote from an apostrophe. */
const CODE_AFTER_STRING = new RegExp(
  [
    /^[^\S\n]*(?:$|\n|[;)\]}；）]|\?[>?]|=>|[=!]==?|&&|\|[|>]|\/\/ )/,
    /^\s*[,.:?+，]\s*(?:$|[^a-z\s]|[a-z_]\w*\s*[(;,:)\]]|new )/,
    /^\s+(?:[<>]=?|<=>)\s|^\s*[-*/%]\s*[\d$(]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
);
const NESTED_QUOTATION_START = /^[“„«‘‚‹][\w$]/;
const APOSTROPHE = /^\w['’][a-z]/i;
const LOOKAHEAD_LENGTH = 60;

function getFamily(quote: string): QuoteFamily | undefined {
  return QUOTE_FAMILIES.find(({ straight, curly }) => quote === straight || curly.includes(quote));
}

export function straightenQuote(character: string): string {
  return getFamily(character)?.straight ?? character;
}

/**
 * The offset of the quote that closes the one at `start`: the first that code follows, or else the
 * last on the line. A string that opens straight is only closed by a curly quote that code follows.
 */
function findClosingQuote(code: string, start: number, family: QuoteFamily): number | null {
  const { straight, delimiter } = family;
  const opensStraight = code[start] === straight;
  let lastQuoteOffset: number | null = null;
  let isInQuotation = false;
  let isOnFirstLine = true;
  delimiter.lastIndex = start + 1;
  for (let match = delimiter.exec(code); match; match = delimiter.exec(code)) {
    if (opensStraight && match[0] === straight) break;
    if (match[0] === '\n') {
      if (lastQuoteOffset !== null) break;
      isOnFirstLine = false;
      continue;
    }
    const isApostrophe = APOSTROPHE.test(code.slice(match.index - 1, match.index + 2));
    if (isApostrophe || match[0].startsWith('\\')) continue;

    const lookahead = code.slice(match.index, match.index + LOOKAHEAD_LENGTH);
    if (!isInQuotation && CODE_AFTER_STRING.test(lookahead.slice(1))) return match.index;
    if (!isOnFirstLine) break;
    isInQuotation = NESTED_QUOTATION_START.test(lookahead);
    lastQuoteOffset = match.index;
  }
  return opensStraight ? null : lastQuoteOffset;
}

/**
 * Reads the string that opens at `start`, and returns it with straight quotes around the same text,
 * and the offset after it. An unclosed string ends with its line. Returns null when neither of its
 * quotes is curly.
 */
export function straightenString(
  code: string,
  start: number,
): { text: string; end: number } | null {
  const family = getFamily(code.charAt(start));
  if (!family) return null;
  const { straight, delimiter } = family;
  const closeOffset = findClosingQuote(code, start, family);
  if (closeOffset === null) {
    if (code[start] === straight) return null;
    const lineBreakOffset = code.indexOf('\n', start);
    const end = lineBreakOffset < 0 ? code.length : lineBreakOffset;
    return { text: straight + code.slice(start + 1, end), end };
  }
  const content = code.slice(start + 1, closeOffset).replace(delimiter, match => {
    const isEscapedQuote = match.length === 2 && straightenQuote(match.charAt(1)) === straight;
    return match === straight || isEscapedQuote ? `\\${straight}` : match;
  });
  return { text: straight + content + straight, end: closeOffset + 1 };
}
