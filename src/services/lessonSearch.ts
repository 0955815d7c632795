import { createLessonSearch } from '../../core/search/lessonSearch';
import { course } from './course';

export const lessonSearch = createLessonSearch(
  course,
  async () => (await import('../../generated/searchIndex.json')).default.indexJson,
);
