import { findClassLine } from '../inspect/classes';
import type { HelpRule } from '../types';

/** Mistakes in declaring or instantiating a class, interface or enum. */
export const CLASS_RULES: HelpRule[] = [
  {
    message: /Cannot instantiate enum (?<name>\S+)/,
    title: 'An enum is not made with new',
    text: 'Pick one of its cases with `{name}::`, or look one up with `{name}::from()`.',
    lessonId: 'static-and-enums',
  },
  {
    message: /Cannot instantiate (?<kind>abstract class|interface|trait) (?<name>\S+)/,
    title: 'You cannot make an object from {name}',
    text: 'The {kind} `{name}` is only a base for other classes. Use `new` on a class that builds on it.',
    lessonId: 'inheritance',
  },
  {
    message:
      /^(?:Class|Enum) (?<name>\S+) (?:contains|must implement) \d+ abstract.*\((?<methods>.+)\)/,
    title: '{name} is missing a method',
    text: 'Its interface or parent class requires `{methods}`. Add each one, with the same name and parameters.',
    lessonId: 'interfaces',
  },
  {
    message:
      /^(?:Declaration|Return type) of (?<name>[^(]+)\(.* be compatible with (?<expected>.+?)(?:, or the|$)/,
    title: '{name}() does not match its parent',
    text: 'Give it the same parameters and return type as `{expected}`.',
    lessonId: 'inheritance',
  },
  {
    message: /^Access level to (?<name>\S+) must be (?<visibility>\w+)/,
    title: '{name} must be {visibility}',
    text: 'A class cannot hide something that its parent or interface makes available.',
    lessonId: 'inheritance',
  },
  {
    message: /(?:cannot extend final class|Cannot override final method) (?<name>\S+)/,
    title: '{name} is final',
    text: '`final` means that it cannot be extended or overridden. Remove `final`, or keep the object in a property and call it.',
    lessonId: 'inheritance',
  },
  {
    message: /cannot extend (?:interface|trait)|it is not an? (?:interface|trait)/,
    title: 'This needs a different keyword',
    text: 'A class `extends` another class, `implements` an interface, and takes in a trait with `use`.',
    lessonId: 'interfaces',
  },
  {
    message: /(?:function|method) (?<name>\S+) (?:cannot|must) contain body/,
    title: 'Check the body of {name}',
    text: 'An abstract or interface method ends with `;`. Every other method has a body in braces.',
    lessonId: 'interfaces',
  },
  {
    message: /^Case (?<name>\S+) of (?:non-)?backed enum|^Enum case value is incompatible/,
    title: 'The enum and its cases do not agree',
    text: 'With a type, as in `enum Size: string`, every case needs a value of that type. Without one, no case has a value.',
    lessonId: 'static-and-enums',
  },
  {
    message: /^Enum (?<name>\S+) cannot include properties/,
    title: 'An enum cannot have properties',
    text: 'Give `{name}` a method that works the value out with `match ($this)`.',
    lessonId: 'static-and-enums',
  },
  {
    message: /^Readonly property (?<name>\S+) (?:must have type|cannot have default)/,
    title: 'A readonly property has a type and no default',
    text: 'Declare `{name}` with a type, and set its value in the constructor.',
    lessonId: 'guarding-state',
  },
  {
    message: /^Constant expression contains invalid operations|^New expressions are not supported/,
    title: 'This value must be fixed in advance',
    text: 'A constant or a default cannot use variables or call functions. Work it out in the constructor or the function body.',
    lessonId: 'constants',
  },
  {
    message: /^(?<name>\S+) has #\[\\Override\] attribute/,
    title: '{name} overrides nothing',
    text: 'No parent class or interface has a member with this name. Check the spelling against the parent.',
    lessonId: 'attributes',
  },
  {
    message: /Attempting to use non-attribute class "(?<owner>\S+)" as attribute/,
    inspect: findClassLine,
    title: '{owner} is not marked as an attribute',
    text: 'Put `#[\\Attribute]` on the line above its class.',
    lessonId: 'attributes',
  },
  {
    message: /^The return value of \w+ (?<name>\S+) should either be used/,
    title: 'The result of {name} is thrown away',
    text: 'It gives back a new value and leaves the original as it was. Store the result in a variable.',
    lessonId: 'using-objects',
  },
  {
    message: /Can only throw objects|Cannot throw objects that do not/,
    title: 'Only an exception can be thrown',
    text: "Write `throw new RuntimeException('Out of stock');`. A class of your own must extend `Exception`.",
    lessonId: 'exceptions',
  },
];
