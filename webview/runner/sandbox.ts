import type { PhpRunner } from '../../core/runner/types';
import { validateRequest, validateScript } from '../../core/runner/validateJob';
import { type JobOutcome, startPhpWorker, type WorkerPlatform } from './phpWorker';
import type { WorkerJob } from './workerProtocol';

/** Ending a thread frees whatever the garbage collector has left of its instances. */
export const JOBS_PER_WORKER = 50;
/** A new worker loads PHP again, so renewal waits for a pause and never stalls a grading. */
export const RENEWAL_IDLE_MS = 2000;

export interface Sandbox extends PhpRunner {
  /** Settles when the first instance is ready. Jobs may be sent earlier. */
  ready: Promise<void>;
  close(): void;
}

/** The PHP sandbox of both the runner page and Node. It runs jobs one at a time, in order. */
export function createSandbox(platform: WorkerPlatform): Sandbox {
  let worker = startPhpWorker(platform);
  let jobCount = 0;
  let isClosed = false;
  let renewalTimer: ReturnType<typeof setTimeout> | undefined;
  let lastJob: Promise<unknown> = Promise.resolve();

  function renewWorker(): void {
    if (isClosed) return;
    worker.terminate();
    worker = startPhpWorker(platform);
    jobCount = 0;
  }

  async function executeJob(job: WorkerJob): Promise<JobOutcome> {
    clearTimeout(renewalTimer);
    try {
      const outcome = await worker.executeJob(job);
      jobCount += 1;
      if (outcome.result.timedOut) renewWorker();
      else if (jobCount >= JOBS_PER_WORKER) renewalTimer = setTimeout(renewWorker, RENEWAL_IDLE_MS);
      return outcome;
    } catch (error) {
      renewWorker();
      throw error;
    }
  }

  function enqueueJob(job: WorkerJob): Promise<JobOutcome> {
    const outcome = lastJob.then(() => executeJob(job));
    lastJob = Promise.allSettled([outcome]);
    return outcome;
  }

  return {
    ready: worker.ready,
    async run(code, options = {}) {
      validateScript(code, options);
      return (await enqueueJob({ ...options, mode: 'script', code })).result;
    },
    async request(code, request, options = {}) {
      validateRequest(code, request);
      // Imported on demand: the cookie jar's list of domains would delay every start of PHP.
      const { sendRequest } = await import('./sendRequest');
      return sendRequest(enqueueJob, code, request, options);
    },
    close() {
      isClosed = true;
      clearTimeout(renewalTimer);
      worker.terminate();
    },
  };
}
