import { useState } from 'react';
import { RunnerError } from '../../../core/runner/runnerError';
import type { ScriptOptions } from '../../../core/runner/types';
import { usePhpRunner } from '../../services/runner/runnerContext';
import { createFinishedRun, IDLE_OUTCOME } from './runOutcome';

/** Runs code as a command-line script and keeps the outcome of the last run. */
export function useScriptRun() {
  const runner = usePhpRunner();
  const [outcome, setOutcome] = useState(IDLE_OUTCOME);
  const [isRunning, setIsRunning] = useState(false);

  async function runScript(code: string, options: ScriptOptions): Promise<void> {
    setIsRunning(true);
    try {
      setOutcome(createFinishedRun(code, await runner.run(code, options), options.setupCode));
    } catch (error) {
      if (!(error instanceof RunnerError)) throw error;
      setOutcome({ status: 'interrupted', error });
    } finally {
      setIsRunning(false);
    }
  }

  return { outcome, isRunning, runScript, clearOutcome: () => setOutcome(IDLE_OUTCOME) };
}
