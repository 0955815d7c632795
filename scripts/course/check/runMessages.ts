import { compareOutput } from '../../../core/grading/compareOutput';
import type { RunResult } from '../../../core/runner/types';
import { formatBlock } from '../problems';

export function formatRun({ stdout, stderr }: RunResult): string {
  return formatBlock('Actual output', stdout) + (stderr && formatBlock('PHP said', stderr));
}

/** Compares the run's output with `expected`, which `subject` names in the message. */
export function checkOutput(subject: string, expected: string, result: RunResult): string[] {
  const difference = compareOutput(expected, result.stdout);
  if (!difference) return [];
  const summary = `The output differs from ${subject} at line ${difference.line}, column ${difference.column}.`;
  return [summary + formatBlock('Expected', expected) + formatRun(result)];
}

export function checkLimits({ timedOut, outputCapped }: RunResult): string[] {
  if (timedOut) return ['The run timed out.'];
  return outputCapped ? ['The output reached the size limit.'] : [];
}
