import type { Course } from './courseIndex';
import type { ExampleBlock, LessonBlock } from './lessonBlocks';
import type { LessonItem } from './types';

/** Lists `blocks` in reading order, with each call-out followed by the blocks inside it. */
export function flattenBlocks(blocks: LessonBlock[]): LessonBlock[] {
  return blocks.flatMap(block =>
    block.type === 'callout' ? [block, ...flattenBlocks(block.blocks)] : [block],
  );
}

export function listExamples(lesson: LessonItem): ExampleBlock[] {
  return flattenBlocks(lesson.blocks).filter(block => block.type === 'example');
}

/** Throws when no example has `exampleId`. */
export function getExample(
  course: Course,
  exampleId: string,
): { lesson: LessonItem; example: ExampleBlock } {
  const [lessonId = ''] = exampleId.split('/');
  const lesson = course.getItem(lessonId, 'lesson');
  const example = listExamples(lesson).find(candidate => candidate.id === exampleId);
  if (!example) throw new Error(`No example has exampleId "${exampleId}".`);
  return { lesson, example };
}
