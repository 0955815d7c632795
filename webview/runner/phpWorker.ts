import { TIME_LIMIT_MS } from '../../core/runner/limits';
import type { RunResult } from '../../core/runner/types';
import { formatDiagnostics } from './diagnostics';
import type { JobSummary, WorkerCommand, WorkerEvent, WorkerJob } from './workerProtocol';

/** How a platform, the browser or Node, starts the bundle of worker/main.ts on a thread. */
export interface WorkerPlatform {
  /** Also sends the thread the interpreter. An uncaught error becomes a 'failed' event. */
  spawnThread(handleEvent: (event: WorkerEvent) => void): {
    postMessage(command: WorkerCommand): void;
    terminate(): unknown;
  };
}

export interface JobOutcome {
  result: RunResult;
  /** Empty if PHP sent no headers. */
  headersJson: string;
  fileSnapshot?: string;
}

export interface PhpWorker {
  ready: Promise<void>;
  /** Takes one job at a time. The worker is unusable after a timeout or a rejection. */
  executeJob(job: WorkerJob): Promise<JobOutcome>;
  terminate(): void;
}

export function startPhpWorker(platform: WorkerPlatform): PhpWorker {
  let handleEvent: (event: WorkerEvent) => void;
  let rejectPending: (error: Error) => void;
  let failure: Error | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  const thread = platform.spawnThread(event => {
    if (event.type === 'failed')
      terminateThread(new Error(`The PHP worker failed: ${event.message}`));
    else handleEvent(event);
  });

  function terminateThread(error: Error): void {
    failure ??= error;
    clearTimeout(timeoutTimer);
    thread.terminate();
    rejectPending(failure);
  }

  const ready = new Promise<void>((resolve, reject) => {
    handleEvent = () => resolve();
    rejectPending = reject;
  });
  // executeJob() reports a failed start. This prevents an unhandled rejection if no job is sent.
  ready.catch(() => undefined);

  async function executeJob(job: WorkerJob): Promise<JobOutcome> {
    await ready;
    if (failure) throw failure;

    const output = { stdout: '', stderr: '', headers: '' };
    const { fileSnapshot, ...status } = await new Promise<JobSummary & { timedOut: boolean }>(
      (resolve, reject) => {
        const handleTimeout = () =>
          resolve({ exitOk: false, ms: TIME_LIMIT_MS, outputCapped: false, timedOut: true });
        rejectPending = reject;
        handleEvent = event => {
          if (event.type === 'started') timeoutTimer = setTimeout(handleTimeout, TIME_LIMIT_MS);
          else if (event.type === 'finished') resolve({ ...event.summary, timedOut: false });
          else if ('text' in event) output[event.type] += event.text;
        };
        thread.postMessage({ type: 'run', job });
      },
    );
    clearTimeout(timeoutTimer);
    // Ending the thread is the only way to stop a running script.
    if (status.timedOut) terminateThread(new Error('The PHP worker timed out.'));

    return {
      result: { stdout: output.stdout, stderr: formatDiagnostics(output.stderr), ...status },
      headersJson: output.headers,
      fileSnapshot,
    };
  }

  return {
    ready,
    executeJob,
    terminate: () => terminateThread(new Error('The PHP worker was terminated.')),
  };
}
