import { readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { tryRead, type Problem } from '../problems';
import type { UnitLayout } from './courseLayout';
import { readLesson } from './readLesson';
import { readChallenge, readQuiz } from './readQuestions';
import { proseSchema, readYaml } from './sourceFiles';
import type { QuestionSource, UnitSource } from './types';

const unitSchema = v.strictObject({ title: proseSchema, summary: proseSchema });

/** Reads a unit, leaving out empty lesson directories and the parts that it adds to `problems`. */
export function readUnit(unit: UnitLayout, problems: Problem[]): UnitSource {
  return {
    ...unit,
    lessons: unit.lessons
      .filter(lesson => readdirSync(lesson.directory).length > 0)
      .flatMap(lesson => tryRead(problems, () => readLesson(lesson, problems)) ?? []),
    quiz: readQuiz(unit, problems),
    challenge: tryRead(problems, () => readChallenge(unit)),
    ...readYaml(unitSchema, path.join(unit.directory, 'unit.yaml')),
  };
}

/** Lists a unit's exercises, quiz questions and challenge, in study order. */
export function listUnitQuestions(unit: UnitSource): QuestionSource[] {
  const exercises = unit.lessons.flatMap(lesson => lesson.exercises);
  return [...exercises, ...unit.quiz, ...(unit.challenge ? [unit.challenge] : [])];
}
