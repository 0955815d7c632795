import type { Course } from '../course/courseIndex';
import type { Item } from '../course/types';
import { formatCount } from '../format';
import { isItemDone } from './itemProgress';
import { findBlockingUnit, type LearnerProgress } from './units';

export interface ItemLock {
  /** User-facing: what opens the item, as in "Opens after 6 more lessons". */
  reason: string;
  /** The unit to finish first, or null when the item's own unit is open. */
  blockingUnitId: string | null;
  /** The unfinished lessons of the item's unit, in study order. */
  remainingLessonIds: string[];
}

/** Returns null when `item` is open. Lessons, exercises and done items are always open. */
export function getItemLock(course: Course, learner: LearnerProgress, item: Item): ItemLock | null {
  if (item.kind === 'lesson' || item.kind === 'exercise') return null;
  if (isItemDone(learner.progress, item.id)) return null;

  const blockingUnit = findBlockingUnit(course, learner, course.getUnit(item.unitId));
  const remainingLessonIds = course
    .getUnitItems(item.unitId)
    .filter(candidate => candidate.kind === 'lesson' && !isItemDone(learner.progress, candidate.id))
    .map(lesson => lesson.id);

  const conditions: string[] = [];
  if (blockingUnit) conditions.push(`unit ${blockingUnit.order}`);
  if (remainingLessonIds.length > 0) {
    conditions.push(formatCount(remainingLessonIds.length, 'more lesson'));
  }
  if (conditions.length === 0) return null;

  return {
    reason: `Opens after ${conditions.join(' and ')}`,
    blockingUnitId: blockingUnit?.id ?? null,
    remainingLessonIds,
  };
}
