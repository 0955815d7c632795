import path from 'node:path';

/** A file, and optionally the line or named entry within it. */
export interface SourceLocation {
  file: string;
  line?: number;
  entry?: string;
}

export interface Problem {
  location: SourceLocation;
  message: string;
}

/** A fault in the course's source files, as opposed to a bug in these scripts. */
export class SourceError extends Error {
  constructor(
    readonly location: SourceLocation,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the result of `read`, or adds its SourceError to `problems` and returns undefined. */
export function tryRead<Result>(problems: Problem[], read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    problems.push({ location: error.location, message: error.message });
    return undefined;
  }
}

export function locateMessages(location: SourceLocation, messages: string[]): Problem[] {
  return messages.map(message => ({ location, message }));
}

export function formatProblem({ location, message }: Problem): string {
  const file = path.relative(process.cwd(), location.file);
  const line = location.line === undefined ? '' : `:${location.line}`;
  const entry = location.entry === undefined ? '' : ` (${location.entry})`;
  return `${file}${line}${entry}: ${message.replaceAll('\n', '\n  ')}`;
}

/** Formats `text` as a labelled block to append to a problem's message. */
export function formatBlock(label: string, text: string): string {
  const maxLength = 2000;
  if (text.trim() === '') return `\n${label}: (empty)`;
  const excerpt = text.length > maxLength ? `${text.slice(0, maxLength)}…` : text.trimEnd();
  return `\n${label}:\n${excerpt.replace(/^/gm, '| ')}`;
}
