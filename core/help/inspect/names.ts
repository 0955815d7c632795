import { PHP_CLASSES, PHP_CONSTANTS, PHP_FUNCTIONS } from '../../php/builtinNames';
import { PHP_CLASS_MEMBERS } from '../../php/classMembers';
import { findNearName } from '../nearName';
import { getLineTokens, hasText, type CodeToken, type Source } from '../source';
import type { Finding, RuleContext } from '../types';
import { isPropertyDeclaration } from './variables';

function getTexts(source: Source, predicate: (token: CodeToken) => boolean): string[] {
  return source.tokens.filter(predicate).map(token => token.text);
}

function getDeclaredNames(source: Source, ...keywords: string[]): string[] {
  return getTexts(source, token => token.kind === 'name' && hasText(token.previous, ...keywords));
}

export function getFunctionNames(source: Source): string[] {
  return [...getDeclaredNames(source, 'function'), ...PHP_FUNCTIONS];
}

function getConstantNames(source: Source): string[] {
  const definedNames = getTexts(source, token => hasText(token.previous?.previous, 'define'));
  const typedNames = getTexts(
    source,
    token => hasText(token.previous?.previous, 'const') && hasText(token.next, '='),
  );
  const presets = source.setupTokens.filter(token => hasText(token.previous, 'const'));
  return [
    ...presets.map(token => token.text),
    ...getDeclaredNames(source, 'const', 'case'),
    ...typedNames,
    ...definedNames.map(text => text.slice(1, -1)),
  ];
}

function suggestName({ values }: RuleContext, ...candidates: (readonly string[])[]): Finding {
  return { suggestion: findNearName(values.name ?? '', candidates.flat()) };
}

export function suggestFunction(context: RuleContext): Finding {
  const constructs = ['echo', 'print', 'isset', 'empty', 'unset', 'exit', 'array'];
  const declaredNames = getDeclaredNames(context.source, 'function');
  return suggestName(context, declaredNames, constructs, PHP_FUNCTIONS);
}

export function suggestConstant(context: RuleContext): Finding {
  const keywords = ['true', 'false', 'null', 'break', 'continue', 'return'];
  const isCapitalizedWord = /^[A-Z][a-z]+$/.test(context.values.name ?? '');
  const builtinNames = isCapitalizedWord ? [] : [...keywords, ...PHP_CONSTANTS];
  return suggestName(context, getConstantNames(context.source), builtinNames);
}

export function suggestClass(context: RuleContext): Finding {
  const declaredNames = getDeclaredNames(context.source, 'class', 'interface', 'trait', 'enum');
  return suggestName(context, declaredNames, PHP_CLASSES);
}

export function suggestMethod(context: RuleContext): Finding {
  const builtinNames = PHP_CLASS_MEMBERS.get(context.values.owner ?? '')?.methods;
  return suggestName(context, builtinNames ?? getDeclaredNames(context.source, 'function'));
}

export function suggestClassConstant(context: RuleContext): Finding {
  const builtinNames = PHP_CLASS_MEMBERS.get(context.values.owner ?? '')?.constants;
  return suggestName(context, builtinNames ?? getConstantNames(context.source));
}

/** The quoted words of the whole file: array keys, JSON keys and the names of form fields. */
function getQuotedWords({ code }: Source): string[] {
  return Array.from(code.matchAll(/["']([\w-]+)(?=\\?["'])/g), match => match[1] ?? '');
}

export function suggestProperty(context: RuleContext): Finding {
  const { source, values } = context;
  if (values.owner === 'stdClass') return suggestName(context, getQuotedWords(source));
  const names = getTexts(source, isPropertyDeclaration).map(text => text.slice(1));
  return suggestName(context, names);
}

/** Applies when the missing key `values.name` is never set in the code, and a near key is there. */
export function findNearKey(context: RuleContext): Finding | null {
  const { source, values } = context;
  const isKeySet = source.tokens.some(
    ({ kind, text, next }) =>
      kind === 'string' &&
      text.slice(1, -1) === values.name &&
      (hasText(next, '=>') || hasText(next?.next, '=')),
  );
  if (isKeySet || source.code.includes(`name="${values.name}"`)) return null;
  const finding = suggestName(context, getQuotedWords(source), ['REQUEST_METHOD', 'REQUEST_URI']);
  return finding.suggestion ? finding : null;
}

/** Applies when the reported line reads the key `values.name` from one of `superglobals`. */
export function findSuperglobalKey(
  context: RuleContext,
  ...superglobals: string[]
): Finding | null {
  const readsKey = getLineTokens(context.source, context.line).some(
    token =>
      hasText(token, ...superglobals) &&
      token.next?.next?.text.slice(1, -1) === context.values.name,
  );
  return readsKey ? (findNearKey(context) ?? {}) : null;
}

export function suggestParameter(context: RuleContext): Finding {
  const isParameter = (token: CodeToken) =>
    token.kind === 'variable' && hasText(token.opener?.previous?.previous, 'function');
  const names = getTexts(context.source, isParameter).map(text => text.slice(1));
  return suggestName(context, names);
}

/** Applies when `values.name` is declared as a method, that is, as a function inside braces. */
export function findMethodOfSameName({ source, values }: RuleContext): Finding | null {
  const isDeclaration = (token: CodeToken) =>
    token.text === values.name && hasText(token.previous, 'function') && hasText(token.opener, '{');
  const hasClass = source.tokens.some(token => hasText(token, 'class', 'trait', 'enum'));
  return hasClass && source.tokens.some(isDeclaration) ? {} : null;
}

export function findNearDeclaration({ source, values }: RuleContext): Finding | null {
  const declarations = source.tokens.filter(token =>
    hasText(token.previous, 'function', 'class', 'interface', 'enum', 'const'),
  );
  const declaredName = findNearName(
    values.name ?? '',
    declarations.map(token => token.text),
  );
  const declaration = declarations.find(token => token.text === declaredName);
  return declaration ? { line: declaration.line, values: { declaredName } } : null;
}

/** Applies when the code has a variable with the name of the undefined constant `values.name`. */
export function findVariableForConstant({ source, values }: RuleContext): Finding | null {
  const variable = source.tokens.find(token => token.text === `$${values.name}`);
  return variable ? { line: variable.line } : null;
}

/** Applies when `values.name` is declared as a constant in the code. */
export function findConstantOfSameName({ source, values }: RuleContext): Finding | null {
  return getConstantNames(source).includes(values.name ?? '') ? {} : null;
}

export function findClassOfSameName({ source, values }: RuleContext): Finding | null {
  const classNames = [...getDeclaredNames(source, 'class'), ...PHP_CLASSES];
  return classNames.includes(values.name ?? '') ? {} : null;
}

/** Applies when `replacements` has an entry for `values.name`, and provides it as `replacement`. */
export function findReplacement(
  { values }: RuleContext,
  replacements: Record<string, string>,
): Finding | null {
  const replacement = new Map(Object.entries(replacements)).get(values.name?.toLowerCase() ?? '');
  return replacement ? { values: { replacement } } : null;
}
