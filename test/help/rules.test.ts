import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { explainRun } from '../../core/help/explainRun';
import { LESSON_IDS } from '../../core/help/lessonIds';
import { GENERAL_RULES } from '../../core/help/rules/general';
import samples from '../fixtures/help/samples.json';
import { getHelp, readHelpFixtures } from '../support/helpFixtures';
import { findParseErrors } from '../support/phpMutations';
import { runner } from '../support/phpRunner';

/** The samples whose line to fix is not the line that PHP reports. */
const LINES_TO_FIX = {
  'missing-semicolon': 2,
  'unclosed-string': 2,
  'unclosed-brace': 2,
  'missing-array-comma': 3,
  'stray-else': 3,
  'too-few-arguments': 5,
  'argument-type': 5,
  'headers-already-sent': 2,
};

describe('sample mistakes', () => {
  test.each(samples)('$id gets specific help on the line to fix', async ({ id, code, line }) => {
    const help = await getHelp(code);
    expect(help.line).toBe(LINES_TO_FIX[id] ?? line);
    expect(GENERAL_RULES.map(rule => rule.title)).not.toContain(help.title);
  });
});

describe.each(readHelpFixtures('mistakes'))('mistakes in $name', ({ text }) => {
  const mistakes = parse(text);
  let parseErrors;
  // One run reports all the parse errors, which saves starting an interpreter for each.
  beforeAll(async () => {
    parseErrors = await findParseErrors(runner, mistakes);
  });

  test.each(mistakes)('%#: $expectedText', async ({ code, expectedLine, expectedText }) => {
    const parseError = parseErrors.find(program => program.code === code);
    const help = explainRun(code, parseError?.result ?? (await runner.run(code)));
    expect(`${help.title} ${help.text}`).toContain(expectedText);
    expect(help.line).toBe(expectedLine);
  });
});

test('links only to lessons of the course', () => {
  const paths = readdirSync(join(__dirname, '../../course'), { recursive: true });
  const directoryIds = paths.map(path => basename(path).replace(/^\d+-/, ''));
  expect(LESSON_IDS.filter(id => !directoryIds.includes(id))).toEqual([]);
});
