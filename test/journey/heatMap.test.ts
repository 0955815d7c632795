import { afterEach, expect, test, vi } from 'vitest';
import { buildHeatMap } from '../../core/progress/heatMap';

afterEach(() => void vi.unstubAllEnvs());

function listDays(input) {
  const defaults = { studyDates: [], activities: [], today: '2027-01-06', weekCount: 2 };
  return buildHeatMap({ ...defaults, ...input }).flatMap(week => week.days);
}

test('the map runs from a Monday to today', () => {
  const dates = listDays({}).map(day => day.date);
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2026-12-28', '2027-01-06', 10]);
});

test('only study dates have an intensity', () => {
  const days = listDays({ studyDates: ['2020-05-05', '2027-01-01'] });
  expect(days.filter(day => day.intensity > 0)).toEqual([{ date: '2027-01-01', intensity: 1 }]);
});

test.each([
  [[10, 15], 1],
  [[10, 30], 2],
  [[50, 50], 3],
])('a day with items of %j XP has intensity %i', (amounts, intensity) => {
  const completedAt = new Date(2027, 0, 6, 23, 59).toISOString();
  const activities = amounts.map(xp => ({ item: { xp }, completedAt }));
  expect(listDays({ studyDates: ['2027-01-06'], activities }).at(-1).intensity).toBe(intensity);
});

test('a clock change at midnight neither skips nor repeats a date', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  const dates = listDays({ today: '2026-09-13' }).map(day => day.date);
  expect([dates[0], new Set(dates).size]).toEqual(['2026-08-31', 14]);
});
