import MarkdownIt from 'markdown-it';
import { flattenBlocks } from '../../../core/course/examples';
import { listComparableTokens } from '../../../core/grading/comparableTokens';
import type { PhpToken } from '../../../core/php/tokenize';
import type { Workspace } from '../../../core/runner/types';
import { locateMessages, type Problem } from '../problems';
import type { ChallengeSource, LessonSource, QuestionSource } from '../source/types';

const MAX_COLUMNS = 60;
const REQUEST_VARIABLES = ['$_GET', '$_POST'];
const ASSIGNMENT_OPERATORS = ['=', '??=', '.=', '+='];

const markdownParser = new MarkdownIt();

function checkLineWidths(subject: string, code = ''): string[] {
  return code
    .split('\n')
    .filter(line => [...line].length > MAX_COLUMNS)
    .map(line => `A line of ${subject} is over ${MAX_COLUMNS} columns: ${line.trim()}`);
}

function checkWorkspaceWidths(workspace: Workspace = {}): string[] {
  return Object.entries(workspace.files ?? {})
    .filter(([name]) => name.endsWith('.php'))
    .flatMap(([name, code]) => checkLineWidths(name, code));
}

function checkLinks(markdown: string, lessonIds: string[]): string[] {
  return markdownParser
    .parse(markdown, {})
    .flatMap(token => token.children ?? [])
    .flatMap(token => token.attrGet('href') ?? [])
    .filter(href => !href.startsWith('https://') && !lessonIds.some(id => href === `lesson:${id}`))
    .map(href => `The link "${href}" does not resolve.`);
}

/** Returns the first of `tokens` that is not part of a leading chain of `[...]` subscripts. */
function skipSubscripts(tokens: PhpToken[]): PhpToken | undefined {
  let depth = 0;
  for (const token of tokens) {
    if (token.text === '[') depth++;
    else if (depth === 0) return token;
    else if (token.text === ']') depth--;
  }
  return undefined;
}

function checkRequestAssignments(code: string): string[] {
  const tokens = listComparableTokens(code);
  return tokens.flatMap(({ kind, text }, index) => {
    if (kind !== 'variable' || !REQUEST_VARIABLES.includes(text)) return [];
    const operator = skipSubscripts(tokens.slice(index + 1))?.text ?? '';
    return ASSIGNMENT_OPERATORS.includes(operator)
      ? `The example assigns to ${text}. Send a real request from a setup fence instead.`
      : [];
  });
}

/** Checks what needs no run in lesson.md: links, line widths and faked requests. */
export function lintLesson(lesson: LessonSource, lessonIds: string[]): Problem[] {
  const blockMessages = flattenBlocks(lesson.blocks).flatMap(block => {
    if (block.type === 'markdown') return checkLinks(block.text, lessonIds);
    const isCode = block.type === 'listing' && block.language !== 'text';
    return isCode ? checkLineWidths('a listing', block.code) : [];
  });
  const exampleProblems = lesson.examples.flatMap(({ location, block }) =>
    locateMessages(location, [
      ...checkLineWidths('the example', block.code),
      ...checkWorkspaceWidths(block.workspace),
      ...checkRequestAssignments(block.code),
    ]),
  );
  return [...locateMessages(lesson.location, blockMessages), ...exampleProblems];
}

function checkQuestionWidths(source: QuestionSource): string[] {
  const { starterCode, answer } = source.question;
  if (source.type === 'choice') return checkLineWidths('the code', starterCode);
  if (source.type === 'blank') return checkLineWidths('the completed code', answer);
  return [
    ...checkLineWidths('the starter', starterCode),
    ...checkLineWidths('the solution', answer),
    ...source.testCases.flatMap(({ name, setupCode, callCode, afterCode }) =>
      [setupCode, callCode, afterCode].flatMap(code => checkLineWidths(`the case "${name}"`, code)),
    ),
  ];
}

export function lintQuestion(
  source: QuestionSource | ChallengeSource,
  lessonIds: string[],
): Problem[] {
  const { question } = source;
  const markdownTexts = [
    question.prompt,
    question.explanation,
    ...('hints' in source ? source.hints : [question.hint]),
    ...(question.type === 'choice' ? question.optionFeedback : []),
  ];
  return locateMessages(source.location, [
    ...markdownTexts.flatMap(markdown => checkLinks(markdown, lessonIds)),
    ...checkQuestionWidths(source),
    ...checkWorkspaceWidths(question.workspace),
  ]);
}
