import {
  findMisspelledConstructor,
  findMisspelledMagicMethod,
  findOwnerDeclaration,
  findSkippedParentConstructor,
} from '../inspect/classes';
import { hasText } from '../source';
import type { HelpRule } from '../types';

const UNINITIALIZED = /property (?<owner>\S+)::(?<name>\S+) must not be accessed before init/;
const PROMOTED_OUTSIDE_CONSTRUCTOR = /^Cannot declare promoted property outside a constructor/;
const NOT_STRINGABLE = /Object of class (?<owner>\S+) could not be converted to string/;
const NOT_CALLABLE = /Object of type (?<owner>\S+) is not callable/;

/** The members that PHP calls by itself: constructors, magic methods and property hooks. */
export const MAGIC_MEMBER_RULES: HelpRule[] = [
  {
    message: PROMOTED_OUTSIDE_CONSTRUCTOR,
    inspect: findMisspelledConstructor,
    title: 'The constructor is called __construct',
    text: 'Write `__construct`, with two underscores, in place of `{method}`. Only its parameters can declare properties.',
    lessonId: 'own-classes',
  },
  {
    message: PROMOTED_OUTSIDE_CONSTRUCTOR,
    title: 'Only a constructor can declare properties this way',
    text: 'Remove `public`, `private` or `readonly` from the parameter. If this is meant as the constructor, call it `__construct`.',
    lessonId: 'own-classes',
  },
  {
    message: /^Cannot declare (?:variadic )?promoted property/,
    title: 'This parameter cannot declare a property',
    text: 'That needs a constructor with a body, and a parameter without `...`. Remove `public` or `private`, and declare the property in the class.',
    lessonId: 'own-classes',
  },
  {
    message: UNINITIALIZED,
    inspect: findMisspelledConstructor,
    title: 'The constructor is called __construct',
    text: 'PHP never ran `{method}()`, so `{name}` has no value. Write `__construct`, with two underscores.',
    lessonId: 'own-classes',
  },
  {
    message: UNINITIALIZED,
    inspect: findSkippedParentConstructor,
    title: 'This constructor does not call its parent',
    text: '`{name}` has no value. This constructor replaces the one in `{owner}`, so call `parent::__construct()` here, with the values that it needs.',
    lessonId: 'inheritance',
  },
  {
    message: UNINITIALIZED,
    title: 'The property {name} has no value yet',
    text: 'A typed property must be set before it is read. Set it in the constructor of `{owner}`, or give it a default.',
    lessonId: 'own-classes',
  },
  {
    message: NOT_STRINGABLE,
    inspect: context => findMisspelledMagicMethod(context, '__toString'),
    title: 'The method is called __toString',
    text: 'PHP does not call `{method}()` by itself. Write `__toString`, with two underscores, and `return` the text from it.',
    lessonId: 'traits-and-magic',
  },
  {
    message: NOT_STRINGABLE,
    inspect: context => findOwnerDeclaration(context, 'class'),
    title: 'This object cannot be used as text',
    text: 'Print one of its properties, or give `{owner}` a `__toString()` method that returns the text.',
    lessonId: 'traits-and-magic',
  },
  {
    message: NOT_CALLABLE,
    inspect: context => findMisspelledMagicMethod(context, '__invoke'),
    title: 'The method is called __invoke',
    text: 'PHP does not call `{method}()` by itself. Write `__invoke`, with two underscores.',
    lessonId: 'traits-and-magic',
  },
  {
    message: NOT_CALLABLE,
    inspect: context => findOwnerDeclaration(context, 'class') ?? {},
    title: 'This object cannot be called like a function',
    text: 'That needs an `__invoke()` method, and `{owner}` has none. For any other method, put `->` and its name before the brackets.',
    lessonId: 'traits-and-magic',
  },
  {
    message:
      /: (?<name>\S+)\(\): Argument #(?<position>\d+) .*valid callback.*no array or string given/,
    inspect: ({ source }) => (source.tokens.some(token => hasText(token, 'class')) ? {} : null),
    title: '{name}() needs a function as argument {position}',
    text: 'The value there cannot be called. An object can stand in for a function only if its class has an `__invoke()` method.',
    lessonId: 'traits-and-magic',
  },
  {
    message: /Property (?<owner>\S+)::(?<name>\S+) is read-only/,
    title: '{name} can only be read',
    text: 'A property with only a `get` hook is worked out each time, and stores nothing. Change the values that it comes from, or add a `set` hook.',
    lessonId: 'guarding-state',
  },
  {
    message: /Property (?<owner>\S+)::\$(?<name>\S+) is write-only/,
    title: '${name} can only be written',
    text: 'Its `set` hook never stores the value, so there is nothing to read. Assign to `$this->{name}` in the hook, or add a `get` hook.',
    lessonId: 'guarding-state',
  },
  {
    message: /Indirect modification of (?<owner>\S+)::(?<name>\S+) is not allowed/,
    title: '{name} cannot be changed in place',
    text: 'That would skip its hooks. Copy the value to a variable, change the copy, and assign it back.',
    lessonId: 'guarding-state',
  },
  {
    message: /^Hooked properties cannot be readonly/,
    title: 'A property with hooks cannot be readonly',
    text: 'Remove `readonly` from the property or its class. To stop changes from outside, use `private(set)`.',
    lessonId: 'guarding-state',
  },
];
