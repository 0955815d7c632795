import { TIME_LIMIT_MS } from '../../../core/runner/limits';
import type { RunnerCommand, RunnerJob, RunnerReply } from '../../../core/runner/protocol';
import { RunnerError } from '../../../core/runner/runnerError';
import type { HttpExchange, RunResult } from '../../../core/runner/types';
import { validateRequest, validateScript } from '../../../core/runner/validateJob';
import type { RunnerStatus, StoppablePhpRunner } from './runnerContext';

/** Allows for loading and compiling PHP on a slow phone. */
export const START_TIMEOUT_MS = 30_000;
/** A job can also wait for the page to renew its worker. */
export const JOB_TIMEOUT_MS = TIME_LIMIT_MS + 15_000;
/** After this many crashes in a row, the frame is mounted again only for a new job. */
const MAX_AUTOMATIC_RESTARTS = 2;

const MESSAGES = {
  stopped: 'Stopped.',
  crashed: 'PHP stopped unexpectedly. Your code is safe, so run it again.',
  unsupported:
    'PHP can’t start on this phone yet. On Android, update Android System WebView in Google Play. On an iPhone, use iOS 16.4 or later, with Lockdown Mode off for Trunkline.',
};

export interface RunnerHostState {
  status: RunnerStatus;
  /** The React key of the frame to mount, or null for none. A new key is a new WebView. */
  frameKey: number | null;
}

export const INITIAL_HOST_STATE: RunnerHostState = { status: 'starting', frameKey: 0 };

/** The handlers ignore a `frameKey` that is no longer the current one. */
export interface RunnerHost {
  runner: StoppablePhpRunner;
  handleLoad(frameKey: number, postMessage: (text: string) => void): void;
  handleMessage(frameKey: number, text: string): void;
  handleCrash(frameKey: number): void;
  /** The system suspends a WebView in the background, so the watchdog runs only while active. */
  setAppActive(isActive: boolean): void;
}

type JobValue = RunResult | HttpExchange;

interface PendingJob {
  job: RunnerJob;
  resolve(value: JobValue): void;
  reject(error: RunnerError): void;
}

function rejectJobs(jobs: (PendingJob | undefined)[], reason: keyof typeof MESSAGES): void {
  for (const job of jobs) job?.reject(new RunnerError(reason, MESSAGES[reason]));
}

/** The app's side of the runner page: it queues jobs and decides when the page is recreated. */
export function createRunnerHost(onStateChange: (state: RunnerHostState) => void): RunnerHost {
  const queue: PendingJob[] = [];
  let runningJob: PendingJob | undefined;
  let state = INITIAL_HOST_STATE;
  let lastFrameKey = 0;
  let postToFrame: ((text: string) => void) | undefined;
  let crashCount = 0;
  let isAppActive = true;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: RunnerHostState): void {
    state = nextState;
    onStateChange(state);
  }

  function sendCommand(command: RunnerCommand): void {
    postToFrame?.(JSON.stringify(command));
  }

  function recreateFrame(): void {
    lastFrameKey += 1;
    setState({ status: 'starting', frameKey: lastFrameKey });
  }

  function takeRunningJob(): PendingJob | undefined {
    const job = runningJob;
    runningJob = undefined;
    return job;
  }

  function resetWatchdog(): void {
    clearTimeout(watchdog);
    if (isAppActive && (runningJob || queue.length > 0)) {
      watchdog = setTimeout(recoverFromCrash, runningJob ? JOB_TIMEOUT_MS : START_TIMEOUT_MS);
    }
  }

  function startNextJob(): void {
    if (runningJob) return;
    if (state.status === 'ready') runningJob = queue.shift();
    resetWatchdog();
    if (runningJob) sendCommand(runningJob.job);
  }

  /** Fails the running job or, if the page crashed with none running, every queued job. */
  function recoverFromCrash(): void {
    rejectJobs(runningJob ? [takeRunningJob()] : queue.splice(0), 'crashed');
    crashCount += 1;
    if (crashCount <= MAX_AUTOMATIC_RESTARTS || queue.length > 0) recreateFrame();
    else setState({ status: 'starting', frameKey: null });
    startNextJob();
  }

  function finishJob(value: JobValue): void {
    takeRunningJob()?.resolve(value);
    crashCount = 0;
    const result = 'result' in value ? value.result : value;
    if (result.timedOut) recreateFrame();
  }

  function handleReply(reply: RunnerReply): void {
    switch (reply.type) {
      case 'ready':
        setState({ ...state, status: 'ready' });
        break;
      case 'unsupported':
        setState({ status: 'unsupported', frameKey: null });
        rejectJobs(queue.splice(0), 'unsupported');
        break;
      case 'finished':
        finishJob(reply.value);
        break;
      case 'failed':
        if (reply.reason === 'crashed') recoverFromCrash();
        else takeRunningJob()?.reject(new RunnerError(reply.reason, reply.message));
    }
    startNextJob();
  }

  function enqueueJob(job: RunnerJob): Promise<JobValue> {
    if (state.status === 'unsupported') throw new RunnerError('unsupported', MESSAGES.unsupported);
    return new Promise((resolve, reject) => {
      queue.push({ job, resolve, reject });
      if (state.frameKey === null) recreateFrame();
      startNextJob();
    });
  }

  return {
    runner: {
      async run(code, options) {
        validateScript(code, options);
        return (await enqueueJob({ type: 'run', code, options })) as RunResult;
      },
      async request(code, request, options) {
        validateRequest(code, request);
        return (await enqueueJob({ type: 'request', code, request, options })) as HttpExchange;
      },
      stop() {
        if (runningJob) recreateFrame();
        rejectJobs([takeRunningJob(), ...queue.splice(0)], 'stopped');
        resetWatchdog();
      },
    },
    handleLoad(frameKey, postMessage) {
      if (frameKey !== state.frameKey) return;
      postToFrame = postMessage;
      sendCommand({ type: 'start' });
    },
    handleMessage(frameKey, text) {
      if (frameKey === state.frameKey) handleReply(JSON.parse(text) as RunnerReply);
    },
    handleCrash(frameKey) {
      if (frameKey === state.frameKey) recoverFromCrash();
    },
    setAppActive(isActive) {
      isAppActive = isActive;
      resetWatchdog();
    },
  };
}
