import { findCallSite, findMultilineCall } from '../inspect/calls';
import { suggestFunction, suggestParameter } from '../inspect/names';
import { findValueOrigin } from '../inspect/variables';
import type { HelpRule } from '../types';

const ARGUMENT_REFERENCE = /argument #\d+ \((\$\w+)\)/g;
const IN_PLACE_FUNCTIONS = [
  'sort',
  'rsort',
  'usort',
  'asort',
  'arsort',
  'uasort',
  'ksort',
  'krsort',
  'uksort',
  'shuffle',
];

export const FUNCTION_RULES: HelpRule[] = [
  {
    message:
      /Too few arguments to function (?<name>.+?)\(\), (?<given>\d+) passed.* (?<expected>\d+) expected/,
    inspect: findCallSite,
    title: 'This call has too few arguments',
    text: '`{name}()` needs {expected} and was given {given}. Pass a value for every parameter that has no default.',
    lessonId: 'own-functions',
  },
  {
    message:
      /: (?<name>\S+)\(\) expects (?<expected>(?:exactly|at least|at most) \d+) arguments?, (?<given>\d+) given/,
    title: 'This call has the wrong number of arguments',
    text: '`{name}()` takes {expected} and was given {given}. Check the commas and brackets in the call.',
    lessonId: 'types',
  },
  {
    message: /must be a valid callback.*function "(?<name>.+)" not found/,
    inspect: suggestFunction,
    title: 'There is no function called {name}',
    text: 'A callback must name a function that exists, or be one itself, such as `fn($n) => $n * 2`.',
    lessonId: 'functions-as-values',
  },
  {
    message: /: (?<name>\S+)\(\): Argument #(?<position>\d+) .*must be a valid callback/,
    title: '{name}() needs a function as argument {position}',
    text: 'Check the order. `array_map()` takes the function first, while `array_filter()` and `usort()` take the array first.',
    lessonId: 'transforming-lists',
  },
  {
    message: /(?:true|bool) given|array offset on true|array, true returned/,
    inspect: context =>
      findValueOrigin(context, ...IN_PLACE_FUNCTIONS) ??
      findMultilineCall(context, ...IN_PLACE_FUNCTIONS),
    title: '{origin}() does not give back the array',
    text: 'It changes the array in place and gives back `true`. Call it on a line of its own, then use the same variable.',
    lessonId: 'sorting',
  },
  {
    message: /must be of type string, (?:false|bool) given/,
    inspect: context => findValueOrigin(context, 'fgets', 'readline'),
    title: 'There was no input to read',
    text: '`{origin}()` gives `false` when the input has run out. Type a line under Input, or check for `false` before you use the value.',
    lessonId: 'reading-input',
  },
  {
    message:
      /TypeError: (?<name>\S+)\(\): (?:If .*, a|A)rgument #(?<position>\d+)(?: \(\S+\))? must be of type (?<expected>.+?), (?<given>\S+) given/,
    inspect: findCallSite,
    title: 'An argument has the wrong type',
    text: '`{name}()` needs `{expected}` as argument {position}, but was given `{given}`. Check the value, and the order of the arguments.',
    lessonId: 'clear-signatures',
  },
  {
    message: /: (?<name>\S+)\(\): Return value must be of type Generator, \S+ returned/,
    title: 'A yield is missing',
    text: '`{name}()` promises a `Generator`. A function becomes one by handing out its values with `yield`.',
    lessonId: 'generators',
  },
  {
    message: /: (?<name>\S+)\(\): Return value must be of type (?<expected>\S+), none returned/,
    title: 'A return is missing',
    text: '`{name}()` promises to give back `{expected}`, but reached its end without `return`. Every path through it needs one.',
    lessonId: 'own-functions',
  },
  {
    message:
      /: (?<name>\S+)\(\): Return value must be of type (?<expected>\S+), (?<given>\S+) returned/,
    title: 'The function returns the wrong type',
    text: '`{name}()` promises `{expected}` but gave back `{given}`. Convert the value, or change the return type.',
    lessonId: 'clear-signatures',
  },
  {
    message: /^A (?:void|never-returning) \w+ must not return|with return type must return a value/,
    title: 'This return does not fit the return type',
    text: 'A `void` function gives back nothing, and one with any other type must give back a value. Change the `return` or the type.',
    lessonId: 'clear-signatures',
  },
  {
    message: /^"(?<name>\w+)" will be interpreted as a class name. Did you mean "(?<type>\w+)"/,
    title: 'This type is called {type}',
    text: 'Write `{type}`. PHP reads `{name}` as the name of a class.',
    lessonId: 'clear-signatures',
  },
  {
    message: /Unknown named parameter \$(?<name>.+)/,
    inspect: suggestParameter,
    title: 'There is no parameter called {name}',
    text: 'A named argument must match a parameter of the function, without its `$`.',
    lessonId: 'clear-signatures',
  },
  {
    message: /^Cannot use positional argument after named/,
    title: 'Named arguments go last',
    text: 'Once one argument has a name, all those after it need one too. Name them, or move them to the front.',
    lessonId: 'clear-signatures',
  },
  {
    message: /Named parameter (?<name>\S+) overwrites previous argument/,
    title: 'This call sets {name} twice',
    text: 'Unnamed arguments fill the parameters from the left, and `{name}` already has a value. Remove one of the two.',
    lessonId: 'clear-signatures',
  },
  {
    message: /(?:not|Only variables should) be passed by reference/,
    title: 'This function needs a variable',
    text: 'It changes its argument in place. Store the value in a variable first, then pass that variable.',
    lessonId: 'scope-and-references',
  },
  {
    message: /Value of type (?<type>int|float) is not callable/,
    title: 'This value is not a function',
    text: 'Round brackets after a value call it, but this one is `{type}`. To multiply, write `*` before the bracket.',
    lessonId: 'functions-as-values',
  },
  {
    message: /Value of type (?<type>\S+) is not callable/,
    title: 'This value is not a function',
    text: 'Round brackets after a value call it, but this one is `{type}`. Check where it comes from with `var_dump()`.',
    lessonId: 'functions-as-values',
  },
  {
    message: /^strict_types declaration must be the very first/,
    title: 'declare must come first',
    text: 'Put `declare(strict_types=1);` straight after `<?php`, and remove anything before that tag, even an empty line.',
    lessonId: 'clear-signatures',
  },
  {
    message:
      /ValueError: (?<name>\S+)\(\): Argument #\d+ \((?<first>\S+)\) and argument #\d+ \((?<second>\S+)\) must have the same number/,
    title: '{name}() needs two arrays of the same length',
    text: '`{first}` and `{second}` have different numbers of items. Compare them with `count()` before the call.',
    lessonId: 'array-toolbox',
  },
  {
    message: /ValueError: (?<name>\S+)\(\): Argument #\d+ \((?<parameter>\S+)\) (?<requirement>.+)/,
    inspect: ({ values }) => ({
      values: { requirement: values.requirement?.replace(ARGUMENT_REFERENCE, 'its $1') },
    }),
    title: '{name}() cannot work with this value',
    text: 'Its `{parameter}` {requirement}. Check the value before the call.',
    lessonId: 'checking-input',
  },
  {
    message: /Cannot (?:traverse an already closed|rewind a) generator/,
    title: 'A generator runs only once',
    text: 'Call the function again for a new one, or keep its values with `iterator_to_array()`.',
    lessonId: 'generators',
  },
];
