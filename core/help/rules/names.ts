import {
  findClassOfSameName,
  findMethodOfSameName,
  suggestClass,
  suggestClassConstant,
  suggestConstant,
  suggestFunction,
} from '../inspect/names';
import {
  findNearVariable,
  findScopeProblem,
  findVariableHoldingFunction,
  findVariableOfSameName,
} from '../inspect/variables';
import type { HelpRule } from '../types';

const UNDEFINED_VARIABLE = /^Undefined (?:global )?variable \$(?<name>.+)/;
const UNDEFINED_CONSTANT = /Undefined constant "(?:\S+\\)?(?<name>.+)"/;
const UNDEFINED_FUNCTION = /Call to undefined function (?:\S+\\)?(?<name>.+)\(\)/;

/** Variables, constants, functions and classes that PHP cannot find, or finds twice. */
export const NAME_RULES: HelpRule[] = [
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
    text: 'Inside a method, `${name}` is a new local variable. Write `$this->{name}` for the property.',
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
    title: '${name} has no value yet',
    text: 'Give the variable a starting value before this line, as in `${name} = 0;`, or check its spelling.',
    lessonId: 'variables',
  },
  {
    message: UNDEFINED_CONSTANT,
    code: /\[(?<key>[a-z]\w*)\]/,
    inspect: ({ values }) => (values.key === values.name ? {} : null),
    title: 'This key needs quotes or a dollar sign',
    text: "Write `['{name}']` for a key, or `[${name}]` for a variable. PHP 8 reads a bare word as a constant.",
    lessonId: 'keys-and-values',
  },
  {
    message: UNDEFINED_CONSTANT,
    inspect: findVariableOfSameName,
    title: 'A dollar sign is missing',
    text: 'Write `${name}`. Without the `$`, PHP looks for a constant called `{name}`.',
    lessonId: 'variables',
  },
  {
    message: UNDEFINED_CONSTANT,
    inspect: suggestConstant,
    title: 'There is no constant called {name}',
    text: 'PHP reads a bare word as a constant. Text needs quotes, as in `"{name}"`, a variable needs `$`, and a function call needs `()`.',
    lessonId: 'constants',
  },
  {
    message: /Undefined constant (?<owner>\S+)::(?<name>.+)/,
    inspect: suggestClassConstant,
    title: '{owner} has no constant or case called {name}',
    text: 'The name after `::` must match exactly, capital letters included.',
    lessonId: 'static-and-enums',
  },
  {
    message: /^Constant (?<name>\S+) already defined/,
    title: '{name} already has a value',
    text: 'A constant is set once. Use a variable for a value that changes.',
    lessonId: 'constants',
  },
  {
    message: UNDEFINED_FUNCTION,
    inspect: findMethodOfSameName,
    title: '{name}() is a method',
    text: 'Call it on an object: `$this->{name}()` inside the class, or `$object->{name}()` outside it.',
    lessonId: 'own-classes',
  },
  {
    message: UNDEFINED_FUNCTION,
    inspect: findClassOfSameName,
    title: 'The word new is missing',
    text: '`{name}` is a class. Make an object from it with `new {name}()`.',
    lessonId: 'using-objects',
  },
  {
    message: UNDEFINED_FUNCTION,
    inspect: findVariableHoldingFunction,
    title: 'A dollar sign is missing',
    text: 'The function is stored in a variable, so call it as `${name}()`.',
    lessonId: 'functions-as-values',
  },
  {
    message: UNDEFINED_FUNCTION,
    inspect: suggestFunction,
    title: 'There is no function called {name}',
    text: 'Check the spelling. A function of your own must be declared in this file, or in one that you `require`.',
    lessonId: 'own-functions',
  },
  {
    message: /(?:Class|Interface|Trait|Enum) "(?<namespace>\S+)\\(?<name>.+)" not found/,
    title: 'PHP cannot find {name}',
    text: 'It looked in the namespace `{namespace}`. Import the class with `use`, write `\\{name}` for a built-in one, or load the file that declares it.',
    lessonId: 'namespaces-and-composer',
  },
  {
    message: /(?:Class|Interface|Trait|Enum) "(?<name>.+)" not found/,
    inspect: suggestClass,
    title: 'PHP cannot find {name}',
    text: 'Check the spelling. A class must be declared in this file or loaded with `require`, and one in a namespace needs a `use` line.',
    lessonId: 'own-classes',
  },
  {
    message: /^Cannot (?:redeclare|declare) (?:[a-z]+ )?(?<name>[^\s,]+)/,
    title: 'The name {name} is already taken',
    text: 'A name can be declared only once, and built-in names count too. Rename or remove one. If a file is loaded twice, use `require_once`.',
    lessonId: 'own-functions',
  },
  {
    message: /^Namespace declaration statement has to be/,
    title: 'namespace must come first',
    text: 'Move it to the top, straight after `<?php` and any `declare` line. Remove anything before `<?php`.',
    lessonId: 'namespaces-and-composer',
  },
];
