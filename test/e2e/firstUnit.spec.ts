import { getLevel } from '../../core/progress/xp';
import { expect, getButton, getText, startLearning, test } from './support/app';
import { getUnitItems } from './support/learner';
import { completeItem, expectXp, getUnitButton } from './support/study';

test('a new learner finishes unit 1, which stays done after a restart', async ({ page }) => {
  test.setTimeout(400_000);
  await startLearning(page);
  await page.getByRole('button', { name: /^Start · Fundamentals/ }).click();

  let xp = 0;
  for (const item of getUnitItems(1)) {
    await completeItem(page, item);
    if (item.kind === 'quiz') await getButton(page, 'Close ad').click();
    if (item.kind === 'challenge') await getButton(page, 'Keep going').click();
    if (getLevel(xp + item.xp) > getLevel(xp)) {
      await expect(getText(page, `You reached level ${getLevel(xp + item.xp)}`)).toBeVisible();
      await getButton(page, 'Keep going').click();
    }
    xp += item.xp;
  }
  await expect(getText(page, 'Unit 1 done')).toBeVisible();
  await getButton(page, 'Keep going').click();
  await expectXp(page, xp);

  await page.reload();
  await expectXp(page, xp);
  await expect(getUnitButton(page, 1)).toHaveAccessibleName(/Done, 100%/);
  await expect(getUnitButton(page, 2)).toHaveAccessibleName(/Available/);
});
