import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import type { RunnerCommand, RunnerJob, RunnerReply } from '../../core/runner/protocol';
import type { HttpExchange, PhpRunner, RunResult } from '../../core/runner/types';

/** Delivers `command` as react-native-webview does, and returns the page's reply. */
async function sendCommand(page: Page, command: RunnerCommand): Promise<RunnerReply> {
  const replyText = await page.evaluate(
    data =>
      new Promise<string>(postMessage => {
        Object.assign(window, { ReactNativeWebView: { postMessage } });
        window.dispatchEvent(new MessageEvent('message', { data }));
      }),
    JSON.stringify(command),
  );
  return JSON.parse(replyText) as RunnerReply;
}

/** Opens the built runner page at `htmlPath` from file://, as a phone does. */
export async function openRunnerPage(page: Page, htmlPath: string): Promise<PhpRunner> {
  await page.goto(pathToFileURL(htmlPath).href);
  const startReply = await sendCommand(page, { type: 'start' });
  if (startReply.type !== 'ready') {
    throw new Error(`The runner page did not start: ${JSON.stringify(startReply)}`);
  }

  async function runJob(job: RunnerJob): Promise<RunResult | HttpExchange> {
    const reply = await sendCommand(page, job);
    if (reply.type !== 'finished') throw new Error(`The job failed: ${JSON.stringify(reply)}`);
    return reply.value;
  }

  return {
    run: (code, options) => runJob({ type: 'run', code, options }) as Promise<RunResult>,
    request: (code, request, options) =>
      runJob({ type: 'request', code, request, options }) as Promise<HttpExchange>,
  };
}
