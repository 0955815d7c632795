import { expect, getButton, getText, openScreen, startLearning, test } from './support/app';
import { course } from './support/learner';
import { expectXp } from './support/study';

test('a refused write is shown, retried, and loses nothing', async ({ page }) => {
  await startLearning(page);
  await page.getByLabel('Refuse writes').check();
  await openScreen(page, 'Lesson', { itemId: course.items[0].id });
  await getButton(page, 'Mark complete').click();
  await expect(getText(page, 'Your latest work is not saved')).toBeVisible();

  await page.getByLabel('Refuse writes').uncheck();
  await expect(getText(page, 'Your latest work is not saved')).toBeHidden();
  await page.reload();
  await expectXp(page, 10);
});
