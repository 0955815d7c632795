import { findRecursiveCall } from '../inspect/loops';
import type { HelpRule } from '../types';

/** Code that may be right on a server, but meets a limit of the sandbox. */
export const SANDBOX_RULES: HelpRule[] = [
  {
    message: /undefined function (?:\S+\\)?mail\(/,
    title: 'The sandbox cannot send mail',
    text: '`mail()` is switched off here. Print the message, or save it to an outbox table, to see what would be sent.',
    lessonId: 'mail-and-jobs',
  },
  {
    message:
      /undefined function (?:\S+\\)?(?<name>exec|shell_exec|system|passthru|popen|proc_\w+|dl|p?fsockopen|(?:stream_)?socket_\w+|gethostby\w+|dns_\w+|checkdnsrr|getmxrr|curl_multi_\w+)\(/,
    title: '{name}() is switched off in the sandbox',
    text: 'Your code runs on this device, where it cannot start other programs or open network connections.',
    lessonId: null,
  },
  {
    message:
      /undefined function (?:\S+\\)?(?:mysqli|pg)_|Class "mysqli" not found|could not find driver/,
    title: 'The sandbox has only SQLite',
    text: "There is no database server on this device. Connect with `new PDO('sqlite::memory:')`. The rest of your PDO code stays the same.",
    lessonId: 'mysql-and-old-code',
  },
  {
    message:
      /(?:undefined function |Class ")(?<name>sodium_\w+|NumberFormatter|Intl\w+|Collator|Normalizer|Redis|Imagick)\b/,
    title: '{name} is not in the sandbox',
    text: 'It comes from a PHP extension that a server can install, but that is not included here.',
    lessonId: null,
  },
  {
    message: /The sandbox has no internet access.* (?<address>https:\S+)/,
    title: 'The sandbox has no internet access',
    text: 'Only the practice API answers here. Try `{address}/books`.',
    lessonId: 'calling-an-api',
  },
  {
    message: /^A visit can keep|No space left on device|database or disk is full/,
    title: 'The files are too large for the sandbox',
    text: 'Files live in memory here, so space is limited. Write less, or look for a loop that keeps writing.',
    lessonId: 'files-and-streams',
  },
  {
    message: /^Fibers are not available/,
    title: 'Fibers do not run in the sandbox',
    text: 'They work on a server. Here, a generator with `yield` can pause and resume in a similar way.',
    lessonId: 'generators',
  },
  {
    message: /^Allowed memory size|^Out of memory|^Too much recursion|Maximum call stack/,
    inspect: findRecursiveCall,
    title: '{name}() never stops calling itself',
    text: 'Each call starts another, until memory runs out. Give it a base case: an `if` that returns without calling it again.',
    lessonId: 'recursion',
  },
  {
    message: /^Too much recursion|Maximum call stack/,
    title: 'The calls are nested too deeply',
    text: 'Functions keep calling each other without returning. Make sure that a base case stops the recursion.',
    lessonId: 'recursion',
  },
  {
    message: /^Allowed memory size|[Oo]ut of memory/,
    title: 'The script ran out of memory',
    text: 'Something keeps growing. Look for a loop that adds to an array or to text without ever stopping, or for one very large value.',
    lessonId: 'while-loops',
  },
];
