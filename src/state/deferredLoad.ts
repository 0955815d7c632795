import * as v from 'valibot';
import { snippetRecordSchema } from '../../core/records';
import { getRetryDelay } from '../services/sync/backoff';
import { useDraftStore } from './draftStore';
import { useLearnerStore } from './learnerStore';
import { DRAFT_PREFIX, SNIPPET_PREFIX } from './storage/rowKeys';
import type { RowStore } from './storage/rowStore';
import { useStorageStatus } from './storage/storageStatus';
import { resetCursor } from './sync/syncQueue';

let deferredLoad = Promise.resolve();

async function loadDraftsAndSnippets(rowStore: RowStore, keys: string[]): Promise<void> {
  if (!useDraftStore.getState().isLoaded) {
    const drafts = await rowStore.readCollection(keys, DRAFT_PREFIX, v.string());
    rowStore.setUnreadableRowsAside();
    // A draft that was saved during the read is newer than the stored one.
    useDraftStore.setState(state => ({ isLoaded: true, drafts: { ...drafts, ...state.drafts } }));
  }
  const snippets = await rowStore.readCollection(keys, SNIPPET_PREFIX, snippetRecordSchema);
  if (rowStore.setUnreadableRowsAside() > 0) resetCursor();
  useLearnerStore.setState({ snippets, areSnippetsLoaded: true });
}

async function loadWithRetries(rowStore: RowStore, keys: string[]): Promise<void> {
  for (let failureCount = 0; ; failureCount += 1) {
    try {
      await loadDraftsAndSnippets(rowStore, keys);
      useStorageStatus.setState({ hasFailedRead: false });
      return;
    } catch {
      useStorageStatus.setState({ hasFailedRead: true });
      await new Promise<void>(resolve => setTimeout(resolve, getRetryDelay(failureCount)));
    }
  }
}

export function startDeferredLoad(rowStore: RowStore, keys: string[]): void {
  useDraftStore.setState(useDraftStore.getInitialState());
  deferredLoad = loadWithRetries(rowStore, keys);
}

/** Resolves once drafts and snippets are in memory. */
export function waitForDeferredLoad(): Promise<void> {
  return deferredLoad;
}
