export interface TermOccurrence {
  term: string;
  start: number;
  end: number;
}

const WORD = /\$?[\w\u00c0-\u024f]+/;
const OPERATOR =
  /<\?php|<\?=|\?\?=|\?->|===|!==|<=>|<<<|\.\.\.|\?[?:>]|[-=|]>|::|\+\+|--|&&|\|\||\*\*|#\[|\/[/*]|[-+*/.!=<>]=/;
/** A one-character operator counts only when it stands alone, where it is not punctuation. */
const LONE_OPERATOR = /(?<!\S)[-+*/%.&|@!=<>?](?=[,.:;]?(?:\s|$))/;
const TERM = new RegExp([WORD, OPERATOR, LONE_OPERATOR].map(part => part.source).join('|'), 'g');

/** Lower-cases `word` and makes an English plural singular. Identifiers keep their endings. */
function normalizeTerm(word: string): string {
  const term = word.toLowerCase();
  if (!term.endsWith('s') || !/^[a-z]{4,}$/.test(term)) return term;
  return term
    .replace(/(ss|ch|sh|x)es$/, '$1')
    .replace(/([rt])ies$/, '$1y')
    .replace(/([^su])s$/, '$1');
}

/** Finds the words, variables and PHP operators of `text`. */
export function findTerms(text: string): TermOccurrence[] {
  return [...text.matchAll(TERM)].map(({ 0: word, index }) => ({
    term: normalizeTerm(word),
    start: index,
    end: index + word.length,
  }));
}

export function listTerms(text: string): string[] {
  return (text.match(TERM) ?? []).map(normalizeTerm);
}

/** Lists `term` and its parts, so that "array map" finds `array_map`, and "get" `$_GET`. */
export function expandTerm(term: string): string[] {
  if (!term.includes('_') && !term.startsWith('$')) return [term];
  return [term, ...term.split(/[$_]+/).filter(Boolean).map(normalizeTerm)];
}
