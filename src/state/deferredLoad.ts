import * as v from 'valibot';
import { snippetRecordSchema } from '../../core/records';
import { SNIPPET_PREFIX } from '../../core/sync/syncRecord';
import { getRetryDelay } from '../services/backoff';
import { useDraftStore } from './draftStore';
import { useLearnerStore } from './learnerStore';
import { DRAFT_PREFIX } from './storage/rowKeys';
import type { RowStore } from './storage/rowStore';
import { useStorageStatus } from './storage/storageStatus';
import { resetCursor } from './sync/syncQueue';

let deferredLoad = Promise.resolve();
let abortController = new AbortController();

async function loadDraftsAndSnippets(
  rowStore: RowStore,
  keys: string[],
  signal: AbortSignal,
): Promise<void> {
  if (!useDraftStore.getState().isLoaded) {
    const drafts = await rowStore.readCollection(keys, DRAFT_PREFIX, v.string());
    if (signal.aborted) return;
    rowStore.quarantineUnreadableRows();
    // A draft that was saved during the read is newer than the stored one.
    useDraftStore.setState(state => ({ isLoaded: true, drafts: { ...drafts, ...state.drafts } }));
  }
  const snippets = await rowStore.readCollection(keys, SNIPPET_PREFIX, snippetRecordSchema);
  if (signal.aborted) return;
  if (rowStore.quarantineUnreadableRows() > 0) resetCursor();
  useLearnerStore.setState({ snippets, areSnippetsLoaded: true });
}

async function loadWithRetries(
  rowStore: RowStore,
  keys: string[],
  signal: AbortSignal,
): Promise<void> {
  for (let failureCount = 0; !signal.aborted; failureCount += 1) {
    try {
      await loadDraftsAndSnippets(rowStore, keys, signal);
      useStorageStatus.setState({ hasFailedRead: false });
      return;
    } catch {
      useStorageStatus.setState({ hasFailedRead: !signal.aborted });
      await new Promise<void>(resolve => setTimeout(resolve, getRetryDelay(failureCount)));
    }
  }
}

export function startDeferredLoad(
  rowStore: RowStore,
  keys: string[],
  firstScreenShown: Promise<void>,
): void {
  useDraftStore.setState(useDraftStore.getInitialState());
  abortController = new AbortController();
  const { signal } = abortController;
  deferredLoad = firstScreenShown.then(() => loadWithRetries(rowStore, keys, signal));
}

/** Discards a read in progress, which would otherwise restore erased drafts and snippets. */
export function cancelDeferredLoad(): void {
  abortController.abort();
  deferredLoad = Promise.resolve();
  useStorageStatus.setState({ hasFailedRead: false });
}

/** Resolves once drafts and snippets are in memory. */
export function waitForDeferredLoad(): Promise<void> {
  return deferredLoad;
}
