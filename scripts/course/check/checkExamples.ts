import type { RecordedExchange } from '../../../core/course/lessonBlocks';
import type { RequestStep } from '../../../core/course/types';
import { splitOutputLines } from '../../../core/grading/compareOutput';
import { describeRequest } from '../../../core/grading/describeHttp';
import type { PhpRunner, RunResult } from '../../../core/runner/types';
import { formatHeaderLines } from '../../php/formatHeaderLines';
import { formatBlock, type Problem } from '../problems';
import { getRecordCommand, writeRecordings, type Recordings } from '../source/recordings';
import type { ExampleSource, LessonSource } from '../source/types';
import { checkEach } from './checkEach';
import { checkLimits, checkOutput, formatRun } from './runMessages';
import { runWebExample } from './runWebExample';
import { maskVolatileValues } from './volatileValues';

const STACK_TRACE_LINE = /^(Stack trace:|#\d+ .*| {2}thrown in .*)$/gm;

function removeStackTrace(stderr: string): string {
  return stderr.replace(STACK_TRACE_LINE, '').replace(/\.php:(\d+)$/gm, '.php on line $1');
}

/** The error fence may wrap its lines anywhere. */
function normalizeErrorOutput(text: string): string {
  return maskVolatileValues(removeStackTrace(text)).replace(/\s+/g, ' ').trim();
}

function checkErrorOutput(expected: string, stderr: string): string[] {
  if (normalizeErrorOutput(expected) === normalizeErrorOutput(stderr)) return [];
  const summary = expected
    ? `PHP's message differs from the error fence.${formatBlock('Expected', expected)}`
    : 'PHP wrote a message, but the example has no error fence.';
  return [summary + formatBlock('PHP said', removeStackTrace(stderr))];
}

function checkLineCount(expected: string, result: RunResult): string[] {
  const expectedCount = splitOutputLines(expected).length;
  const actualCount = splitOutputLines(result.stdout).length;
  if (actualCount === expectedCount) return [];
  return [`The output has ${actualCount} lines, not ${expectedCount}.${formatRun(result)}`];
}

async function checkScriptExample(runner: PhpRunner, example: ExampleSource): Promise<string[]> {
  const { code, stdin, workspace, output, errorOutput } = example.block;
  const result = await runner.run(code, { stdin, workspace });
  return [
    ...checkLimits(result),
    ...(example.outputVaries
      ? checkLineCount(output, result)
      : checkOutput('the output fence', output, result)),
    ...checkErrorOutput(errorOutput, result.stderr),
  ];
}

function formatExchange({ request, response }: RecordedExchange): string {
  const requestText = describeRequest({ request, newVisitor: false });
  return [
    requestText,
    `-> ${response.status}`,
    ...formatHeaderLines(response.headers),
    response.body,
  ].join('\n');
}

function formatRecording(exchanges: RecordedExchange[] = []): string {
  return exchanges.map(formatExchange).join('\n\n');
}

/** Runs a lesson's examples. With `shouldRecord`, outdated recordings are rewritten, not reported. */
export async function checkExamples(
  runner: PhpRunner,
  lesson: LessonSource,
  shouldRecord: boolean,
): Promise<Problem[]> {
  const newRecordings: Recordings = {};

  async function checkWebExample({ block }: ExampleSource, steps: RequestStep[]) {
    const { exchanges, failure } = await runWebExample(runner, block, steps);
    if (failure) return [failure];
    const messages = [
      ...exchanges.flatMap(({ result }) => checkLimits(result)),
      ...checkErrorOutput(block.errorOutput, exchanges.map(({ result }) => result.stderr).join('')),
    ];
    const transcript = formatRecording(exchanges);
    if (maskVolatileValues(transcript) === maskVolatileValues(formatRecording(block.exchanges))) {
      return messages;
    }
    newRecordings[block.id] = exchanges.map(({ request, response }) => ({ request, response }));
    if (shouldRecord) return messages;
    const summary = `The responses differ from responses.json. If they are right, run: ${getRecordCommand(lesson)}`;
    return [...messages, summary + formatBlock('Actual responses', transcript)];
  }

  const problems = await checkEach(lesson.examples, example =>
    example.block.requests
      ? checkWebExample(example, example.block.requests)
      : checkScriptExample(runner, example),
  );
  if (shouldRecord) {
    const recordings: Recordings = {};
    for (const { block } of lesson.examples) {
      const exchanges = newRecordings[block.id] ?? block.exchanges;
      if (exchanges) recordings[block.id] = exchanges;
    }
    writeRecordings(lesson, recordings);
  }
  return problems;
}
