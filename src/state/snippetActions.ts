import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { MAX_SNIPPET_COUNT } from '../../core/api/limits';
import { formatNumber } from '../../core/format';
import { snippetCodeSchema, snippetTitleSchema, type Snippet } from '../../core/records';
import { mergeRecords } from '../../core/sync/mergeRecords';
import {
  createSnippet,
  createTombstone,
  editSnippet,
  type EditContext,
} from '../../core/sync/snippetEdits';
import { useLearnerStore } from './learnerStore';
import { findLocalRecord, saveRecords } from './localRecords';
import { requeueRefusedRecords } from './sync/syncQueue';

/** `message` is written for the learner. A refused action changes nothing. */
export type SnippetResult = { ok: true; snippet: Snippet } | { ok: false; message: string };

const LIMIT_MESSAGE = `You can keep up to ${formatNumber(MAX_SNIPPET_COUNT)} snippets. Delete one to make room.`;
const LOADING_MESSAGE = 'Your snippets are still loading. Try again in a moment.';
const DELETED_MESSAGE = 'This snippet has been deleted.';

const snippetInputSchema = v.object({ title: snippetTitleSchema, code: snippetCodeSchema });

let writerId: string | undefined;

function getEditContext(): EditContext {
  writerId ??= createUuid();
  return { writerId, now: new Date() };
}

function saveSnippet(snippet: Snippet): SnippetResult {
  saveRecords([{ kind: 'snippet', value: snippet }]);
  return { ok: true, snippet };
}

/** Returns null when `id` is unknown or deleted. */
export function findSnippet(id: string): Snippet | null {
  const record = useLearnerStore.getState().snippets[id];
  return record && !record.isDeleted ? record : null;
}

export function addSnippet(title: string, code: string): SnippetResult {
  const input = v.safeParse(snippetInputSchema, { title, code });
  if (!input.success) return { ok: false, message: input.issues[0].message };

  const { snippets, areSnippetsLoaded } = useLearnerStore.getState();
  if (!areSnippetsLoaded) return { ok: false, message: LOADING_MESSAGE };
  const snippetCount = Object.values(snippets).filter(record => !record.isDeleted).length;
  if (snippetCount >= MAX_SNIPPET_COUNT) return { ok: false, message: LIMIT_MESSAGE };

  return saveSnippet(createSnippet({ id: createUuid(), ...input.output }, getEditContext()));
}

export function renameSnippet(id: string, title: string): SnippetResult {
  const input = v.safeParse(snippetTitleSchema, title);
  if (!input.success) return { ok: false, message: input.issues[0].message };
  const snippet = findSnippet(id);
  if (!snippet) return { ok: false, message: DELETED_MESSAGE };
  return saveSnippet(editSnippet(snippet, { title: input.output }, getEditContext()));
}

/**
 * `opened` is the snippet as the editor opened or last saved it. If it has been edited or deleted
 * since, both texts are kept, and the returned snippet (the one that holds `code`) may be a copy.
 */
export function saveSnippetCode(opened: Snippet, code: string): SnippetResult {
  const input = v.safeParse(snippetCodeSchema, code);
  if (!input.success) return { ok: false, message: input.issues[0].message };
  if (!useLearnerStore.getState().areSnippetsLoaded) return { ok: false, message: LOADING_MESSAGE };

  const current = findSnippet(opened.id);
  if (current?.code === code) return { ok: true, snippet: current };

  const base = current?.code === opened.code ? current : opened;
  const edited = editSnippet(base, { code }, getEditContext());
  const { changed } = mergeRecords(findLocalRecord, [{ kind: 'snippet', value: edited }]);
  saveRecords(changed);
  for (const { kind, value } of changed) {
    if (kind === 'snippet' && !value.isDeleted && value.code === code) {
      return { ok: true, snippet: value };
    }
  }
  // If the clock moved backwards, mergeRecords treats `edited` as already merged.
  return addSnippet(opened.title, code);
}

export function deleteSnippet(id: string): void {
  const snippet = findSnippet(id);
  if (!snippet) return;
  saveRecords([{ kind: 'snippet', value: createTombstone(snippet, new Date()) }]);
  requeueRefusedRecords();
}
