import { expect, getButton, getText } from './app';
import { setEditorCode } from './editor';
import { course } from './learner';

function getOption(page, option) {
  return page.getByTestId(`option:${option}`).filter({ visible: true });
}

export function expectXp(page, xp) {
  const name = new RegExp(`^${xp.toLocaleString('en-GB')} XP, streak`);
  return expect(page.getByRole('button', { name })).toBeVisible();
}

export function getUnitButton(page, order) {
  return page.getByRole('button', { name: new RegExp(`^Unit ${order},`) });
}

export async function answerQuestion(page, question, isCorrect = true) {
  if (question.type === 'code') return setEditorCode(page, question.answer);
  if (question.type === 'choice') {
    const option = question.options.find(
      candidate => (candidate === question.answer) === isCorrect,
    );
    return getOption(page, option).click();
  }
  for (const [index, accepted] of question.acceptedAnswers.entries()) {
    const isAccepted = isCorrect || index > 0;
    if (question.options.length === 0) {
      await page
        .getByRole('textbox', { name: `Blank ${index + 1}` })
        .fill(isAccepted ? accepted[0] : 'wrong');
    } else {
      const wrongChip = question.options.find(
        chip => !question.acceptedAnswers.flat().includes(chip),
      );
      await getButton(page, isAccepted ? accepted[0] : wrongChip).click();
    }
  }
}

/** The quiz is drawn at random, so each page is identified by its test id. */
export async function answerQuizPage(page, quizId, pageIndex, isCorrect = true) {
  await expect(getText(page, `Question ${pageIndex + 1} of 10`)).toBeVisible();
  const testId = await page
    .getByTestId(/^question:/)
    .filter({ visible: true })
    .getAttribute('data-testid');
  const question = course.getQuestions(quizId).find(({ id }) => testId === `question:${id}`);
  await answerQuestion(page, question, isCorrect);
  await getButton(page, pageIndex === 9 ? 'Finish' : 'Next').click();
}

export async function takeQuiz(page, quizId, correctCount) {
  for (let index = 0; index < 10; index++)
    await answerQuizPage(page, quizId, index, index < correctCount);
}

/** Passes `item`, whose screen must be open, and presses the button that leaves it. */
export async function completeItem(page, item) {
  if (item.kind === 'quiz') {
    await takeQuiz(page, item.id, 10);
    return getButton(page, 'Continue').click();
  }
  await expect(page.getByRole('heading', { name: item.title, exact: true }).first()).toBeVisible();
  if (item.kind === 'lesson') return getButton(page, 'Mark complete').click();
  if (item.kind === 'challenge') await getButton(page, 'Write the code').click();
  await answerQuestion(page, course.getQuestions(item.id)[0]);
  await getButton(page, item.kind === 'challenge' ? 'Run tests' : 'Check').click();
  await getButton(page, 'Continue').click();
}
