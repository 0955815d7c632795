import path from 'node:path';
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

test('the runner page starts in a same-origin iframe', async ({ page }) => {
  await page.route('http://app.test/', route =>
    route.fulfill({ contentType: 'text/html', body: '<iframe src="runner/index.html"></iframe>' }),
  );
  await page.route('http://app.test/runner/*', route =>
    route.fulfill({
      path: path.join(path.dirname(htmlPath), path.basename(route.request().url())),
    }),
  );
  await page.goto('http://app.test/');
  const reply = await page.frames()[1].evaluate(
    () =>
      new Promise(postMessage => {
        window.ReactNativeWebView = { postMessage };
        window.dispatchEvent(new MessageEvent('message', { data: '{"type":"start"}' }));
      }),
  );
  expect(reply).toBe('{"type":"ready"}');
});
