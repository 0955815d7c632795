import { afterEach, expect, test, vi } from 'vitest';
import { addSkippedDate, getStreak, toStudyDate } from '../../core/progress/streak';
import { launchPhone, launchSignedInPhone } from '../support/phone';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

function setLocalTime(localTime, timeZone = 'Europe/London') {
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime(new Date(localTime));
}

function studyAt(phone, localTime, timeZone = undefined) {
  setLocalTime(localTime, timeZone);
  phone.recordAttempt('u1-exercise-1', { passed: false });
}

function getShownStreak(phone) {
  const { profile, lastStudiedAt } = phone.getState();
  const today = toStudyDate(Date.now());
  return getStreak(addSkippedDate(profile.studyDates, lastStudiedAt, today), today);
}

test.each([
  ['no study', [], 0],
  ['twice on one day', ['2027-01-04T00:01', '2027-01-04T23:59'], 1],
  ['either side of midnight', ['2027-01-04T23:59', '2027-01-05T00:01'], 2],
  ['a missed day', ['2027-01-03T12:00', '2027-01-04T23:59', '2027-01-06T00:01'], 1],
  ['a leap day', ['2028-02-28T12:00', '2028-02-29T12:00', '2028-03-01T12:00'], 3],
  ['a 23-hour day', ['2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:30'], 3],
  ['a 25-hour day', ['2027-10-31T00:10', '2027-10-31T23:50', '2027-11-01T23:50'], 2],
  ['a clock moved back', ['2027-01-04T12:00', '2027-01-05T12:00', '2026-06-01T12:00'], 2],
  [
    'a clock moved forward and corrected',
    ['2027-01-04T12:00', '2030-01-01T12:00', '2027-01-05T12:00'],
    2,
  ],
])('streak after %s', async (_name, studyTimes, expected) => {
  const phone = await launchPhone();
  studyTimes.forEach(localTime => studyAt(phone, localTime));
  expect(getShownStreak(phone)).toBe(expected);
});

test.each([
  ['2027-01-05T23:59', 1],
  ['2027-01-06T00:00', 0],
])('after study on 4 January, the streak at %s is %i', async (localTime, expected) => {
  const phone = await launchPhone();
  studyAt(phone, '2027-01-04T12:00');
  setLocalTime(localTime);
  expect(getShownStreak(phone)).toBe(expected);
});

test('a flight east over the date line, to an earlier date, keeps the streak', async () => {
  const phone = await launchPhone();
  studyAt(phone, '2027-01-04T09:00', 'Pacific/Auckland');
  studyAt(phone, '2027-01-05T09:00', 'Pacific/Auckland');
  studyAt(phone, '2027-01-04T21:00', 'Pacific/Honolulu');
  expect(getShownStreak(phone)).toBe(2);
});

test('a flight west over the date line, which skips a date, keeps the streak', async () => {
  const phone = await launchPhone();
  studyAt(phone, '2027-01-04T21:00', 'America/Los_Angeles');
  studyAt(phone, '2027-01-06T09:00', 'Australia/Sydney');
  expect(getShownStreak(phone)).toBe(3);
});

test('two devices neither lose nor double a study day', async () => {
  setLocalTime('2027-01-04T08:00');
  const phone = await launchSignedInPhone();
  const tablet = await launchSignedInPhone({ server: phone.server });
  studyAt(phone, '2027-01-04T09:00');
  studyAt(tablet, '2027-01-05T09:00');
  studyAt(phone, '2027-01-06T09:00');
  studyAt(tablet, '2027-01-06T19:00');
  for (const device of [phone, tablet, phone]) await device.runSync();
  expect([phone, tablet].map(getShownStreak)).toEqual([3, 3]);
});
