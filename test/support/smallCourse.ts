import { indexCourse, XP_BY_KIND } from '../../core/course/courseIndex';
import { applyAttempt, createProgress } from '../../core/progress/itemProgress';

const ITEM_NAMES = ['lesson-1', 'exercise-1', 'lesson-2', 'quiz', 'challenge'];

/**
 * Three units with item ids such as `u1-lesson-1` and `u3-quiz`.
 * `itemNamesByUnitId` replaces a unit's items; a name starts with the item's kind.
 */
export function createSmallCourse(contentVersion = 1, itemNamesByUnitId = {}) {
  const items = [];
  const units = ['u1', 'u2', 'u3'].map((unitId, unitIndex) => {
    const unitItems = (itemNamesByUnitId[unitId] ?? ITEM_NAMES).map((name, index) => {
      const [kind] = name.split('-');
      return { id: `${unitId}-${name}`, unitId, kind, order: index + 1, xp: XP_BY_KIND[kind] };
    });
    items.push(...unitItems);
    return { id: unitId, order: unitIndex + 1, itemIds: unitItems.map(item => item.id) };
  });
  return indexCourse({ contentVersion, units, items, questions: [], testCases: [] });
}

export const smallCourse = createSmallCourse();
export const UNIT_1_IDS = smallCourse.units[0].itemIds;

/** A learner who passed `doneIds` and then opened `openedIds`, one a minute. */
export function createLearner(doneIds = [], openedIds = []) {
  const records = [...doneIds, ...openedIds].map((itemId, index) => {
    const timestamp = new Date(Date.UTC(2027, 0, 1, 9, index)).toISOString();
    const record = createProgress(itemId, timestamp);
    return index < doneIds.length ? applyAttempt(record, { passed: true }, timestamp) : record;
  });
  const progress = Object.fromEntries(records.map(record => [record.itemId, record]));
  return { progress, openUnitCount: 1 };
}
