import { subDays } from 'date-fns/subDays';
import type { Item } from '../core/course/types';
import { applyAttempt, createProgress } from '../core/progress/itemProgress';
import { toStudyDate } from '../core/progress/streak';
import { DEFAULT_PROFILE } from '../core/records';
import type { SyncRecord } from '../core/sync/syncRecord';

const ITEMS_PER_DAY = 6;
const QUIZ_SCORE = 90;

/** The records of a learner who finished `items` in order, a few a day up to yesterday. */
export function createSampleRecords(items: Item[]): SyncRecord[] {
  const now = new Date();
  const progress = items.map((item, index) => {
    const timestamp = subDays(now, Math.ceil((items.length - index) / ITEMS_PER_DAY)).toISOString();
    const score = item.kind === 'quiz' ? QUIZ_SCORE : undefined;
    return applyAttempt(createProgress(item.id, timestamp), { passed: true, score }, timestamp);
  });
  const studyDates = [...new Set(progress.map(record => toStudyDate(record.updatedAt)))];
  return [
    { kind: 'profile', value: { ...DEFAULT_PROFILE, studyDates } },
    ...progress.map(value => ({ kind: 'progress' as const, value })),
  ];
}
