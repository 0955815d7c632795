import { findOwnerDeclaration } from '../inspect/classes';
import { findMethodOfSameName, suggestMethod, suggestProperty } from '../inspect/names';
import type { HelpRule } from '../types';

const UNDEFINED_PROPERTY = /^Undefined property: (?<owner>\S+)::\$(?<name>.+)/;

/** Mistakes in using an object. */
export const OBJECT_RULES: HelpRule[] = [
  {
    message: /Attempt to (?:read|assign) property "(?<name>.+)" on array/,
    title: 'This is an array, not an object',
    text: "Use square brackets: `['{name}']` in place of `->{name}`.",
    lessonId: 'keys-and-values',
  },
  {
    message:
      /(?:Call to a member function |Attempt to \w+ property ")(?<name>.+?)"? on (?<type>\w+)$/,
    title: 'There is no object before the arrow',
    text: 'The value before `->{name}` is `{type}`. Check the line that should have made the object. If `null` is expected, use `?->`.',
    lessonId: 'using-objects',
  },
  {
    message: /Cannot use object of type (?<owner>\S+) as array/,
    title: 'This is an object, not an array',
    text: 'Read from a `{owner}` with an arrow, as in `$item->name`, and not with square brackets.',
    lessonId: 'using-objects',
  },
  {
    message: /Object of class (?<owner>DateTime\w*) could not be converted to string/,
    title: 'A date needs a format',
    text: "Turn a `{owner}` into text with `$date->format('Y-m-d')`.",
    lessonId: 'using-objects',
  },
  {
    message: /Object of class (?<owner>\S+) could not be converted to (?<type>\w+)/,
    inspect: context => findOwnerDeclaration(context, 'enum'),
    title: 'An enum case is not a plain value',
    text: 'A case of `{owner}` is an object. Read its `->name`, or its `->value` if the cases have values.',
    lessonId: 'static-and-enums',
  },
  {
    message: /Object of class (?<owner>\S+) could not be converted to (?<type>\w+)/,
    title: 'An object cannot be used as a plain value',
    text: 'PHP cannot turn a `{owner}` into `{type}`. Use one of its properties or methods. For an enum case, use `->value` or `->name`.',
    lessonId: 'using-objects',
  },
  {
    message: /Call to undefined method (?<owner>\S+)::(?<name>.+)\(\)/,
    inspect: suggestMethod,
    title: '{owner} has no method called {name}',
    text: 'Check the spelling, and that you are calling it on the right object.',
    lessonId: 'using-objects',
  },
  {
    message: UNDEFINED_PROPERTY,
    inspect: findMethodOfSameName,
    title: 'A method call needs brackets',
    text: 'Write `->{name}()`. Inside double quotes, wrap the whole call in braces too.',
    lessonId: 'using-objects',
  },
  {
    message: UNDEFINED_PROPERTY,
    inspect: suggestProperty,
    title: '{owner} has no property called {name}',
    text: 'The name must match exactly, capital letters included. See what the object holds with `var_dump()`.',
    lessonId: 'own-classes',
  },
  {
    message:
      /(?:Cannot access|Call to) (?<visibility>private|protected) (?:\w+ )?(?<owner>\S+)::(?<name>\S+)/,
    title: '{name} is {visibility}',
    text: 'Code outside the class `{owner}` cannot reach it. Go through a public method, or make it `public`.',
    lessonId: 'own-classes',
  },
  {
    message: /Cannot (?:indirectly )?modify (?:\S+ )?readonly property (?<owner>\S+)::(?<name>\S+)/,
    title: '{name} is readonly',
    text: 'It is set once, inside the class, and never changes. Make a new `{owner}` with the new value.',
    lessonId: 'guarding-state',
  },
  {
    message:
      /Cannot (?:indirectly )?modify (?<visibility>\w+\(set\)) property (?<owner>\S+)::(?<name>\S+)/,
    title: '{name} cannot be changed from outside',
    text: 'It is marked `{visibility}`. Change it through a method of `{owner}`.',
    lessonId: 'guarding-state',
  },
  {
    message: /Cannot assign (?<given>\S+) to property \S+::(?<name>\S+) of type (?<expected>\S+)/,
    title: 'The value has the wrong type for {name}',
    text: 'The property holds `{expected}`, but was given `{given}`. Convert the value, or change the type.',
    lessonId: 'own-classes',
  },
  {
    message: /Using \$this when not in object context/,
    title: 'There is no $this here',
    text: '`$this` exists only inside a method that is not `static`. Use `self::` for static members, or remove `static`.',
    lessonId: 'static-and-enums',
  },
  {
    message: /Non-static method (?<owner>\S+)::(?<name>\S+) cannot be called statically/,
    title: '{name} needs an object',
    text: 'Make one with `new {owner}()` and call `->{name}` on it, or declare the method `static`.',
    lessonId: 'static-and-enums',
  },
  {
    message: /(?:undeclared|^Accessing) static property (?<owner>\S+)::\$(?<name>\S+)/,
    title: 'Static and ordinary properties are mixed up',
    text: 'Write `{owner}::${name}` for a property declared `static`, and `$object->{name}` for any other.',
    lessonId: 'static-and-enums',
  },
  {
    message: /ValueError: (?<value>[^]+) is not a valid backing value for enum "?(?<owner>[^"]+)/,
    title: '{owner} has no case with this value',
    text: '`from()` fails on `{value}`. Use `{owner}::tryFrom()`, which gives `null` for an unknown value.',
    lessonId: 'static-and-enums',
  },
];
