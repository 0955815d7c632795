import { findNearDeclaration, findVariableForConstant } from '../inspect/names';
import { hasText } from '../source';
import type { Finding, HelpRule, RuleContext } from '../types';

const UNDECLARED_NAME =
  /(?:undefined function |undefined method \S+::|(?:Class|Interface|Enum|Undefined constant) ")(?<name>[\w\\]+)/;

function findKeyPreservingCall({ source }: RuleContext): Finding | null {
  if (source.tokens.some(token => hasText(token, 'array_values'))) return null;
  const call = source.tokens.find(token => hasText(token, 'array_filter', 'array_unique'));
  return call ? { line: call.line, values: { origin: call.text } } : null;
}

/** Tried only on a test case's diagnostics. Its code is right, so the learner's is the part to fix. */
export const TEST_CASE_RULES: HelpRule[] = [
  {
    message: /Undefined constant "(?<name>\w+)"/,
    inspect: findVariableForConstant,
    title: 'The task needs {name} as a constant',
    text: '`${name}` is a variable. Declare it with `const {name} =`, and use it with no `$`.',
    lessonId: 'constants',
  },
  {
    message: UNDECLARED_NAME,
    inspect: findNearDeclaration,
    title: 'The task needs the name {name}',
    text: 'Rename `{declaredName}` to `{name}` if that is what you meant, or add `{name}`.',
    lessonId: null,
  },
  {
    message: UNDECLARED_NAME,
    title: 'Your code has no {name} yet',
    text: 'Declare `{name}`, spelt exactly as in the task.',
    lessonId: null,
  },
  {
    message: /Unknown named parameter (?<name>.+)/,
    title: 'The task needs a parameter called {name}',
    text: 'Add `{name}` to your function, spelt exactly as in the task.',
    lessonId: 'clear-signatures',
  },
  {
    message: /^Undefined array key (?<index>\d+)/,
    inspect: findKeyPreservingCall,
    title: 'Your result has no item at position {index}',
    text: '`{origin}()` keeps the original keys, so its result can have gaps. Renumber it with `array_values()`.',
    lessonId: 'transforming-lists',
  },
  {
    message: /^Undefined array key (?<key>.+)/,
    title: 'Your result has no key {key}',
    text: 'Look at the array that your code makes with `print_r()`, and compare it with the task.',
    lessonId: null,
  },
  {
    message: /(?:array offset|property ".*"|member function \S+) on (?<type>\w+)$/,
    title: 'Your result is not what the task describes',
    text: 'It, or a part of it, is `{type}`. Look at it with `var_dump()`, and compare it with the task.',
    lessonId: null,
  },
  {
    message: /no such (?<kind>table|column): (?:\w+\.)?(?<name>\w+)/,
    inspect: ({ source, values }) =>
      source.code.split(/\W+/).includes(values.name ?? '') ? null : {},
    title: 'The database has no {kind} called {name} yet',
    text: 'Add the {kind} `{name}`, spelt exactly as in the task.',
    lessonId: null,
  },
];
