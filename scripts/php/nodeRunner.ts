import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type { PhpRunner } from '../../core/runner/types';
import type { WorkerPlatform } from '../../webview/runner/phpWorker';
import { createSandbox, type Sandbox } from '../../webview/runner/sandbox';
import type { WorkerCommand } from '../../webview/runner/workerProtocol';
import { buildWorkerSource, PHP_WASM_PATH } from './buildWorker';

/** Close to a Chromium worker's stack, so that deep recursion fails here as it does on a phone. */
const STACK_SIZE_MB = 0.7;

export interface NodeRunner extends PhpRunner {
  close(): Promise<void>;
}

async function createNodePlatform(): Promise<WorkerPlatform> {
  const [workerSource, module] = await Promise.all([
    buildWorkerSource('worker/main.ts'),
    readFile(PHP_WASM_PATH).then(bytes => WebAssembly.compile(bytes)),
  ]);
  return {
    spawnThread(handleEvent) {
      const worker = new Worker(path.join(__dirname, 'workerThread.mjs'), {
        workerData: { workerSource },
        // The thread runs plain JavaScript, and would otherwise inherit tsx's loader.
        execArgv: [],
        resourceLimits: { stackSizeMb: STACK_SIZE_MB },
      });
      worker.on('message', handleEvent);
      worker.on('error', error => handleEvent({ type: 'failed', message: error.message }));
      worker.postMessage({ type: 'wasmModule', module } satisfies WorkerCommand);
      return worker;
    },
  };
}

/** The app's sandbox on up to `concurrency` worker threads, which start on demand. */
export async function createNodeRunner({ concurrency = 1 } = {}): Promise<NodeRunner> {
  const platform = await createNodePlatform();
  const sandboxes: Sandbox[] = [];
  const idleSandboxes: Sandbox[] = [];
  const waitingJobs: ((sandbox: Sandbox) => void)[] = [];

  async function acquireSandbox(): Promise<Sandbox> {
    if (idleSandboxes.length === 0 && sandboxes.length < concurrency) {
      const sandbox = createSandbox(platform);
      sandboxes.push(sandbox);
      return sandbox;
    }
    return idleSandboxes.shift() ?? new Promise(resolve => waitingJobs.push(resolve));
  }

  async function runOnSandbox<Result>(job: (sandbox: Sandbox) => Promise<Result>): Promise<Result> {
    const sandbox = await acquireSandbox();
    try {
      return await job(sandbox);
    } finally {
      const startNextJob = waitingJobs.shift();
      if (startNextJob) startNextJob(sandbox);
      else idleSandboxes.push(sandbox);
    }
  }

  return {
    run: (code, options) => runOnSandbox(sandbox => sandbox.run(code, options)),
    request: (code, request, options) =>
      runOnSandbox(sandbox => sandbox.request(code, request, options)),
    close() {
      for (const sandbox of sandboxes) sandbox.close();
      return Promise.resolve();
    },
  };
}
