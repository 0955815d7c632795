import { expect, test } from '@playwright/test';
import { buildWebviewPage } from '../../scripts/buildWebviewPage';
import { openRunnerPage } from '../../scripts/php/chromiumRunner';
import {
  assertSandboxCase,
  attemptLoopbackConnections,
  sandboxCases,
} from '../support/sandboxCases';

let htmlPath;

test.beforeAll(async () => {
  htmlPath = await buildWebviewPage('runner');
});

test('the runner page passes the sandbox cases from file://, with no console error', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  const runner = await openRunnerPage(page, htmlPath);
  for (const sandboxCase of sandboxCases) {
    await test.step(sandboxCase.id, () => assertSandboxCase(expect, runner, sandboxCase));
  }
  expect(errors).toEqual([]);
});

test('the runner page opens no connection to a loopback server', async ({ page }) => {
  const runner = await openRunnerPage(page, htmlPath);
  expect(await attemptLoopbackConnections(runner)).toEqual({
    stdout: '0 succeeded',
    connectionCount: 0,
  });
});

test('the runner page encodes an upload that PHP accepts', async ({ page }) => {
  const runner = await openRunnerPage(page, htmlPath);
  const { response } = await runner.request('<?php readfile($_FILES["note"]["tmp_name"]);', {
    method: 'POST',
    path: '/',
    uploads: [
      { field: 'note', fileName: 'a.txt', contentType: 'text/plain', base64: btoa('hello') },
    ],
  });
  expect(response.body).toBe('hello');
});

test('the runner page reports a WebView without DecompressionStream as unsupported', async ({
  page,
}) => {
  await page.addInitScript(() => delete window.DecompressionStream);
  await expect(openRunnerPage(page, htmlPath)).rejects.toThrow('unsupported');
});
