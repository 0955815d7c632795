import { MAX_BRANCH_COUNT, type Versions } from '../records';

/**
 * Takes the later time of each branch, newest branch first. Dropping the branches past
 * MAX_BRANCH_COUNT can cause a needless conflict copy, but never the loss of a text.
 */
export function mergeVersions(first: Versions, second: Versions): Versions {
  const merged = { ...first };
  for (const [branchId, time] of Object.entries(second)) {
    merged[branchId] = Math.max(time, first[branchId] ?? time);
  }
  const newestFirst = Object.entries(merged).sort(
    ([firstId, firstTime], [secondId, secondTime]) =>
      secondTime - firstTime || (firstId < secondId ? -1 : 1),
  );
  return Object.fromEntries(newestFirst.slice(0, MAX_BRANCH_COUNT));
}
