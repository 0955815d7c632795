import { expect, onTestFinished, test } from 'vitest';
import { gradeCode } from '../../core/grading/gradeCode';
import { drawQuiz, getQuizQuestion, isCorrectAnswer, scoreQuiz } from '../../core/grading/quiz';
import { getContinueItem } from '../../core/progress/nextItem';
import { getUnitStatus } from '../../core/progress/units';
import { getTotalXp } from '../../core/progress/xp';
import { createNodeRunner } from '../../scripts/php/nodeRunner';
import { course } from '../../src/services/course';
import { launchPhone } from '../support/phone';

function getCorrectAnswers(question) {
  return question.type === 'choice'
    ? [question.answer]
    : question.acceptedAnswers.map(spellings => spellings[0]);
}

function attemptItem(runner, item) {
  const questions = course.getQuestions(item.id);
  const [question] = questions;
  if (item.kind === 'lesson') return { passed: true };
  if (item.kind === 'quiz') {
    const attempt = drawQuiz(questions, () => 0.5);
    for (const entry of attempt.entries)
      entry.answers = getCorrectAnswers(getQuizQuestion(questions, entry));
    return scoreQuiz(questions, attempt);
  }
  if (question.type === 'code')
    return gradeCode(runner, question, course.getTestCases(item.id), question.answer);
  return { passed: isCorrectAnswer(question, getCorrectAnswers(question)) };
}

function countItems(kind) {
  return course.items.filter(item => item.kind === kind).length;
}

test('the course has 84 lessons with at least four exercises each', () => {
  expect(countItems('lesson')).toBe(84);
  expect(countItems('exercise')).toBeGreaterThanOrEqual(336);
});

test(
  'following Continue finishes all seven units with the exact XP',
  { timeout: 400_000 },
  async () => {
    const runner = await createNodeRunner();
    onTestFinished(() => runner.close());
    const phone = await launchPhone({ course });

    for (const item of course.items) {
      expect(getContinueItem(course, phone.getLearnerProgress()).id).toBe(item.id);
      phone.recordAttempt(item.id, await attemptItem(runner, item));
    }

    const learner = phone.getLearnerProgress();
    expect(course.units.map(unit => getUnitStatus(course, learner, unit))).toEqual(
      Array(7).fill('done'),
    );
    expect(getTotalXp(course, learner.progress)).toBe(
      84 * 10 + countItems('exercise') * 15 + 7 * 30 + 7 * 50,
    );
  },
);
