import { explainRun } from '../../../core/help/explainRun';
import type { ErrorHelp } from '../../../core/help/types';
import { MAX_OUTPUT_BYTES, TIME_LIMIT_MS } from '../../../core/runner/limits';
import type { RunnerError } from '../../../core/runner/runnerError';
import type { RunResult } from '../../../core/runner/types';

export const TIMEOUT_MESSAGE = `Stopped after ${TIME_LIMIT_MS / 1000} s`;
export const OUTPUT_LIMIT_MESSAGE = `Output stopped at ${MAX_OUTPUT_BYTES / 1024} KB`;

export interface FinishedRun {
  status: 'finished';
  /** The React key of its output, which therefore starts scrolled to the top. */
  id: number;
  result: RunResult;
  help: ErrorHelp | null;
}

export type RunOutcome =
  { status: 'idle' } | FinishedRun | { status: 'interrupted'; error: RunnerError };

export const IDLE_OUTCOME: RunOutcome = { status: 'idle' };

let nextRunId = 0;

export function createFinishedRun(
  code: string,
  result: RunResult,
  setupCode?: string,
): FinishedRun {
  return { status: 'finished', id: nextRunId++, result, help: explainRun(code, result, setupCode) };
}

export function formatRunTime({ exitOk, timedOut, outputCapped, ms }: RunResult): string {
  const duration = ms < 1000 ? `${Math.max(ms, 1)} ms` : `${(ms / 1000).toFixed(1)} s`;
  if (timedOut || outputCapped) return `Stopped · ${duration}`;
  return exitOk ? duration : `Failed · ${duration}`;
}
