import type { CodeQuestion, TestCase } from '../course/types';
import type { PhpRunner, RunResult, ScriptOptions } from '../runner/types';
import { buildCaseOptions } from './caseOptions';
import { compareOutput, describeDifference, normalizeOutput } from './compareOutput';
import { describeMissingReturn } from './missingReturn';
import { describeOverwrittenPreset } from './overwrittenPreset';
import { findRunFailure } from './runFailure';
import type { CaseResult } from './types';

/** Printed between the script's own output and that of a case's `callCode`. */
const CALL_SEPARATOR = '\u001e--call--\u001e';

interface ScriptRun {
  result: RunResult;
  /** The output to compare; null when the script ended before `callCode` ran. */
  output: string | null;
}

async function runScript(
  runner: PhpRunner,
  code: string,
  options: ScriptOptions,
): Promise<ScriptRun> {
  const result = await runner.run(code, options);
  return { result, output: result.stdout };
}

async function runCalls(
  runner: PhpRunner,
  code: string,
  options: ScriptOptions,
): Promise<ScriptRun> {
  const testCode = `echo '${CALL_SEPARATOR}'; ${options.testCode}`;
  const result = await runner.run(code, { ...options, testCode });
  const separatorIndex = result.stdout.lastIndexOf(CALL_SEPARATOR);
  if (separatorIndex === -1) return { result, output: null };
  const output = result.stdout.slice(separatorIndex + CALL_SEPARATOR.length);
  return { result: { ...result, stdout: result.stdout.slice(0, separatorIndex) + output }, output };
}

/** Describes a known cause of wrong output for which PHP gives no diagnostic, if `code` has one. */
function describeSilentMistake(
  question: CodeQuestion,
  testCase: TestCase,
  code: string,
): string | null {
  return (
    describeOverwrittenPreset(code, question.answer, testCase.setupCode) ??
    describeMissingReturn(code, testCase)
  );
}

export async function gradeScriptCase(
  runner: PhpRunner,
  question: CodeQuestion,
  testCase: TestCase,
  code: string,
): Promise<CaseResult> {
  const run = testCase.callCode ? runCalls : runScript;
  const { result, output } = await run(runner, code, buildCaseOptions(question, testCase));
  const expected = normalizeOutput(testCase.expectedOutput);
  const actual = normalizeOutput(output ?? '');
  const difference = compareOutput(expected, actual);
  const outputFailure =
    output === null
      ? 'Your script ended before the test could call your code.'
      : difference &&
        (describeSilentMistake(question, testCase, code) ?? describeDifference(difference));
  const failure = findRunFailure(result, question.noWarnings) ?? outputFailure;
  return {
    testCase,
    status: failure ? 'failed' : 'passed',
    message: failure ?? '',
    expected,
    actual,
    result,
    difference,
    steps: [],
  };
}
