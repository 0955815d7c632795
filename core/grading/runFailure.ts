import { MAX_OUTPUT_BYTES, TIME_LIMIT_MS } from '../runner/limits';
import type { RunResult } from '../runner/types';

const FATAL_ERROR = /\b(Fatal|Parse) error: /;
const UNCAUGHT_EXCEPTION = /^ {2}thrown in .* on line \d+$/m;
const WARNING = /\b(Warning|Notice|Deprecated): .* on line \d+/;

/** `exitOk` alone cannot tell a fatal error from a deliberate `exit(1)`. */
function hasFatalError({ exitOk, stderr }: RunResult): boolean {
  return UNCAUGHT_EXCEPTION.test(stderr) || (!exitOk && FATAL_ERROR.test(stderr));
}

/** Lines that the script itself logs to stderr are not warnings. */
function hasWarning(result: RunResult): boolean {
  return WARNING.test(result.stderr);
}

/** Returns why `result` fails regardless of its output, or null if it does not. */
export function findRunFailure(result: RunResult, noWarnings: boolean): string | null {
  if (result.timedOut) return `Your code was still running after ${TIME_LIMIT_MS / 1000} s.`;
  if (result.outputCapped) return `Your code printed more than ${MAX_OUTPUT_BYTES / 1024} KB.`;
  if (hasFatalError(result)) return 'Your code stopped with an error.';
  if (noWarnings && hasWarning(result)) return 'PHP gave a warning, and this task allows none.';
  return null;
}
