import type { RunnerError } from '../runner/runnerError';
import type { HttpExchange, RunResult, Workspace } from '../runner/types';

export interface LoggedExchange extends Omit<HttpExchange, 'visit'> {
  id: number;
}

export interface HistoryEntry {
  exchange: LoggedExchange;
  fragment: string | null;
}

/** What the Page view shows of a visit. */
export interface VisitSnapshot {
  /** The script that serves the visit, or null before the first one. */
  code: string | null;
  workspace: Workspace | undefined;
  /** The latest requests, oldest first. */
  exchanges: LoggedExchange[];
  /** The last entry is the current page. */
  history: HistoryEntry[];
  /** The last navigation's result, with the diagnostics of all its requests. */
  result: RunResult | null;
  /** Why the last navigation did not finish. */
  error: RunnerError | null;
  /** A message for the learner about a link, form or redirect that was not followed. */
  notice: string | null;
  isLoading: boolean;
}

export const EMPTY_VISIT: VisitSnapshot = {
  code: null,
  workspace: undefined,
  exchanges: [],
  history: [],
  result: null,
  error: null,
  notice: null,
  isLoading: false,
};

/** Keeps the output of `next` and the diagnostics of both, so a redirect hides no warning. */
export function mergeResults(previous: RunResult, next: RunResult): RunResult {
  const isRepeated = previous.stderr.includes(next.stderr);
  return {
    ...next,
    stderr: isRepeated ? previous.stderr : previous.stderr + next.stderr,
    timedOut: previous.timedOut || next.timedOut,
  };
}
