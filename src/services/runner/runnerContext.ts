import { createContext, useContext } from 'react';
import type { PhpRunner } from '../../../core/runner/types';

export type RunnerStatus = 'starting' | 'ready' | 'unsupported';

export interface StoppablePhpRunner extends PhpRunner {
  /** Rejects the running job and all queued jobs with a RunnerError whose reason is 'stopped'. */
  stop(): void;
}

export const PhpRunnerContext = createContext<StoppablePhpRunner | null>(null);
export const RunnerStatusContext = createContext<RunnerStatus>('starting');

/** A job that cannot finish rejects with a RunnerError (core/runner/runnerError.ts). */
export function usePhpRunner(): StoppablePhpRunner {
  const runner = useContext(PhpRunnerContext);
  if (!runner) throw new Error('usePhpRunner() requires a RunnerProvider ancestor.');
  return runner;
}

/** A job sent while the status is 'starting' waits in the queue. */
export function useRunnerStatus(): RunnerStatus {
  return useContext(RunnerStatusContext);
}
