import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Activity } from './activity';
import { toStudyDate } from './streak';

export const DAYS_PER_WEEK = 7;
/** A study day has intensity 1, plus 1 for each of these amounts of XP that it reached. */
const INTENSITY_XP_THRESHOLDS = [40, 100];

export interface HeatMapDay {
  date: string;
  /** From 0 (no study) to 3. */
  intensity: number;
}

export interface HeatMapWeek {
  monday: Date;
  /** From Monday onwards. The current week ends with today. */
  days: HeatMapDay[];
}

interface HeatMapInput {
  studyDates: readonly string[];
  activities: Activity[];
  today: string;
  weekCount: number;
}

/** The last `weekCount` weeks, oldest first. */
export function buildHeatMap({
  studyDates,
  activities,
  today,
  weekCount,
}: HeatMapInput): HeatMapWeek[] {
  const studyDateSet = new Set(studyDates);
  const xpByDate = new Map<string, number>();
  for (const { item, completedAt } of activities) {
    const date = toStudyDate(completedAt);
    xpByDate.set(date, (xpByDate.get(date) ?? 0) + item.xp);
  }

  function getIntensity(date: string): number {
    if (!studyDateSet.has(date)) return 0;
    const xp = xpByDate.get(date) ?? 0;
    return 1 + INTENSITY_XP_THRESHOLDS.filter(threshold => xp >= threshold).length;
  }

  const currentMonday = startOfISOWeek(parseISO(today));
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const monday = addDays(currentMonday, (weekIndex + 1 - weekCount) * DAYS_PER_WEEK);
    const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      toStudyDate(addDays(monday, index)),
    )
      .filter(date => date <= today)
      .map(date => ({ date, intensity: getIntensity(date) }));
    return { monday, days };
  });
}
