import {
  expect,
  getButton,
  getText,
  openScreen,
  startLearning,
  test,
  toggleDevSwitch,
} from './support/app';
import { expectEditorCode, getEditorContent, setEditorCode } from './support/editor';
import { course } from './support/learner';
import { answerQuestion, expectXp } from './support/study';

const PARCEL_EXERCISE_ID = 'variables-fix-parcel-note';

async function openExercise(page, itemId) {
  await openScreen(page, 'Exercise', { itemId });
  return course.getQuestions(itemId)[0];
}

async function checkParcelCode(page, code) {
  await openExercise(page, PARCEL_EXERCISE_ID);
  await setEditorCode(page, code);
  await getButton(page, 'Check').click();
}

test.beforeEach(({ page }) => startLearning(page));

test('acceptance 2: a wrong choice gives a hint, and the right one awards 15 XP once', async ({
  page,
}) => {
  const { id } = course.items.find(item => item.kind === 'exercise');
  const question = await openExercise(page, id);
  await answerQuestion(page, question, false);
  await getButton(page, 'Check').click();
  await expect(getText(page, /^Incorrect$/)).toBeVisible();
  await expect(getText(page, 'Hint.')).toBeVisible();

  await getButton(page, 'Try again').click();
  await answerQuestion(page, question);
  await getButton(page, 'Check').click();
  await expect(getText(page, /^Correct$/)).toBeVisible();
  await expect(getText(page, '+15 XP')).toBeVisible();
  await getButton(page, 'Close').click();

  await openExercise(page, id);
  await answerQuestion(page, question);
  await getButton(page, 'Check').click();
  await getButton(page, 'Close').click();
  await expectXp(page, 15);
});

test('wrong output is shown beside the expected output with its spaces visible', async ({
  page,
}) => {
  await checkParcelCode(page, '<?php echo "Hi  $firstName\\nLocker $locker";');
  await expect(getText(page, 'Hi··Noor')).toBeVisible();
  await expect(getText(page, 'Line 1 differs only in its spaces.')).toBeVisible();
});

test('curly quotes in an answer are repaired and checked again in one tap', async ({ page }) => {
  await checkParcelCode(page, '<?php echo “Hi $firstName\\nLocker $locker”;');
  await getButton(page, 'Fix it for me').click();
  await expect(getText(page, /^Correct$/)).toBeVisible();
});

test('a solution is offered after three failed checks', async ({ page }) => {
  await checkParcelCode(page, '<?php echo 1;');
  for (let attempt = 2; attempt <= 3; attempt++) {
    await expect(getText(page, /^Incorrect$/)).toBeVisible();
    await getButton(page, 'Check').click();
  }
  await getButton(page, 'Hint').click();
  await getButton(page, 'Show a solution').click();
  await expect(page.getByRole('dialog')).toContainText('$firstName');
});

test('the code of an exercise survives a restart', async ({ page }) => {
  await checkParcelCode(page, '<?php // half done');
  await expect(getText(page, /^Incorrect$/)).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: /^Start · Fundamentals/ }).click();
  await expectEditorCode(page, '<?php // half done');
});

test('a preset variable is offered as a completion', async ({ page }) => {
  await openExercise(page, PARCEL_EXERCISE_ID);
  await setEditorCode(page, '<?php echo ');
  await getEditorContent(page).pressSequentially('$f');
  await getButton(page, /\$firstName/).click();
  await expectEditorCode(page, '<?php echo $firstName');
});

test('Check stays in reach while the keyboard is open', async ({ page }) => {
  await toggleDevSwitch(page, 'Soft keyboard');
  await answerQuestion(page, await openExercise(page, PARCEL_EXERCISE_ID));
  await expect(getButton(page, 'Hint')).toBeHidden();
  await getButton(page, 'Check').click();
  await expect(getText(page, /^Correct$/)).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openExercise(page, PARCEL_EXERCISE_ID);
  await getButton(page, 'Hint').click();
  await page.getByRole('heading', { name: 'Hint' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 870, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on Check leaves the verdict on screen', async ({ page }) => {
  await answerQuestion(page, await openExercise(page, 'variables-gate-change'), false);
  await getButton(page, 'Check').dblclick();
  await expect(getText(page, /^Incorrect$/)).toBeVisible();
});
