import { endOfDay } from 'date-fns/endOfDay';
import { subMinutes } from 'date-fns/subMinutes';
import { expect, getButton, getText, openTab, startLearning, test } from './support/app';
import { course, getUnitItems, startWithProgress } from './support/learner';

test.use({ startsPhp: false });

const [firstLesson] = course.items;

test('a new learner is invited to a lesson, which then fills My Journey', async ({ page }) => {
  await startLearning(page);
  await openTab(page, 'My Journey');
  await getButton(page, 'Earn your first XP').click();
  await page.getByRole('button', { name: /^Mark complete/ }).click();
  await expect(page.getByRole('button', { name: /^Mark complete/ })).toBeHidden();
  await getButton(page, 'Close').click();

  await expect(getText(page, '40 XP to level 2')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress to level 2' })).toHaveAttribute(
    'aria-valuenow',
    '20',
  );
  await expect(page.getByRole('img', { name: /^You studied on 1 day/ })).toBeVisible();
  await expect(getText(page, 'Lesson · Today')).toBeVisible();
});

test('a finished unit shows its progress and best quiz score', async ({ page }) => {
  await startWithProgress(page, getUnitItems(1));
  await openTab(page, 'My Journey');
  await expect(getText(page, /^1 of 7$/)).toBeVisible();
  await expect(getButton(page, 'Fundamentals: Done, 100%. Best quiz 90%')).toBeVisible();
  await expect(getButton(page, 'Certificate: Finish 6 more units to earn it')).toBeVisible();
});

test('recent activity opens its item', async ({ page }) => {
  await startWithProgress(page, [firstLesson]);
  await openTab(page, 'My Journey');
  await page.getByRole('button', { name: 'Lesson · Yesterday' }).click();
  await expect(page.getByRole('heading', { name: firstLesson.title }).first()).toBeVisible();
});

test('the date changes while the screen is open', async ({ page }) => {
  await page.clock.install({ time: subMinutes(endOfDay(new Date()), 5) });
  await startWithProgress(page, [firstLesson]);
  await openTab(page, 'My Journey');
  const streak = getText(page, /^Streak$/).locator('..');
  await expect(streak).toContainText('1 day');

  await page.clock.fastForward('06:00');
  await expect(streak).toContainText('0 days');
  await expect(getText(page, 'Lesson · Yesterday')).toBeHidden();
});
