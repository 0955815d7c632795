import { course } from '../services/course';

/** The Editor tab's text, while it differs from its source. */
export const EDITOR_DRAFT_KEY = 'editor';
/** What the Editor tab's text was opened from. It holds no unsaved work. */
export const EDITOR_SOURCE_KEY = 'editor:source';

export type DraftCounts = Record<'editor' | 'exercise' | 'challenge' | 'example' | 'quiz', number>;

/** `item` is the code of an exercise or a challenge. Keys are part of the stored format. */
export function getDraftKey(scope: 'item' | 'example' | 'quiz', id: string): string {
  return `${scope}:${id}`;
}

/** Omits blank drafts, and those of items that the course no longer has. */
export function countDrafts(drafts: Readonly<Record<string, string>>): DraftCounts {
  const keys = Object.keys(drafts).filter(key => drafts[key]?.trim());
  const codeItems = course.items.filter(item => keys.includes(getDraftKey('item', item.id)));
  return {
    editor: keys.includes(EDITOR_DRAFT_KEY) ? 1 : 0,
    exercise: codeItems.filter(item => item.kind === 'exercise').length,
    challenge: codeItems.filter(item => item.kind === 'challenge').length,
    example: keys.filter(key => key.startsWith(getDraftKey('example', ''))).length,
    quiz: course.items.filter(item => keys.includes(getDraftKey('quiz', item.id))).length,
  };
}
