import { randomUUID } from 'node:crypto';
import {
  DEFAULT_PROFILE,
  type Profile,
  type Progress,
  type Snippet,
  type SnippetRecord,
} from '../../core/records';
import { createSnippet, editSnippet } from '../../core/sync/snippetEdits';
import type { SyncRecord } from '../../core/sync/syncRecord';

/** Returns the time `seconds` after a fixed origin. */
export function getDate(seconds: number): Date {
  return new Date(Date.UTC(2027, 0, 1) + seconds * 1000);
}

export function getTimestamp(seconds: number): string {
  return getDate(seconds).toISOString();
}

/** A completed item, unless `overrides` says otherwise. */
export function buildProgress(itemId: string, overrides: Partial<Progress> = {}) {
  const value: Progress = {
    itemId,
    status: 'done',
    bestScore: 100,
    attempts: 1,
    xpAwarded: true,
    completedAt: getTimestamp(0),
    updatedAt: getTimestamp(0),
    ...overrides,
  };
  return { kind: 'progress' as const, value };
}

export function buildProfile(overrides: Partial<Profile> = {}) {
  return { kind: 'profile' as const, value: { ...DEFAULT_PROFILE, ...overrides } };
}

export function buildSnippet(
  fields: Partial<Pick<Snippet, 'id' | 'title' | 'code'>> = {},
): Snippet {
  return createSnippet(
    { id: randomUUID(), title: 'Loop', code: 'original', ...fields },
    { writerId: 'creator', now: getDate(0) },
  );
}

export function editCode(
  snippet: Snippet,
  code: string,
  writerId: string,
  seconds: number,
): Snippet {
  return editSnippet(snippet, { code }, { writerId, now: getDate(seconds) });
}

export function wrapSnippet(value: SnippetRecord): SyncRecord {
  return { kind: 'snippet', value };
}

/** Returns the snippets among `records` that are not deleted. */
export function getLiveSnippets(records: Iterable<SyncRecord>): Snippet[] {
  return [...records].flatMap(record =>
    record.kind === 'snippet' && !record.value.isDeleted ? record.value : [],
  );
}
