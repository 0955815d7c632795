import type { LessonLine } from './lessonLines';
import { expandTerm, findTerms, listTerms, type TermOccurrence } from './terms';

export interface IndexedLine extends LessonLine {
  /** The line's terms, each with a space on both sides, for fast substring tests. */
  termText: string;
}

export interface MatchRange {
  matchStart: number;
  matchEnd: number;
}

const PHRASE_SCORE = 2;
/** Only breaks ties: a sentence explains a term better than a line of code. */
const PROSE_SCORE = 0.5;

export function indexLine(line: LessonLine): IndexedLine {
  return { ...line, termText: ` ${listTerms(line.text).join(' ')} ` };
}

/** The last of `queryTerms` may be a prefix, since it may still be being typed. */
export function containsPhrase(line: IndexedLine, queryTerms: string[]): boolean {
  return line.termText.includes(` ${queryTerms.join(' ')}`);
}

/** Each term scores as part of a word, again as a whole word, and again if typed exactly. */
function scoreLine(line: IndexedLine, queryTerms: string[], matchedTerms: string[]): number {
  const isWholeWord = (term: string) => line.termText.includes(` ${term} `);
  // A prefix or a typo can match many terms, which count as one.
  const countTerms = (terms: string[]) => Math.min(terms.length, queryTerms.length);
  const foundTerms = matchedTerms.filter(term => line.termText.includes(term));
  if (foundTerms.length === 0) return 0;
  const termScore =
    countTerms(foundTerms) +
    countTerms(foundTerms.filter(isWholeWord)) +
    countTerms(queryTerms.filter(isWholeWord));
  const phraseScore = containsPhrase(line, queryTerms) ? PHRASE_SCORE : 0;
  return termScore + phraseScore + (line.kind === 'prose' ? PROSE_SCORE : 0);
}

/** Returns the first line with the best score: the opening line, when only the title matched. */
export function findBestLine(
  lines: IndexedLine[],
  queryTerms: string[],
  matchedTerms: string[],
): IndexedLine | undefined {
  const scores = lines.map(line => scoreLine(line, queryTerms, matchedTerms));
  return lines[scores.indexOf(Math.max(...scores))];
}

/** Returns the longest run of consecutive `matchedTerms` in `text`; an empty range if none. */
export function findMatchRange(text: string, matchedTerms: string[]): MatchRange {
  let longestRun: TermOccurrence[] = [];
  let run: TermOccurrence[] = [];
  for (const occurrence of findTerms(text)) {
    const isMatch = expandTerm(occurrence.term).some(term => matchedTerms.includes(term));
    run = isMatch ? [...run, occurrence] : [];
    if (run.length > longestRun.length) longestRun = run;
  }
  return { matchStart: longestRun[0]?.start ?? 0, matchEnd: longestRun.at(-1)?.end ?? 0 };
}
