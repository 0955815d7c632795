import MiniSearch, { type Options, type SearchOptions, type SearchResult as Hit } from 'minisearch';
import type { Course } from '../course/courseIndex';
import type { LessonItem } from '../course/types';
import { extractLessonText, type LessonLine } from './lessonLines';
import {
  containsPhrase,
  findBestLine,
  findMatchRange,
  indexLine,
  type IndexedLine,
  type MatchRange,
} from './matchingLine';
import { expandTerm, listTerms } from './terms';

export interface SearchResult extends MatchRange {
  lesson: LessonItem;
  /** Plain text. The match range within it is empty when only the title matched. */
  line: string;
  isCode: boolean;
  /** The index in `lesson.blocks` of the block that holds `line`. */
  blockIndex: number;
}

export interface LessonIndex {
  search(query: string): SearchResult[];
}

const MAX_RESULTS = 20;
const MAX_QUERY_LENGTH = 200;

/** A lesson that teaches a term names it in headings, prose and recap; others only use it. */
const FIELD_BOOSTS = { title: 5, heading: 2, recap: 2, codeSpan: 2, error: 2, prose: 1, code: 0.5 };
const PHRASE_BOOST = 3;
const FIRST_USE_BOOST = 2;

const QUESTION_WORDS = ['a', 'an', 'the', 'how', 'what', 'why', 'is', 'to', 'i', 'my'];

/** Tried in order until one has hits, so that fuzzy matches never mix with exact ones. */
const SEARCH_TIERS: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getMaxEditDistance },
  { combineWith: 'OR', fuzzy: getMaxEditDistance },
];

interface LessonEntry {
  lesson: LessonItem;
  /** Only lessons that a search finds need their lines indexed. */
  getLines: () => IndexedLine[];
}

type LessonDocument = { id: number } & Record<keyof typeof FIELD_BOOSTS, string>;

function getMaxEditDistance(term: string): number {
  if (term.length < 4) return 0;
  return term.length < 7 ? 1 : 2;
}

function isPrefixTerm(term: string, index: number, terms: string[]): boolean {
  return index === terms.length - 1 && /[\w$]{2}/.test(term);
}

function listQueryTerms(query: string): string[] {
  const terms = listTerms(query.slice(0, MAX_QUERY_LENGTH).replace('…', '...').replace('—', '--'));
  const topicTerms = terms.filter(term => !QUESTION_WORDS.includes(term));
  return topicTerms.length > 0 ? topicTerms : terms;
}

function buildDocument(lesson: LessonItem, id: number): LessonDocument {
  const text = extractLessonText(lesson);
  const recapIndex = lesson.blocks.findIndex(
    block => block.type === 'callout' && block.kind === 'recap',
  );
  const joinLines = (isIncluded: (line: LessonLine) => boolean) =>
    text.lines.flatMap(line => (isIncluded(line) ? line.text : [])).join('\n');
  return {
    id,
    title: lesson.title,
    heading: joinLines(line => line.kind === 'heading'),
    recap: joinLines(line => line.blockIndex === recapIndex),
    codeSpan: text.codeSpans.join('\n'),
    error: joinLines(line => line.kind === 'error'),
    prose: joinLines(line => line.kind === 'prose'),
    code: joinLines(line => line.kind === 'code'),
  };
}

/** Returns the id of the earliest lesson that has each term in both a code span and its code. */
function findFirstUseId(hits: Hit[], queryTerms: string[]): number {
  const usesTerms = ({ match }: Hit) =>
    queryTerms.every(term => {
      const fields = Object.hasOwn(match, term) ? match[term] : undefined;
      return fields?.includes('codeSpan') && fields.includes('code');
    });
  return Math.min(...hits.filter(usesTerms).map(hit => Number(hit.id)));
}

const INDEX_OPTIONS: Options<LessonDocument> = {
  fields: Object.keys(FIELD_BOOSTS),
  tokenize: listTerms,
  processTerm: expandTerm,
  searchOptions: {
    boost: FIELD_BOOSTS,
    tokenize: listQueryTerms,
    processTerm: term => term,
    prefix: isPrefixTerm,
  },
};

function listLessons(course: Pick<Course, 'items'>): LessonItem[] {
  return course.items.filter(item => item.kind === 'lesson');
}

/** Runs at build time. A document's id is its index in study order, which ranking relies on. */
export function buildLessonIndex(course: Pick<Course, 'items'>): string {
  const miniSearch = new MiniSearch(INDEX_OPTIONS);
  miniSearch.addAll(listLessons(course).map(buildDocument));
  return JSON.stringify(miniSearch);
}

function createEntry(lesson: LessonItem): LessonEntry {
  let lines: IndexedLine[] | undefined;
  return { lesson, getLines: () => (lines ??= extractLessonText(lesson).lines.map(indexLine)) };
}

export function loadLessonIndex(course: Pick<Course, 'items'>, indexJson: string): LessonIndex {
  const entries = listLessons(course).map(createEntry);
  const miniSearch = MiniSearch.loadJSON(indexJson, INDEX_OPTIONS);

  function findHits(query: string): Hit[] {
    for (const options of SEARCH_TIERS) {
      const hits = miniSearch.search(query, options);
      if (hits.length > 0) return hits;
    }
    return [];
  }

  function rankHits(hits: Hit[], queryTerms: string[]) {
    const firstUseId = findFirstUseId(hits, queryTerms);
    return hits
      .flatMap(hit => {
        const entry = entries[Number(hit.id)];
        if (!entry) return [];
        const hasPhrase =
          queryTerms.length > 1 && entry.getLines().some(line => containsPhrase(line, queryTerms));
        const boost =
          (hasPhrase ? PHRASE_BOOST : 1) * (hit.id === firstUseId ? FIRST_USE_BOOST : 1);
        return { ...entry, matchedTerms: hit.terms, score: hit.score * boost };
      })
      .sort((a, b) => b.score - a.score);
  }

  return {
    search(query) {
      const queryTerms = listQueryTerms(query);
      return rankHits(findHits(query), queryTerms)
        .slice(0, MAX_RESULTS)
        .flatMap(({ lesson, getLines, matchedTerms }) => {
          const line = findBestLine(getLines(), queryTerms, matchedTerms);
          if (!line) return [];
          return {
            lesson,
            line: line.text,
            isCode: line.kind === 'code' || line.kind === 'error',
            blockIndex: line.blockIndex,
            ...findMatchRange(line.text, matchedTerms),
          };
        });
    },
  };
}
