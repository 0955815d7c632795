import path from 'node:path';
import { SourceError, type Problem } from '../problems';
import { listUnits, type NumberedDirectory, type UnitLayout } from '../source/courseLayout';
import { readLesson } from '../source/readLesson';
import { getChallengeId, getQuizId, readChallenge, readQuiz } from '../source/readQuestions';
import { listUnitQuestions, readUnit } from '../source/readUnit';
import type { LessonSource, QuestionSource, UnitSource } from '../source/types';

export interface Selection {
  /** Present when the target is a whole unit. */
  unit?: { source: UnitSource; layout: UnitLayout };
  lessons: LessonSource[];
  questions: QuestionSource[];
}

function hasName({ id, directory }: NumberedDirectory, name: string): boolean {
  return name === id || name === path.basename(directory);
}

/** Reads only `target`: the id, directory name or path of a unit, lesson, quiz or challenge. */
export function readTarget(
  courseDirectory: string,
  target: string,
  problems: Problem[],
): Selection {
  const name = path.basename(target);
  for (const layout of listUnits(courseDirectory)) {
    if (hasName(layout, name)) {
      const source = readUnit(layout, problems);
      const questions = listUnitQuestions(source);
      return { unit: { source, layout }, lessons: source.lessons, questions };
    }
    const lessonDirectory = layout.lessons.find(lesson => hasName(lesson, name));
    if (lessonDirectory) {
      const lesson = readLesson(lessonDirectory, problems);
      return { lessons: [lesson], questions: lesson.exercises };
    }
    const quiz = name === getQuizId(layout) ? readQuiz(layout, problems) : [];
    if (quiz.length > 0) return { lessons: [], questions: quiz };
    const challenge = name === getChallengeId(layout) ? readChallenge(layout) : undefined;
    if (challenge) return { lessons: [], questions: [challenge] };
  }
  throw new SourceError(
    { file: courseDirectory },
    `Found no unit, lesson, quiz or challenge named "${target}".`,
  );
}
