import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  drawQuiz,
  getQuizQuestion,
  restoreQuiz,
  scoreQuiz,
  setQuizAnswer,
} from '../../core/grading/quiz';

const bank = Array.from({ length: 24 }, (_value, index) => ({
  id: `quiz/${index}`,
  lessonId: `lesson-${index % 12}`,
  type: 'choice',
  options: ['right', 'wrong', 'other'],
  answer: 'right',
}));

function createRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 100 });
  return () => values.pop() / 1_000_000;
}

const attempts = Array.from({ length: 50 }, (_value, seed) => drawQuiz(bank, createRandom(seed)));

function answerCorrectly(correctCount) {
  return attempts[0].entries.reduce(
    (attempt, _entry, index) =>
      setQuizAnswer(attempt, index, [index < correctCount ? 'right' : 'wrong']),
    attempts[0],
  );
}

test('a draw has ten questions from ten different lessons', () => {
  for (const { entries } of attempts) {
    const lessonIds = entries.map(entry => getQuizQuestion(bank, entry).lessonId);
    expect(lessonIds).toHaveLength(10);
    expect(new Set(lessonIds).size).toBe(10);
  }
});

test('every question of the bank can be drawn', () => {
  const questionIds = attempts.flatMap(({ entries }) => entries.map(entry => entry.questionId));
  expect(new Set(questionIds).size).toBe(bank.length);
});

test('options come in every order', () => {
  const orders = attempts.flatMap(({ entries }) => entries.map(entry => entry.options.join()));
  expect(new Set(orders).size).toBe(6);
});

test.each([
  [6, 60, false],
  [7, 70, true],
])('%i correct answers score %i', (correctCount, score, passed) => {
  expect(scoreQuiz(bank, answerCorrectly(correctCount))).toMatchObject({ score, passed });
});

test('a blank question is graded by its spellings', () => {
  const blanks = [
    {
      id: 'quiz/0',
      type: 'blank',
      options: [],
      starterCode: '<?php ___ 1;',
      acceptedAnswers: [['echo']],
    },
  ];
  const attempt = setQuizAnswer(drawQuiz(blanks, createRandom(1)), 0, ['Echo ']);
  expect(scoreQuiz(blanks, attempt).score).toBe(100);
});

test('a stored attempt is restored with its order and answers', () => {
  const attempt = answerCorrectly(4);
  expect(restoreQuiz(bank, JSON.stringify(attempt))).toEqual(attempt);
});

test('a stored attempt is dropped once its options have changed', () => {
  const editedBank = bank.map(question => ({ ...question, options: ['right', 'wrong', 'new'] }));
  expect(restoreQuiz(editedBank, JSON.stringify(attempts[0]))).toBeNull();
});

test.each([null, '', '{"version":1', '{"version":1,"entries":[]}'])('%j is not restored', json => {
  expect(restoreQuiz(bank, json)).toBeNull();
});
