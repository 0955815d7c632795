import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { RecordedExchange } from '../../../core/course/lessonBlocks';
import type { NumberedDirectory } from './courseLayout';
import { readText, validateSource } from './sourceFiles';

/** The exchanges of a lesson's web examples, by example id. */
export type Recordings = Record<string, RecordedExchange[]>;

const uploadSchema = v.object({
  field: v.string(),
  fileName: v.string(),
  contentType: v.string(),
  base64: v.string(),
});

const exchangeSchema = v.object({
  request: v.object({
    method: v.string(),
    path: v.string(),
    headers: v.optional(v.record(v.string(), v.string())),
    body: v.optional(v.string()),
    form: v.optional(v.array(v.tuple([v.string(), v.string()]))),
    uploads: v.optional(v.array(uploadSchema)),
  }),
  response: v.object({
    status: v.number(),
    headers: v.record(v.string(), v.array(v.string())),
    body: v.string(),
  }),
});

const recordingsFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.array(exchangeSchema)),
);

function getRecordingsFile(lesson: NumberedDirectory): string {
  return path.join(lesson.directory, 'responses.json');
}

export function readRecordings(lesson: NumberedDirectory): Recordings {
  const file = getRecordingsFile(lesson);
  return existsSync(file) ? validateSource(recordingsFileSchema, readText(file), { file }) : {};
}

export function writeRecordings(lesson: NumberedDirectory, recordings: Recordings): void {
  const file = getRecordingsFile(lesson);
  if (Object.keys(recordings).length === 0) rmSync(file, { force: true });
  else writeFileSync(file, `${JSON.stringify(recordings, null, 2)}\n`);
}

export function getRecordCommand(lesson: NumberedDirectory): string {
  return `npm run course:check -- ${lesson.id} --record`;
}
