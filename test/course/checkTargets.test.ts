import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { checkTargets } from '../../scripts/course/check/checkTargets';
import { formatProblem } from '../../scripts/course/problems';
import { runner } from '../support/phpRunner';
import {
  blankExercise,
  choiceExercise,
  codeExercise,
  EXERCISES_FILE,
  formatFence,
  formatLesson,
  LESSON_DIRECTORY,
  LESSON_FILE,
  writeCourse,
} from './courseFixture';

async function getReport(courseDirectory, options = {}) {
  const report = await checkTargets(runner, { courseDirectory, targets: ['greeting'], ...options });
  return report.problems.map(formatProblem).join('\n');
}

function formatExample(code, ...attachments) {
  const fences = [['php', `<?php\n${code}`], ...attachments];
  return fences.map(([info, content]) => formatFence(info, content)).join('\n\n');
}

test("a finished lesson passes despite another unit's broken files", async () => {
  const cases = [...codeExercise.cases, { name: 'Zero', stdin: '0', output: '0' }];
  const courseDirectory = writeCourse({
    [LESSON_FILE]: formatLesson(
      'word '.repeat(350),
      'See [forms](lesson:forms).',
      formatExample('echo "Hi";', ['output', 'Hi']),
      formatExample('echo rand();', ['output varies', '7']),
      ':::mistake',
      formatExample('intdiv(1, 0);', [
        'error',
        'Fatal error: Uncaught DivisionByZeroError:\nDivision by zero in index.php on line 2',
      ]),
      ':::\n:::recap\nDone.\n:::',
    ),
    [EXERCISES_FILE]: [
      choiceExercise,
      blankExercise,
      { ...codeExercise, cases },
      { ...codeExercise, slug: 'two', format: 'write', printOnly: true, cases: [cases[0]] },
    ],
    [`${LESSON_DIRECTORY}/two.starter.php`]: '<?php',
    [`${LESSON_DIRECTORY}/two.solution.php`]: '<?php echo 2;',
    '2-web/unit.yaml': 'title: [',
    '2-web/01-forms/lesson.md': '```php',
  });
  expect(await getReport(courseDirectory)).toBe('');
});

test('a lesson that is named along with its unit is checked once', async () => {
  const courseDirectory = writeCourse({ [EXERCISES_FILE]: [choiceExercise] });
  const report = await checkTargets(runner, { courseDirectory, targets: ['greeting', 'basics'] });
  expect(report).toMatchObject({ lessonCount: 1, exerciseCount: 1 });
});

test('an unknown target is a problem', async () => {
  expect(await getReport(writeCourse(), { targets: ['missing'] })).toContain('named "missing"');
});

test.each([
  [
    /lesson\.md:3: The output differs.*Actual output:\s+\| 5/s,
    formatExample('echo 5;', ['output', '6']),
  ],
  ['The output has 2 lines, not 1', formatExample('echo "1\\n2";', ['output varies', '1'])],
  ['the example has no error fence', formatExample('echo $missing;')],
  ['differs from the error fence', formatExample('', ['error', 'Warning: Undefined variable'])],
  ['The example assigns to $_POST', formatExample('$_POST["tags"][0] = "a";')],
  ['is over 60 columns', formatFence('sql', 'a'.repeat(61))],
  ['The link "lesson:missing" does not resolve', '[Forms](lesson:missing)'],
  ['words of prose, found 701', 'word '.repeat(701)],
])('in a lesson, reports %s', async (message, part) => {
  expect(await getReport(writeCourse({ [LESSON_FILE]: formatLesson(part) }))).toMatch(message);
});

const textAnswerOptions = [
  { text: 'Nothing', correct: true },
  { output: '5', feedback: 'No.' },
];

test.each([
  ['differs from the correct option', { ...choiceExercise, code: '<?php echo 6;' }],
  ['The wrong option "5" is the real output', { ...choiceExercise, options: textAnswerOptions }],
  ['fails is true, but the code runs cleanly', { ...choiceExercise, fails: true }],
  ['fails is not true', { ...choiceExercise, code: '<?php echo 5, $missing;' }],
  ['accepted answers ["*"]: The output differs', { ...blankExercise, blanks: [['.', '*']] }],
  ['The chip "," gives the right output', { ...blankExercise, wrongChips: [','] }],
  [
    'The solution fails the case "Odd"',
    { ...codeExercise, cases: [{ name: 'Odd', stdin: '1', output: '3' }] },
  ],
  ['The solution breaks the rule', { ...codeExercise, forbid: [{ any: ['*'], message: 'Add.' }] }],
  ['The starter passes', { ...codeExercise, cases: [{ name: 'Zero', stdin: '0', output: '0' }] }],
  [
    'An empty program passes',
    { ...codeExercise, cases: [{ name: 'Call', call: 'echo 1;', output: '1' }] },
  ],
  ['only prints the expected text passes', { ...codeExercise, cases: [codeExercise.cases[0]] }],
  [
    'only prints the expected text passes',
    {
      ...codeExercise,
      cases: [{ name: 'Page', requests: [{ path: '/', expect: { bodyContains: ["It's"] } }] }],
    },
  ],
])('in an exercise, reports %s', async (message, exercise) => {
  expect(await getReport(writeCourse({ [EXERCISES_FILE]: [exercise] }))).toContain(message);
});

describe('the standard', () => {
  const question = {
    slug: 'why',
    format: 'choice',
    prompt: 'Why?',
    explanation: 'Because.',
    options: [
      { text: 'The long answer', correct: true },
      { text: 'Short', feedback: 'No.' },
    ],
  };

  test.each([
    '1-basics: Expected 12 lessons, found 1',
    '1-basics: Expected at least 3 diagrams, found 0',
    '1-basics: The unit has no challenge',
    '1-basics: The correct option is the longest in 2 of 2',
    'lesson.md: Expected 350 to 700 words of prose, found 2',
    'lesson.md: Expected at least 3 runnable examples, found 0',
    'lesson.md: The lesson has no :::mistake call-out',
    'lesson.md: The lesson has no :::recap call-out',
    'exercises.yaml: The lesson has no write exercise',
    'quiz.yaml: Expected at least 20 quiz questions, found 1',
    'quiz.yaml: No question covers these lessons: greeting',
    'quiz.yaml (why): The unit has no lesson "forms"',
    'quiz.yaml (why): It repeats the exercise greeting-why',
  ])('reports %s', async message => {
    const courseDirectory = writeCourse({
      [EXERCISES_FILE]: [{ ...question, title: 'Why', hint: 'Think.' }],
      '1-basics/quiz.yaml': [{ ...question, lesson: 'forms' }],
    });
    expect(await getReport(courseDirectory, { targets: ['1-basics'] })).toContain(message);
  });

  test('reports an exercise with too few cases', async () => {
    const report = await getReport(writeCourse({ [EXERCISES_FILE]: [codeExercise] }));
    expect(report).toContain('(double): Expected at least 3 cases, found 2');
  });

  test('reports a challenge with too few cases', async () => {
    const { title, explanation, cases } = codeExercise;
    const courseDirectory = writeCourse({
      '1-basics/challenge/challenge.yaml': { title, explanation, cases, hints: ['Add.'] },
      '1-basics/challenge/task.md': 'Double it.',
      '1-basics/challenge/starter.php': '<?php',
      '1-basics/challenge/solution.php': '<?php echo fgets(STDIN) * 2;',
    });
    const report = await getReport(courseDirectory, { targets: ['basics'] });
    expect(report).toContain('challenge.yaml: Expected at least 6 cases, found 2');
  });
});

describe('recording', () => {
  const webExample = formatExample(
    `session_start();
     setcookie('seen', '1', time() + 60);
     if ($_POST) header('Location: done', true, 303);
     else echo 'Saved ', bin2hex(random_bytes(8));`,
    ['setup', 'requests: [{ path: /notes/new, form: { text: Hi } }]'],
  );

  async function recordCourse() {
    const courseDirectory = writeCourse({ [LESSON_FILE]: formatLesson(webExample) });
    await getReport(courseDirectory, { shouldRecord: true });
    return courseDirectory;
  }

  function readRecording(courseDirectory) {
    const file = path.join(courseDirectory, LESSON_DIRECTORY, 'responses.json');
    return JSON.parse(readFileSync(file, 'utf8'))['greeting/1'];
  }

  test('follows redirects', async () => {
    expect(readRecording(await recordCourse())).toMatchObject([
      { request: { method: 'POST', path: '/notes/new' }, response: { status: 303 } },
      { request: { method: 'GET', path: '/notes/done' }, response: { status: 200 } },
    ]);
  });

  test('matches a later run with another session id and token', async () => {
    expect(await getReport(await recordCourse())).not.toContain('responses.json');
  });

  test('is kept when only volatile values have changed', async () => {
    const courseDirectory = await recordCourse();
    const recording = readRecording(courseDirectory);
    await getReport(courseDirectory, { shouldRecord: true });
    expect(readRecording(courseDirectory)).toEqual(recording);
  });

  test('is reported once the example prints something else', async () => {
    const courseDirectory = await recordCourse();
    const editedLesson = formatLesson(webExample.replace('Saved', 'Stored'));
    writeFileSync(path.join(courseDirectory, LESSON_FILE), editedLesson);
    expect(await getReport(courseDirectory)).toMatch(/differ from responses\.json.*Stored/s);
  });
});
