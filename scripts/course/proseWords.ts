import { flattenBlocks } from '../../core/course/examples';
import type { LessonBlock } from '../../core/course/lessonBlocks';

/** Counts the words of a lesson's Markdown, call-outs included and fences excluded. */
export function countProseWords(blocks: LessonBlock[]): number {
  return flattenBlocks(blocks)
    .flatMap(block => (block.type === 'markdown' ? block.text.split(/\s+/) : []))
    .filter(word => /[\p{L}\p{N}`]/u.test(word)).length;
}
