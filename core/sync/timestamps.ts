/** Stamps an edit `max(now, previous + 1 ms)`, so that timestamps increase despite clock skew. */
export function getNextTimestamp(previous: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}

/** Returns the record with the later `updatedAt`; on a tie, the one with the greater tie-breaker. */
export function pickNewer<T extends { updatedAt: string }>(
  first: T,
  second: T,
  getTieBreaker: (record: T) => string | number,
): T {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? first : second;
  }
  return getTieBreaker(first) >= getTieBreaker(second) ? first : second;
}
