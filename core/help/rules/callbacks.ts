import { PARSE_ERROR } from '../diagnostics';
import { findBareCallbackName, findUnparenthesizedPipeStep } from '../inspect/callbacks';
import { findCallSite } from '../inspect/calls';
import type { HelpRule } from '../types';

/** Closures, arrow functions, first-class callables and the pipe operator. */
export const CALLBACK_RULES: HelpRule[] = [
  {
    message: /^Arrow functions on the right hand side of \|> must be parenthesized/,
    inspect: findUnparenthesizedPipeStep,
    title: 'An arrow function in a pipe needs brackets',
    text: 'Put round brackets around the whole of it, as in `|> (fn($n) => $n * 2)`.',
    lessonId: 'transforming-lists',
  },
  {
    message: PARSE_ERROR,
    code: /\|> ?\w+\((?:\.\.\. ?,|.*, ?\.\.\. ?[,)])/,
    title: 'A step of a pipe takes one argument',
    text: "The three dots must be alone in their brackets. To pass more, use an arrow function, as in `|> (fn($text) => explode(',', $text))`.",
    lessonId: 'transforming-lists',
  },
  {
    message: /ArgumentCountError: .*\b0 (?:given|passed)/,
    code: /\|> ?(?<name>\w+) ?\( ?\)/,
    title: 'This step of the pipe needs three dots',
    text: '`{name}()` runs the function straight away, with nothing to work on. Write `{name}(...)`, and the pipe will call it.',
    lessonId: 'transforming-lists',
  },
  {
    message: /Undefined constant "(?<name>\w+)"/,
    inspect: findBareCallbackName,
    title: 'This callback needs three dots',
    text: 'Write `{name}(...)` to pass the function itself. PHP reads a bare word as a constant.',
    lessonId: 'functions-as-values',
  },
  {
    message: /unexpected token "(?:\{|return)"/,
    code: /\bfn ?\([^()]*\)(?: ?: ?\S+)? ?(?:\{|=> ?(?:\{|return\b))/,
    title: 'An arrow function has no braces or return',
    text: 'Write one expression after `=>`, as in `fn($n) => $n * 2`. For several statements, use `function ($n) { ... }`.',
    lessonId: 'functions-as-values',
  },
  {
    message: /unexpected token "=>", expecting "\{"/,
    code: /\bfunction ?\(/,
    title: 'An arrow function starts with fn',
    text: 'Write `fn` in place of `function`, or give the function a body in braces.',
    lessonId: 'functions-as-values',
  },
  {
    message:
      /TypeError: (?<name>\S+)\(\): Argument #(?<position>\d+) \S+ must be of type \??callable, (?<given>\S+) given/,
    inspect: findCallSite,
    title: '{name}() needs a function as argument {position}',
    text: 'It was given `{given}`. Pass the function itself, as in `trim(...)`, and not the result of calling it. If you passed its name as text, check the spelling.',
    lessonId: 'functions-as-values',
  },
  {
    message: /Returning bool from comparison function/,
    title: 'Compare with <=> when you sort',
    text: 'The callback must say whether `$a` goes before, with or after `$b`, which `true` and `false` cannot. Return `$a <=> $b`.',
    lessonId: 'sorting',
  },
];
