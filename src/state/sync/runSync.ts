import { takePushBatch } from '../../../core/sync/pushBatch';
import { callWithToken, useSessionStore } from '../account/session';
import { waitForDeferredLoad } from '../deferredLoad';
import { pushCertificateName } from './certificateSync';
import {
  applyPullReply,
  applyPushReply,
  getQueueCounts,
  getSyncQueue,
  listUnsentRecords,
  removeOrphanedMarks,
} from './syncQueue';

/** By token, so that a request that hangs from before a sign-out does not block the next session. */
const runningSyncs = new Map<string | null, Promise<void>>();

async function pushUnsentRecords(): Promise<void> {
  let batch = takePushBatch(listUnsentRecords());
  while (batch.length > 0) {
    applyPushReply(batch, await callWithToken((backend, token) => backend.push(token, batch)));
    batch = takePushBatch(listUnsentRecords());
  }
}

async function pullChangedRecords(): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await callWithToken((backend, token) =>
      backend.pull(token, getSyncQueue().cursor),
    );
    applyPullReply(page);
    hasMore = page.hasMore;
  }
}

async function exchangeRecords(token: string | null): Promise<void> {
  try {
    await waitForDeferredLoad();
    removeOrphanedMarks();
    do {
      await pushUnsentRecords();
      await pushCertificateName();
      await pullChangedRecords();
    } while (getQueueCounts().unsentCount > 0);
  } finally {
    runningSyncs.delete(token);
  }
}

/** One attempt to push and pull until nothing is unsent. A call during an attempt joins it. */
export function runSync(): Promise<void> {
  const { token } = useSessionStore.getState();
  const sync = runningSyncs.get(token) ?? exchangeRecords(token);
  runningSyncs.set(token, sync);
  return sync;
}
