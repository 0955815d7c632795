import type { Progress } from '../records';
import { pickNewer } from './timestamps';

const STATUS_RANK = { not_started: 0, in_progress: 1, done: 2 };

function pickEarliest(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  return first < second ? first : second;
}

/** The newer record wins, except that `done`, `bestScore` and `xpAwarded` never regress. */
export function mergeProgress(first: Progress, second: Progress): Progress {
  const newer = pickNewer(first, second, progress => STATUS_RANK[progress.status]);
  return {
    itemId: newer.itemId,
    status: first.status === 'done' || second.status === 'done' ? 'done' : newer.status,
    bestScore: Math.max(first.bestScore, second.bestScore),
    attempts: Math.max(first.attempts, second.attempts),
    xpAwarded: first.xpAwarded || second.xpAwarded,
    completedAt: pickEarliest(first.completedAt, second.completedAt),
    updatedAt: newer.updatedAt,
  };
}
