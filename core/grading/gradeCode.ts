import type { CodeQuestion, TestCase } from '../course/types';
import type { PhpRunner } from '../runner/types';
import { normalizeOutput } from './compareOutput';
import { findViolatedRules } from './constructRules';
import { buildSkippedStep, gradeRequestCase } from './gradeRequestCase';
import { gradeScriptCase } from './gradeScriptCase';
import type { CaseResult, CodeGrade } from './types';

function buildSkippedCase(testCase: TestCase): CaseResult {
  const message = 'Not run, because an earlier case ran out of time.';
  return {
    testCase,
    status: 'notRun',
    message,
    expected: normalizeOutput(testCase.expectedOutput),
    actual: '',
    result: null,
    difference: null,
    steps: testCase.requests?.map(step => buildSkippedStep(step, message)) ?? [],
  };
}

export function gradeCase(
  runner: PhpRunner,
  question: CodeQuestion,
  testCase: TestCase,
  code: string,
): Promise<CaseResult> {
  const grade = testCase.requests ? gradeRequestCase : gradeScriptCase;
  return grade(runner, question, testCase, code);
}

/**
 * Grades `code` on each case in order, and calls `onCaseResult` as each one is decided. Cases
 * after a timeout are not run. Rejects if `runner` does, as when the learner presses Stop.
 */
export async function gradeCode(
  runner: PhpRunner,
  question: CodeQuestion,
  testCases: TestCase[],
  code: string,
  onCaseResult?: (caseResult: CaseResult, index: number) => void,
): Promise<CodeGrade> {
  if (testCases.length === 0) throw new Error(`Question "${question.id}" has no testCases.`);
  const cases: CaseResult[] = [];
  for (const [index, testCase] of testCases.entries()) {
    const hasTimedOut = cases.some(({ result }) => result?.timedOut);
    const caseResult = hasTimedOut
      ? buildSkippedCase(testCase)
      : await gradeCase(runner, question, testCase, code);
    cases.push(caseResult);
    onCaseResult?.(caseResult, index);
  }
  const passedCount = cases.filter(({ status }) => status === 'passed').length;
  const ruleMessages = findViolatedRules(question, code).map(rule => rule.message);
  return {
    passed: passedCount === cases.length && ruleMessages.length === 0,
    score: Math.floor((100 * passedCount) / cases.length),
    cases,
    ruleMessages,
  };
}
