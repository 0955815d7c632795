import type { RunnerErrorReason } from './runnerError';
import type { HttpExchange, HttpRequest, RequestOptions, RunResult, ScriptOptions } from './types';

export type RunnerJob =
  | { type: 'run'; code: string; options?: ScriptOptions }
  | { type: 'request'; code: string; request: HttpRequest; options?: RequestOptions };

/** From the app to the runner page: 'start' once, and after 'ready' one job at a time. */
export type RunnerCommand = { type: 'start' } | RunnerJob;

/** From the runner page to the app: one reply to each command. */
export type RunnerReply =
  | { type: 'ready' }
  | { type: 'unsupported' }
  | { type: 'finished'; value: RunResult | HttpExchange }
  | { type: 'failed'; reason: Extract<RunnerErrorReason, 'crashed' | 'refused'>; message: string };
