import { PARSE_ERROR } from '../diagnostics';
import { findCaseList } from '../inspect/branches';
import { findConstantOfSameName } from '../inspect/names';
import { findMissingCaseColon } from '../inspect/punctuation';
import type { HelpRule } from '../types';

/** Syntax errors where one symbol or form was mistaken for another. */
export const WRONG_SYMBOL_RULES: HelpRule[] = [
  {
    message: PARSE_ERROR,
    code: /^(?:<!--|-- |\\\\|\/ ?[a-zA-Z])/,
    title: 'This is not a PHP comment',
    text: 'Start a comment with `//`, or put it between `/*` and `*/`.',
    lessonId: 'comments-and-errors',
  },
  {
    message: /unexpected token ","/,
    inspect: context => findCaseList(context, 'switch'),
    title: 'A case takes one value',
    text: 'Stack one label for each value, as in `case "a": case "b":`. They share the code that follows.',
    lessonId: 'switch',
  },
  {
    message: /unexpected token ","/,
    inspect: context => findCaseList(context, 'enum'),
    title: 'Each case of an enum stands alone',
    text: 'Start each one with `case` and end it with `;`, as in `case Small; case Large;`.',
    lessonId: 'static-and-enums',
  },
  {
    message: PARSE_ERROR,
    code: /(?:^|[;{] ?)(?<name>\w+) ?(?:[-+*/.]?=(?![=>])|\+\+|--)/,
    inspect: findConstantOfSameName,
    title: 'A constant cannot change',
    text: '`{name}` keeps the value that it was declared with. For a value that changes, use a variable.',
    lessonId: 'constants',
  },
  {
    message: PARSE_ERROR,
    inspect: findMissingCaseColon,
    title: 'A colon is missing on line {line}',
    text: 'In a `switch`, each label ends with a colon, as in `case 1:`.',
    lessonId: 'switch',
  },
  {
    message: /unexpected token ":", expecting "=>"/,
    title: 'A match arm uses =>',
    text: "Write each arm as `1 => 'small',`.",
    lessonId: 'match',
  },
  {
    message: /unexpected token ":"/,
    code: /^(?:echo|print|return|\$).*:$/,
    title: 'This colon should be a semicolon',
    text: 'A statement ends with `;`, not `:`.',
    lessonId: 'first-script',
  },
  {
    message: PARSE_ERROR,
    code: /(?:^|[[(,] ?)(?:""|'') ?(?:->|=[^=>])/,
    title: 'A key and its value are joined with =>',
    text: "Write `['name' => 'Ana']`.",
    lessonId: 'keys-and-values',
  },
  {
    message: /unexpected token "=>"/,
    code: /(?<variable>\$\w+) ?=> ?(?<member>[a-z]\w*)/,
    title: 'Reach into an object with ->',
    text: '`=>` is for array keys. For a property or a method, write `{variable}->{member}`.',
    lessonId: 'using-objects',
  },
  {
    message: /unexpected token ","/,
    code: /^\$\w+ ?= ?-?\d+,\d/,
    title: 'A number cannot hold a comma',
    text: 'Use a dot for decimals, as in `1.50`, and write thousands as `1500` or `1_500`.',
    lessonId: 'types',
  },
  {
    message: /unexpected token ","/,
    code: /^(?:echo ?\(|print\b)/,
    title: 'This takes only one value',
    text: 'Join the pieces with a dot, or list them after `echo` with no brackets: `echo "Total: ", $total;`.',
    lessonId: 'strings',
  },
  {
    message: /unexpected token "[<>]=?"/,
    code: /[<>]=? ?\$?\w+ ?[<>]/,
    title: 'Comparisons cannot be chained',
    text: 'Make two comparisons and join them with `&&`, as in `$age > 12 && $age < 18`.',
    lessonId: 'combining-conditions',
  },
  {
    message: PARSE_ERROR,
    code: /\bcatch ?(?:\(\$|\{)/,
    title: 'catch needs a type',
    text: 'Name the exception to catch, as in `catch (RuntimeException $error)`.',
    lessonId: 'exceptions',
  },
  {
    message: /^Cannot use try without catch/,
    title: 'This try has no catch',
    text: 'Follow its closing brace with `catch (RuntimeException $error) { ... }` or with `finally { ... }`.',
    lessonId: 'exceptions',
  },
  {
    message: PARSE_ERROR,
    code: /\bfunction\b.*\) ?(?:-> ?)?(?<type>int|float|string|bool|array|void)\b/,
    title: 'A return type follows a colon',
    text: 'Write `: {type}` after the closing bracket.',
    lessonId: 'clear-signatures',
  },
  {
    message: /expecting variable/,
    code: /(?:^|[(,] ?)& ?(?<type>int|float|string|bool|array) (?<name>\$\w+)/,
    title: 'The & goes after the type',
    text: 'Write `{type} &{name}`.',
    lessonId: 'scope-and-references',
  },
  {
    message: /expecting variable/,
    code: /\$&(?<name>\w+)/,
    title: 'The & goes before the dollar sign',
    text: 'Write `&${name}`.',
    lessonId: 'scope-and-references',
  },
  {
    message: /expecting variable/,
    code: /\.\.\. ?(?<type>int|float|string|bool|array) (?<name>\$\w+)/,
    title: 'The three dots go after the type',
    text: 'Write `{type} ...{name}`.',
    lessonId: 'array-toolbox',
  },
  {
    message: /unexpected token ":", expecting "\)"/,
    code: /(?:^|[(,] ?)\$(?<name>\w+) ?:/,
    title: 'A named argument has no dollar sign',
    text: 'Write `{name}:` before the value.',
    lessonId: 'clear-signatures',
  },
  {
    message: /unexpected token "\?"/,
    code: /\b(?<type>int|float|string|bool|array)\?/,
    title: 'The question mark goes before the type',
    text: 'Write `?{type}` to allow `null`.',
    lessonId: 'clear-signatures',
  },
];
