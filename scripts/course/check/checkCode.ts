import type { TestCase } from '../../../core/course/types';
import { findViolatedRules } from '../../../core/grading/constructRules';
import { gradeCase, gradeCode } from '../../../core/grading/gradeCode';
import type { CaseResult } from '../../../core/grading/types';
import type { PhpRunner } from '../../../core/runner/types';
import { formatBlock } from '../problems';
import type { CodeSource } from '../source/types';
import { joinFindings } from './checkEach';

const EMPTY_PROGRAM = '<?php\n';

function describeFailedCase(caseResult: CaseResult): string {
  const { testCase, message, expected, actual, result, steps } = caseResult;
  const stepIndex = steps.findIndex(step => step.status === 'failed');
  const failedStep = steps[stepIndex];
  return [
    `The solution fails the case "${testCase.name}": ${message}`,
    failedStep ? formatBlock(`Request ${stepIndex + 1}`, failedStep.request) : '',
    formatBlock('Expected', expected),
    formatBlock('Actual output', actual),
    result?.stderr ? formatBlock('PHP said', result.stderr) : '',
  ].join('');
}

/** A solution must run without warnings even where the learner's code need not. */
async function checkSolution(runner: PhpRunner, source: CodeSource): Promise<string[]> {
  const question = { ...source.question, noWarnings: true };
  const grade = await gradeCode(runner, question, source.testCases, question.answer);
  return [
    ...grade.ruleMessages.map(message => `The solution breaks the rule "${message}"`),
    ...grade.cases.filter(({ status }) => status === 'failed').map(describeFailedCase),
  ];
}

/** Stops at the first case that fails. */
async function passesEveryCase(
  runner: PhpRunner,
  { question, testCases }: CodeSource,
  code: string,
): Promise<boolean> {
  // Edge cases come last and the printed text is the first case's, so failures are at the end.
  for (const testCase of testCases.toReversed()) {
    const { status } = await gradeCase(runner, question, testCase, code);
    if (status !== 'passed') return false;
  }
  return true;
}

async function checkStarter(runner: PhpRunner, source: CodeSource): Promise<string[]> {
  const { starterCode } = source.question;
  if (findViolatedRules(source.question, starterCode).length > 0) return [];
  return (await passesEveryCase(runner, source, starterCode)) ? ['The starter passes.'] : [];
}

async function checkEmptyProgram(runner: PhpRunner, source: CodeSource): Promise<string[]> {
  return (await passesEveryCase(runner, source, EMPTY_PROGRAM)) ? ['An empty program passes.'] : [];
}

/** Returns the first case's expected output, or all the text that responses must contain. */
function getExpectedText(testCases: TestCase[]): string {
  const steps = testCases.flatMap(testCase => testCase.requests ?? []);
  if (steps.length === 0) return testCases[0]?.expectedOutput ?? '';
  const texts = steps.flatMap(({ expected: { body, bodyContains = [], json } }) =>
    json === undefined ? (body ?? bodyContains) : JSON.stringify(json),
  );
  return [...new Set(texts)].join('\n');
}

async function checkFixedOutputProgram(runner: PhpRunner, source: CodeSource): Promise<string[]> {
  if (source.printOnly) return [];
  const code = `<?php echo '${getExpectedText(source.testCases).replace(/['\\]/g, '\\$&')}';`;
  return (await passesEveryCase(runner, source, code))
    ? ['A program that only prints the expected text passes every case.']
    : [];
}

export function checkCode(runner: PhpRunner, source: CodeSource): Promise<string[]> {
  const checks = [checkSolution, checkStarter, checkEmptyProgram, checkFixedOutputProgram];
  return joinFindings(checks.map(check => check(runner, source)));
}
