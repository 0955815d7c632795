import { queryOptions } from '@tanstack/react-query';
import { getRetryDelay } from '../../services/backoff';
import { isUnauthorized, useSessionStore } from '../account/session';
import { useLearnerStore } from '../learnerStore';
import { queryClient } from '../queryClient';
import { runSync } from './runSync';
import { countChanges, requeueRefusedRecords } from './syncQueue';

/** Lets the changes of one action, such as a pass and opening the next item, share a push. */
const DEBOUNCE_MS = 1_000;

export const syncQuery = queryOptions({
  queryKey: ['sync'],
  queryFn: () => runSync().then(() => null),
  retry: (_failureCount, error) => !isUnauthorized(error),
  retryDelay: getRetryDelay,
});

/** Starts a sync unless one is running or waiting for its retry. */
function requestSync(): void {
  if (useSessionStore.getState().token !== null) void queryClient.prefetchQuery(syncQuery);
}

/** Skips any backoff that is in progress. */
export async function restartSync(): Promise<void> {
  await queryClient.cancelQueries(syncQuery);
  requestSync();
}

/** The learner's "Sync now": it also sends again what the server refused. */
export function syncNow(): void {
  requeueRefusedRecords();
  void restartSync();
}

/** Syncs when a session starts and after each change. Returns a function that stops it. */
export function startSyncScheduler(): () => void {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribeFromSession = useSessionStore.subscribe((session, previous) => {
    if (session.token !== previous.token) void restartSync();
  });
  const unsubscribeFromLearner = useLearnerStore.subscribe((learner, previous) => {
    const { syncQueue, certificate, hasUnsentCertificateName } = learner;
    if (syncQueue?.marks === previous.syncQueue?.marks && certificate === previous.certificate) {
      return;
    }
    clearTimeout(debounceTimer);
    const { unsentCount } = countChanges(syncQueue, hasUnsentCertificateName);
    if (unsentCount > 0) debounceTimer = setTimeout(requestSync, DEBOUNCE_MS);
  });

  return () => {
    unsubscribeFromSession();
    unsubscribeFromLearner();
    clearTimeout(debounceTimer);
    void queryClient.cancelQueries(syncQuery);
  };
}
