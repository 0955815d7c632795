import { findRedirect, MAX_REDIRECTS } from '../../../core/browser/redirects';
import type { ExampleBlock } from '../../../core/course/lessonBlocks';
import type { RequestStep } from '../../../core/course/types';
import { fillStep, storeCaptures, type CapturedValues } from '../../../core/grading/captures';
import { getStepVisit } from '../../../core/grading/gradeRequestCase';
import type { HttpExchange, HttpRequest, PhpRunner, VisitState } from '../../../core/runner/types';
import { formatRun } from './runMessages';

export interface WebExampleRun {
  exchanges: HttpExchange[];
  /** Why the series ended early, or null. */
  failure: string | null;
}

/** Sends `steps` as one visit, following redirects. A step captures from its last response. */
export async function runWebExample(
  runner: PhpRunner,
  { code, workspace }: ExampleBlock,
  steps: RequestStep[],
): Promise<WebExampleRun> {
  const exchanges: HttpExchange[] = [];
  const capturedValues: CapturedValues = new Map();

  async function sendRequest(request: HttpRequest, visit?: VisitState): Promise<HttpExchange> {
    const exchange = await runner.request(code, request, { workspace, visit });
    exchanges.push(exchange);
    return exchange;
  }

  for (const template of steps) {
    const step = fillStep(template, capturedValues);
    let exchange = await sendRequest(step.request, getStepVisit(step, exchanges.at(-1)?.visit));
    let redirect = findRedirect(exchange)?.request;
    for (let redirectCount = 0; redirect; redirectCount++) {
      if (redirectCount === MAX_REDIRECTS) {
        return { exchanges, failure: `More than ${MAX_REDIRECTS} redirects in a row.` };
      }
      exchange = await sendRequest(redirect, exchange.visit);
      redirect = findRedirect(exchange)?.request;
    }
    const captureFailure = storeCaptures(step, exchange, capturedValues);
    if (captureFailure) return { exchanges, failure: captureFailure + formatRun(exchange.result) };
  }
  return { exchanges, failure: null };
}
