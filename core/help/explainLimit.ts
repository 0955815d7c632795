import { MAX_OUTPUT_BYTES, TIME_LIMIT_MS } from '../runner/limits';
import type { RunResult } from '../runner/types';
import { findInfiniteLoop, findRecursiveCall } from './inspect/loops';
import { hasText, type Source } from './source';
import { renderHelp } from './template';
import type { ErrorHelp, HelpTemplate } from './types';

type Cause = Omit<HelpTemplate, 'title'> & { line: number | null };

function findCause(source: Source, timedOut: boolean): Cause {
  const loop = findInfiniteLoop(source);
  if (loop?.hasEmptyBody) {
    const text =
      'The `;` straight after the condition is the whole body of this loop, so nothing ever changes. Remove it.';
    return { line: loop.line, text, lessonId: 'while-loops' };
  }
  const sleepCall = source.tokens.find(token => hasText(token, 'sleep', 'usleep'));
  if (sleepCall && timedOut) {
    const text =
      'Time spent in `sleep()` counts too. Use shorter pauses, and check that any loop around them ends.';
    return { line: sleepCall.line, text, lessonId: null };
  }
  const recursiveCall = findRecursiveCall({ source, line: 0 });
  if (recursiveCall?.line && !loop) {
    const text =
      'This function calls itself too many times. Check that it reaches its base case, or try a smaller input.';
    return { line: recursiveCall.line, text, lessonId: 'recursion' };
  }
  const text =
    'This usually means that a loop never ends. Check that something inside it makes the condition false, or leaves with `break`.';
  return { line: loop?.line ?? null, text, lessonId: 'while-loops' };
}

/** Explains a run that the sandbox stopped for its time or the size of its output. */
export function explainLimit(source: Source, result: RunResult): ErrorHelp | null {
  if (!result.timedOut && !result.outputCapped) return null;
  const title = result.timedOut
    ? `The script was still running after ${TIME_LIMIT_MS / 1000} seconds`
    : `The script printed more than ${MAX_OUTPUT_BYTES / 1024} KB`;
  const { line, ...template } = findCause(source, result.timedOut);
  return renderHelp({ title, ...template }, line);
}
