import { describe, expect, test } from 'vitest';
import { getItemLock } from '../../core/progress/locks';
import {
  getPercentage,
  getUnitStatus,
  isCourseDone,
  summarizeUnit,
} from '../../core/progress/units';
import { createLearner, createSmallCourse, smallCourse, UNIT_1_IDS } from '../support/smallCourse';

function getStatuses(learner, course = smallCourse) {
  return course.units.map(unit => getUnitStatus(course, learner, unit));
}

function getLockReason(learner, itemId, course = smallCourse) {
  return getItemLock(course, learner, course.findItem(itemId))?.reason ?? null;
}

describe('unit status', () => {
  test('only the first unit is available to a new learner', () => {
    expect(getStatuses(createLearner())).toEqual(['available', 'locked', 'locked']);
  });

  test('opening an item puts its unit in progress', () => {
    expect(getStatuses(createLearner([], ['u1-lesson-1']))[0]).toBe('in_progress');
  });

  test('finishing a unit opens the next', () => {
    expect(getStatuses(createLearner(UNIT_1_IDS))).toEqual(['done', 'available', 'locked']);
  });

  test('work in a locked unit does not open it', () => {
    expect(getStatuses(createLearner(['u3-lesson-1']))[2]).toBe('locked');
  });

  test('a unit with no items is never done', () => {
    const course = createSmallCourse(1, { u3: [] });
    const learner = createLearner(course.items.map(item => item.id));
    expect(getStatuses(learner, course)[2]).toBe('available');
    expect(isCourseDone(course, learner.progress)).toBe(false);
  });

  test('the summary counts done items and their XP', () => {
    const learner = createLearner(['u1-lesson-1', 'u1-exercise-1'], ['u1-quiz']);
    expect(summarizeUnit(smallCourse, learner, smallCourse.units[0])).toMatchObject({
      percentage: 40,
      doneCount: 2,
      itemCount: 5,
      earnedXp: 25,
      totalXp: 115,
      bestQuizScore: null,
    });
  });
});

test.each([
  [0, 0, 0],
  [0, 300, 0],
  [1, 300, 1],
  [26, 62, 42],
  [299, 300, 99],
  [300, 300, 100],
])('%i of %i is %i percent', (doneCount, totalCount, expected) => {
  expect(getPercentage(doneCount, totalCount)).toBe(expected);
});

describe('item locks', () => {
  test.each([
    ['u3-lesson-1', [], null],
    ['u3-exercise-1', [], null],
    ['u1-quiz', [], 'Opens after 2 more lessons'],
    ['u1-challenge', ['u1-lesson-1'], 'Opens after 1 more lesson'],
    ['u1-challenge', ['u1-lesson-1', 'u1-lesson-2'], null],
    ['u3-quiz', [], 'Opens after unit 2 and 2 more lessons'],
    ['u2-quiz', ['u2-lesson-1', 'u2-lesson-2'], 'Opens after unit 1'],
  ])('%s after %j: %s', (itemId, doneIds, expected) => {
    expect(getLockReason(createLearner(doneIds), itemId)).toBe(expected);
  });

  test('a passed quiz stays open when an update adds a lesson', () => {
    const course = createSmallCourse(2, { u1: ['lesson-new', 'quiz'] });
    expect(getLockReason(createLearner(UNIT_1_IDS), 'u1-quiz', course)).toBeNull();
  });
});
