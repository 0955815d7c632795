import { expect, test } from 'vitest';
import { getRecentActivity } from '../../core/progress/activity';
import { getLevel, getLevelProgress, getTotalXp } from '../../core/progress/xp';
import { createLearner, smallCourse, UNIT_1_IDS } from '../support/smallCourse';

test('XP counts only passed items of the course', () => {
  const { progress } = createLearner([...UNIT_1_IDS, 'removed-lesson'], ['u2-lesson-1']);
  expect(getTotalXp(smallCourse, progress)).toBe(10 + 15 + 10 + 30 + 50);
});

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [1250, 6],
])('%i XP is level %i', (xp, expected) => {
  expect(getLevel(xp)).toBe(expected);
});

test('level progress gives the XP into the level and to the next', () => {
  expect(getLevelProgress(1440)).toEqual({
    xp: 1440,
    level: 6,
    xpIntoLevel: 190,
    xpToNextLevel: 360,
    fraction: 190 / 550,
  });
});

test('recent activity lists the latest completions first', () => {
  const { progress } = createLearner(['u1-lesson-2', 'u3-lesson-1', 'u1-lesson-1'], ['u1-quiz']);
  const itemIds = getRecentActivity(smallCourse, progress, 2).map(({ item }) => item.id);
  expect(itemIds).toEqual(['u1-lesson-1', 'u3-lesson-1']);
});
