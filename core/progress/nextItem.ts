import type { Course } from '../course/courseIndex';
import type { Item } from '../course/types';
import { isItemDone, type ProgressByItemId } from './itemProgress';
import { getItemLock } from './locks';
import type { LearnerProgress } from './units';

function findFirstPendingItem(course: Course, learner: LearnerProgress, items: Item[]) {
  return items.find(
    item => !isItemDone(learner.progress, item.id) && !getItemLock(course, learner, item),
  );
}

/** The index in `items` of the item most recently opened or completed, or 0. */
function findLatestItemIndex(items: Item[], progress: ProgressByItemId): number {
  let latestIndex = 0;
  let latestTimestamp = '';
  items.forEach((item, index) => {
    const record = progress[item.id];
    // Revising a done item advances `updatedAt` but must not move the learner's position.
    const timestamp = record?.completedAt ?? record?.updatedAt;
    if (timestamp && timestamp >= latestTimestamp) {
      latestIndex = index;
      latestTimestamp = timestamp;
    }
  });
  return latestIndex;
}

/**
 * The unfinished, open item to resume within one unit: from the learner's latest item onwards,
 * then any that were skipped. Null when the unit has none.
 */
export function getUnitContinueItem(
  course: Course,
  learner: LearnerProgress,
  unitId: string,
): Item | null {
  const items = course.getUnitItems(unitId);
  const latestIndex = findLatestItemIndex(items, learner.progress);
  return findFirstPendingItem(course, learner, [...items.slice(latestIndex), ...items]) ?? null;
}

/**
 * The item that "Continue" opens. It stays in the unit where the learner last worked, so it
 * follows a jump to a later unit; then it tries later units, then earlier ones.
 * Null when the course is done.
 */
export function getContinueItem(course: Course, learner: LearnerProgress): Item | null {
  const latestIndex = findLatestItemIndex(course.items, learner.progress);
  const latestItem = course.items[latestIndex];
  if (!latestItem) return null;
  return (
    getUnitContinueItem(course, learner, latestItem.unitId) ??
    findFirstPendingItem(course, learner, [...course.items.slice(latestIndex), ...course.items]) ??
    null
  );
}

/** The next open item of the same unit in study order, done or not. Null at the unit's end. */
export function getItemAfter(course: Course, learner: LearnerProgress, item: Item): Item | null {
  const nextItem = course
    .getUnitItems(item.unitId)
    .find(candidate => candidate.order > item.order && !getItemLock(course, learner, candidate));
  return nextItem ?? null;
}
