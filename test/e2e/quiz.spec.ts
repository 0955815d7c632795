import { expect, getButton, getText, openScreen, test } from './support/app';
import { getUnitItems, startWithProgress } from './support/learner';
import { answerQuizPage, expectXp, getUnitButton, takeQuiz } from './support/study';

test.use({ startsPhp: false });

const QUIZ_ID = 'fundamentals-quiz';
const LESSONS_XP = 120;

async function leaveScore(page) {
  await getButton(page, 'Close').click();
  await getButton(page, 'Close ad').click();
}

test.beforeEach(async ({ page }) => {
  await startWithProgress(page, getUnitItems(1, 'exercise', 'quiz', 'challenge'));
  await openScreen(page, 'Quiz', { itemId: QUIZ_ID });
});

test('acceptance 5: seven of ten passes with a best score of 70 and 30 XP', async ({ page }) => {
  await takeQuiz(page, QUIZ_ID, 7);
  await expect(getText(page, 'Quiz passed')).toBeVisible();
  await leaveScore(page);
  await expectXp(page, LESSONS_XP + 30);
  await getUnitButton(page, 1).click();
  await expect(getButton(page, 'Quiz, Best score 70%, 30 XP, done')).toBeVisible();
});

test('six of ten awards no XP and explains the four missed answers', async ({ page }) => {
  await takeQuiz(page, QUIZ_ID, 6);
  await expect(getText(page, 'Not passed yet')).toBeVisible();
  await getButton(page, 'Review 4 missed answers').click();
  await expect(getText(page, /^Right answer$/)).toHaveCount(4);
  await getButton(page, 'Back').click();
  await leaveScore(page);
  await expectXp(page, LESSONS_XP);
});

test('a quiz resumes at its next question after the app is closed', async ({ page }) => {
  for (const pageIndex of [0, 1, 2]) await answerQuizPage(page, QUIZ_ID, pageIndex);
  await page.reload();
  await page.getByRole('button', { name: /^Continue · Fundamentals/ }).click();
  await expect(getText(page, 'Question 4 of 10')).toBeVisible();
});
