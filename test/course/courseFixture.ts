import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';

export const LESSON_DIRECTORY = '1-basics/01-greeting';
export const LESSON_FILE = `${LESSON_DIRECTORY}/lesson.md`;
export const EXERCISES_FILE = `${LESSON_DIRECTORY}/exercises.yaml`;

export function formatFence(info, content) {
  return `\`\`\`${info}\n${content}\n\`\`\``;
}

export function formatLesson(...parts) {
  return ['# Greeting', ...parts].join('\n\n');
}

const commonKeys = { title: 'Title', prompt: 'Prompt.', hint: 'Hint.', explanation: 'Why.' };

export const choiceExercise = {
  ...commonKeys,
  slug: 'sum',
  format: 'choice',
  code: '<?php echo 2 + 3;',
  options: [
    { output: '5', correct: true },
    { output: '23', feedback: 'It adds.' },
  ],
};

export const blankExercise = {
  ...commonKeys,
  slug: 'join',
  format: 'blank',
  code: '<?php echo 2 ___ 3;',
  blanks: [['.']],
  wrongChips: ['+'],
  output: '23',
};

export const codeExercise = {
  ...commonKeys,
  slug: 'double',
  format: 'fix',
  cases: [
    { name: 'One', stdin: '1', output: '2' },
    { name: 'Four', stdin: '4', output: '8' },
  ],
};

const defaultFiles = {
  'course.yaml': { contentVersion: 3 },
  '1-basics/unit.yaml': { title: 'Basics', summary: 'Start here.' },
  '2-web/unit.yaml': { title: 'Web', summary: 'Build pages.' },
  [LESSON_FILE]: formatLesson('Say hello.'),
  [`${LESSON_DIRECTORY}/double.starter.php`]: '<?php echo fgets(STDIN);',
  [`${LESSON_DIRECTORY}/double.solution.php`]: '<?php echo fgets(STDIN) * 2;',
};

/** Writes a temporary course and returns its directory. Content that is not a string becomes YAML. */
export function writeCourse(files = {}) {
  const courseDirectory = mkdtempSync(path.join(tmpdir(), 'course-'));
  onTestFinished(() => rmSync(courseDirectory, { recursive: true }));
  for (const [name, content] of Object.entries({ ...defaultFiles, ...files })) {
    const file = path.join(courseDirectory, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, typeof content === 'string' ? content : stringify(content));
  }
  return courseDirectory;
}
