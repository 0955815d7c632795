import { expect, test } from 'vitest';
import { describeCase } from '../../core/grading/describeCase';
import { buildCase, buildStep } from '../support/questionBuilders';

test('a script case lists its inputs in the order of their effect', () => {
  const testCase = buildCase({
    stdin: '3\n',
    callCode: 'greet();',
    env: { MODE: 'live' },
    expectedOutput: 'Hi\n',
  });
  expect(describeCase(testCase)).toEqual({
    inputs: [
      { label: 'Environment', language: 'text', text: 'MODE=live' },
      { label: 'Input', language: 'text', text: '3' },
      { label: 'Call', language: 'php', text: 'greet();' },
    ],
    expectedOutput: 'Hi',
    steps: [],
  });
});

test('a request case lists each request with its expectation', () => {
  const step = buildStep(
    { method: 'POST', path: '/sign', form: [['name', 'Ana']] },
    { expected: { status: 303, headers: { location: '/' }, bodyOmits: ['Ana'] } },
  );
  expect(describeCase(buildCase({ requests: [step] })).steps).toEqual([
    { request: 'POST /sign\nname = "Ana"', expected: 'Status 303\nLocation: /\nLeaves out: Ana' },
  ]);
});
