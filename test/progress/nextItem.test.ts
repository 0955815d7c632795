import { describe, expect, test } from 'vitest';
import { applyAttempt } from '../../core/progress/itemProgress';
import { getContinueItem, getItemAfter } from '../../core/progress/nextItem';
import { createLearner, smallCourse, UNIT_1_IDS } from '../support/smallCourse';

function getContinueId(learner) {
  return getContinueItem(smallCourse, learner)?.id ?? null;
}

function getIdAfter(learner, itemId) {
  return getItemAfter(smallCourse, learner, smallCourse.findItem(itemId))?.id ?? null;
}

describe('the item to continue with', () => {
  test('is the first lesson for a new learner', () => {
    expect(getContinueId(createLearner())).toBe('u1-lesson-1');
  });

  test('is the item that was left unfinished', () => {
    expect(getContinueId(createLearner([], ['u1-lesson-2']))).toBe('u1-lesson-2');
  });

  test('starts the next unit after a finished one', () => {
    expect(getContinueId(createLearner(UNIT_1_IDS))).toBe('u2-lesson-1');
  });

  test('follows a jump to a later unit', () => {
    expect(getContinueId(createLearner(['u1-lesson-1', 'u3-lesson-1']))).toBe('u3-exercise-1');
  });

  test('skips the locked quiz and challenge of a later unit', () => {
    expect(getContinueId(createLearner(['u2-lesson-1', 'u2-exercise-1', 'u2-lesson-2']))).toBe(
      'u3-lesson-1',
    );
  });

  test('wraps to earlier units when nothing later is open', () => {
    expect(getContinueId(createLearner(['u3-lesson-1', 'u3-exercise-1', 'u3-lesson-2']))).toBe(
      'u1-lesson-1',
    );
  });

  test('returns to a skipped exercise before leaving the unit', () => {
    const doneIds = UNIT_1_IDS.filter(itemId => itemId !== 'u1-exercise-1');
    expect(getContinueId(createLearner(doneIds))).toBe('u1-exercise-1');
  });

  test('does not move when an earlier quiz is retaken', () => {
    const learner = createLearner([...UNIT_1_IDS, 'u3-lesson-1']);
    const quiz = learner.progress['u1-quiz'];
    learner.progress['u1-quiz'] = applyAttempt(quiz, { passed: true }, '2027-06-01T09:00:00.000Z');
    expect(getContinueId(learner)).toBe('u3-exercise-1');
  });

  test('is null when the course is done', () => {
    expect(getContinueId(createLearner(smallCourse.items.map(item => item.id)))).toBeNull();
  });
});

describe('the item after another', () => {
  test('is the next in study order, even when that is done', () => {
    expect(getIdAfter(createLearner(UNIT_1_IDS), 'u1-lesson-2')).toBe('u1-quiz');
  });

  test('is never a locked item', () => {
    expect(getIdAfter(createLearner(['u2-lesson-2']), 'u2-lesson-2')).toBeNull();
  });

  test('is null at the end of a unit', () => {
    expect(getIdAfter(createLearner(UNIT_1_IDS), 'u1-challenge')).toBeNull();
  });
});
