const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter: between half and all of the delay for `failureCount`. */
export function getRetryDelay(failureCount: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return ceiling * (0.5 + Math.random() / 2);
}
