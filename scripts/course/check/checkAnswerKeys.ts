import { fillBlanks, getModelAnswers } from '../../../core/course/blanks';
import { isSameOutput } from '../../../core/grading/compareOutput';
import { gradeBlanks } from '../../../core/grading/gradeBlanks';
import { findRunFailure } from '../../../core/grading/runFailure';
import type { PhpRunner, RunResult } from '../../../core/runner/types';
import type { BlankSource, ChoiceSource } from '../source/types';
import { joinFindings } from './checkEach';
import { checkOutput, formatRun } from './runMessages';

async function runQuestionCode(
  runner: PhpRunner,
  { question: { stdin, workspace }, request }: ChoiceSource | BlankSource,
  code: string,
): Promise<RunResult> {
  if (request) return (await runner.request(code, request, { workspace })).result;
  return runner.run(code, { stdin, workspace });
}

function isCleanRun(result: RunResult): boolean {
  return findRunFailure(result, true) === null;
}

export async function checkChoice(runner: PhpRunner, source: ChoiceSource): Promise<string[]> {
  const { starterCode, options, optionIsOutput, answer } = source.question;
  const outputOptions = options.filter((_option, index) => optionIsOutput[index]);
  const isAnswerOutput = outputOptions.includes(answer);
  if (starterCode === '') {
    return isAnswerOutput || source.fails ? ['There is no code to prove the correct option.'] : [];
  }
  if (outputOptions.length === 0 && !source.fails) return [];

  const result = await runQuestionCode(runner, source, starterCode);
  const messages = isAnswerOutput ? checkOutput('the correct option', answer, result) : [];
  if (source.fails && isCleanRun(result)) {
    messages.push(`fails is true, but the code runs cleanly.${formatRun(result)}`);
  }
  if (!source.fails && !isCleanRun(result)) {
    messages.push(`The code fails or warns, but fails is not true.${formatRun(result)}`);
  }
  for (const option of outputOptions) {
    if (option !== answer && isSameOutput(option, result.stdout)) {
      messages.push(`The wrong option "${option}" is the real output.`);
    }
  }
  return messages;
}

export async function checkBlank(runner: PhpRunner, source: BlankSource): Promise<string[]> {
  const { question } = source;
  const modelAnswers = getModelAnswers(question.acceptedAnswers);
  const runAnswers = (answers: string[]) =>
    runQuestionCode(runner, source, fillBlanks(question.starterCode, answers));
  const isAccepted = (answers: string[]) => gradeBlanks(question, answers).every(Boolean);

  async function checkAcceptedAnswers(answers: string[]): Promise<string[]> {
    const result = await runAnswers(answers);
    const prefix = `With the accepted answers ${JSON.stringify(answers)}: `;
    if (!isCleanRun(result)) return [`${prefix}The code fails or warns.${formatRun(result)}`];
    const messages = checkOutput('the output key', question.expectedOutput, result);
    return messages.map(message => prefix + message);
  }

  async function checkChip(chip: string, blankIndex: number): Promise<string[]> {
    const answers = modelAnswers.with(blankIndex, chip);
    if (isAccepted(answers)) return [];
    const result = await runAnswers(answers);
    return isCleanRun(result) && isSameOutput(question.expectedOutput, result.stdout)
      ? [`The chip "${chip}" gives the right output in blank ${blankIndex + 1}, which rejects it.`]
      : [];
  }

  const modelMessages = await checkAcceptedAnswers(modelAnswers);
  if (modelMessages.length > 0) return modelMessages;
  const acceptedChipMessages = source.wrongChips
    .filter(chip =>
      modelAnswers.some((_answer, index) => isAccepted(modelAnswers.with(index, chip))),
    )
    .map(chip => `The wrong chip "${chip}" is a spelling of an accepted answer.`);
  const runMessages = await joinFindings(
    question.acceptedAnswers.flatMap(([, ...otherSpellings], index) => [
      ...otherSpellings.map(spelling => checkAcceptedAnswers(modelAnswers.with(index, spelling))),
      ...question.options.map(chip => checkChip(chip, index)),
    ]),
  );
  return [...acceptedChipMessages, ...runMessages];
}
