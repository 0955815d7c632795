import type { PhpRunner } from '../../../core/runner/types';
import { findDuplicateIds } from '../duplicateIds';
import { tryRead, type Problem } from '../problems';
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
  const lessons = selections.flatMap(selection => selection.lessons);
  const questions = selections.flatMap(selection => selection.questions);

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
