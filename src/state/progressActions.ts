import { applyAttempt, createProgress, type Attempt } from '../../core/progress/itemProgress';
import { isUnitDone } from '../../core/progress/units';
import { getLevel, getTotalXp } from '../../core/progress/xp';
import { getNextTimestamp } from '../../core/sync/timestamps';
import { course } from '../services/course';
import { saveLocalFields, useLearnerStore } from './learnerStore';
import { saveRecords } from './localRecords';
import { recordStudyDate, updateOpenUnitCount } from './profileActions';

export interface AttemptOutcome {
  /** 0 unless this attempt is the item's first pass. */
  xpEarned: number;
  newLevel: number | null;
  completedUnitId: string | null;
}

export function startLearning(): void {
  saveLocalFields({ hasStarted: true, contentVersion: course.contentVersion });
}

/** Reopening an unfinished item advances its `updatedAt`, making it the item to continue with. */
export function markItemOpened(itemId: string): void {
  const now = new Date();
  const record = useLearnerStore.getState().progress[itemId];
  if (record?.status === 'done') return;
  const value = record
    ? {
        ...record,
        status: 'in_progress' as const,
        updatedAt: getNextTimestamp(record.updatedAt, now),
      }
    : createProgress(itemId, now.toISOString());
  saveRecords([{ kind: 'progress', value }]);
}

/** Synchronous, so a double tap's second call sees the first one's result and awards no XP. */
export function recordAttempt(itemId: string, attempt: Attempt): AttemptOutcome {
  const item = course.findItem(itemId);
  if (!item) throw new Error(`No item has itemId "${itemId}".`);

  const now = new Date();
  const before = useLearnerStore.getState().progress;
  const record = before[itemId] ?? createProgress(itemId, now.toISOString());
  const value = applyAttempt(record, attempt, now.toISOString());
  saveRecords([{ kind: 'progress', value }]);
  recordStudyDate(now);
  updateOpenUnitCount();

  const after = useLearnerStore.getState().progress;
  const previousXp = getTotalXp(course, before);
  const xp = getTotalXp(course, after);
  const unit = course.getUnit(item.unitId);
  return {
    xpEarned: xp - previousXp,
    newLevel: getLevel(xp) > getLevel(previousXp) ? getLevel(xp) : null,
    completedUnitId: isUnitDone(after, unit) && !isUnitDone(before, unit) ? unit.id : null,
  };
}
