import path from 'node:path';
import { countBlanks, fillBlanks, getModelAnswers } from '../../../core/course/blanks';
import type { Question } from '../../../core/course/types';
import { SourceError, type SourceLocation } from '../problems';
import type { BlankKeys, ChoiceKeys, CodeKeys } from './questionSchemas';
import { readText } from './sourceFiles';
import type { BlankSource, ChoiceSource, CodeSource } from './types';
import { readFiles, readWorkspace } from './workspaceSource';

/** The fields that do not depend on a question's type. */
type CommonFields = Pick<
  Question,
  'id' | 'itemId' | 'lessonId' | 'prompt' | 'hint' | 'explanation'
>;

export function buildChoiceSource(
  keys: ChoiceKeys,
  commonFields: CommonFields,
  location: SourceLocation,
): ChoiceSource {
  const options = keys.options.map(option => option.output ?? option.text ?? '');
  if (new Set(options).size < options.length) {
    throw new SourceError(location, 'Two options have the same text.');
  }
  const correctOption = keys.options.find(option => option.correct);
  return {
    type: 'choice',
    location,
    request: keys.request?.request,
    fails: keys.fails,
    question: {
      ...commonFields,
      type: 'choice',
      options,
      optionFeedback: keys.options.map(option => (option.correct ? '' : (option.feedback ?? ''))),
      optionIsOutput: keys.options.map(option => option.output !== undefined),
      answer: correctOption?.output ?? correctOption?.text ?? '',
      starterCode: keys.code.trimEnd(),
      expectedOutput: correctOption?.output ?? '',
      stdin: keys.stdin,
      workspace: readWorkspace(keys, path.dirname(location.file)),
    },
  };
}

/** Lists each chip once, sorted so that the order does not reveal the answer. */
function listChips(answers: string[], wrongChips: string[]): string[] {
  return wrongChips.length === 0 ? [] : [...new Set([...answers, ...wrongChips])].sort();
}

export function buildBlankSource(
  keys: BlankKeys,
  commonFields: CommonFields,
  location: SourceLocation,
): BlankSource {
  const starterCode = keys.code.trimEnd();
  const blankCount = countBlanks(starterCode);
  if (blankCount !== keys.blanks.length) {
    throw new SourceError(
      location,
      `code has ${blankCount} blanks, but blanks lists ${keys.blanks.length}.`,
    );
  }
  const answers = getModelAnswers(keys.blanks);
  return {
    type: 'blank',
    location,
    request: keys.request?.request,
    wrongChips: keys.wrongChips,
    question: {
      ...commonFields,
      type: 'blank',
      options: listChips(answers, keys.wrongChips),
      acceptedAnswers: keys.blanks,
      answer: fillBlanks(starterCode, answers),
      starterCode,
      expectedOutput: keys.output.trimEnd(),
      stdin: keys.stdin,
      workspace: readWorkspace(keys, path.dirname(location.file)),
    },
  };
}

/** Reads `<filePrefix>starter.php` and `<filePrefix>solution.php` beside `location`. */
export function buildCodeSource(
  keys: CodeKeys,
  commonFields: CommonFields,
  location: SourceLocation,
  filePrefix: string,
): CodeSource {
  const directory = path.dirname(location.file);
  const testCases = keys.cases.map((caseKeys, index) => ({
    id: `${commonFields.itemId}/${index + 1}`,
    itemId: commonFields.itemId,
    name: caseKeys.name,
    stdin: caseKeys.stdin ?? '',
    expectedOutput: caseKeys.output?.trimEnd() ?? '',
    setupCode: caseKeys.given,
    callCode: caseKeys.call,
    afterCode: caseKeys.after,
    files: readFiles(caseKeys.files, directory),
    env: caseKeys.env,
    sql: caseKeys.sql,
    requests: caseKeys.requests,
  }));
  if (!keys.database && testCases.some(testCase => testCase.sql)) {
    throw new SourceError(location, 'A case has sql, but the question has no database.');
  }
  return {
    type: 'code',
    location,
    testCases,
    printOnly: keys.printOnly,
    question: {
      ...commonFields,
      type: 'code',
      options: [],
      answer: readText(path.join(directory, `${filePrefix}solution.php`)),
      starterCode: readText(path.join(directory, `${filePrefix}starter.php`)),
      expectedOutput: testCases[0]?.expectedOutput ?? '',
      required: keys.require,
      forbidden: keys.forbid,
      noWarnings: keys.noWarnings,
      workspace: readWorkspace(keys, directory),
    },
  };
}
