import type { HttpRequest, Workspace } from '../runner/types';
import type { LessonBlock } from './lessonBlocks';

export interface Unit {
  id: string;
  order: number;
  title: string;
  summary: string;
  /** In study order: each lesson with its exercises, then the quiz, then the challenge. */
  itemIds: string[];
  contentVersion: number;
}

interface ItemBase {
  id: string;
  unitId: string;
  /** 1-based index within the unit's items. */
  order: number;
  title: string;
  /** Markdown: a lesson's opening paragraph, an exercise's prompt, a challenge's task. */
  body: string;
  xp: number;
}

export interface LessonItem extends ItemBase {
  kind: 'lesson';
  /** 1-based index within the unit's lessons. */
  lessonNumber: number;
  readingMinutes: number;
  exampleCount: number;
  /** The whole lesson, opening paragraph included. */
  blocks: LessonBlock[];
}

export type ExerciseFormat = 'choice' | 'blank' | 'fix' | 'write';

export interface ExerciseItem extends ItemBase {
  kind: 'exercise';
  lessonId: string;
  format: ExerciseFormat;
}

export interface QuizItem extends ItemBase {
  kind: 'quiz';
}

export interface ChallengeItem extends ItemBase {
  kind: 'challenge';
  hints: string[];
}

export type Item = LessonItem | ExerciseItem | QuizItem | ChallengeItem;
export type ItemKind = Item['kind'];

interface QuestionBase {
  id: string;
  itemId: string;
  /** The lesson that teaches it; null for a challenge. */
  lessonId: string | null;
  prompt: string;
  /** Choice: the options. Blank: the chips, or none when the answer is typed. */
  options: string[];
  /** Choice: the correct option. Blank: the completed code. Code: the solution. */
  answer: string;
  /** Choice: the code shown, if any. Blank: code with `___` for each blank. Code: the starter. */
  starterCode: string;
  expectedOutput: string;
  hint: string;
  explanation: string;
  stdin?: string;
  workspace?: Workspace;
}

export interface ChoiceQuestion extends QuestionBase {
  type: 'choice';
  /** Why each option is wrong, by index; empty for the correct one. */
  optionFeedback: string[];
  /** By index: true for literal program output, false for inline Markdown. */
  optionIsOutput: boolean[];
}

export interface BlankQuestion extends QuestionBase {
  type: 'blank';
  /** The accepted spellings of each blank, in order. */
  acceptedAnswers: string[][];
}

/** A construct that the learner's tokens must or must not contain; any one pattern matches. */
export interface ConstructRule {
  patterns: string[];
  message: string;
}

export interface CodeQuestion extends QuestionBase {
  type: 'code';
  required: ConstructRule[];
  forbidden: ConstructRule[];
  /** Whether a warning, notice or deprecation fails a case. */
  noWarnings: boolean;
}

export type Question = ChoiceQuestion | BlankQuestion | CodeQuestion;

export interface ResponseExpectation {
  status?: number;
  headers?: Record<string, string>;
  headersContain?: Record<string, string[]>;
  headersAbsent?: string[];
  body?: string;
  bodyContains?: string[];
  bodyOmits?: string[];
  json?: unknown;
}

/** Where in a response to read a value that later steps use as `{{name}}`. */
export interface Capture {
  name: string;
  source: 'field' | 'json' | 'cookie' | 'header';
  key: string;
}

export interface RequestStep {
  request: HttpRequest;
  /** Sends the request from a browser with no cookies; the server's files stay. */
  newVisitor: boolean;
  captures: Capture[];
  expected: ResponseExpectation;
}

export interface TestCase {
  id: string;
  itemId: string;
  name: string;
  stdin: string;
  expectedOutput: string;
  /** Statements that preset variables before the learner's script. */
  setupCode?: string;
  /** Statements that call the learner's code; only their output is compared. */
  callCode?: string;
  /** Statements that run after the script; their output follows the script's and both are compared. */
  afterCode?: string;
  /** Files and variables added to the question's workspace. */
  files?: Record<string, string>;
  env?: Record<string, string>;
  /** SQL applied to the question's database before the case. */
  sql?: string;
  requests?: RequestStep[];
}

export interface CoursePack {
  contentVersion: number;
  units: Unit[];
  items: Item[];
  /** One for an exercise or challenge; the whole bank for a quiz. */
  questions: Question[];
  testCases: TestCase[];
}
