import type { CodeQuestion, RequestStep, TestCase } from '../course/types';
import type { HttpExchange, HttpResponse, PhpRunner, VisitState } from '../runner/types';
import { fillStep, storeCaptures, type CapturedValues } from './captures';
import { buildCaseWorkspace } from './caseOptions';
import { describeStep } from './describeCase';
import { describeResponse } from './describeHttp';
import { findResponseMismatch } from './matchResponse';
import { findRunFailure } from './runFailure';
import type { CaseResult, StepResult } from './types';

/** Returns the state to send `step` with, given the state after the previous request. */
export function getStepVisit(step: RequestStep, visit?: VisitState): VisitState | undefined {
  return visit && step.newVisitor ? { ...visit, cookieJar: null } : visit;
}

export function buildSkippedStep(step: RequestStep, message: string): StepResult {
  return { ...describeStep(step), status: 'notRun', message, actual: '', response: null };
}

function buildStepResult(
  step: RequestStep,
  response: HttpResponse,
  failure: string | null,
): StepResult {
  return {
    ...describeStep(step),
    status: failure ? 'failed' : 'passed',
    message: failure ?? '',
    actual: describeResponse(response, step.expected),
    response,
  };
}

/** Sends the case's requests as one visit, up to the first one that fails. */
export async function gradeRequestCase(
  runner: PhpRunner,
  question: CodeQuestion,
  testCase: TestCase,
  code: string,
): Promise<CaseResult> {
  const { requests = [] } = testCase;
  const workspace = buildCaseWorkspace(question, testCase);
  const capturedValues: CapturedValues = new Map();
  const sentSteps: StepResult[] = [];
  let exchange: HttpExchange | undefined;
  for (const template of requests) {
    const step = fillStep(template, capturedValues);
    const visit = getStepVisit(step, exchange?.visit);
    exchange = await runner.request(code, step.request, { workspace, visit });
    // Captures come first, so that a step's expectation can use its own.
    const captureFailure = storeCaptures(step, exchange, capturedValues);
    const { expected } = fillStep(step, capturedValues);
    const failure =
      findRunFailure(exchange.result, question.noWarnings) ??
      findResponseMismatch({ status: expected.status }, exchange.response) ??
      captureFailure ??
      findResponseMismatch(expected, exchange.response);
    sentSteps.push(buildStepResult({ ...step, expected }, exchange.response, failure));
    if (failure) break;
  }

  const lastStep = sentSteps.at(-1);
  if (!lastStep || !exchange) throw new Error(`Test case "${testCase.id}" has no requests.`);
  const skippedSteps = requests
    .slice(sentSteps.length)
    .map(step => buildSkippedStep(step, 'Not sent, because an earlier request failed.'));
  return {
    testCase,
    status: lastStep.status,
    message: lastStep.message,
    expected: lastStep.expected,
    actual: lastStep.actual,
    result: exchange.result,
    difference: null,
    steps: [...sentSteps, ...skippedSteps],
  };
}
