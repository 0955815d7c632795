import type { TestCase } from '../course/types';
import type { HttpResponse, RunResult } from '../runner/types';
import type { OutputDifference } from './compareOutput';

export type CaseStatus = 'passed' | 'failed' | 'notRun';

interface Verdict {
  status: CaseStatus;
  /** One plain-text sentence on why it failed or was not run; empty when it passed. */
  message: string;
  expected: string;
  actual: string;
}

/** One request of a series, with captured values filled in. */
export interface StepResult extends Verdict {
  request: string;
  /** Null when the step was not run. */
  response: HttpResponse | null;
}

/** For a request series, the verdict and `result` are those of the last step that ran. */
export interface CaseResult extends Verdict {
  testCase: TestCase;
  /** Null when the case was not run. */
  result: RunResult | null;
  /** Where `actual` first departs from `expected`; null when they match, and for requests. */
  difference: OutputDifference | null;
  /** Empty unless the case is a request series. */
  steps: StepResult[];
}

export interface CodeGrade {
  passed: boolean;
  /** The percentage of cases that passed. */
  score: number;
  cases: CaseResult[];
  /** Inline Markdown: the message of each `required` or `forbidden` rule that the code breaks. */
  ruleMessages: string[];
}
