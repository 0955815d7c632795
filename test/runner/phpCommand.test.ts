import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

const files = {
  'greet.php': '<?php echo "Hi ", readline();',
  'greet.stdin': 'Ana\n',
  'typo.php': '<?php\n$name = "Ana";\necho $nmae;',
  'count.php': '<?php session_start(); echo $_SESSION["n"] = ($_SESSION["n"] ?? 0) + 1;',
  'count.requests.json': '[{"method": "GET", "path": "/"}, {"method": "GET", "path": "/"}]',
};

let command;
let reports;

beforeAll(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'trunkline-php-'));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(directory, name), text);
  const paths = ['greet', 'missing', 'typo', 'count'].map(name =>
    path.join(directory, `${name}.php`),
  );
  command = spawnSync('npm', ['run', '--silent', 'php', '--', '--json', ...paths], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  reports = command.stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
});

test('reads stdin from the file beside the script', () => {
  expect(reports[0]).toMatchObject({
    stdout: 'Hi Ana',
    stderr: '',
    exitOk: true,
    timedOut: false,
    help: null,
  });
});

test('explains a warning', () => {
  expect(reports[1].help).toEqual({
    line: 3,
    title: expect.any(String),
    text: expect.stringContaining('$name'),
  });
});

test('sends requests in order with cookies kept', () => {
  expect(reports[2].responses).toMatchObject([
    { status: 200, body: '1' },
    { status: 200, body: '2' },
  ]);
});

test('names a missing file and exits with 1', () => {
  expect(command).toMatchObject({ status: 1, stderr: expect.stringContaining('missing.php') });
});
