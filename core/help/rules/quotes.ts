import { PARSE_ERROR } from '../diagnostics';
import {
  findEscapedClosingQuote,
  findMissingQuote,
  findUnclosedHeredoc,
  findUnclosedInterpolation,
  findUnescapedQuote,
} from '../inspect/strings';
import type { HelpRule } from '../types';

/** Strings and comments that end in the wrong position. They take priority, as they mask code. */
export const QUOTE_RULES: HelpRule[] = [
  {
    message: /^Unterminated comment/,
    title: 'A comment is never closed',
    text: 'A comment that starts with `/*` runs until `*/`. Add `*/` where it should end.',
    lessonId: 'comments-and-errors',
  },
  {
    message: PARSE_ERROR,
    inspect: findUnclosedInterpolation,
    title: 'A brace in this text is never closed',
    text: 'A variable that starts with `{` inside text must end with `}`, as in `"Total: {$total}"`.',
    lessonId: 'strings',
  },
  {
    message: PARSE_ERROR,
    inspect: findUnclosedHeredoc,
    title: 'The heredoc on line {line} is never closed',
    text: 'End it with `{label};` on a line of its own, spelt exactly as it is after `<<<`.',
    lessonId: 'tidy-output',
  },
  {
    message: /^Invalid (?:body )?indentation/,
    title: 'The heredoc is indented unevenly',
    text: 'Indent every line of the text at least as far as the closing word, using only spaces.',
    lessonId: 'tidy-output',
  },
  {
    message: PARSE_ERROR,
    inspect: findEscapedClosingQuote,
    title: 'A backslash hides the closing quote',
    text: 'A backslash makes the next quote part of the text. To end text with a backslash, write two: `\\\\`.',
    lessonId: 'strings',
  },
  {
    message: PARSE_ERROR,
    inspect: findUnescapedQuote,
    title: 'A quote ends the text too early',
    text: 'Text that opens with `{quote}` ends at the next `{quote}`. Write `\\{quote}` for one inside it, or wrap the text in the other kind of quote.',
    lessonId: 'strings',
  },
  {
    message: /^(?:syntax error|Unclosed|Unmatched|Invalid numeric literal)/,
    inspect: findMissingQuote,
    title: 'A quote is missing on line {line}',
    text: 'Text needs the same quote at both ends. One `{quote}` has no partner, so PHP reads the code after it as text.',
    lessonId: 'strings',
  },
  {
    message: /unexpected (?:string content|double-quote mark).* expecting "-" or identifier/,
    title: 'This array item needs curly braces',
    text: 'Inside double quotes, wrap an item that has a quoted key in braces, as in `"Hi {$user[\'name\']}"`.',
    lessonId: 'strings',
  },
];
