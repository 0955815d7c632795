import { subDays } from 'date-fns/subDays';
import { MAX_SNIPPET_COUNT } from '../core/api/limits';
import type { Item } from '../core/course/types';
import { applyAttempt, createProgress } from '../core/progress/itemProgress';
import { toStudyDate } from '../core/progress/streak';
import { DEFAULT_PROFILE } from '../core/records';
import { createSnippet } from '../core/sync/snippetEdits';
import { getRecordKey, type SyncRecord } from '../core/sync/syncRecord';
import { serializeRow } from '../src/state/storage/rowStore';

const ITEMS_PER_DAY = 6;
const QUIZ_SCORE = 90;
const LONG_TIME_DAY_COUNT = 3 * 365;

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

/** The records of a learner with `items` done, three years of study days and 1,000 snippets. */
export function createLongTimeRecords(items: Item[]): SyncRecord[] {
  const now = new Date();
  const studyDates = Array.from({ length: LONG_TIME_DAY_COUNT }, (_, index) =>
    toStudyDate(subDays(now, LONG_TIME_DAY_COUNT - index)),
  );
  const code = `<?php\n${'echo "Hello, $name!";\n'.repeat(50)}`;
  const snippets = Array.from({ length: MAX_SNIPPET_COUNT }, (_, index) =>
    createSnippet(
      { id: crypto.randomUUID(), title: `Snippet ${index + 1}`, code },
      { writerId: 'sample-writer', now },
    ),
  );
  return [
    { kind: 'profile', value: { ...DEFAULT_PROFILE, studyDates } },
    ...createSampleRecords(items).filter(record => record.kind === 'progress'),
    ...snippets.map(value => ({ kind: 'snippet' as const, value })),
  ];
}

/** The storage rows of a guest who has `records`, for `window.initialStorageRows`. */
export function createStoredRows(records: SyncRecord[]): Record<string, string> {
  const entries = records.map(
    record => [getRecordKey(record), serializeRow(record.value)] as const,
  );
  return { hasStarted: serializeRow(true), ...Object.fromEntries(entries) };
}
