import type { Course } from '../course/courseIndex';
import { createLessonIndex, type LessonIndex, type SearchResult } from './lessonIndex';

export type { SearchResult };

export interface LessonSearch {
  /** Builds the index ahead of the first search. Later calls do no work. */
  prepare(): Promise<void>;
  /** Resolves to the matching lessons, best first, once the index is built. */
  search(query: string): Promise<SearchResult[]>;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Indexes one lesson per task, so that input is handled in between. */
async function buildIndex(course: Pick<Course, 'items'>): Promise<LessonIndex> {
  const index = createLessonIndex();
  for (const item of course.items) {
    if (item.kind !== 'lesson') continue;
    await yieldToEventLoop();
    index.addLesson(item);
  }
  return index;
}

/** Does no work until the first call of `prepare` or `search`. */
export function createLessonSearch(course: Pick<Course, 'items'>): LessonSearch {
  let pendingIndex: Promise<LessonIndex> | undefined;
  const getIndex = () => (pendingIndex ??= buildIndex(course));
  return {
    async prepare() {
      await getIndex();
    },
    search: async query => (await getIndex()).search(query),
  };
}
