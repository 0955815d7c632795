import type { ExampleBlock, LessonBlock } from '../../../core/course/lessonBlocks';
import type {
  BlankQuestion,
  ChoiceQuestion,
  CodeQuestion,
  ExerciseFormat,
  TestCase,
} from '../../../core/course/types';
import type { HttpRequest } from '../../../core/runner/types';
import type { SourceLocation } from '../problems';
import type { NumberedDirectory } from './courseLayout';

// A source holds what goes into the pack, plus what only the checker needs.

export interface ExampleSource {
  location: SourceLocation;
  block: ExampleBlock;
  outputVaries: boolean;
}

export interface ChoiceSource {
  type: 'choice';
  location: SourceLocation;
  question: ChoiceQuestion;
  request?: HttpRequest;
  fails: boolean;
}

export interface BlankSource {
  type: 'blank';
  location: SourceLocation;
  question: BlankQuestion;
  request?: HttpRequest;
  wrongChips: string[];
}

export interface CodeSource {
  type: 'code';
  location: SourceLocation;
  question: CodeQuestion;
  testCases: TestCase[];
  printOnly: boolean;
}

export type QuestionSource = ChoiceSource | BlankSource | CodeSource;
export type ExerciseSource = QuestionSource & { title: string; format: ExerciseFormat };
export type ChallengeSource = CodeSource & { title: string; hints: string[] };

export interface LessonSource extends NumberedDirectory {
  location: SourceLocation;
  title: string;
  blocks: LessonBlock[];
  examples: ExampleSource[];
  exercises: ExerciseSource[];
}

export interface UnitSource extends NumberedDirectory {
  title: string;
  summary: string;
  lessons: LessonSource[];
  quiz: QuestionSource[];
  challenge?: ChallengeSource;
}
