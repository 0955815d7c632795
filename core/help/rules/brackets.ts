import { PARSE_ERROR } from '../diagnostics';
import {
  BRACES,
  findExtraCloser,
  findMissingOpener,
  findUnclosedBracket,
  findUnclosedColonBlock,
  ROUND_BRACKETS,
  SQUARE_BRACKETS,
} from '../inspect/brackets';
import type { HelpRule } from '../types';

const LIST_BRACKETS = [ROUND_BRACKETS, SQUARE_BRACKETS];
const ALL_BRACKETS = [...LIST_BRACKETS, BRACES];

export const BRACKET_RULES: HelpRule[] = [
  ...LIST_BRACKETS.map<HelpRule>(pair => ({
    message: PARSE_ERROR,
    inspect: context => findUnclosedBracket(context, pair),
    title: 'A closing bracket is missing on line {line}',
    text: 'Every `{open}` needs a `{close}`. One that opens on line {openLine} is never closed.',
    lessonId: 'comments-and-errors',
  })),
  {
    message: PARSE_ERROR,
    inspect: context => findUnclosedBracket(context, BRACES),
    title: 'The brace on line {line} is never closed',
    text: 'Every `{` needs a `}`. Add one after the last line that belongs to this block.',
    lessonId: 'making-decisions',
  },
  ...ALL_BRACKETS.map<HelpRule>(pair => ({
    message: PARSE_ERROR,
    inspect: context => findMissingOpener(context, pair),
    title: 'An opening {open} is missing on line {line}',
    text: 'The lines below this one end with `{close}`, but there is no `{open}` to begin them.',
    lessonId: 'comments-and-errors',
  })),
  ...ALL_BRACKETS.map<HelpRule>(pair => ({
    message: PARSE_ERROR,
    inspect: context => findExtraCloser(context, pair),
    title: `A closing ${pair === BRACES ? 'brace' : 'bracket'} on line {line} has no partner`,
    text: 'There is one more `{close}` than `{open}`. Remove it, or add the `{open}` that it should close.',
    lessonId: 'comments-and-errors',
  })),
  {
    message: /unexpected (?:end of file|token "(?:end\w+|else|elseif)")/,
    inspect: findUnclosedColonBlock,
    title: 'The {keyword} on line {line} is never ended',
    text: 'A block that starts with `{keyword} (...):` must finish with `end{keyword};`.',
    lessonId: 'safe-html',
  },
  {
    message: /unexpected token "end(?<keyword>if|foreach|for|while|switch)"/,
    title: 'This end{keyword} has nothing to end',
    text: 'It needs a `{keyword} (...):` above it. Check that the opening line ends with a colon.',
    lessonId: 'safe-html',
  },
  {
    message: /^(?:Unclosed|Unmatched) '(?<bracket>.)'/,
    title: 'The brackets do not pair up',
    text: 'A `{bracket}` has no partner. Close brackets in the opposite order to the one you opened them in.',
    lessonId: 'comments-and-errors',
  },
];
