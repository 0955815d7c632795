/** 'refused' means that the job's input is invalid or over a limit. */
export type RunnerErrorReason = 'stopped' | 'crashed' | 'unsupported' | 'refused';

/** The rejection of a job that could not finish. `message` is written for the learner. */
export class RunnerError extends Error {
  readonly reason: RunnerErrorReason;

  constructor(reason: RunnerErrorReason, message: string) {
    super(message);
    this.name = 'RunnerError';
    this.reason = reason;
  }
}
