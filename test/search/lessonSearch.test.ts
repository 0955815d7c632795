import { expect, test, vi } from 'vitest';
import { buildLessonIndex } from '../../core/search/lessonIndex';
import { createLessonSearch } from '../../core/search/lessonSearch';

function buildLesson(id, title, text, code, errorOutput = '') {
  const blocks = [
    { type: 'markdown', text },
    { type: 'callout', kind: 'mistake', blocks: [{ type: 'example', code, errorOutput }] },
  ];
  return { kind: 'lesson', id, title, blocks };
}

const teachingLessons = [
  buildLesson(
    'defaults',
    'Choosing a value',
    'Values go missing. The `??` operator gives a default.',
    'echo $name ?? "guest";',
  ),
  buildLesson(
    'transforming',
    'Transforming lists',
    'Use **`array_map()`** to change each item.',
    '$names = array_map(trim(...), $names);',
  ),
  buildLesson(
    'responses',
    'Request and response',
    'Call `header()` before any output.',
    'echo 1;\nheader("X-A: 1");',
    'Warning: Cannot modify header information - headers already sent by (output started at index.php:2)',
  ),
  buildLesson(
    'sessions',
    'Sessions',
    'A session keeps `$_SESSION` between requests.',
    'session_start();\n  $_SESSION["visits"] = 1;',
  ),
  buildLesson(
    'adding-rows',
    'Adding rows safely',
    '## Prepared statements\n\nA prepared statement keeps values apart from SQL.',
    '$insert = $db->prepare($sql);',
  ),
];

// These use every term more often than its teaching lesson does, but teach none of them.
const laterLessons = Array.from({ length: 6 }, (_value, index) =>
  buildLesson(
    `project-${index}`,
    'A project',
    'Be prepared: the session already has each statement. Headers are sent with the statement.',
    '$_SESSION["a"] = array_map($statement, $_SESSION["a"] ?? $_GET["a"] ?? []);\n'.repeat(4),
  ),
);

const course = {
  items: [...teachingLessons, { kind: 'quiz', title: 'Sessions' }, ...laterLessons],
};
const createSearch = source => createLessonSearch(source, async () => buildLessonIndex(source));
const { search } = createSearch(course);

test.each([
  ['array_map', 'transforming', 'array_map'],
  ['Array_Map()', 'transforming', 'array_map'],
  ['array map', 'transforming', 'array_map'],
  ['array_m', 'transforming', 'array_map'],
  ['$_SESSION', 'sessions', '$_SESSION'],
  ['sesion', 'sessions', 'session'],
  ['what is a session?', 'sessions', 'session'],
  ['??', 'defaults', '??'],
  ['“prepared statements”', 'adding-rows', 'prepared statement'],
  ['headers already sent', 'responses', 'headers already sent'],
])('%s ranks %s first and marks %s', async (query, lessonId, matchedText) => {
  const [{ lesson, line, matchStart, matchEnd }] = await search(query);
  expect([lesson.id, line.slice(matchStart, matchEnd)]).toEqual([lessonId, matchedText]);
});

test('a match in prose is its sentence without Markdown', async () => {
  const [result] = await search('??');
  expect(result).toMatchObject({ line: 'The ?? operator gives a default.', isCode: false });
});

test('a match in code is its line, with the index of its block', async () => {
  const [result] = await search('visits');
  expect(result).toMatchObject({ line: '$_SESSION["visits"] = 1;', isCode: true, blockIndex: 1 });
});

test('a match in the title alone shows the opening line', async () => {
  const [result] = await search('choosing');
  expect(result).toMatchObject({ line: 'Values go missing.', matchStart: 0, matchEnd: 0 });
});

test.each(['', '  ', '((', 'zebra', 'constructor', '__proto__'])(
  '%j finds nothing',
  async query => {
    expect(await search(query)).toEqual([]);
  },
);

test('a term named like a property of Object is found', async () => {
  const lesson = buildLesson('classes', 'Classes', 'A constructor sets up the object.', '');
  const results = await createSearch({ items: [lesson] }).search('constructor');
  expect(results).toMatchObject([{ matchStart: 2, matchEnd: 13 }]);
});

test('the index is not read before the first use', () => {
  const readIndexJson = vi.fn();
  createLessonSearch(course, readIndexJson);
  expect(readIndexJson).not.toHaveBeenCalled();
});
