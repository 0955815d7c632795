import {
  PHP_CLASSES,
  PHP_CONSTANTS,
  PHP_FUNCTIONS,
  PHP_SUPERGLOBALS,
  splitNames,
} from '../php/builtinNames';
import { PHP_KEYWORDS } from '../php/keywords';

export interface Completion {
  text: string;
  kind: 'keyword' | 'function' | 'variable' | 'name';
}

/** 'text' is a comment, or HTML outside the PHP tags. */
export type SyntaxContext = 'code' | 'string' | 'text';

const MAX_COMPLETIONS = 8;
const MAX_WORD_LENGTH = 64;

const VARIABLE_PATTERN = /(\$[\p{L}_][\p{L}\d_]*)/gu;
const FUNCTION_PATTERN = /\bfunction +(\w+)/g;
const PROPERTY_PATTERN = /\b(?:public|protected|private|readonly) [\w?|\\ ]{0,64}\$(\w+)/g;
const TYPE_PATTERN = /\b(?:class|interface|trait|enum) +([A-Z]\w*)/g;
const CONSTANT_PATTERN = /\b(?:const +(?:[a-z]+ +)?|case +|define\(['"])([A-Z]\w*)/g;

function toCompletions(names: readonly string[], kind: Completion['kind']): Completion[] {
  return names.map(text => ({ text, kind }));
}

const SUPERGLOBALS = toCompletions(PHP_SUPERGLOBALS, 'variable');
const GLOBAL_NAMES = [
  ...toCompletions(PHP_KEYWORDS, 'keyword'),
  ...toCompletions([...PHP_FUNCTIONS, '__construct', '__toString'], 'function'),
  ...toCompletions([...PHP_CONSTANTS, ...PHP_CLASSES, 'strict_types'], 'name'),
];
const BUILT_IN_METHODS = toCompletions(
  splitNames(`prepare execute fetch fetchAll fetchColumn query exec bindValue lastInsertId rowCount
  beginTransaction commit rollBack getMessage getCode format modify diff`),
  'function',
);
const BUILT_IN_CLASS_CONSTANTS = toCompletions(
  splitNames(`class FETCH_ASSOC FETCH_COLUMN FETCH_KEY_PAIR PARAM_INT ATTR_ERRMODE ATTR_DEFAULT_FETCH_MODE
  ERRMODE_EXCEPTION`),
  'name',
);

/** The unfinished name or variable at the end of `text`. */
export function getWordPrefix(text: string): string {
  return /\$?[\p{L}\d_]*$/u.exec(text.slice(-MAX_WORD_LENGTH))?.[0] ?? '';
}

function findNames(code: string, pattern: RegExp, kind: Completion['kind']): Completion[] {
  const names = Array.from(code.matchAll(pattern), ([, name = '']) => name);
  return toCompletions(names, kind);
}

/** In ranking order. `before` and `after` are the code on each side of `prefix`. */
function getCandidates(before: string, prefix: string, after: string, context: SyntaxContext) {
  if (context === 'text') return [];
  if (prefix.startsWith('$')) {
    return [
      ...findNames(before, VARIABLE_PATTERN, 'variable').reverse(),
      ...findNames(after, VARIABLE_PATTERN, 'variable'),
      ...SUPERGLOBALS,
    ];
  }
  if (context === 'string' || before.endsWith('<?')) return [];
  const code = `${before}\n${after}`;
  const findFunctions = () => findNames(code, FUNCTION_PATTERN, 'function');
  const findConstants = () => findNames(code, CONSTANT_PATTERN, 'name');
  if (before.endsWith('->')) {
    const properties = findNames(code, PROPERTY_PATTERN, 'variable');
    return [...properties, ...findFunctions(), ...BUILT_IN_METHODS];
  }
  if (before.endsWith('::')) {
    return [...findConstants(), ...findFunctions(), ...BUILT_IN_CLASS_CONSTANTS];
  }
  if (prefix === '') return [];
  const types = findNames(code, TYPE_PATTERN, 'name');
  return [...findFunctions(), ...findConstants(), ...types, ...GLOBAL_NAMES];
}

/** Completions for the word that ends at `caretOffset`. Matches in the typed case rank first. */
export function getCompletions(
  code: string,
  caretOffset: number,
  context: SyntaxContext,
): Completion[] {
  const prefix = getWordPrefix(code.slice(0, caretOffset));
  const before = code.slice(0, caretOffset - prefix.length);
  const lowerCasePrefix = prefix.toLowerCase();
  const matchesByText = new Map<string, Completion>();
  for (const candidate of getCandidates(before, prefix, code.slice(caretOffset), context)) {
    if (candidate.text !== prefix && candidate.text.toLowerCase().startsWith(lowerCasePrefix)) {
      matchesByText.set(candidate.text, candidate);
    }
  }
  const matches = [...matchesByText.values()];
  return [
    ...matches.filter(({ text }) => text.startsWith(prefix)),
    ...matches.filter(({ text }) => !text.startsWith(prefix)),
  ].slice(0, MAX_COMPLETIONS);
}
