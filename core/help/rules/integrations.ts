import { findMissingSlash } from '../inspect/includes';
import { findValueOrigin } from '../inspect/variables';
import type { HelpRule } from '../types';

/** Files, HTTP, CSV, JSON, XML and dates. */
export const INTEGRATION_RULES: HelpRule[] = [
  {
    message: /\(https?:\S*\s[^]*\): Failed to open stream: HTTP request failed! HTTP\/\S+ 400/,
    title: 'An address cannot hold a space',
    text: 'Encode the values that go into it: `http_build_query()` for the part after `?`, and `rawurlencode()` for a piece of the path.',
    lessonId: 'calling-an-api',
  },
  {
    message: /HTTP request failed! HTTP\/\S+ (?<status>\d+)/,
    title: 'The API answered with status {status}',
    text: "PHP treats that as a failure and gives `false`. Set `'ignore_errors' => true` in the stream context to read the reply, which says why.",
    lessonId: 'calling-an-api',
  },
  {
    message: /\(https?:.*\): Failed to open stream/,
    title: 'The API did not answer',
    text: 'The request failed or took longer than its timeout. Check the result for `false`, and try again after a pause.',
    lessonId: 'unreliable-apis',
  },
  {
    message: /^\w+\((?<path>.*)\): Failed to open stream: No such file/,
    inspect: findMissingSlash,
    title: 'A slash is missing after __DIR__',
    text: "`__DIR__` does not end with a slash, so PHP looked for `{path}`. Write `__DIR__ . '/{name}'`.",
    lessonId: 'layouts',
  },
  {
    message: /^(?:include|require)(?:_once)?\((?<path>.*)\): Failed to open stream/,
    title: 'The file to include does not exist',
    text: 'PHP found no file at `{path}`. Check the name and the folder, capital letters included.',
    lessonId: 'layouts',
  },
  {
    message: /^\w+\((?<path>[^]*)\): Failed to open (?:stream|directory): No such file/,
    title: 'The file does not exist',
    text: 'PHP found nothing at `{path}`. Check the name and its folder. If the file may be missing, test with `is_file()` first. Files do not last from one run to the next.',
    lessonId: 'files-and-streams',
  },
  {
    message: /must be an open stream resource|not a valid stream resource|Bad file descriptor/,
    title: 'The file is not open for this',
    text: "Open it with `'r'` to read, or `'w'` or `'a'` to write, and call `fclose()` last.",
    lessonId: 'files-and-streams',
  },
  {
    message: /^(?<name>\S+)\(\): the \$escape parameter must be provided/,
    title: '{name}() needs its escape argument',
    text: "Add `escape: ''` as the last argument to read and write standard CSV.",
    lessonId: 'csv',
  },
  {
    message: /^Uncaught JsonException: (?:Syntax error|Control character|State mismatch)/,
    title: 'This text is not valid JSON',
    text: 'JSON needs double quotes around keys and text, and no comma after the last item. For text from outside, catch the `JsonException`.',
    lessonId: 'json',
  },
  {
    message: /(?:array offset|read property ".*") on null|^foreach\(\).* null given/,
    inspect: context => findValueOrigin(context, 'json_decode'),
    title: 'The decoded JSON is null',
    text: '`json_decode()` on line {originLine} gives `null` when its text is not valid JSON. Pass `flags: JSON_THROW_ON_ERROR` to see why.',
    lessonId: 'json',
  },
  {
    message: /Cannot use object of type stdClass as array/,
    title: 'This is an object, not an array',
    text: 'Read it with an arrow, as in `$user->name`. To get arrays from JSON, call `json_decode($json, true)`.',
    lessonId: 'json',
  },
  {
    message: /^(?:simplexml_load_\w+|SimpleXMLElement::__construct)\(\)|not be parsed as XML/,
    title: 'This text is not valid XML',
    text: 'Every tag must be closed, and `&` is written `&amp;`. To handle bad XML yourself, call `libxml_use_internal_errors(true)` and check for `false`.',
    lessonId: 'xml-feeds',
  },
  {
    message: /Failed to parse time string \((?<value>[^]*)\) at position/,
    title: 'PHP cannot read this date',
    text: '`{value}` is not in a form that it knows. Use `2030-12-31`, or give the form to `DateTimeImmutable::createFromFormat()`.',
    lessonId: 'dates',
  },
  {
    message: /(?:Unknown or bad timezone \(|Timezone ID ')(?<value>[^')]*)/,
    title: 'PHP does not know this time zone',
    text: 'In place of `{value}`, give a region and a city, such as `Europe/London`, or `UTC`.',
    lessonId: 'dates',
  },
];
