import { distance } from 'fastest-levenshtein';

const MAX_DISTANCE = 3;
const MAX_NAME_LENGTH = 80;

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[$_\s]/g, '');
}

function sortLetters(name: string): string {
  return Array.from(name).sort().join('');
}

/** Levenshtein distance, except that two swapped letters count as one edit. */
function getEditCount(name: string, candidate: string): number {
  const editCount = distance(name, candidate);
  return editCount === 2 && sortLetters(name) === sortLetters(candidate) ? 1 : editCount;
}

/**
 * The candidate that `name` most likely misspells, allowing one edit for every three letters. Case
 * and underscores cost nothing, and the earlier candidate wins a tie.
 */
export function findNearName(name: string, candidates: Iterable<string>): string | undefined {
  if (name.length > MAX_NAME_LENGTH) return undefined;
  const normalizedName = normalizeName(name);
  let maxEditCount = Math.min(MAX_DISTANCE, Math.floor(normalizedName.length / 3));
  let nearestName: string | undefined;
  for (const candidate of new Set(candidates)) {
    const editCount = getEditCount(normalizedName, normalizeName(candidate));
    if (candidate !== name && editCount <= maxEditCount) {
      nearestName = candidate;
      maxEditCount = editCount - 1;
    }
  }
  return nearestName;
}
