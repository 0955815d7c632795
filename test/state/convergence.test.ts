import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { getTotalXp } from '../../core/progress/xp';
import { smallCourse } from '../support/smallCourse';
import { runScenario, scenarioArbitrary } from './syncScenario';

afterEach(() => vi.useRealTimers());

function checkScenarios(seed, checkOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    checkOutcome(await runScenario(scenario));
  });
  return fc.assert(property, { seed, numRuns: 15 });
}

test('three devices converge', () =>
  checkScenarios(1, ({ finalStates }) => {
    const [first, ...others] = finalStates.map(({ progress, profile, snippets }) => ({
      progress,
      profile,
      snippets,
    }));
    expect(others).toEqual([first, first]);
  }));

test('done, best score and XP never fall on any device', () =>
  checkScenarios(2, ({ progressHistories }) => {
    for (const history of progressHistories) {
      history.slice(1).forEach((after, index) => {
        const before = history[index];
        expect(getTotalXp(smallCourse, after)).toBeGreaterThanOrEqual(
          getTotalXp(smallCourse, before),
        );
        for (const { itemId, status, bestScore } of Object.values(before)) {
          expect(after[itemId].bestScore).toBeGreaterThanOrEqual(bestScore);
          if (status === 'done') expect(after[itemId].status).toBe('done');
        }
      });
    }
  }));

test('every device ends with the best score that any device reached', () =>
  checkScenarios(3, ({ finalStates, bestScores }) => {
    for (const { progress } of finalStates) {
      const scores = Object.values(progress).map(record => [record.itemId, record.bestScore]);
      expect(Object.fromEntries(scores)).toEqual(bestScores);
    }
  }));

test('a text that the learner neither replaced nor deleted survives, even if saved during a push', () =>
  checkScenarios(4, ({ finalStates, currentCodes }) => {
    for (const { snippets } of finalStates) {
      const codes = Object.values(snippets).map(snippet => snippet.code);
      expect(codes).toEqual(expect.arrayContaining([...currentCodes]));
    }
  }));

test('a deleted snippet stays deleted', () =>
  checkScenarios(5, ({ finalStates, deletedIds }) => {
    for (const { snippets } of finalStates) {
      expect(deletedIds.filter(id => !snippets[id].isDeleted)).toEqual([]);
    }
  }));
