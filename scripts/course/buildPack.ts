import path from 'node:path';
import * as v from 'valibot';
import type { CoursePack } from '../../core/course/types';
import { buildItems } from './buildItems';
import { findDuplicateIds } from './duplicateIds';
import { tryRead, type Problem } from './problems';
import { listUnits } from './source/courseLayout';
import { listUnitQuestions, readUnit } from './source/readUnit';
import { getRecordCommand } from './source/recordings';
import { readYaml } from './source/sourceFiles';
import type { LessonSource } from './source/types';

const courseSchema = v.strictObject({
  contentVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

function findUnrecordedExamples(lesson: LessonSource): Problem[] {
  const message = `The web example has no recording. Run: ${getRecordCommand(lesson)}`;
  return lesson.examples
    .filter(example => example.block.requests && !example.block.exchanges)
    .map(({ location }) => ({ location, message }));
}

/** Builds the pack from `courseDirectory`. The pack is complete only if `problems` is empty. */
export function buildPack(courseDirectory: string): { pack: CoursePack; problems: Problem[] } {
  const problems: Problem[] = [];
  const courseFile = path.join(courseDirectory, 'course.yaml');
  const { contentVersion = 0 } = tryRead(problems, () => readYaml(courseSchema, courseFile)) ?? {};
  const layout = listUnits(courseDirectory);
  const units = layout.flatMap(unit => tryRead(problems, () => readUnit(unit, problems)) ?? []);
  const items = units.flatMap(buildItems);
  const questions = units.flatMap(listUnitQuestions);
  problems.push(
    ...findDuplicateIds(layout, questions),
    ...units.flatMap(unit => unit.lessons).flatMap(findUnrecordedExamples),
  );
  const pack: CoursePack = {
    contentVersion,
    units: units.map(({ id, order, title, summary }) => {
      const itemIds = items.filter(item => item.unitId === id).map(item => item.id);
      return { id, order, title, summary, itemIds, contentVersion };
    }),
    items,
    questions: questions.map(source => source.question),
    testCases: questions.flatMap(source => (source.type === 'code' ? source.testCases : [])),
  };
  return { pack, problems };
}
