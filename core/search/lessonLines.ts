import MarkdownIt from 'markdown-it';
import type { LessonBlock } from '../course/lessonBlocks';
import type { LessonItem } from '../course/types';

/** A heading, a sentence, a table row, a line of code or a line of an error message. */
export interface LessonLine {
  kind: 'heading' | 'prose' | 'code' | 'error';
  text: string;
  /** The index in `lesson.blocks` of the block that holds the line. */
  blockIndex: number;
}

export interface LessonText {
  lines: LessonLine[];
  /** The content of each inline code span. */
  codeSpans: string[];
}

const SENTENCE_BOUNDARY = /(?<=[\w)"”][.!?])\s+/;

let markdownParser: MarkdownIt | undefined;

function addLines(
  target: LessonText,
  kind: LessonLine['kind'],
  texts: string[],
  blockIndex: number,
) {
  for (const text of texts) {
    if (text.trim() !== '') target.lines.push({ kind, text: text.trim(), blockIndex });
  }
}

function addMarkdown(target: LessonText, markdown: string, blockIndex: number): void {
  markdownParser ??= new MarkdownIt();
  let inlineTexts: string[] = [];
  for (const { type, children } of markdownParser.parse(markdown, {})) {
    if (children) {
      const texts = children.map(child => (child.type.endsWith('break') ? ' ' : child.content));
      const codeSpans = children.filter(child => child.type === 'code_inline');
      inlineTexts.push(texts.join(''));
      target.codeSpans.push(...codeSpans.map(span => span.content));
    } else if (['heading_close', 'paragraph_close', 'tr_close'].includes(type)) {
      const kind = type === 'heading_close' ? 'heading' : 'prose';
      addLines(target, kind, inlineTexts.join(' · ').split(SENTENCE_BOUNDARY), blockIndex);
      inlineTexts = [];
    }
  }
}

function addBlock(target: LessonText, block: LessonBlock, blockIndex: number): void {
  switch (block.type) {
    case 'markdown':
      return addMarkdown(target, block.text, blockIndex);
    case 'callout':
      return block.blocks.forEach(child => addBlock(target, child, blockIndex));
    case 'diagram':
      return addLines(target, 'prose', [block.diagram.caption], blockIndex);
    case 'listing':
      return addLines(target, 'code', block.code.split('\n'), blockIndex);
    case 'example': {
      const sources = [block.code, ...Object.values(block.workspace?.files ?? {})];
      addLines(target, 'code', sources.join('\n').split('\n'), blockIndex);
      return addLines(target, 'error', block.errorOutput.split('\n'), blockIndex);
    }
  }
}

/** Extracts a lesson's searchable text, without Markdown syntax. */
export function extractLessonText(lesson: LessonItem): LessonText {
  const lessonText: LessonText = { lines: [], codeSpans: [] };
  lesson.blocks.forEach((block, blockIndex) => addBlock(lessonText, block, blockIndex));
  return lessonText;
}
