import { existsSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { tryRead, type Problem, type SourceLocation } from '../problems';
import type { NumberedDirectory } from './courseLayout';
import { challengeSchema, exerciseSchema, quizQuestionSchema } from './questionSchemas';
import { buildBlankSource, buildChoiceSource, buildCodeSource } from './questionSources';
import { readText, readYaml, validateSource } from './sourceFiles';
import type { ChallengeSource, ExerciseSource, QuestionSource } from './types';

const namedEntrySchema = v.object({ slug: v.string() });

/** Reads each entry of an optional YAML list separately, so that one fault hides no other. */
function readEntries<Entry>(
  file: string,
  problems: Problem[],
  readEntry: (data: unknown, location: SourceLocation) => Entry,
): Entry[] {
  if (!existsSync(file)) return [];
  const entries = tryRead(problems, () => readYaml(v.array(v.unknown()), file)) ?? [];
  return entries.flatMap((data, index) => {
    const entry = v.is(namedEntrySchema, data) ? data.slug : `entry ${index + 1}`;
    return tryRead(problems, () => readEntry(data, { file, entry })) ?? [];
  });
}

export function getExercisesFile(lesson: NumberedDirectory): string {
  return path.join(lesson.directory, 'exercises.yaml');
}

export function getQuizFile(unit: NumberedDirectory): string {
  return path.join(unit.directory, 'quiz.yaml');
}

export function getQuizId(unit: NumberedDirectory): string {
  return `${unit.id}-quiz`;
}

export function getChallengeId(unit: NumberedDirectory): string {
  return `${unit.id}-challenge`;
}

export function readExercises(lesson: NumberedDirectory, problems: Problem[]): ExerciseSource[] {
  return readEntries(getExercisesFile(lesson), problems, (data, location): ExerciseSource => {
    const keys = validateSource(exerciseSchema, data, location);
    const { slug, title, format, prompt, hint, explanation } = keys;
    const id = `${lesson.id}-${slug}`;
    const fields = { id, itemId: id, lessonId: lesson.id, prompt, hint, explanation };
    switch (keys.format) {
      case 'choice':
        return { title, format, ...buildChoiceSource(keys, fields, location) };
      case 'blank':
        return { title, format, ...buildBlankSource(keys, fields, location) };
      default:
        return { title, format, ...buildCodeSource(keys, fields, location, `${slug}.`) };
    }
  });
}

export function readQuiz(unit: NumberedDirectory, problems: Problem[]): QuestionSource[] {
  const itemId = getQuizId(unit);
  return readEntries(getQuizFile(unit), problems, (data, location) => {
    const keys = validateSource(quizQuestionSchema, data, location);
    const { slug, lesson: lessonId, prompt, explanation } = keys;
    const fields = { id: `${itemId}/${slug}`, itemId, lessonId, prompt, hint: '', explanation };
    return keys.format === 'choice'
      ? buildChoiceSource(keys, fields, location)
      : buildBlankSource(keys, fields, location);
  });
}

export function readChallenge(unit: NumberedDirectory): ChallengeSource | undefined {
  const file = path.join(unit.directory, 'challenge', 'challenge.yaml');
  if (!existsSync(file)) return undefined;
  const keys = readYaml(challengeSchema, file);
  const id = getChallengeId(unit);
  const fields = {
    id,
    itemId: id,
    lessonId: null,
    prompt: readText(path.join(unit.directory, 'challenge', 'task.md')).trim(),
    hint: keys.hints[0] ?? '',
    explanation: keys.explanation,
  };
  return { title: keys.title, hints: keys.hints, ...buildCodeSource(keys, fields, { file }, '') };
}
