import { expect, getButton, openScreen, startLearning, test } from './support/app';
import { expectEditorCode } from './support/editor';
import { course } from './support/learner';
import { expectXp } from './support/study';

test.use({ startsPhp: false });

const examples = course.findItem('variables').blocks.filter(block => block.type === 'example');

test.beforeEach(async ({ page }) => {
  await startLearning(page);
  await openScreen(page, 'Lesson', { itemId: 'variables' });
  await expect(page.getByRole('heading', { name: 'Recap' })).toBeVisible();
});

test('Back from Try it returns to the same scroll position', async ({ page }) => {
  const lastTryIt = getButton(page, 'Try it').last();
  await lastTryIt.click();
  await expectEditorCode(page, examples.at(-1).code);
  await getButton(page, 'Back').first().click();
  await expect(lastTryIt).toBeInViewport();
});

test('Copy puts the example on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, 'Copy code').first().click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(examples[0].code);
});

test('a double tap on Mark complete awards XP once', async ({ page }) => {
  await getButton(page, 'Mark complete').dblclick();
  await getButton(page, 'Close').click();
  await expectXp(page, 10);
});
