import { APP_DIRECTORY, SANDBOX_DIRECTORY } from './paths';

const LOG_PREFIX = /PHP (Fatal error|Parse error|Warning|Notice|Deprecated): {2}/g;
/** The directory in `/app/a.php on line 2`, `/app/a.php:2` and `/app/a.php(2)`. */
const SOURCE_DIRECTORY = new RegExp(
  ` (?:${APP_DIRECTORY}|${SANDBOX_DIRECTORY})/(?=[^\\s:(]+(?: on line |[:(])\\d)`,
  'g',
);

/** Turns PHP's log lines into `Warning: ... in index.php on line 2`. */
export function formatDiagnostics(stderr: string): string {
  return stderr.replace(LOG_PREFIX, '$1: ').replace(SOURCE_DIRECTORY, ' ');
}
