import type { Diagnostic } from '../diagnostics';
import { hasText, type CodeToken, type Source } from '../source';
import type { Finding, RuleContext } from '../types';
import { getFunctionNames } from './names';

function getPathStrings(source: Source, file: string | null): CodeToken[] {
  const fileName = file?.split('/').pop();
  if (!fileName) return [];
  return source.tokens.filter(({ kind, text }) => kind === 'string' && text.includes(fileName));
}

function hasExternalCallAfter(source: Source, offset: number): boolean {
  const knownNames = new Set(getFunctionNames(source));
  return source.tokens.some(
    ({ kind, text, start, previous, next }) =>
      start > offset &&
      kind === 'name' &&
      hasText(next, '(') &&
      !hasText(previous, '->', '?->', '::', 'new') &&
      !knownNames.has(text),
  );
}

/** For a diagnostic in another file, the line of the script that called into it or included it. */
export function findEntryLine(source: Source, diagnostic: Diagnostic): number | undefined {
  const { level, file, callLines, isFromTestCase } = diagnostic;
  if (callLines.length > 0) return callLines[0];
  const [path] = getPathStrings(source, file);
  if (!path || isFromTestCase) return undefined;
  // A warning has no stack trace, so any later call into the file may have raised it.
  const isFatal = level.endsWith('error');
  return isFatal || !hasExternalCallAfter(source, path.start) ? path.line : undefined;
}

/** Applies when a declaration collides with itself, because its file was included again. */
export function findRepeatedInclude({ source, diagnostic, line }: RuleContext): Finding | null {
  const location = `declared in ${diagnostic.file}:${diagnostic.line})`;
  if (line !== 0 || !diagnostic.message.includes(location)) return null;
  return { line: getPathStrings(source, diagnostic.file)[1]?.line };
}

/** Finds `__DIR__ . 'name'` where the missing file `values.path` ends with that name. */
export function findMissingSlash({ source, values }: RuleContext): Finding | null {
  const path = source.tokens.find(
    ({ text, previous }) =>
      hasText(previous, '.') &&
      hasText(previous?.previous, '__DIR__', '__dir__') &&
      /^["'][\w.]/.test(text) &&
      values.path?.endsWith(text.slice(1, -1)),
  );
  return path ? { line: path.line, values: { name: path.text.slice(1, -1) } } : null;
}
