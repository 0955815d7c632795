import type { RequestStep, TestCase } from '../course/types';
import { normalizeOutput } from './compareOutput';
import { describeExpectation, describeRequest } from './describeHttp';

export interface CaseInput {
  label: string;
  language: 'php' | 'sql' | 'text';
  text: string;
}

export interface StepDescription {
  request: string;
  expected: string;
}

export interface CaseDescription {
  /** What the case provides, in the order in which it takes effect. */
  inputs: CaseInput[];
  /** Null for a request series, whose `steps` each have an expectation. */
  expectedOutput: string | null;
  steps: StepDescription[];
}

export function describeStep(step: RequestStep): StepDescription {
  return { request: describeRequest(step), expected: describeExpectation(step) };
}

function describeInput(label: string, language: CaseInput['language'], text = ''): CaseInput[] {
  return text === '' ? [] : [{ label, language, text: text.replace(/\n$/, '') }];
}

/** Describes the input and expectation of `testCase` for the learner, without running it. */
export function describeCase(testCase: TestCase): CaseDescription {
  const { files = {}, env = {}, requests } = testCase;
  const envLines = Object.entries(env).map(([name, value]) => `${name}=${value}`);
  return {
    inputs: [
      ...Object.entries(files).flatMap(([name, text]) =>
        describeInput(`File ${name}`, 'text', text || '(empty)'),
      ),
      ...describeInput('Environment', 'text', envLines.join('\n')),
      ...describeInput('Database changes', 'sql', testCase.sql),
      ...describeInput('Given', 'php', testCase.setupCode),
      ...describeInput('Input', 'text', testCase.stdin),
      ...describeInput('Call', 'php', testCase.callCode),
      ...describeInput('Run afterwards', 'php', testCase.afterCode),
    ],
    expectedOutput: requests ? null : normalizeOutput(testCase.expectedOutput),
    steps: requests?.map(describeStep) ?? [],
  };
}
