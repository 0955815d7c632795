import type { PhpRunner } from '../../../core/runner/types';
import { findDuplicateIds } from '../duplicateIds';
import { tryRead, type Problem, type SourceLocation } from '../problems';
import { listUnits } from '../source/courseLayout';
import type { QuestionSource } from '../source/types';
import { checkBlank, checkChoice } from './checkAnswerKeys';
import { checkCode } from './checkCode';
import { checkEach, joinFindings } from './checkEach';
import { checkExamples } from './checkExamples';
import { checkLessonStandard, checkUnitStandard } from './checkStandard';
import { lintLesson, lintQuestion } from './lintSources';
import { readTarget } from './readTarget';

export interface CheckOptions {
  courseDirectory: string;
  /** What to check, as `readTarget` takes it. Empty means every unit. */
  targets: string[];
  shouldRecord?: boolean;
}

export interface CheckReport {
  lessonCount: number;
  exampleCount: number;
  exerciseCount: number;
  /** Sorted by file. */
  problems: Problem[];
}

function checkQuestion(runner: PhpRunner, source: QuestionSource): Promise<string[]> {
  switch (source.type) {
    case 'choice':
      return checkChoice(runner, source);
    case 'blank':
      return checkBlank(runner, source);
    case 'code':
      return checkCode(runner, source);
  }
}

/** Takes each file from the first group that has it, since targets may overlap. */
function mergeSources<Source extends { location: SourceLocation }>(groups: Source[][]): Source[] {
  const sources: Source[] = [];
  for (const group of groups) {
    const seenFiles = new Set(sources.map(source => source.location.file));
    sources.push(...group.filter(source => !seenFiles.has(source.location.file)));
  }
  return sources;
}

/** Queues every independent run at once; `runner` limits how many execute in parallel. */
export async function checkTargets(
  runner: PhpRunner,
  { courseDirectory, targets, shouldRecord = false }: CheckOptions,
): Promise<CheckReport> {
  const units = listUnits(courseDirectory);
  const lessonIds = units.flatMap(unit => unit.lessons).map(lesson => lesson.id);
  const problems: Problem[] = [];
  const selections = (targets.length > 0 ? targets : units.map(unit => unit.directory)).flatMap(
    target => tryRead(problems, () => readTarget(courseDirectory, target, problems)) ?? [],
  );
  const lessons = mergeSources(selections.map(selection => selection.lessons));
  const questions = mergeSources(selections.map(selection => selection.questions));

  const runProblems = await joinFindings([
    ...lessons.map(lesson => checkExamples(runner, lesson, shouldRecord)),
    checkEach(questions, source => checkQuestion(runner, source)),
  ]);
  problems.push(
    ...findDuplicateIds(units, questions),
    ...selections.flatMap(({ unit }) => (unit ? checkUnitStandard(unit.source, unit.layout) : [])),
    ...lessons.flatMap(checkLessonStandard),
    ...lessons.flatMap(lesson => lintLesson(lesson, lessonIds)),
    ...questions.flatMap(source => lintQuestion(source, lessonIds)),
    ...runProblems,
  );
  return {
    lessonCount: lessons.length,
    exampleCount: lessons.flatMap(lesson => lesson.examples).length,
    exerciseCount: lessons.flatMap(lesson => lesson.exercises).length,
    problems: problems.toSorted((a, b) => a.location.file.localeCompare(b.location.file)),
  };
}
