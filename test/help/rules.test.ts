import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { GENERAL_RULES } from '../../core/help/rules/general';
import samples from '../fixtures/help/samples.json';
import { readHelpFixtures, setUpPhp } from '../support/helpFixtures';

const php = setUpPhp();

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
  it.each(samples)('$id gets specific help on the line to fix', async ({ id, code, line }) => {
    const help = await php.getHelp(code);
    expect(help.line).toBe(LINES_TO_FIX[id] ?? line);
    expect(GENERAL_RULES.map(rule => rule.title)).not.toContain(help.title);
  });
});

describe.each(readHelpFixtures('mistakes'))('mistakes in $name', ({ text }) => {
  it.each(parse(text))('%#: $expectedText', async ({ code, expectedLine, expectedText }) => {
    const help = await php.getHelp(code);
    expect(`${help.title} ${help.text}`).toContain(expectedText);
    expect(help.line).toBe(expectedLine);
  });
});
