import type { Progress } from '../records';
import { getNextTimestamp } from '../sync/timestamps';

/** An item that was never opened has no entry. */
export type ProgressByItemId = Readonly<Record<string, Progress>>;

export const QUIZ_PASS_SCORE = 70;

export interface Attempt {
  passed: boolean;
  /** 0 to 100. Defaults to 100 when `passed` is true and to 0 otherwise. */
  score?: number;
}

export function isItemDone(progress: ProgressByItemId, itemId: string): boolean {
  return progress[itemId]?.status === 'done';
}

export function createProgress(itemId: string, openedAt: string): Progress {
  return {
    itemId,
    status: 'in_progress',
    bestScore: 0,
    attempts: 0,
    xpAwarded: false,
    completedAt: null,
    updatedAt: openedAt,
  };
}

/** No field regresses: a failed retake keeps `done`, the best score and the first completion. */
export function applyAttempt(record: Progress, attempt: Attempt, attemptedAt: string): Progress {
  const score = Math.round(attempt.score ?? (attempt.passed ? 100 : 0));
  const isDone = attempt.passed || record.status === 'done';
  return {
    ...record,
    status: isDone ? 'done' : 'in_progress',
    bestScore: Math.max(record.bestScore, score),
    attempts: record.attempts + 1,
    xpAwarded: isDone,
    completedAt: record.completedAt ?? (isDone ? attemptedAt : null),
    updatedAt: getNextTimestamp(record.updatedAt, new Date(attemptedAt)),
  };
}
