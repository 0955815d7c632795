import { findMisspelledCatch, findUnqualifiedCatch } from '../inspect/exceptions';
import type { HelpRule } from '../types';
import { UNCAUGHT } from './general';

/** Handlers that miss their exception. The handler is the part to fix, whatever was thrown. */
export const EXCEPTION_RULES: HelpRule[] = [
  {
    message: UNCAUGHT,
    inspect: findUnqualifiedCatch,
    title: 'This catch needs a backslash',
    text: 'In this namespace, `{type}` means `{namespace}\\{type}`, so the `catch` never matches. Write `\\{type}`, or import it with `use {type};`.',
    lessonId: 'namespaces-and-composer',
  },
  {
    message: UNCAUGHT,
    inspect: findMisspelledCatch,
    title: 'This catch does not match the {name}',
    text: 'PHP does not check that `{type}` exists, so a misspelt type catches nothing.',
    lessonId: 'exceptions',
  },
  {
    message:
      /^Uncaught TypeError: .*Argument #1 \S+ must be of type Exception, (?<given>\w*Error) given/,
    title: 'This parameter needs the type Throwable',
    text: '`{given}` is not a kind of `Exception`. Declare the parameter as `Throwable`, which covers errors and exceptions.',
    lessonId: 'going-live',
  },
];
