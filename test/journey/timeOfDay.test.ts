import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getNextOccurrence, getTimeOfDay, parseTimeOfDay } from '../../core/timeOfDay';

beforeEach(() => void vi.stubEnv('TZ', 'Europe/London'));
afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

test.each([
  ['later today', '19:00', '2027-01-08T18:59:59Z', '2027-01-08T19:00:00Z'],
  ['tomorrow when the time is now', '19:00', '2027-01-08T19:00:00Z', '2027-01-09T19:00:00Z'],
  [
    'at the same local time after a clock change',
    '19:00',
    '2027-03-27T20:00:00Z',
    '2027-03-28T18:00:00Z',
  ],
  [
    'an hour later when the clock skips the time',
    '01:30',
    '2027-03-27T20:00:00Z',
    '2027-03-28T02:30:00+01:00',
  ],
])('the next occurrence is %s', (_title, time, now, expected) => {
  expect(getNextOccurrence(time, new Date(now))).toEqual(new Date(expected));
});

test('a time survives a round trip on a day whose clock skips it', () => {
  vi.setSystemTime('2027-03-28T12:00:00Z');
  expect(getTimeOfDay(parseTimeOfDay('01:30'))).toBe('01:30');
});
