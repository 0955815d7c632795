import { PARSE_ERROR } from '../diagnostics';
import { findReplacement, suggestProperty } from '../inspect/names';
import type { HelpRule } from '../types';

const REMOVED_FUNCTIONS = {
  each: 'foreach ($array as $key => $value)',
  ereg: "preg_match('/pattern/', $text)",
  eregi: "preg_match('/pattern/i', $text)",
  ereg_replace: "preg_replace('/pattern/', $new, $text)",
  eregi_replace: "preg_replace('/pattern/i', $new, $text)",
  split: 'explode($separator, $text)',
  spliti: "preg_split('/pattern/i', $text)",
  create_function: 'fn($value) => ...',
  money_format: 'number_format($amount, 2)',
  session_register: "$_SESSION['name'] = $value",
  session_unregister: "unset($_SESSION['name'])",
  session_is_registered: "isset($_SESSION['name'])",
  call_user_method: '$object->$method()',
  fgetss: 'strip_tags(fgets($file))',
  mcrypt_encrypt: 'openssl_encrypt()',
  mcrypt_decrypt: 'openssl_decrypt()',
  mcrypt_create_iv: 'random_bytes()',
};
const DEPRECATED_NAMES = {
  utf8_encode: "mb_convert_encoding($text, 'UTF-8', 'ISO-8859-1')",
  utf8_decode: "mb_convert_encoding($text, 'ISO-8859-1', 'UTF-8')",
  strftime: "date('Y-m-d')",
  filter_sanitize_string: 'htmlspecialchars($text)',
};

/** What PHP 5 and 7 accepted and PHP 8.5 has removed or deprecated. */
export const OLD_CODE_RULES: HelpRule[] = [
  {
    message: /undefined function (?:\S+\\)?(?<name>mysql_\w+)/,
    title: 'The mysql_ functions were removed',
    text: '`{name}()` has been gone since PHP 7. Rewrite the query with PDO and a prepared statement.',
    lessonId: 'mysql-and-old-code',
  },
  {
    message: /undefined function (?:\S+\\)?(?<name>\w+)\(/,
    inspect: context => findReplacement(context, REMOVED_FUNCTIONS),
    title: '{name}() was removed from PHP',
    text: 'Older versions had it. Use `{replacement}` now.',
    lessonId: 'upgrading',
  },
  {
    message: /undefined function (?<name>[gs]et_magic_quotes_\w+)/,
    title: 'Magic quotes were removed',
    text: 'PHP no longer adds slashes to input. Delete the `{name}()` call and any `stripslashes()` that depends on it.',
    lessonId: 'upgrading',
  },
  {
    message: /^Undefined variable \$(?<name>HTTP_\w+_(?:VARS|DATA|FILES)|PHP_SELF)$/,
    title: '${name} was removed from PHP',
    text: 'Read the request from `$_GET`, `$_POST`, `$_SERVER` or `php://input`.',
    lessonId: 'upgrading',
  },
  {
    message: /unexpected token "\{"|offset access syntax with curly braces/,
    code: /(?<variable>\$\w+(?:->\w+)*)\{/,
    title: 'Curly braces no longer pick an item',
    text: 'PHP 8 removed this form. Use square brackets: `{variable}[0]`.',
    lessonId: 'upgrading',
  },
  {
    message: PARSE_ERROR,
    code: /= ?& ?new\b/,
    title: 'new no longer takes an &',
    text: 'Objects are shared without it. Write `$cart = new Cart();`.',
    lessonId: 'upgrading',
  },
  {
    message: /unexpected token "&"/,
    code: /[(,] ?&\$/,
    title: 'The & belongs in the function, not the call',
    text: 'Remove it here, and mark the parameter: `function addOne(&$count)`.',
    lessonId: 'scope-and-references',
  },
  {
    message: /^__autoload\(\) is no longer supported/,
    title: '__autoload() was removed from PHP',
    text: 'Give the function another name and pass it to `spl_autoload_register()`.',
    lessonId: 'namespaces-and-composer',
  },
  {
    message: /(?:^Creation of|Cannot create) dynamic property (?<owner>\S+)::\$(?<name>\S+)/,
    inspect: suggestProperty,
    title: '{owner} does not declare this property',
    text: 'Check the spelling, or add `public ${name};` to the class. Dynamic properties, made on the fly, are deprecated since PHP 8.2.',
    lessonId: 'upgrading',
  },
  {
    message: /^Using \$\{(?:var|expr)\}/,
    title: 'Put the dollar sign inside the braces',
    text: 'The form with `$` before the brace is deprecated. Write `"Hello {$name}"`.',
    lessonId: 'strings',
  },
  {
    message: /Implicitly marking parameter (?<name>\S+) as nullable/,
    title: 'This type must allow null',
    text: '`{name}` has `null` as its default, so put `?` before its type, as in `?string {name} = null`.',
    lessonId: 'clear-signatures',
  },
  {
    message: /Optional parameter (?<name>\S+) declared before required parameter (?<required>\S+)/,
    title: 'Parameters with defaults go last',
    text: 'The default of `{name}` can never be used while `{required}` comes after it. Swap them, or remove the default.',
    lessonId: 'clear-signatures',
  },
  {
    message:
      /^(?<name>\S+)\(\): Passing null to parameter #\d+ \((?<parameter>\S+)\) of type (?<expected>\S+)/,
    title: '{name}() was given null',
    text: "It expects `{expected}` for `{parameter}`. Find out why the value is missing, or give it a default, as in `$value ?? ''`.",
    lessonId: 'choosing-a-value',
  },
  {
    message: /^Non-canonical cast|^The \((?:real|unset)\) cast/,
    title: 'This cast has an old name',
    text: 'Use `(int)`, `(float)`, `(bool)` or `(string)`.',
    lessonId: 'converting-types',
  },
  {
    message: /^Function (?<name>\w+)\(\) is deprecated.*(?:no effect|freed automatically)/,
    title: '{name}() is no longer needed',
    text: 'PHP now does this by itself. Delete the call.',
    lessonId: 'upgrading',
  },
  {
    message: /^(?:Function|Constant) (?<name>\w+)(?:\(\))? is deprecated/,
    inspect: context => findReplacement(context, DEPRECATED_NAMES),
    title: '{name} is deprecated',
    text: 'It still works, but a later PHP will remove it. Use `{replacement}`.',
    lessonId: 'upgrading',
  },
];
