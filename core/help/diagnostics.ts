import type { RunResult } from '../runner/types';

export const SCRIPT_FILE_NAME = 'index.php';
/** The names under which a test case's `setupCode` and `testCode` run. */
const TEST_CASE_FILE_NAMES = ['setup.php', 'test.php'];
export const PARSE_ERROR = /^(?:syntax error|Unclosed|Unmatched)/;

export interface Diagnostic {
  /** As PHP names it: `Parse error`, `Fatal error`, `Warning`, `Notice` or `Deprecated`. */
  level: string;
  /** Without level, location and stack trace. An exception's starts with `Uncaught Class: `. */
  message: string;
  file: string | null;
  line: number;
  /** The lines of index.php in the stack trace, innermost first. */
  callLines: number[];
  /** Whether a test case raised it, directly or in a workspace file, with no call into index.php. */
  isFromTestCase: boolean;
}

const HEADER = /(Parse error|Fatal error|Warning|Notice|Deprecated): .*/g;
const LOCATION = / in (\S+(?: : eval\(\)'d code)?) on line (\d+)$/m;
const THROW_LOCATION = new RegExp(`^ +thrown${LOCATION.source}`, 'm');
const SANDBOX_ERROR =
  /^(?:Too much recursion|Fibers are not|A visit can keep|PHP could not carry on)/;
const EXCEPTION_TRAILER = /(?: and defined)? in \S+(?: : eval\(\)'d code)?:\d+\nStack trace:/;
const STACK_FRAME = /^#\d+ ([^\s(]+)\((\d+)\)/gm;
const MAX_MESSAGE_LENGTH = 600;

function parseDiagnostic(level: string, body: string, exitOk: boolean): Diagnostic | null {
  const isFatal = level.endsWith('error');
  if (isFatal && exitOk) return null;
  const location = THROW_LOCATION.exec(body) ?? LOCATION.exec(body);
  if (!location) {
    // The sandbox's own fatal errors have no location.
    const message = body.trim().slice(0, MAX_MESSAGE_LENGTH);
    return isFatal && SANDBOX_ERROR.test(message)
      ? { level, message, file: null, line: 0, callLines: [], isFromTestCase: false }
      : null;
  }
  // PHP prints a chain of exceptions from the first cause to the one that went uncaught.
  const chain = body.slice(0, location.index).split('\n\nNext ');
  const text = chain.length > 1 ? `Uncaught ${chain[chain.length - 1]}` : chain.join('');
  const file = location[1] ?? null;
  const frames = Array.from(text.matchAll(STACK_FRAME));
  const stackFiles = [file, ...frames.map(frame => frame[1])];
  return {
    level,
    message: text.slice(0, EXCEPTION_TRAILER.exec(text)?.index).slice(0, MAX_MESSAGE_LENGTH),
    file,
    line: Number(location[2]),
    callLines: frames.filter(frame => frame[1] === SCRIPT_FILE_NAME).map(frame => Number(frame[2])),
    isFromTestCase:
      !stackFiles.includes(SCRIPT_FILE_NAME) &&
      TEST_CASE_FILE_NAMES.some(name => stackFiles.includes(name)),
  };
}

/** Reads PHP's diagnostics from `stderr`. Lines from error_log() have no location and are skipped. */
export function parseDiagnostics({ stderr, exitOk }: RunResult): Diagnostic[] {
  const headers = Array.from(stderr.matchAll(HEADER));
  return headers.flatMap((header, index) => {
    const level = header[1] ?? '';
    const body = stderr.slice(header.index + `${level}: `.length, headers[index + 1]?.index);
    return parseDiagnostic(level, body, exitOk) ?? [];
  });
}
