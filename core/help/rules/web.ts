import { findOutputAbove, findOutputStart } from '../inspect/calls';
import { findSuperglobalKey } from '../inspect/names';
import type { HelpRule } from '../types';

const HEADERS_SENT = /headers (?:already sent|have already been sent)/;
const UNDEFINED_KEY = /^Undefined array key "(?<name>.*)"/;

export const WEB_RULES: HelpRule[] = [
  {
    message: HEADERS_SENT,
    inspect: findOutputAbove,
    title: 'Output started before the headers',
    text: 'Line {line} prints something, and headers, cookies and sessions must go out first. Move line {reportedLine} above it. Even an empty line before `<?php` counts as output.',
    lessonId: 'request-and-response',
  },
  {
    message: HEADERS_SENT,
    inspect: findOutputStart,
    title: 'Output started before the headers',
    text: 'Line {line} prints something, and headers, cookies and sessions must go out first. Change the order, so that they are all set before anything is printed.',
    lessonId: 'request-and-response',
  },
  {
    message: HEADERS_SENT,
    title: 'Output started before the headers',
    text: 'Headers, cookies and sessions must go out before anything is printed, in included files too.',
    lessonId: 'request-and-response',
  },
  {
    message: /^Header may not contain/,
    title: 'A header must be one line',
    text: 'Remove the line break. Pass a value that comes from a visitor through `urlencode()`.',
    lessonId: 'routes-and-redirects',
  },
  {
    message: /variable \$_SESSION$|destroy uninitialized session|there is no active session/,
    title: 'The session has not been started',
    text: 'Call `session_start();` at the top of every page that uses the session.',
    lessonId: 'sessions',
  },
  {
    message: /session is already active/,
    title: 'The session is already started',
    text: 'Call `session_start()` once for each request. Remove this second call.',
    lessonId: 'sessions',
  },
  {
    message: /cannot be changed when a session is active/,
    title: 'Session settings come first',
    text: 'Move this line above `session_start()`.',
    lessonId: 'sessions',
  },
  {
    message: /Undefined constant "(?<name>STDIN|STDOUT|STDERR)"/,
    title: 'A web page has no {name}',
    text: 'It exists only in command-line scripts. A page reads its input from `$_GET` and `$_POST`.',
    lessonId: 'query-strings',
  },
  {
    message: /: (?<name>\w+)\(\): Argument #1 \S+ must be of type \??string, array given/,
    code: /(?<callee>\w+)\( ?(?<origin>\$_(?:GET|POST|REQUEST|COOKIE))\[/,
    inspect: ({ values }) => (values.callee === values.name ? {} : null),
    title: 'This value is an array, not text',
    text: 'A field whose name ends in `[]` reaches `{origin}` as an array, and any visitor can send one. Check the value with `is_string()` first.',
    lessonId: 'query-strings',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context =>
      context.source.code.includes('application/json')
        ? findSuperglobalKey(context, '$_POST')
        : null,
    title: 'No form field called "{name}" was sent',
    text: "`$_POST` holds only form fields. If the request has a JSON body, read it with `file_get_contents('php://input')` and decode it. For a field that may be missing, add a default with `??`.",
    lessonId: 'building-an-api',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context => findSuperglobalKey(context, '$_POST', '$_REQUEST'),
    title: 'No form field called "{name}" was sent',
    text: "The key exists only once a form with that field is posted. Add a default: `$_POST['{name}'] ?? ''`.",
    lessonId: 'forms',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context => findSuperglobalKey(context, '$_GET'),
    title: 'The address has no "{name}" in it',
    text: "The key exists only when the address has `?{name}=...`. Add a default: `$_GET['{name}'] ?? ''`.",
    lessonId: 'query-strings',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context => findSuperglobalKey(context, '$_SESSION'),
    title: 'The session has no "{name}" yet',
    text: "A session starts empty on the first visit. Add a default: `$_SESSION['{name}'] ?? null`.",
    lessonId: 'sessions',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context => findSuperglobalKey(context, '$_COOKIE'),
    title: 'No cookie called "{name}" was sent',
    text: "A cookie only comes back on the request after `setcookie()`. Add a default: `$_COOKIE['{name}'] ?? ''`.",
    lessonId: 'cookies',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context => findSuperglobalKey(context, '$_FILES'),
    title: 'No file called "{name}" was uploaded',
    text: 'Check with `isset()` first. The form needs `method="post"` and `enctype="multipart/form-data"`.',
    lessonId: 'uploads',
  },
  {
    message: UNDEFINED_KEY,
    inspect: context => findSuperglobalKey(context, '$_SERVER'),
    title: 'This request has no "{name}"',
    text: "`$_SERVER` holds only what came with the request, and a plain script has no request. Add a default: `$_SERVER['{name}'] ?? ''`.",
    lessonId: 'request-and-response',
  },
];
