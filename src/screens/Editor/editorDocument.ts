import { useMemo } from 'react';
import * as v from 'valibot';
import { normalizeCode } from '../../../core/editor/normalizeCode';
import { STARTER_IDS, STARTERS } from '../../../core/editor/starters';
import { snippetSchema, type Snippet } from '../../../core/records';
import { EDITOR_DRAFT_KEY, EDITOR_SOURCE_KEY } from '../../state/draftKeys';
import { clearDraft, getDraft, saveDraft, useDraftStore } from '../../state/draftStore';

/** What the Editor tab's text was opened from or last saved to, which Reset returns to. */
const sourceSchema = v.variant('kind', [
  v.object({ kind: v.literal('starter'), starterId: v.picklist(STARTER_IDS) }),
  // The whole record, so that saving can detect an edit made on another device since.
  v.object({ kind: v.literal('snippet'), snippet: snippetSchema }),
]);
export type EditorSource = v.InferOutput<typeof sourceSchema>;

const DEFAULT_SOURCE: EditorSource = { kind: 'starter', starterId: 'script' };
const storedSourceSchema = v.pipe(v.string(), v.parseJson(), sourceSchema);

function parseSource(storedText: unknown): EditorSource {
  const result = v.safeParse(storedSourceSchema, storedText);
  return result.success ? result.output : DEFAULT_SOURCE;
}

export function useEditorSource(): EditorSource {
  const storedText = useDraftStore(state => state.drafts[EDITOR_SOURCE_KEY]);
  return useMemo(() => parseSource(storedText), [storedText]);
}

export function getSourceCode(source: EditorSource): string {
  return source.kind === 'starter'
    ? STARTERS[source.starterId].code
    : normalizeCode(source.snippet.code);
}

export function getOpenedSnippet(): Snippet | null {
  const source = parseSource(getDraft(EDITOR_SOURCE_KEY));
  return source.kind === 'snippet' ? source.snippet : null;
}

/** The Editor tab's text if replacing it would lose work, otherwise null. */
export function getUnsavedCode(): string | null {
  const code = getDraft(EDITOR_DRAFT_KEY);
  if (code === null || code.trim() === '') return null;
  return code === getSourceCode(parseSource(getDraft(EDITOR_SOURCE_KEY))) ? null : code;
}

/** Leaves the text as it is. */
export function setEditorSource(source: EditorSource): void {
  saveDraft(EDITOR_SOURCE_KEY, JSON.stringify(source));
}

export function openInEditor(source: EditorSource): void {
  saveDraft(EDITOR_DRAFT_KEY, getSourceCode(source));
  setEditorSource(source);
}

/** Detaches the Editor tab from a deleted snippet. Unsaved changes stay as a draft. */
export function closeSnippet(snippetId: string): void {
  if (getOpenedSnippet()?.id === snippetId) clearDraft(EDITOR_SOURCE_KEY);
}
