import { XP_BY_KIND } from '../../core/course/courseIndex';
import type { Item, ItemKind } from '../../core/course/types';
import { countProseWords } from './proseWords';
import { getQuizId } from './source/readQuestions';
import type { LessonSource, UnitSource } from './source/types';

const WORDS_PER_MINUTE = 180;
const MINUTES_PER_EXAMPLE = 0.5;

function estimateReadingMinutes({ blocks, examples }: LessonSource): number {
  const proseMinutes = countProseWords(blocks) / WORDS_PER_MINUTE;
  return Math.ceil(proseMinutes + examples.length * MINUTES_PER_EXAMPLE);
}

function getOpeningParagraph({ blocks }: LessonSource): string {
  const paragraphs = blocks.flatMap(block =>
    block.type === 'markdown' ? block.text.split(/\n{2,}/) : [],
  );
  return paragraphs.find(paragraph => !paragraph.startsWith('#')) ?? '';
}

/** Builds a unit's items in study order. */
export function buildItems(unit: UnitSource): Item[] {
  const items: Item[] = [];

  function buildBase<Kind extends ItemKind>(kind: Kind, id: string, title: string, body: string) {
    const order = items.length + 1;
    return { id, unitId: unit.id, kind, order, title, body, xp: XP_BY_KIND[kind] };
  }

  for (const [index, lesson] of unit.lessons.entries()) {
    items.push({
      ...buildBase('lesson', lesson.id, lesson.title, getOpeningParagraph(lesson)),
      lessonNumber: index + 1,
      readingMinutes: estimateReadingMinutes(lesson),
      exampleCount: lesson.examples.length,
      blocks: lesson.blocks,
    });
    for (const { question, title, format } of lesson.exercises) {
      const base = buildBase('exercise', question.itemId, title, question.prompt);
      items.push({ ...base, lessonId: lesson.id, format });
    }
  }
  if (unit.quiz.length > 0) {
    items.push(buildBase('quiz', getQuizId(unit), `${unit.title} quiz`, ''));
  }
  if (unit.challenge) {
    const { question, title, hints } = unit.challenge;
    items.push({ ...buildBase('challenge', question.itemId, title, question.prompt), hints });
  }
  return items;
}
