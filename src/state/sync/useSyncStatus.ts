import { useQuery } from '@tanstack/react-query';
import { useLearnerStore } from '../learnerStore';
import { countChanges, type QueueCounts } from './syncQueue';
import { syncQuery } from './syncScheduler';

export interface SyncStatus extends QueueCounts {
  isSyncing: boolean;
  /** The last attempt's failure, while a retry is pending. */
  error: Error | null;
  /** Milliseconds since the epoch; null until a sync has finished since launch. */
  syncedAt: number | null;
  isSnippetLimitReached: boolean;
}

export function useSyncStatus(): SyncStatus {
  const query = useQuery({ ...syncQuery, enabled: false });
  const syncQueue = useLearnerStore(state => state.syncQueue);
  const hasUnsentCertificateName = useLearnerStore(state => state.hasUnsentCertificateName);
  return {
    ...countChanges(syncQueue, hasUnsentCertificateName),
    isSyncing: query.isFetching && query.failureCount === 0,
    error: query.fetchStatus === 'idle' ? null : query.failureReason,
    syncedAt: query.dataUpdatedAt || null,
    isSnippetLimitReached: Object.values(syncQueue?.marks ?? {}).includes('snippet_limit'),
  };
}
