import { findConditionMatch } from '../inspect/branches';
import type { HelpRule } from '../types';

const FLOAT_TRUNCATION = /^Implicit conversion from float(?:-string)? (?<value>\S+) to int/;

/** Arithmetic, conversions, formats and control flow. */
export const VALUE_RULES: HelpRule[] = [
  {
    message:
      /Unsupported operand types: (?:string \+ (?:string|int|float)|(?:int|float) \+ string)/,
    title: 'The plus sign only adds numbers',
    text: 'One side is text that is not a number. To join text, use a dot: `"Hello " . $name`.',
    lessonId: 'strings',
  },
  {
    message: /Unsupported operand types: (?<left>\S+) (?<operator>\S+) (?<right>\S+)/,
    title: 'This sum needs two numbers',
    text: '`{operator}` was given `{left}` and `{right}`. Check each side with `var_dump()`. From an array, pick one item or use `array_sum()`.',
    lessonId: 'converting-types',
  },
  {
    message: /^A non-numeric value/,
    title: 'This text is not a plain number',
    text: 'It has other characters in it, such as a unit or a comma. Keep only the number, or convert it on purpose with `(int)` or `(float)`.',
    lessonId: 'converting-types',
  },
  {
    message: /^Uncaught DivisionByZeroError/,
    title: 'You cannot divide by zero',
    text: 'The number that you divide by is 0 here. Check for that with an `if` first.',
    lessonId: 'arithmetic',
  },
  {
    message: FLOAT_TRUNCATION,
    code: /%/,
    title: 'A whole number is needed here',
    text: '`%` works on whole numbers, so PHP dropped the decimals of `{value}`. If it came from `/`, divide with `intdiv()`. Otherwise convert it with `(int) round($number)`, or keep the decimals with `fmod()`.',
    lessonId: 'arithmetic',
  },
  {
    message: FLOAT_TRUNCATION,
    title: 'This number lost its decimals',
    text: '`{value}` was used as an `int`, so PHP dropped the decimals. If a parameter or a result should keep them, declare it as `float`. For an index, use `intdiv()` or `(int)`.',
    lessonId: 'converting-types',
  },
  {
    message: /^Uninitialized string offset (?<index>\S+)/,
    title: 'The text has no character at position {index}',
    text: 'Positions start at 0, so the last is `strlen($text) - 1`. In a loop, compare with `<` and not `<=`.',
    lessonId: 'for-loops',
  },
  {
    message: /^(?<name>ctype_\w+)\(\): Argument of type (?<type>int|float) will be/,
    title: '{name}() checks text, not numbers',
    text: 'It was given `{type}`, so its answer cannot be trusted. Check the text first, and convert it with `({type})` afterwards.',
    lessonId: 'checking-input',
  },
  {
    message: /^(?<name>ctype_\w+)\(\): Argument of type (?<type>\S+) will be/,
    title: '{name}() only checks text',
    text: 'It was given `{type}`. If the value may be missing, check it with `is_string()` first.',
    lessonId: 'checking-input',
  },
  {
    message: /UnhandledMatchError: Unhandled match case true/,
    inspect: findConditionMatch,
    title: 'No condition in the match was true',
    text: 'Look for a value that the conditions leave out, or add a `default` arm. A condition must give exactly `true`, so `1` does not count.',
    lessonId: 'match',
  },
  {
    message: /UnhandledMatchError: Unhandled match case (?!true|false)(?<value>.+)/,
    code: /^\$\w+ ?(?:[<>]|[=!]=).*=>/,
    title: 'Conditions need match (true)',
    text: 'A condition gives `true` or `false`, which never equals `{value}`. Start with `match (true)` to pick the first one that holds.',
    lessonId: 'match',
  },
  {
    message: /UnhandledMatchError: Unhandled match case (?<value>.+)/,
    title: 'No arm of the match fits',
    text: 'Nothing matches the value `{value}`. Add an arm for it or a `default` arm. `match` is strict, so `"3"` does not match `3`.',
    lessonId: 'match',
  },
  {
    message: /^(?:Cannot )?'(?<keyword>break|continue)' (?:not in the|\d+ levels)/,
    title: 'There is no loop for this {keyword}',
    text: '`{keyword}` works only inside a loop or a `switch`. Use `return` to leave a function, or `exit` to end the script.',
    lessonId: 'steering-loops',
  },
  {
    message: /^"continue" targeting switch/,
    title: 'continue only leaves the switch',
    text: 'Write `continue 2` to go on to the next round of the loop, or `break` to leave the `switch`.',
    lessonId: 'steering-loops',
  },
  {
    message: /^Unparenthesized `a \?/,
    title: 'Nested ternaries need brackets',
    text: 'Show which goes first, as in `$a ? 1 : ($b ? 2 : 3)`, or use `match (true)`.',
    lessonId: 'choosing-a-value',
  },
  {
    message: /^Cannot use isset\(\) on the result/,
    title: 'isset() only checks variables',
    text: 'Check that the name starts with `$`. For any other value, compare with `!== null`.',
    lessonId: 'choosing-a-value',
  },
  {
    message: /\d+ arguments are required, \d+ given|(?:Unknown|Missing) format specifier/,
    title: 'The format and its values do not match',
    text: 'Each `%s`, `%d` or `%.2f` needs one value after the format. Write `%%` for a per cent sign.',
    lessonId: 'tidy-output',
  },
  {
    message: /^preg_\w+\(\): (?:Delimiter must|No ending|Unknown modifier|Empty regular)/,
    title: 'The pattern needs a slash at each end',
    text: "Write it as `'/[0-9]+/'`. A slash inside the pattern is written `\\/`.",
    lessonId: 'text-patterns',
  },
  {
    message: /^preg_\w+\(\): Compilation failed: (?<reason>.+)/,
    title: 'PHP cannot read this pattern',
    text: 'The reason is: {reason}. Put a backslash before a bracket or another symbol that you mean literally.',
    lessonId: 'text-patterns',
  },
];
