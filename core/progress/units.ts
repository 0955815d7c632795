import type { Course } from '../course/courseIndex';
import type { Item, Unit } from '../course/types';
import { isItemDone, type ProgressByItemId } from './itemProgress';

export type UnitStatus = 'locked' | 'available' | 'in_progress' | 'done';

/** What the lock rules read of a learner. */
export interface LearnerProgress {
  progress: ProgressByItemId;
  /** The profile's high-water mark: these units stay open when a content update adds items. */
  openUnitCount: number;
}

export interface UnitSummary {
  unit: Unit;
  status: UnitStatus;
  percentage: number;
  doneCount: number;
  itemCount: number;
  earnedXp: number;
  totalXp: number;
  /** Null until the quiz has been attempted. */
  bestQuizScore: number | null;
}

/** A whole percentage that is 0 only when `doneCount` is 0, and 100 only when all are done. */
export function getPercentage(doneCount: number, totalCount: number): number {
  if (doneCount === 0) return 0;
  if (doneCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((doneCount / totalCount) * 100)));
}

export function isUnitDone(progress: ProgressByItemId, unit: Unit): boolean {
  return unit.itemIds.length > 0 && unit.itemIds.every(itemId => isItemDone(progress, itemId));
}

export function isCourseDone(course: Course, progress: ProgressByItemId): boolean {
  return course.units.every(unit => isUnitDone(progress, unit));
}

/** The unit that must be finished before `unit` opens, or null when `unit` is open. */
export function findBlockingUnit(
  course: Course,
  learner: LearnerProgress,
  unit: Unit,
): Unit | null {
  const previousUnit = course.units.find(candidate => candidate.order === unit.order - 1);
  if (!previousUnit || unit.order <= learner.openUnitCount) return null;
  return isUnitDone(learner.progress, previousUnit) ? null : previousUnit;
}

/** The order of the last open unit, and never less than `learner.openUnitCount`. */
export function getOpenUnitCount(course: Course, learner: LearnerProgress): number {
  const openUnits = course.units.filter(unit => !findBlockingUnit(course, learner, unit));
  return Math.max(learner.openUnitCount, ...openUnits.map(unit => unit.order));
}

export function getUnitStatus(course: Course, learner: LearnerProgress, unit: Unit): UnitStatus {
  if (isUnitDone(learner.progress, unit)) return 'done';
  if (findBlockingUnit(course, learner, unit)) return 'locked';
  const hasOpenedItem = unit.itemIds.some(
    itemId => (learner.progress[itemId]?.status ?? 'not_started') !== 'not_started',
  );
  return hasOpenedItem ? 'in_progress' : 'available';
}

function sumXp(items: Item[]): number {
  return items.reduce((total, item) => total + item.xp, 0);
}

export function summarizeUnit(course: Course, learner: LearnerProgress, unit: Unit): UnitSummary {
  const items = course.getUnitItems(unit.id);
  const doneItems = items.filter(item => isItemDone(learner.progress, item.id));
  const quiz = items.find(item => item.kind === 'quiz');
  const quizProgress = quiz && learner.progress[quiz.id];
  return {
    unit,
    status: getUnitStatus(course, learner, unit),
    percentage: getPercentage(doneItems.length, items.length),
    doneCount: doneItems.length,
    itemCount: items.length,
    earnedXp: sumXp(doneItems),
    totalXp: sumXp(items),
    bestQuizScore: quizProgress?.attempts ? quizProgress.bestScore : null,
  };
}
