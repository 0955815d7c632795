import { createAccount, createEmail, requestCode, submitCode } from './account';
import { getButton, getText, openScreen, openTab, startLearning, toggleDevSwitch } from './app';
import { runCode, setEditorCode } from './editor';
import { course, getUnitItems, startWithProgress } from './learner';
import { answerQuestion, getUnitButton, takeQuiz } from './study';

const LONG_TITLE = 'Monthly invoice totals with discounts and rounding, take two';

async function openExercise(page, lessonId, format) {
  const { id } = course.items.find(item => item.lessonId === lessonId && item.format === format);
  await openScreen(page, 'Exercise', { itemId: id });
  return course.getQuestions(id)[0];
}

/** Each tour calls `capture(name, visibleText)` at every screen and state that it reaches. */
export const screenTours = {
  async newLearner(page, capture) {
    await page.goto('/');
    await capture('welcome', 'Start learning');
    await getButton(page, 'Start learning').click();
    await capture('path-new', 'Available');
    await openTab(page, 'My Journey');
    await capture('journey-empty', 'Level 1');
    await openScreen(page, 'Certificate');
    await capture('certificate-locked', '7 units to go');
    await openScreen(page, 'Unit', { unitId: 'databases' });
    await capture('unit-locked', 'wait for unit 4');
    await page.getByRole('button', { name: /^Quiz,/ }).click();
    await capture('quiz-locked', 'This quiz is locked');
    await getButton(page, 'Not now').click();
    await openScreen(page, 'Search');
    await capture('search-empty', 'Try one of these');
    await getButton(page, '$_SESSION').click();
    await capture('search-results', '4.9');
    await page.getByRole('textbox').fill('zzzqqq');
    await capture('search-no-results', 'No lesson mentions that');
  },

  async practice(page, capture) {
    await startWithProgress(page, [...getUnitItems(1), ...getUnitItems(2).slice(0, 12)]);
    await capture('path', 'In progress');
    await getUnitButton(page, 2).click();
    await capture('unit', '12 of');
    await openScreen(page, 'Lesson', { itemId: 'match' });
    await capture('lesson', 'Recap');
    await answerQuestion(page, await openExercise(page, 'truthy-and-falsy', 'choice'), false);
    await getButton(page, 'Check').click();
    await capture('choice-incorrect', 'Incorrect');
    const blank = await openExercise(page, 'for-loops', 'blank');
    await capture('blank', 'SHOULD PRINT');
    await answerQuestion(page, blank);
    await getButton(page, 'Check').click();
    await capture('blank-correct', '+15 XP');
    const question = await openExercise(page, 'variables', 'fix');
    await capture('code-exercise', 'Set for you');
    await getButton(page, 'Check').click();
    await capture('code-incorrect', 'Incorrect');
    await getButton(page, 'Hint').click();
    await capture('code-hint', 'Show a solution');
    await page.keyboard.press('Escape');
    await answerQuestion(page, question);
    await getButton(page, 'Check').click();
    await capture('code-correct', 'Our solution');
  },

  async assessments(page, capture) {
    await startWithProgress(page, getUnitItems(1, 'quiz', 'challenge'));
    await openScreen(page, 'Quiz', { itemId: 'fundamentals-quiz' });
    await capture('quiz', 'Question 1 of 10');
    await takeQuiz(page, 'fundamentals-quiz', 8);
    await capture('quiz-passed', 'Quiz passed');
    await getButton(page, 'Review 2 missed answers').click();
    await capture('quiz-review', 'Right answer');
    await getButton(page, 'Continue').click();
    await capture('interstitial', 'No thanks');
    await getButton(page, 'Close ad').click();
    await capture('challenge-task', 'Write the code');
    await getButton(page, 'Write the code').click();
    const [{ answer }] = course.getQuestions('fundamentals-challenge');
    await setEditorCode(page, answer.replace('mb_strtoupper', 'strtoupper'));
    await capture('challenge-code', 'Run tests');
    await getButton(page, 'Run tests').click();
    await capture('challenge-tests', /^Yours$/);
    await openTab(page, 'Code');
    await setEditorCode(page, answer);
    await getButton(page, 'Run tests').click();
    await getButton(page, 'Continue').click();
    await capture('celebration', 'Challenge solved');
  },

  async editor(page, capture) {
    await startLearning(page);
    await openTab(page, 'Editor');
    await runCode(
      page,
      '<?php\n$prices = [4, 12, 9];\n$total = array_sum($prices)\necho $total;\n',
    );
    await capture('editor-error', 'Go to line 3');
    await getButton(page, 'Snippets').click();
    await capture('snippets-empty', 'No snippets yet');
    await getButton(page, 'Back').click();
    await getButton(page, 'Save snippet').click();
    await page.getByLabel('Title', { exact: true }).fill(LONG_TITLE);
    await capture('snippet-save', 'Title');
    await getButton(page, 'Save').click();
    await getButton(page, 'Snippets').click();
    await capture('snippets', LONG_TITLE);
    const lastExample = course
      .findItem('sessions')
      .blocks.findLast(({ type }) => type === 'example');
    await openScreen(page, 'TryIt', { exampleId: lastExample.id });
    await getButton(page, 'Run').click();
    await capture('page-view', /^\d+ ms$/);
    await getButton(page, 'Compose a request').click();
    await capture('request-composer', 'Send');
    await page.keyboard.press('Escape');
    await openScreen(page, 'TryIt', { exampleId: 'reports/1' });
    await openTab(page, 'Files');
    await capture('database-tables', /\d+ rows/);
  },

  async account(page, capture) {
    await startWithProgress(page, course.items);
    await capture('path-done', 'Course complete');
    await openTab(page, 'My Journey');
    await capture('journey', 'Study days');
    await openScreen(page, 'SignIn');
    await capture('sign-in', 'Send code');
    await createAccount(page);
    await openScreen(page, 'Certificate');
    await page.getByLabel('Name to print').fill('Ana Ruiz');
    await getButton(page, 'Generate certificate').click();
    await capture('certificate', 'Open PDF');
    await openScreen(page, 'Settings');
    await capture('settings', 'Up to date');
    await toggleDevSwitch(page, 'Offline');
    await page.getByRole('button', { name: /Sync now/ }).click();
    await capture('settings-offline', /offline|connection/i);
    await page.getByRole('button', { name: /^Delete my data/ }).click();
    await capture('delete-data', 'Cancel');
  },

  async information(page, capture) {
    await startLearning(page);
    await openScreen(page, 'Premium');
    await capture('premium', /^Buy/);
    await page.getByRole('button', { name: /^Buy/ }).click();
    await capture('premium-thanks', /^Done$/);
    await openScreen(page, 'Privacy');
    await capture('privacy', 'Privacy');
    await openScreen(page, 'Licenses');
    await capture('licences', 'GPL');
    await openScreen(page, 'SignIn');
    await requestCode(page, createEmail());
    await submitCode(page, '00000000');
    await capture('sign-in-wrong-code', /not right|isn’t right|wrong/i);
  },
};

/** Runs `tour`, calling `inspect(name)` once each state is on screen. */
export function runTour(page, tour, inspect) {
  return tour(page, async (name, visibleText) => {
    await getText(page, visibleText).first().waitFor();
    await inspect(name);
  });
}
