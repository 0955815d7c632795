import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  emailSchema,
  printedNameSchema,
  signInCodeSchema,
  snippetCodeSchema,
  snippetTitleSchema,
  timestampSchema,
} from '../../core/records';

const SCHEMAS = {
  email: emailSchema,
  name: printedNameSchema,
  'sign-in code': signInCodeSchema,
  code: snippetCodeSchema,
  title: snippetTitleSchema,
  timestamp: timestampSchema,
};

test.each([
  ['email', 'capitals and spaces', ' Ana@Example.COM\r\n', 'ana@example.com'],
  ['email', 'direction marks', '\u202aana@example.com\u202c', 'ana@example.com'],
  ['email', 'a full-width at sign', 'ana＠example.com', 'ana@example.com'],
  ['email', 'a curly apostrophe', 'o’brien+php@example.co.uk', "o'brien+php@example.co.uk"],
  ['sign-in code', 'spaces and a hyphen', ' 0123-45 67\n', '01234567'],
  ['sign-in code', 'full-width digits', '０１２３４５６７', '01234567'],
  ['name', 'a decomposed accent', ' Jose\u0301 ', 'José'],
  ['name', 'NUL and a line break', 'Ana\0\r\nRuiz', 'Ana Ruiz'],
  ['name', '80 astral characters', '𠮷'.repeat(80), '𠮷'.repeat(80)],
  ['title', '60 emoji', '🐘'.repeat(60), '🐘'.repeat(60)],
  ['code', '20,000 characters', ' '.repeat(20_000), ' '.repeat(20_000)],
])('%s with %s is accepted', (field, _description, input, expected) => {
  expect(v.parse(SCHEMAS[field], input)).toBe(expected);
});

test.each([
  ['email', 'only spaces', ' ', 'Enter your email address.'],
  ['email', 'no top-level domain', 'ana.ruiz@example', 'like name@example.com'],
  ['email', 'an inner line break', 'ana@example.com\nbo@example.com', 'like name@example.com'],
  ['email', 'an accent', 'josé@example.com', 'without accents'],
  ['email', '255 characters', `${'a'.repeat(243)}@example.com`, 'too long'],
  ['sign-in code', '7 digits', '1234567', 'Enter the 8 digits'],
  ['name', '1 character', ' A ', 'at least 2 characters'],
  ['name', '81 characters', 'a'.repeat(81), 'up to 80 characters'],
  ['title', 'only invisible characters', ' \u200b\t', 'Give your snippet a title.'],
  ['title', '61 characters', 'a'.repeat(61), 'up to 60 characters'],
  ['title', '500,000 combining marks', '\u0301\u0316'.repeat(250_000), 'up to 60 characters'],
  ['code', '20,001 characters', 'a'.repeat(20_001), 'up to 20,000 characters'],
  ['timestamp', 'an offset', '2027-01-01T00:00:00+0100', 'UTC timestamp'],
  ['timestamp', 'an impossible date', '2027-02-30T00:00:00.000Z', 'UTC timestamp'],
])('%s with %s is refused', (field, _description, input, expectedMessage) => {
  expect(() => v.parse(SCHEMAS[field], input)).toThrow(expectedMessage);
});
