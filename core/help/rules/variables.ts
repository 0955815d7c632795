import { findConstantOfSameName } from '../inspect/names';
import {
  findNearVariable,
  findPresetOutOfScope,
  findScopeProblem,
  findVariablePrefix,
} from '../inspect/variables';
import type { HelpRule } from '../types';

const UNDEFINED_VARIABLE = /^Undefined (?:global )?variable \$(?<name>.+)/;

/** Variables that are read before they have a value. */
export const VARIABLE_RULES: HelpRule[] = [
  {
    message:
      /^Undefined variable \$(?<name>\w+)(?<symbol>[\u00a0-\u00bf×÷\u2000-\u2bff\u3000-\u303f\uff01-\uff0f])/,
    title: 'The variable runs into the text after it',
    text: 'PHP reads `{symbol}` as part of the name. Mark where the name ends with braces: `{${name}}{symbol}`.',
    lessonId: 'strings',
  },
  {
    message: UNDEFINED_VARIABLE,
    code: /->\$(?<property>\w+)/,
    inspect: ({ values }) => (values.property === values.name ? {} : null),
    title: 'No dollar sign after the arrow',
    text: 'Write `->{name}`. With the `$`, PHP looks for a variable called `${name}`.',
    lessonId: 'own-classes',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => findScopeProblem(context, 'property'),
    title: 'A property needs $this->',
    text: 'Inside a method or a hook, `${name}` is a new local variable. Write `$this->{name}` for the property.',
    lessonId: 'own-classes',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => findScopeProblem(context, 'closure'),
    title: 'This function cannot see ${name}',
    text: 'Add `use (${name})` after its parameters, or write it as an arrow function with `fn`.',
    lessonId: 'functions-as-values',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => findScopeProblem(context, 'global'),
    title: 'This function cannot see ${name}',
    text: 'The `${name}` on line {assignmentLine} is outside it, and a function has its own scope. Pass the value in as a parameter.',
    lessonId: 'scope-and-references',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: findPresetOutOfScope,
    title: 'This function cannot see ${name}',
    text: 'The task sets `${name}` outside it, and a function has its own scope. Pass the value in as a parameter.',
    lessonId: 'scope-and-references',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => findScopeProblem(context, 'assignedLater'),
    title: '${name} has no value yet',
    text: 'PHP runs from top to bottom, and this variable is only set on line {assignmentLine}. Set it before you use it.',
    lessonId: 'variables',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => findScopeProblem(context, 'skipped'),
    title: '${name} has no value here',
    text: 'Line {assignmentLine} sets this variable, but that line did not run, or the value was unset since. Give it a starting value before the `if` or the loop.',
    lessonId: 'making-decisions',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: findConstantOfSameName,
    title: 'A constant has no dollar sign',
    text: 'Write `{name}`. With the `$`, PHP looks for a variable. To put a constant in text, join it on with a dot, outside the quotes.',
    lessonId: 'constants',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => (findScopeProblem(context, 'local') ? null : findVariablePrefix(context)),
    title: 'There is no variable called ${name}',
    text: 'If `{suffix}` is text that follows it, mark where the name ends with braces: `{{suggestion}}{suffix}`.',
    lessonId: 'strings',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: findNearVariable,
    title: 'There is no variable called ${name}',
    text: 'A name must be spelt the same way each time, capital letters included.',
    lessonId: 'variables',
  },
  {
    message: UNDEFINED_VARIABLE,
    inspect: context => findScopeProblem(context, 'local'),
    title: '${name} only exists inside its function',
    text: 'The variable on line {assignmentLine} is gone when the function ends. Hand it back with `return`, and store the result of the call.',
    lessonId: 'scope-and-references',
  },
  {
    message: UNDEFINED_VARIABLE,
    code: /\$(?<operand>\w+) ?\?:/,
    inspect: ({ values }) => (values.operand === values.name ? {} : null),
    title: '${name} is not set',
    text: '`?:` needs a variable that exists. For one that may be missing, give the default with `??`.',
    lessonId: 'choosing-a-value',
  },
  {
    message: UNDEFINED_VARIABLE,
    code: /\$(?<operand>\w+) ?(?:[-+.]=|\+\+|--)/,
    inspect: ({ values }) => (values.operand === values.name ? {} : null),
    title: '${name} has no value yet',
    text: "This line changes it, so it needs a starting value first: `${name} = 0;` for a number, or `${name} = '';` for text.",
    lessonId: 'variables',
  },
  {
    message: UNDEFINED_VARIABLE,
    title: '${name} has no value yet',
    text: 'Store a value in it with `${name} =` before this line, or check its spelling.',
    lessonId: 'variables',
  },
];
