import { findRepeatedInclude } from '../inspect/includes';
import {
  findClassOfSameName,
  findMethodOfSameName,
  suggestClass,
  suggestClassConstant,
  suggestConstant,
  suggestFunction,
} from '../inspect/names';
import { findVariableHoldingFunction, findVariableOfSameName } from '../inspect/variables';
import type { HelpRule } from '../types';

const UNDEFINED_CONSTANT = /Undefined constant "(?:\S+\\)?(?<name>.+)"/;
const UNDEFINED_FUNCTION = /Call to undefined function (?:\S+\\)?(?<name>.+)\(\)/;

/** Constants, functions and classes that PHP cannot find, or finds twice. */
export const NAME_RULES: HelpRule[] = [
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
    message: /^Cannot redeclare/,
    inspect: findRepeatedInclude,
    title: 'This file is loaded twice',
    text: 'A function or class can be declared only once. Load the file with `require_once`.',
    lessonId: 'layouts',
  },
  {
    message: /^Cannot redeclare (?<owner>\S+)::(?<name>\$\w+)/,
    title: '{owner} declares {name} twice',
    text: 'Keep one declaration. A constructor parameter that starts with `public` or `private` declares the property too.',
    lessonId: 'own-classes',
  },
  {
    message: /^Cannot rede(?:clare|fine class constant) (?<owner>\S+)::(?<name>\S+)/,
    title: '{owner} declares {name} twice',
    text: 'Each method, constant and case needs a name of its own. Rename or remove one.',
    lessonId: 'own-classes',
  },
  {
    message: /^Cannot (?:redeclare|declare(?=.* already in use)) (?:[a-z]+ )?(?<name>[^\s,]+)/,
    title: 'The name {name} is already taken',
    text: 'A name can be declared only once, and built-in names count too. Rename or remove one.',
    lessonId: 'own-functions',
  },
  {
    message: /^Namespace declaration statement has to be/,
    title: 'namespace must come first',
    text: 'Move it to the top, straight after `<?php` and any `declare` line. Remove anything before `<?php`.',
    lessonId: 'namespaces-and-composer',
  },
];
