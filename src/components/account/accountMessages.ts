import { format } from 'date-fns/format';
import { MAX_SNIPPET_COUNT } from '../../../core/api/limits';
import { formatCount } from '../../../core/format';
import { BackendError } from '../../services/backend/backendError';
import type { UnsyncedWork } from '../../state/account/accountActions';
import type { SyncStatus } from '../../state/sync/useSyncStatus';
import type { IconName } from '../ui/icons';

export const ACCOUNTS_UNAVAILABLE = {
  title: 'Accounts are unavailable',
  message: 'This version of Trunkline has no server. Your progress is saved on this phone.',
};

/** An account action fails either at the backend or while erasing local data. */
export function getFailureMessage(error: Error): string {
  return error instanceof BackendError
    ? error.message
    : 'The data on this phone could not be erased. Free some space and try again.';
}

interface SyncDescription {
  icon: IconName;
  text: string;
}

export function describeSyncStatus(status: SyncStatus): SyncDescription {
  const { error, unsentCount, refusedCount, syncedAt } = status;
  if (error) {
    const isOffline = error instanceof BackendError && error.code === 'offline';
    const cause = isOffline ? 'No connection.' : 'The server is not answering properly.';
    const effect =
      unsentCount > 0
        ? `${formatCount(unsentCount, 'change')} will sync later.`
        : 'Sync will try again soon.';
    return { icon: 'cloudSlash', text: `${cause} ${effect}` };
  }
  if (status.isSyncing || unsentCount > 0 || syncedAt === null) {
    return { icon: 'arrowsClockwise', text: 'Syncing…' };
  }
  if (status.isSnippetLimitReached) {
    const limit = formatCount(MAX_SNIPPET_COUNT, 'snippet');
    return { icon: 'warning', text: `An account holds ${limit}. Delete some to sync the rest.` };
  }
  if (refusedCount > 0) {
    const changes = formatCount(refusedCount, 'change');
    return { icon: 'warning', text: `The server refused ${changes}, kept on this phone only.` };
  }
  return { icon: 'cloudCheck', text: `Up to date at ${format(syncedAt, 'HH:mm')}` };
}

/** One line for each kind of work that a sign-out would lose. */
export function listLosses({ draftCount, unsentCount, refusedCount }: UnsyncedWork): string[] {
  const losses = [];
  if (draftCount > 0) losses.push(`${formatCount(draftCount, 'draft')} of code or quiz answers`);
  if (unsentCount > 0) losses.push(`${formatCount(unsentCount, 'change')} not synced yet`);
  if (refusedCount > 0)
    losses.push(`${formatCount(refusedCount, 'change')} that the server refused`);
  return losses;
}
