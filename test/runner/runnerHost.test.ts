import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MAX_CODE_CHARACTERS } from '../../core/runner/limits';
import {
  createRunnerHost,
  INITIAL_HOST_STATE,
  JOB_TIMEOUT_MS,
  START_TIMEOUT_MS,
} from '../../src/services/runner/runnerHost';

let host;
let state;
let sentCodes;

beforeEach(() => {
  vi.useFakeTimers();
  state = INITIAL_HOST_STATE;
  sentCodes = [];
  host = createRunnerHost(nextState => (state = nextState));
});
afterEach(() => vi.useRealTimers());

function sendReply(reply, frameKey = state.frameKey) {
  host.handleMessage(frameKey, JSON.stringify(reply));
}

function startPage() {
  host.handleLoad(state.frameKey, text => {
    const command = JSON.parse(text);
    if (command.type !== 'start') sentCodes.push(command.code);
  });
  sendReply({ type: 'ready' });
}

function finishJob(value = { stdout: 'ok' }) {
  sendReply({ type: 'finished', value });
}

/** Resolves to the job's stdout, or to the reason of its rejection. */
function submitJob(code = 'code') {
  return host.runner.run(code).then(
    result => result.stdout,
    error => error.reason,
  );
}

test('holds a job until the page is ready', async () => {
  const job = submitJob();
  expect(sentCodes).toEqual([]);
  startPage();
  finishJob();
  expect(await job).toBe('ok');
});

test('sends one job at a time, in order', () => {
  startPage();
  submitJob('first');
  submitJob('second');
  expect(sentCodes).toEqual(['first']);
  finishJob();
  expect(sentCodes).toEqual(['first', 'second']);
});

test('recreates the frame after a timeout and runs the next job there', async () => {
  startPage();
  const job = submitJob('loop');
  submitJob('next');
  finishJob({ stdout: 'partial', timedOut: true });
  expect(await job).toBe('partial');
  expect([state, sentCodes]).toEqual([{ status: 'starting', frameKey: 1 }, ['loop']]);
  startPage();
  expect(sentCodes).toEqual(['loop', 'next']);
});

test('stop() rejects the running and queued jobs and recreates the frame', async () => {
  startPage();
  const jobs = [submitJob(), submitJob()];
  host.runner.stop();
  expect(await Promise.all(jobs)).toEqual(['stopped', 'stopped']);
  expect(state.frameKey).toBe(1);
});

test('stop() keeps an idle frame', () => {
  startPage();
  host.runner.stop();
  expect(state).toEqual({ status: 'ready', frameKey: 0 });
});

test('ignores a late reply from a replaced frame', async () => {
  startPage();
  submitJob();
  host.runner.stop();
  startPage();
  const job = submitJob();
  sendReply({ type: 'finished', value: { stdout: 'stale' } }, 0);
  finishJob();
  expect(await job).toBe('ok');
});

test('fails only the running job when the WebView crashes', async () => {
  startPage();
  const jobs = [submitJob(), submitJob()];
  host.handleCrash(state.frameKey);
  startPage();
  finishJob();
  expect(await Promise.all(jobs)).toEqual(['crashed', 'ok']);
});

test('fails a job that the page never answers', async () => {
  startPage();
  const job = submitJob();
  vi.advanceTimersByTime(JOB_TIMEOUT_MS);
  expect([await job, state.frameKey]).toEqual(['crashed', 1]);
});

test('fails a job whose page never starts', async () => {
  const job = submitJob();
  vi.advanceTimersByTime(START_TIMEOUT_MS);
  expect(await job).toBe('crashed');
});

test('suspends the watchdog while the app is in the background', async () => {
  startPage();
  const job = submitJob();
  host.setAppActive(false);
  vi.advanceTimersByTime(10 * JOB_TIMEOUT_MS);
  host.setAppActive(true);
  finishJob();
  expect(await job).toBe('ok');
});

test('stops restarting a frame that keeps crashing until the next job', async () => {
  for (let crash = 0; crash < 3; crash++) host.handleCrash(state.frameKey);
  expect(state.frameKey).toBeNull();
  const job = submitJob();
  startPage();
  finishJob();
  expect(await job).toBe('ok');
});

test('rejects waiting and later jobs on an unsupported WebView', async () => {
  const job = submitJob();
  sendReply({ type: 'unsupported' });
  expect([await job, await submitJob(), state.status]).toEqual([
    'unsupported',
    'unsupported',
    'unsupported',
  ]);
});

test('refuses oversized code without sending it', async () => {
  startPage();
  expect(await submitJob('x'.repeat(MAX_CODE_CHARACTERS + 1))).toBe('refused');
  expect(sentCodes).toEqual([]);
});
