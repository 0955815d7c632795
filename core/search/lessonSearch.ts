import type { Course } from '../course/courseIndex';
import { loadLessonIndex, type LessonIndex, type SearchResult } from './lessonIndex';

export interface LessonSearch {
  /** Loads the index ahead of the first search. Later calls do no work. */
  prepare(): Promise<void>;
  /** Resolves to the matching lessons, best first. */
  search(query: string): Promise<SearchResult[]>;
}

/** Calls `readIndexJson`, for the output of `buildLessonIndex`, only when the index is first needed. */
export function createLessonSearch(
  course: Pick<Course, 'items'>,
  readIndexJson: () => Promise<string>,
): LessonSearch {
  let pendingIndex: Promise<LessonIndex> | undefined;
  const getIndex = () =>
    (pendingIndex ??= readIndexJson().then(json => loadLessonIndex(course, json)));
  return {
    async prepare() {
      await getIndex();
    },
    search: async query => (await getIndex()).search(query),
  };
}
