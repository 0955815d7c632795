import { useMemo } from 'react';
import type { Snippet } from '../../core/records';
import { useLearnerStore } from './learnerStore';

/** The learner's snippets, most recently changed first; null until they are loaded. */
export function useSnippets(): Snippet[] | null {
  const records = useLearnerStore(state => (state.areSnippetsLoaded ? state.snippets : null));
  return useMemo(
    () =>
      records &&
      Object.values(records)
        .filter(record => !record.isDeleted)
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [records],
  );
}

/** Null when `id` is unknown, deleted or not loaded yet. */
export function useSnippet(id: string): Snippet | null {
  const record = useLearnerStore(state => state.snippets[id]);
  return record && !record.isDeleted ? record : null;
}
