import { TEST_CASE_FILE_NAMES } from '../diagnostics';
import { findNearDeclaration, findVariableForConstant } from '../inspect/names';
import type { HelpRule, RuleContext } from '../types';

const UNDECLARED_NAME =
  /(?:undefined function |undefined method \S+::|(?:Class|Interface|Enum|Undefined constant) ")(?<name>[\w\\]+)/;

function isFromTestCase({ diagnostic }: RuleContext): boolean {
  return TEST_CASE_FILE_NAMES.includes(diagnostic.file ?? '');
}

/** A test case spells names correctly, so the learner's declaration is the part to fix. */
export const TEST_CASE_RULES: HelpRule[] = [
  {
    message: /Undefined constant "(?<name>\w+)"/,
    inspect: context => (isFromTestCase(context) ? findVariableForConstant(context) : null),
    title: 'The task needs {name} as a constant',
    text: '`${name}` is a variable. Declare it with `const {name} =`, and use it with no `$`.',
    lessonId: 'constants',
  },
  {
    message: UNDECLARED_NAME,
    inspect: context => (isFromTestCase(context) ? findNearDeclaration(context) : null),
    title: 'The task needs the name {name}',
    text: 'Rename `{declaredName}` to `{name}` if that is what you meant, or add `{name}`.',
    lessonId: null,
  },
  {
    message: UNDECLARED_NAME,
    inspect: context => (isFromTestCase(context) ? {} : null),
    title: 'Your code has no {name} yet',
    text: 'Declare `{name}`, spelt exactly as in the task.',
    lessonId: null,
  },
];
