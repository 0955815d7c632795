import { expect, test } from 'vitest';
import { parseSettings } from '../../server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/trunkline',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'Trunkline <hello@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

test('one error names every missing or blank setting', () => {
  expect(() => parseSettings({ SMTP_URL: ' ' })).toThrow(
    Object.keys(REQUIRED)
      .map(name => `  ${name} is not set`)
      .join('\n'),
  );
});

test('by default the server listens on loopback', () => {
  expect(parseSettings(REQUIRED)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('by default the server trusts no proxy', () => {
  expect(parseSettings(REQUIRED).TRUST_PROXY).toBeUndefined();
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@host/db'],
  ['SMTP_URL', 'user:hunter2@host'],
  ['MAIL_FROM', 'nobody'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['CODES_PER_IP_PER_HOUR', 'many'],
])('an invalid %s is named without its value', (name, value) => {
  const parse = () => parseSettings({ ...REQUIRED, [name]: value });
  expect(parse).toThrow(`${name} must`);
  expect(parse).not.toThrow(value);
});
