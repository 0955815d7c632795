import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Item } from '../../core/course/types';
import { getRecentActivity, type Activity } from '../../core/progress/activity';
import { getItemLock, type ItemLock } from '../../core/progress/locks';
import { getContinueItem } from '../../core/progress/nextItem';
import { addSkippedDate, getStreak } from '../../core/progress/streak';
import {
  isCourseDone,
  summarizeUnit,
  type LearnerProgress,
  type UnitSummary,
} from '../../core/progress/units';
import { getLevelProgress, getTotalXp, type LevelProgress } from '../../core/progress/xp';
import type { Progress } from '../../core/records';
import { useToday } from '../hooks/useToday';
import { course } from '../services/course';
import { selectLearnerProgress, useLearnerStore } from './learnerStore';

/** The `learner` argument of the rules in core/progress/. */
export function useLearnerProgress(): LearnerProgress {
  return useLearnerStore(useShallow(selectLearnerProgress));
}

/** Undefined until the item has been opened. */
export function useItemProgress(itemId: string): Progress | undefined {
  return useLearnerStore(state => state.progress[itemId]);
}

export function useItemLock(item: Item): ItemLock | null {
  const learner = useLearnerProgress();
  return useMemo(() => getItemLock(course, learner, item), [learner, item]);
}

export function useUnitSummary(unitId: string): UnitSummary {
  const learner = useLearnerProgress();
  return useMemo(() => summarizeUnit(course, learner, course.getUnit(unitId)), [learner, unitId]);
}

export function useUnitSummaries(): UnitSummary[] {
  const learner = useLearnerProgress();
  return useMemo(() => course.units.map(unit => summarizeUnit(course, learner, unit)), [learner]);
}

/** Null when the course is done. */
export function useContinueItem(): Item | null {
  const learner = useLearnerProgress();
  return useMemo(() => getContinueItem(course, learner), [learner]);
}

export function useIsCourseDone(): boolean {
  return useLearnerStore(state => isCourseDone(course, state.progress));
}

export function useLevelProgress(): LevelProgress {
  return getLevelProgress(useLearnerStore(state => getTotalXp(course, state.progress)));
}

export function useStreak(): number {
  const today = useToday();
  const studyDates = useLearnerStore(state => state.profile.studyDates);
  const lastStudiedAt = useLearnerStore(state => state.lastStudiedAt);
  return useMemo(
    () => getStreak(addSkippedDate(studyDates, lastStudiedAt, today), today),
    [studyDates, lastStudiedAt, today],
  );
}

export function useRecentActivity(limit: number): Activity[] {
  const progress = useLearnerStore(state => state.progress);
  return useMemo(() => getRecentActivity(course, progress, limit), [progress, limit]);
}
