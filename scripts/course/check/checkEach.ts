import { RunnerError } from '../../../core/runner/runnerError';
import { locateMessages, type Problem, type SourceLocation } from '../problems';

/** Awaits concurrent checks and joins their findings in the order given. */
export async function joinFindings<Finding>(checks: Promise<Finding[]>[]): Promise<Finding[]> {
  return (await Promise.all(checks)).flat();
}

/** Checks `sources` concurrently. A job that the sandbox rejects is a problem of its source. */
export function checkEach<Source extends { location: SourceLocation }>(
  sources: Source[],
  check: (source: Source) => Promise<string[]>,
): Promise<Problem[]> {
  return joinFindings(
    sources.map(async source => {
      try {
        return locateMessages(source.location, await check(source));
      } catch (error) {
        if (!(error instanceof RunnerError)) throw error;
        return locateMessages(source.location, [`The sandbox rejected a run: ${error.message}`]);
      }
    }),
  );
}
