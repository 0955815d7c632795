import { getLineTokens, hasText } from '../source';
import type { HelpRule, HelpTemplate } from '../types';

export const UNCAUGHT = /^Uncaught (?<name>[^\s:]+)/;
const UNCAUGHT_EXCEPTION: HelpTemplate = {
  title: 'Nothing caught this {name}',
  text: 'An exception stops the script unless the code runs inside `try` with a matching `catch ({name} $error)`. Catch it, or fix what its message describes.',
  lessonId: 'exceptions',
};

/** Comes first, since the message of the learner's own exception can resemble any of PHP's. */
export const THROWN_EXCEPTION_RULE: HelpRule = {
  ...UNCAUGHT_EXCEPTION,
  message: UNCAUGHT,
  inspect: ({ source, line, values }) => {
    const isCreatedHere = getLineTokens(source, line).some(
      ({ text, previous }) => hasText(previous, 'new') && `\\${values.name}`.endsWith(text),
    );
    return isCreatedHere ? {} : null;
  },
};

export const GENERAL_RULES: HelpRule[] = [
  { ...UNCAUGHT_EXCEPTION, message: /^Uncaught (?!\w*Error\b)(?<name>[^\s:]+)/ },
  {
    inspect: ({ diagnostic }) => (diagnostic.level === 'Parse error' ? {} : null),
    title: 'PHP cannot read this line',
    text: 'Check this line and the one above for a missing `;`, quote or bracket.',
    lessonId: 'comments-and-errors',
  },
  {
    inspect: ({ diagnostic }) => (diagnostic.level === 'Deprecated' ? {} : null),
    title: 'This code is deprecated',
    text: 'It still runs, but a later version may remove it. The message below says what is changing.',
    lessonId: 'upgrading',
  },
  {
    inspect: ({ diagnostic }) => (diagnostic.level === 'Fatal error' ? {} : null),
    title: 'PHP had to stop',
    text: 'There is no specific tip for this error. Read the message below, and check the values involved with `var_dump()`.',
    lessonId: 'comments-and-errors',
  },
  {
    title: 'PHP gave a warning',
    text: 'The script carried on, but its result may be wrong. Read the message below, and check the values involved with `var_dump()`.',
    lessonId: 'comments-and-errors',
  },
];
