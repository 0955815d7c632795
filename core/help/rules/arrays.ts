import { findNearKey } from '../inspect/names';
import { findValueOrigin } from '../inspect/variables';
import type { HelpRule } from '../types';

export const ARRAY_RULES: HelpRule[] = [
  {
    message: /^Undefined array key "(?<name>.*)\n"/,
    title: 'This key ends with a line break',
    text: '`fgets()` keeps the line break, so the key is not plain `{name}`. Use `trim()` on the input first.',
    lessonId: 'reading-input',
  },
  {
    message: /^Undefined array key "(?<name>.*)"/,
    inspect: findNearKey,
    title: 'The array has no key "{name}"',
    text: 'A key must match exactly, capital letters included. If it may be missing, add a default with `??`.',
    lessonId: 'keys-and-values',
  },
  {
    message: /^Undefined array key "(?<name>.*)"/,
    title: 'The array has no key "{name}"',
    text: "See its keys with `print_r()`. If this one may be missing, add a default, as in `$array['{name}'] ?? 0`.",
    lessonId: 'keys-and-values',
  },
  {
    message: /^Undefined array key (?<index>-\d+)/,
    title: 'The array has no item at position {index}',
    text: 'Negative positions do not count from the end. Use `array_last($list)` for the last item.',
    lessonId: 'lists',
  },
  {
    message: /^Undefined array key (?<index>\d+)/,
    inspect: context => findValueOrigin(context, 'array_filter', 'array_unique'),
    title: 'The array has no item at position {index}',
    text: '`{origin}()` keeps the original keys, so its result can have gaps. Renumber it with `array_values()`, and check its `count()`.',
    lessonId: 'transforming-lists',
  },
  {
    message: /^Undefined array key (?<index>\d+)/,
    title: 'The array has no item at position {index}',
    text: 'Positions start at 0, so the last is `count($list) - 1`. See which ones exist with `print_r()`.',
    lessonId: 'lists',
  },
  {
    message: /^Trying to access array offset on (?<type>.+)/,
    title: 'This value is not an array',
    text: 'The value before the square brackets is `{type}`. Check where it comes from with `var_dump()`.',
    lessonId: 'keys-and-values',
  },
  {
    message:
      /Cannot access offset of type \S+ on string|Illegal string offset|\[\] operator not supported for strings/,
    title: 'This is text, not an array',
    text: 'The value before the square brackets is a string, which has no named keys and cannot take new items. Check it with `var_dump()`.',
    lessonId: 'keys-and-values',
  },
  {
    message: /Cannot use a scalar value as an array|Automatic conversion of false to array/,
    title: 'This variable is not an array',
    text: 'It already holds a single value. Start it as `[]` before you add items.',
    lessonId: 'lists',
  },
  {
    message:
      /Cannot access offset of type \S+ (?:on array|in isset)|Illegal offset type|^Using null as an array offset/,
    title: 'This value cannot be a key',
    text: 'A key is a whole number or text. Check what is inside the square brackets with `var_dump()`.',
    lessonId: 'keys-and-values',
  },
  {
    message: /^Array to string conversion/,
    title: 'An array cannot be used as text',
    text: "Pick one item, join them all with `implode(', ', $list)`, or look inside with `print_r()`.",
    lessonId: 'lists',
  },
  {
    message: /^foreach\(\) argument must be of type array\|object, (?<type>\S+) given/,
    title: 'foreach needs an array',
    text: 'It was given `{type}`, which it cannot loop over. Start the variable as `[]`, or check where its value comes from.',
    lessonId: 'lists',
  },
  {
    message: /^Cannot use \[\] for reading/,
    title: 'Empty brackets only add an item',
    text: 'To read an item, put its position or key inside them, as in `$list[0]`.',
    lessonId: 'lists',
  },
  {
    message: /^Cannot use empty array elements/,
    title: 'The array has an extra comma',
    text: 'Two commas have no item between them. Remove one.',
    lessonId: 'lists',
  },
  {
    message:
      /Array callback must have exactly two|Array callback has to contain|array member is not a valid/,
    title: 'Pick an item with square brackets',
    text: 'Round brackets call a function. Write `$list[0]`, not `$list(0)`.',
    lessonId: 'lists',
  },
];
