import { formatISO } from 'date-fns/formatISO';

const DAY_MS = 86_400_000;

/** The calendar date of `instant` in the device's current time zone, as `YYYY-MM-DD`. */
export function toStudyDate(instant: Date | number | string): string {
  return formatISO(instant, { representation: 'date' });
}

/** A date-only string parses as UTC, so daylight saving cannot shift the result. */
function toDayIndex(studyDate: string): number {
  return Date.parse(studyDate) / DAY_MS;
}

/**
 * The length of the current run of consecutive study dates, or 0 when the run has lapsed.
 * A run that ends after `today` (the learner travelled, or the clock moved back) has not lapsed.
 */
export function getStreak(studyDates: readonly string[], today: string): number {
  const dayIndexes = new Set(studyDates.map(toDayIndex));
  const yesterdayIndex = toDayIndex(today) - 1;
  let streak = 0;
  for (const endIndex of dayIndexes) {
    if (endIndex < yesterdayIndex || dayIndexes.has(endIndex + 1)) continue;
    let runLength = 1;
    while (dayIndexes.has(endIndex - runLength)) runLength += 1;
    streak = Math.max(streak, runLength);
  }
  return streak;
}

/** Returns `studyDates` itself when it already contains `date`. */
export function addStudyDate(studyDates: string[], date: string): string[] {
  return studyDates.includes(date) ? studyDates : [...studyDates, date].sort();
}

/**
 * A westward flight over the date line skips a local date. That date counts as studied when
 * `lastStudiedAt` falls on it in the current time zone.
 */
export function addSkippedDate(
  studyDates: string[],
  lastStudiedAt: number | null,
  today: string,
): string[] {
  if (lastStudiedAt === null) return studyDates;
  const lastDate = toStudyDate(lastStudiedAt);
  const isYesterday = toDayIndex(lastDate) === toDayIndex(today) - 1;
  return isYesterday ? addStudyDate(studyDates, lastDate) : studyDates;
}
