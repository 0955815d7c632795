import { PHP_CLASSES } from '../../php/builtinNames';
import { findNearName } from '../nearName';
import { getHeaderKeyword, hasText, type CodeToken } from '../source';
import type { Finding, RuleContext } from '../types';

/** The `}` of the try block that `catchKeyword` belongs to. */
function getTryBlockEnd(catchKeyword: CodeToken | undefined): CodeToken | undefined {
  const blockEnd = catchKeyword?.previous;
  const earlierCatch = getHeaderKeyword(blockEnd?.opener?.previous);
  return earlierCatch ? getTryBlockEnd(earlierCatch) : blockEnd;
}

/** The types in each `catch` that the exception passed, except those declared or imported here. */
function getMissedCatchTypes({ source, diagnostic, line }: RuleContext): CodeToken[] {
  const stackLines = [line, ...diagnostic.callLines];
  const localNames = source.tokens
    .filter(({ previous }) => hasText(previous, 'use', 'as', 'class', 'interface'))
    .map(({ text }) => text.split('\\').pop());
  return source.tokens.filter(({ kind, text, opener }) => {
    if (kind !== 'name' || !hasText(opener?.previous, 'catch') || localNames.includes(text))
      return false;
    const blockEnd = getTryBlockEnd(opener?.previous);
    const blockStart = blockEnd?.opener;
    if (!blockEnd || !blockStart) return false;
    return stackLines.some(stackLine => blockStart.line <= stackLine && stackLine <= blockEnd.line);
  });
}

/** Judged by name: the Error and Exception hierarchies share only Throwable. */
function couldCatch(type: string, thrownClass: string): boolean {
  return type === 'Throwable' || type.endsWith('Error') === thrownClass.endsWith('Error');
}

/** Finds a `catch` that names a built-in class inside a namespace, with no backslash or import. */
export function findUnqualifiedCatch(context: RuleContext): Finding | null {
  const namespace = context.source.tokens.find(
    token => token.kind === 'name' && hasText(token.previous, 'namespace'),
  );
  if (!namespace) return null;
  const thrownClass = context.values.name ?? '';
  const types = getMissedCatchTypes(context).filter(
    ({ text }) => PHP_CLASSES.includes(text) && couldCatch(text, thrownClass),
  );
  const type = types.find(({ text }) => text === thrownClass) ?? types[0];
  return type ? { line: type.line, values: { type: type.text, namespace: namespace.text } } : null;
}

/** Finds a `catch` whose type is near `values.name`, the uncaught class, or near a base class. */
export function findMisspelledCatch(context: RuleContext): Finding | null {
  const candidates = [context.values.name ?? '', 'Exception', 'Throwable'];
  for (const { text, line } of getMissedCatchTypes(context)) {
    const type = text.replace(/^\\/, '');
    const suggestion = PHP_CLASSES.includes(type) ? undefined : findNearName(type, candidates);
    if (suggestion) return { line, suggestion, values: { type } };
  }
  return null;
}
