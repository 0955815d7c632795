import type { RunResult } from '../runner/types';

export const SCRIPT_FILE_NAME = 'index.php';

export interface Diagnostic {
  /** As PHP names it: `Parse error`, `Fatal error`, `Warning`, `Notice` or `Deprecated`. */
  level: string;
  /** Without level, location and stack trace. An exception's starts with `Uncaught Class: `. */
  message: string;
  file: string | null;
  line: number;
  /** The lines of index.php in the stack trace, innermost first. */
  callLines: number[];
}

const HEADER = /^(?:PHP )?(Parse error|Fatal error|Warning|Notice|Deprecated): +/gm;
const LOCATION = / in (\S+(?: : eval\(\)'d code)?) on line (\d+)$/m;
const EXCEPTION_TRAILER = /(?: and defined)? in \S+(?: : eval\(\)'d code)?:\d+\nStack trace:/;
const SCRIPT_FRAME = /^#\d+ index\.php\((\d+)\)/gm;
const MAX_MESSAGE_LENGTH = 600;

function parseDiagnostic(level: string, body: string, exitOk: boolean): Diagnostic | null {
  const isFatal = level.endsWith('error');
  if (isFatal && exitOk) return null;
  const location = LOCATION.exec(body);
  if (!location) {
    // The sandbox's own fatal errors have no location.
    const message = body.trim().slice(0, MAX_MESSAGE_LENGTH);
    return isFatal ? { level, message, file: null, line: 0, callLines: [] } : null;
  }
  // PHP prints a chain of exceptions from the first cause to the one that went uncaught.
  const chain = body.slice(0, location.index).split('\n\nNext ');
  const text = chain.length > 1 ? `Uncaught ${chain[chain.length - 1]}` : chain.join('');
  return {
    level,
    message: text.slice(0, EXCEPTION_TRAILER.exec(text)?.index).slice(0, MAX_MESSAGE_LENGTH),
    file: location[1] ?? null,
    line: Number(location[2]),
    callLines: Array.from(text.matchAll(SCRIPT_FRAME), frame => Number(frame[1])),
  };
}

/** Reads PHP's diagnostics from `stderr`. Lines from error_log() have no location and are skipped. */
export function parseDiagnostics({ stderr, exitOk }: RunResult): Diagnostic[] {
  const headers = Array.from(stderr.matchAll(HEADER));
  return headers.flatMap((header, index) => {
    const body = stderr.slice(header.index + header[0].length, headers[index + 1]?.index);
    return parseDiagnostic(header[1] ?? '', body, exitOk) ?? [];
  });
}
