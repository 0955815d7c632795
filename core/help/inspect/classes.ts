import { findNearName } from '../nearName';
import { hasText, type CodeToken, type Source } from '../source';
import type { Finding, RuleContext } from '../types';

/** The name token in the `class` or `enum` declaration of `values.owner`. */
function findOwnerName({ source, values }: RuleContext, keyword: string): CodeToken | undefined {
  const shortName = values.owner?.split('\\').pop();
  return source.tokens.find(token => token.text === shortName && hasText(token.previous, keyword));
}

/** The tokens between the braces that follow `header`, a token in the header of a class. */
function getBodyTokens({ tokens }: Source, header: CodeToken): CodeToken[] {
  const startIndex = tokens.findIndex(token => token.start > header.start && hasText(token, '{'));
  const endIndex = tokens.findIndex(
    token => hasText(token, '}') && token.opener === tokens[startIndex],
  );
  return tokens.slice(startIndex + 1, endIndex);
}

function getMethodNames(tokens: CodeToken[]): CodeToken[] {
  return tokens.filter(token => hasText(token.previous, 'function'));
}

function findConstructor(bodyTokens: CodeToken[]): CodeToken | undefined {
  return getMethodNames(bodyTokens).find(token => token.text === '__construct');
}

/**
 * Applies when the script declares `values.owner` with `keyword`. Marks that declaration when PHP
 * reported no line of the script.
 */
export function findOwnerDeclaration(
  context: RuleContext,
  keyword: 'class' | 'enum',
): Finding | null {
  const name = findOwnerName(context, keyword);
  return name ? { line: context.line || name.line } : null;
}

export function findClassLine(context: RuleContext): Finding {
  return { line: findOwnerName(context, 'class')?.line };
}

/** Finds a method such as `_construct` or `constructor`, which PHP never calls by itself. */
export function findMisspelledConstructor({ source }: RuleContext): Finding | null {
  const method = source.tokens.find(
    ({ text, previous }) => hasText(previous, 'function') && isMisspelledConstructor(text),
  );
  return method ? { line: method.line, values: { method: method.text } } : null;
}

function isMisspelledConstructor(name: string): boolean {
  if (['construct', 'constructor', '__init__'].includes(name)) return true;
  return /^_+c/.test(name) && findNearName(name, ['__construct']) !== undefined;
}

/** Finds a method of the class `values.owner` whose name is near `magicName`, as `toString` is. */
export function findMisspelledMagicMethod(context: RuleContext, magicName: string): Finding | null {
  const className = findOwnerName(context, 'class');
  if (!className) return null;
  const method = getMethodNames(getBodyTokens(context.source, className)).find(({ text }) =>
    findNearName(text, [magicName]),
  );
  return method ? { line: method.line, values: { method: method.text } } : null;
}

/** Finds a constructor that overrides the one of `values.owner` and never calls it. */
export function findSkippedParentConstructor(context: RuleContext): Finding | null {
  const { source } = context;
  const parentName = findOwnerName(context, 'class');
  if (!parentName || !findConstructor(getBodyTokens(source, parentName))) return null;
  const isParentCall = ({ text, previous }: CodeToken) =>
    text === '__construct' && hasText(previous, '::');
  const [childConstructor] = source.tokens
    .filter(token => token.text === parentName.text && hasText(token.previous, 'extends'))
    .map(header => getBodyTokens(source, header))
    .filter(bodyTokens => !bodyTokens.some(isParentCall))
    .flatMap(bodyTokens => findConstructor(bodyTokens) ?? []);
  return childConstructor ? { line: childConstructor.line } : null;
}
