import { expect, test } from 'vitest';
import { indexCourse } from '../../core/course/courseIndex';
import { getExample } from '../../core/course/examples';
import { buildPack } from '../../scripts/course/buildPack';
import { formatProblem } from '../../scripts/course/problems';
import {
  blankExercise,
  choiceExercise,
  codeExercise,
  EXERCISES_FILE,
  formatFence,
  formatLesson,
  LESSON_FILE,
  writeCourse,
} from './courseFixture';

function buildCourse(files) {
  const { pack, problems } = buildPack(writeCourse(files));
  expect(problems).toEqual([]);
  return indexCourse(pack);
}

test('items are packed in study order with their XP', () => {
  const { slug, format, prompt, explanation, options } = choiceExercise;
  const course = buildCourse({
    [EXERCISES_FILE]: [codeExercise],
    '1-basics/quiz.yaml': [{ slug, format, prompt, explanation, options, lesson: 'greeting' }],
    '1-basics/challenge/challenge.yaml': {
      title: 'Bill',
      hints: ['Add.'],
      explanation,
      cases: codeExercise.cases,
    },
    '1-basics/challenge/task.md': 'Split it.',
    '1-basics/challenge/starter.php': '<?php',
    '1-basics/challenge/solution.php': '<?php',
  });
  expect(course.items.map(({ id, order, xp }) => [id, order, xp])).toEqual([
    ['greeting', 1, 10],
    ['greeting-double', 2, 15],
    ['basics-quiz', 3, 30],
    ['basics-challenge', 4, 50],
  ]);
});

test('a unit with no lessons has no items', () => {
  expect(buildCourse().getUnit('web')).toMatchObject({ order: 2, itemIds: [], contentVersion: 3 });
});

test('an example in a call-out takes the fences that follow it', () => {
  const course = buildCourse({
    '1-basics/shop.sql': 'CREATE TABLE teas (name);',
    [LESSON_FILE]: formatLesson(
      ':::mistake',
      formatFence('php unsafe', '<?php echo 1;'),
      formatFence('input', 'Ana'),
      formatFence('file a.txt', ':::'),
      formatFence('setup', 'database: ../shop.sql'),
      formatFence('output', '1'),
      ':::',
    ).replaceAll('\n', '\r\n'),
  });
  expect(getExample(course, 'greeting/1').example).toMatchObject({
    code: '<?php echo 1;',
    stdin: 'Ana\n',
    output: '1',
    isUnsafe: true,
    workspace: { files: { 'a.txt': ':::\n' }, database: { fileName: 'shop.db' } },
  });
});

function buildFirstCase(caseYaml) {
  const exercise = 'slug: double, format: fix, title: T, prompt: P, hint: H, explanation: E';
  const course = buildCourse({ [EXERCISES_FILE]: `- { ${exercise}, cases: [${caseYaml}] }` });
  return course.getTestCases('greeting-double')[0];
}

test('unquoted YAML scalars keep their spelling', () => {
  expect(buildFirstCase('{ name: null, stdin: 007, output: 1.50 }')).toMatchObject({
    name: 'null',
    stdin: '007',
    expectedOutput: '1.50',
  });
});

test('a json request is a POST whose values keep their types', () => {
  const { requests } = buildFirstCase('{ name: N, requests: [{ path: /, json: [1.50, null] }] }');
  expect(requests[0].request).toEqual({
    method: 'POST',
    path: '/',
    headers: { 'Content-Type': 'application/json' },
    body: '[1.5,null]',
  });
});

test("a blank's answer is its completed code", () => {
  const [question] = buildCourse({ [EXERCISES_FILE]: [blankExercise] }).getQuestions(
    'greeting-join',
  );
  expect(question).toMatchObject({ answer: '<?php echo 2 . 3;', options: ['+', '.'] });
});

test.each([
  ['lesson.md:1: The first line must be', { [LESSON_FILE]: 'Greeting' }],
  ['lesson.md:3: The fence is not closed', { [LESSON_FILE]: formatLesson('```php') }],
  ['lesson.md:3: The call-out is not closed', { [LESSON_FILE]: formatLesson(':::tip') }],
  [
    'lesson.md:3: The output fence must directly follow',
    { [LESSON_FILE]: formatLesson(formatFence('output', '1')) },
  ],
  [
    'lesson.md:3: Missing key "caption"',
    { [LESSON_FILE]: formatLesson(formatFence('diagram', 'type: flow')) },
  ],
  [
    'lesson.md:3: The web example has no recording',
    {
      [LESSON_FILE]: formatLesson(
        formatFence('php', 'Hi'),
        formatFence('setup', 'requests: [{ path: / }]'),
      ),
    },
  ],
  ['exercises.yaml: Invalid YAML', { [EXERCISES_FILE]: '- slug: [' }],
  [
    'exercises.yaml (sum): Unknown key "hints"',
    { [EXERCISES_FILE]: [{ ...choiceExercise, hints: [] }] },
  ],
  ['(join): code has 0 blanks', { [EXERCISES_FILE]: [{ ...blankExercise, code: '<?php' }] }],
  [
    'half.solution.php: The file does not exist',
    { [EXERCISES_FILE]: [{ ...codeExercise, slug: 'half' }] },
  ],
  ['The id "greeting-sum" is not unique', { [EXERCISES_FILE]: [choiceExercise, choiceExercise] }],
  ['The id "greeting" is not unique', { '2-web/01-greeting/lesson.md': '# Again' }],
])('reports %s', (message, files) => {
  const { problems } = buildPack(writeCourse(files));
  expect(problems.map(formatProblem)).toEqual([expect.stringContaining(message)]);
});
