import path from 'node:path';
import { diagramSchema } from '../../../core/course/diagrams';
import type { LessonBlock } from '../../../core/course/lessonBlocks';
import { SourceError, tryRead, type Problem } from '../problems';
import type { NumberedDirectory } from './courseLayout';
import { buildExampleSource } from './exampleSource';
import { readExercises } from './readQuestions';
import { readRecordings } from './recordings';
import { parseYaml, readText, validateSource } from './sourceFiles';
import { splitLesson, type Fence, type Section } from './splitLesson';
import type { ExampleSource, LessonSource } from './types';

const LISTING_LANGUAGES = ['php', 'sh', 'sql', 'html', 'json', 'ini', 'http', 'xml', 'text'];
const FENCE_MODIFIERS = ['static', 'unsafe'];

function getLessonFile(lesson: NumberedDirectory): string {
  return path.join(lesson.directory, 'lesson.md');
}

function validateModifiers({ modifiers, location }: Fence): void {
  const unknownModifier = modifiers.find(modifier => !FENCE_MODIFIERS.includes(modifier));
  if (unknownModifier) throw new SourceError(location, `Unknown modifier "${unknownModifier}".`);
}

function buildStaticBlock(fence: Fence): LessonBlock {
  const { language, modifiers, content, location } = fence;
  const [attachment] = fence.attachments;
  if (attachment) {
    throw new SourceError(
      attachment.location,
      `The ${attachment.language} fence follows a fence that does not run. Use a text fence.`,
    );
  }
  if (language === 'diagram') {
    const diagram = validateSource(diagramSchema, parseYaml(content, location), location);
    return { type: 'diagram', diagram };
  }
  if (!LISTING_LANGUAGES.includes(language)) {
    throw new SourceError(location, `Unknown fence language "${language}".`);
  }
  return { type: 'listing', language, code: content, isUnsafe: modifiers.includes('unsafe') };
}

/** Reads a lesson, leaving out the blocks and exercises that it adds to `problems`. */
export function readLesson(lesson: NumberedDirectory, problems: Problem[]): LessonSource {
  const exercises = readExercises(lesson, problems);
  const recordings = tryRead(problems, () => readRecordings(lesson)) ?? {};
  const examples: ExampleSource[] = [];

  function buildFenceBlock(fence: Fence): LessonBlock {
    validateModifiers(fence);
    const isRunnable = fence.language === 'php' && !fence.modifiers.includes('static');
    if (!isRunnable) return buildStaticBlock(fence);
    const example = buildExampleSource(fence, `${lesson.id}/${examples.length + 1}`);
    if (example.block.requests) example.block.exchanges = recordings[example.block.id];
    examples.push(example);
    return example.block;
  }

  function buildBlocks(section: Section): LessonBlock[] {
    switch (section.type) {
      case 'prose':
        return [{ type: 'markdown', text: section.lines.join('\n').trimEnd() }];
      case 'fence':
        return tryRead(problems, () => [buildFenceBlock(section)]) ?? [];
      case 'callout':
        return [
          { type: 'callout', kind: section.kind, blocks: section.sections.flatMap(buildBlocks) },
        ];
    }
  }

  const file = getLessonFile(lesson);
  const lines = readText(file).split('\n');
  const title = /^# (.+)$/.exec(lines[0] ?? '')?.[1]?.trim();
  if (!title) throw new SourceError({ file, line: 1 }, 'The first line must be "# Title".');
  const blocks = splitLesson(lines, file).flatMap(buildBlocks);
  return { ...lesson, location: { file }, title, blocks, examples, exercises };
}
