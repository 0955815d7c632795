import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSandbox, JOBS_PER_WORKER, RENEWAL_IDLE_MS } from '../../webview/runner/sandbox';

let threads;
let sandbox;

/** A thread that finishes every job at once, and fails on the code 'crash'. */
function spawnThread(handleEvent) {
  const thread = {
    terminate: vi.fn(),
    postMessage: ({ job }) =>
      handleEvent(
        job.code === 'crash'
          ? { type: 'failed', message: 'out of memory' }
          : { type: 'finished', summary: { exitOk: true } },
      ),
  };
  threads.push(thread);
  Promise.resolve().then(() => handleEvent({ type: 'ready' }));
  return thread;
}

beforeEach(() => {
  vi.useFakeTimers();
  threads = [];
  sandbox = createSandbox({ spawnThread });
});
afterEach(() => vi.useRealTimers());

test('renews the worker at the first pause after a batch of jobs', async () => {
  for (let index = 0; index <= JOBS_PER_WORKER; index++) await sandbox.run('');
  expect(threads).toHaveLength(1);
  vi.advanceTimersByTime(RENEWAL_IDLE_MS);
  expect(threads).toHaveLength(2);
  expect(threads[0].terminate).toHaveBeenCalled();
});

test('rejects the job of a failed worker and runs the next on a new one', async () => {
  await expect(sandbox.run('crash')).rejects.toThrow('out of memory');
  expect(await sandbox.run('')).toMatchObject({ exitOk: true });
  expect(threads).toHaveLength(2);
});
