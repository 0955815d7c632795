import { expect, getButton, getText, openScreen, startLearning, test } from './support/app';
import { course, getUnitItems, startWithProgress } from './support/learner';
import { completeItem, expectXp, getUnitButton } from './support/study';

test('acceptance 1: a fresh install has one open unit, no XP and no snippets', async ({ page }) => {
  await startLearning(page);
  await expect(getUnitButton(page, 1)).toHaveAccessibleName(/Available, 0%/);
  for (const order of [2, 3, 4, 5, 6, 7])
    await expect(getUnitButton(page, order)).toHaveAccessibleName(/Locked/);
  await expectXp(page, 0);
  await openScreen(page, 'Snippets');
  await expect(getText(page, 'No snippets yet')).toBeVisible();
});

test('acceptance 6: passing the challenge finishes unit 1 and opens unit 2', async ({ page }) => {
  await startWithProgress(page, getUnitItems(1, 'challenge'));
  await expect(getUnitButton(page, 2)).toHaveAccessibleName(/Locked/);
  await getUnitButton(page, 1).click();
  await page.getByRole('button', { name: /^Challenge:/ }).click();
  await completeItem(page, course.findItem('fundamentals-challenge'));
  await expect(getText(page, 'Challenge solved')).toBeVisible();
  await getButton(page, 'Keep going').click();
  await expect(getText(page, 'Unit 1 done')).toBeVisible();
  await getButton(page, 'Keep going').click();
  await expect(getUnitButton(page, 1)).toHaveAccessibleName(/Done, 100%/);
  await expect(getUnitButton(page, 2)).toHaveAccessibleName(/Available/);
});

test('a locked quiz says what opens it and leads there', async ({ page }) => {
  await startLearning(page);
  await getUnitButton(page, 1).click();
  await page.getByRole('button', { name: /^Quiz, Opens after 12 more lessons/ }).click();
  await getButton(page, 'Read the next lesson').click();
  await expect(getText(page, 'Lesson 1 of 12')).toBeVisible();
});

test('a lesson of a locked unit awards XP, and Continue follows the learner there', async ({
  page,
}) => {
  await startLearning(page);
  await getUnitButton(page, 5).click();
  await getButton(page, 'Start').click();
  await getButton(page, 'Mark complete').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expectXp(page, 10);
  await expect(page.getByRole('button', { name: /^Continue · Databases/ })).toBeVisible();
});

test('search tolerates a typo and opens the lesson', async ({ page }) => {
  const { title } = course.findItem('sessions');
  await startLearning(page);
  await getButton(page, 'Search lessons').click();
  await page.getByRole('textbox', { name: /A topic/ }).fill('sesion');
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
  await expect(getText(page, 'Lesson 9 of 12')).toBeVisible();
});
