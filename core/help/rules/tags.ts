import { PARSE_ERROR } from '../diagnostics';
import { findMissingQuote } from '../inspect/strings';
import type { HelpRule } from '../types';

export const TAG_RULES: HelpRule[] = [
  {
    message: PARSE_ERROR,
    code: /<\?(?:php|=)/,
    title: 'PHP is already open',
    text: 'An opening tag appears inside PHP code. Remove it, or close the earlier block with `?>` first.',
    lessonId: 'first-script',
  },
  {
    message: PARSE_ERROR,
    code: /^<[/!]?[a-zA-Z]/,
    // HTML in a string looks like code after a missing quote on an earlier line.
    inspect: context =>
      (findMissingQuote(context)?.line ?? context.line) < context.line ? null : {},
    title: 'This HTML is inside PHP code',
    text: 'Close PHP with `?>` before the HTML, or print the HTML as text with `echo`.',
    lessonId: 'safe-html',
  },
];
