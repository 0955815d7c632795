import {
  expect,
  getButton,
  getText,
  openScreen,
  openTab,
  startLearning,
  test,
} from './support/app';
import { course, getUnitItems, startWithProgress } from './support/learner';
import { getAdBanner } from './support/store';
import { takeQuiz } from './support/study';

test.use({ startsPhp: false });

test('a unit shows a banner, whose link opens', async ({ page }) => {
  await startLearning(page);
  await openScreen(page, 'Unit', { unitId: course.units[0].id });
  await expect(getButton(page, 'Back')).toBeVisible();
  await getAdBanner(page).click();
  await expect(page.getByRole('tab', { name: 'Editor', selected: true })).toBeVisible();
});

test('a banner that fails to load collapses', async ({ page }) => {
  await startLearning(page);
  await expect(getAdBanner(page)).toBeVisible();
  await page.getByLabel('Ads fail to load').check();
  await openTab(page, 'My Journey');
  await openTab(page, 'Path');
  await expect(getAdBanner(page)).toBeHidden();
});

test('the occasional "Remove ads" banner opens Premium', async ({ page }) => {
  await startLearning(page);
  for (let returnCount = 0; returnCount < 3; returnCount++) {
    await openTab(page, 'My Journey');
    await openTab(page, 'Path');
  }
  await page.getByRole('button', { name: /^Ad: Remove ads/ }).click();
  await expect(getText(page, 'Learn without ads')).toBeVisible();
});

test('an interstitial follows the quiz score, and its link outlives the quiz screen', async ({
  page,
}) => {
  await startWithProgress(page, getUnitItems(1, 'quiz', 'challenge'));
  const quiz = getUnitItems(1).find(item => item.kind === 'quiz');
  await openScreen(page, 'Quiz', { itemId: quiz.id });
  await takeQuiz(page, quiz.id, 10);
  await expect(getButton(page, 'Close ad')).toBeHidden();

  await getButton(page, 'Close').click();
  await getButton(page, 'Open the Editor').click();
  await expect(page.getByRole('tab', { name: 'Editor', selected: true })).toBeVisible();
});
