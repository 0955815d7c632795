import { expect, test } from 'vitest';
import {
  MAX_CODE_CHARACTERS,
  MAX_OUTPUT_BYTES,
  MAX_STDIN_CHARACTERS,
} from '../../core/runner/limits';
import { runner } from '../support/phpRunner';
import {
  assertSandboxCase,
  attemptLoopbackConnections,
  sandboxCases,
} from '../support/sandboxCases';
import { runPhp } from './runnerCalls';

test.each(sandboxCases)('$id', sandboxCase => assertSandboxCase(expect, runner, sandboxCase));

test('opens no connection to a loopback server', async () => {
  expect(await attemptLoopbackConnections(runner)).toEqual({
    stdout: '0 succeeded',
    connectionCount: 0,
  });
});

test('keeps output of exactly the cap, written a byte at a time', async () => {
  const result = await runPhp(`for ($i = 0; $i < ${MAX_OUTPUT_BYTES}; $i++) echo 'x';`);
  expect(result).toMatchObject({
    stdout: 'x'.repeat(MAX_OUTPUT_BYTES),
    outputCapped: false,
    exitOk: true,
  });
});

test('fails writes past the disk quota', async () => {
  const result = await runPhp(
    `while (file_put_contents('log', str_repeat('x', 1 << 20), FILE_APPEND));`,
  );
  expect(result.stderr).toContain('No space left on device');
});

test('fails ftruncate() past the disk quota', async () => {
  expect((await runPhp(`var_export(ftruncate(fopen('a', 'w'), 1 << 30));`)).stdout).toBe('false');
});

test('does not count deleted files towards the disk quota', async () => {
  const result = await runPhp(
    `for ($i = 0; $i < 50; $i++) { file_put_contents("f$i", str_repeat('x', 1 << 20)); unlink("f$i"); }`,
  );
  expect(result).toMatchObject({ stderr: '', exitOk: true });
});

test('refuses code over the limit', async () => {
  await expect(runner.run('x'.repeat(MAX_CODE_CHARACTERS + 1))).rejects.toThrow(
    '200,000 characters',
  );
});

test('refuses stdin over the limit', async () => {
  await expect(runPhp('', { stdin: 'x'.repeat(MAX_STDIN_CHARACTERS + 1) })).rejects.toThrow(
    '1,000,000 characters',
  );
});

test('reads stdin up to the limit', async () => {
  const result = await runPhp('echo strlen(stream_get_contents(STDIN));', {
    stdin: 'x'.repeat(MAX_STDIN_CHARACTERS),
  });
  expect(result.stdout).toBe(String(MAX_STDIN_CHARACTERS));
});
