import { describe, expect, test } from 'vitest';
import { getUnitStatus } from '../../core/progress/units';
import { launchPhone, launchSignedInPhone } from '../support/phone';
import { createSmallCourse, UNIT_1_IDS } from '../support/smallCourse';

describe('attempts', () => {
  test('a repeated pass awards XP once', async () => {
    const phone = await launchPhone();
    const outcomes = [1, 2].map(() => phone.recordAttempt('u1-exercise-1', { passed: true }));
    expect(outcomes.map(outcome => outcome.xpEarned)).toEqual([15, 0]);
  });

  test('a failed attempt awards no XP', async () => {
    const phone = await launchPhone();
    expect(phone.recordAttempt('u1-exercise-1', { passed: false }).xpEarned).toBe(0);
  });

  test('a failed attempt adds a study date', async () => {
    const phone = await launchPhone();
    phone.recordAttempt('u1-exercise-1', { passed: false });
    expect(phone.getState().profile.studyDates).toHaveLength(1);
  });

  test('a failed retake keeps done and the best score', async () => {
    const phone = await launchPhone();
    phone.recordAttempt('u1-quiz', { passed: true, score: 80 });
    phone.markItemOpened('u1-quiz');
    phone.recordAttempt('u1-quiz', { passed: false, score: 40 });
    expect(phone.getState().progress['u1-quiz']).toMatchObject({
      status: 'done',
      bestScore: 80,
      attempts: 2,
      xpAwarded: true,
    });
  });

  test.each([
    ['newLevel', [null, null, null, 2, null, null]],
    ['completedUnitId', [null, null, null, null, 'u1', null]],
  ])('%s is reported once', async (field, expected) => {
    const phone = await launchPhone();
    const outcomes = [...UNIT_1_IDS, 'u1-challenge'].map(itemId =>
      phone.recordAttempt(itemId, { passed: true }),
    );
    expect(outcomes.map(outcome => outcome[field])).toEqual(expected);
  });

  test('opening an item starts it without counting as study', async () => {
    const phone = await launchPhone();
    phone.markItemOpened('u1-lesson-1');
    expect(phone.getState().progress['u1-lesson-1'].status).toBe('in_progress');
    expect(phone.getState().profile.studyDates).toEqual([]);
  });
});

describe('a content update', () => {
  const updatedCourse = createSmallCourse(2, { u1: ['lesson-1', 'lesson-new', 'quiz'] });

  async function launchWithUnitDone() {
    const phone = await launchSignedInPhone();
    UNIT_1_IDS.forEach(itemId => phone.recordAttempt(itemId, { passed: true }));
    return phone;
  }

  test('keeps progress for existing items and drops the rest', async () => {
    const phone = await launchWithUnitDone();
    const updated = await (await phone.relaunch({ course: updatedCourse })).relaunch();
    expect(Object.keys(updated.getState().progress)).toEqual(['u1-lesson-1', 'u1-quiz']);
  });

  test('does not lock a unit that was open', async () => {
    const updated = await (await launchWithUnitDone()).relaunch({ course: updatedCourse });
    const statuses = updatedCourse.units.map(unit =>
      getUnitStatus(updatedCourse, updated.getLearnerProgress(), unit),
    );
    expect(statuses).toEqual(['in_progress', 'available', 'locked']);
  });

  test('leaves no mark in the queue for a removed item', async () => {
    const updated = await (await launchWithUnitDone()).relaunch({ course: updatedCourse });
    expect(await updated.findUnsyncedWork()).toMatchObject({ unsentCount: 0 });
  });

  test('does not delete removed items from the account', async () => {
    const phone = await launchWithUnitDone();
    await phone.runSync();
    await (await phone.relaunch({ course: updatedCourse })).runSync();
    const oldPhone = await launchSignedInPhone({ server: phone.server });
    expect(Object.keys(oldPhone.getState().progress)).toEqual(UNIT_1_IDS);
  });

  test('pulls the records that the old course ignored', async () => {
    const newPhone = await launchSignedInPhone({ course: updatedCourse });
    newPhone.recordAttempt('u1-lesson-new', { passed: true });
    await newPhone.runSync();
    const oldPhone = await launchSignedInPhone({ server: newPhone.server });
    expect(oldPhone.getState().progress).toEqual({});

    const updated = await oldPhone.relaunch({ course: updatedCourse });
    await updated.runSync();
    expect(updated.getState().progress['u1-lesson-new'].status).toBe('done');
  });
});
