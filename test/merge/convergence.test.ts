import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLiveSnippets } from '../support/syncRecords';
import { profileArbitrary, progressArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import { Simulation } from './simulation';

const STEP_WEIGHTS = {
  study: 2,
  edit: 5,
  delete: 1,
  relaunch: 1,
  push: 3,
  pull: 2,
  sync: 3,
  deliver: 5,
  repeat: 1,
  drop: 1,
};

const stepsArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
        arbitrary: fc.constant(type),
        weight,
      })),
    ),
    deviceIndex: fc.nat(2),
    index: fc.nat(11),
    record: fc.oneof(progressArbitrary, profileArbitrary),
  }),
  { maxLength: 80, size: 'max' },
);

function assertAfterFinalSync(checkSimulation) {
  const property = fc.property(stepsArbitrary, steps => {
    const simulation = new Simulation();
    steps.forEach(step => simulation.runStep(step));
    simulation.syncAllDevices();
    checkSimulation(simulation);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

/** Returns done, best score and XP of each item on each device, as numbers in a fixed order. */
function listAchievements({ devices }) {
  return devices.flatMap(({ store }) =>
    ['progress:echo', 'progress:quiz'].flatMap(key => {
      const { status, bestScore = 0, xpAwarded = false } = store.get(key)?.value ?? {};
      return [Number(status === 'done'), bestScore, Number(xpAwarded)];
    }),
  );
}

test('devices with skewed clocks converge despite lost, repeated and late messages', () => {
  assertAfterFinalSync(({ account, devices }) => {
    const expected = new Map(Object.entries(account.rows).map(([key, row]) => [key, row.record]));
    devices.forEach(device => expect(device.store).toEqual(expected));
  });
});

test('every text survives until a learner replaces or deletes it, edits during a push included', () => {
  assertAfterFinalSync(({ devices, expectedCodes }) => {
    const codes = getLiveSnippets(devices[0].store.values()).map(snippet => snippet.code);
    expect(codes).toEqual(expect.arrayContaining([...expectedCodes]));
  });
});

test('a deleted snippet stays deleted', () => {
  assertAfterFinalSync(({ devices, deletedIds }) => {
    const snippets = getLiveSnippets(devices[0].store.values());
    expect(snippets.filter(snippet => deletedIds.has(snippet.id))).toEqual([]);
  });
});

test('done, best score and XP never fall on any device', () => {
  const property = fc.property(stepsArbitrary, steps => {
    const simulation = new Simulation();
    for (const step of steps) {
      const before = listAchievements(simulation);
      simulation.runStep(step);
      expect(listAchievements(simulation).filter((value, index) => value < before[index])).toEqual(
        [],
      );
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
