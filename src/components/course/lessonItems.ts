import type { Item, LessonItem } from '../../../core/course/types';
import { course } from '../../services/course';

/** `lesson` followed by its exercises. */
export function getLessonItems(lesson: LessonItem): Item[] {
  const exercises = course
    .getUnitItems(lesson.unitId)
    .filter(item => item.kind === 'exercise' && item.lessonId === lesson.id);
  return [lesson, ...exercises];
}
