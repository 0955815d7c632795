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
export function listLosses({ draftCounts, unsentCount, refusedCount }: UnsyncedWork): string[] {
  const { editor, exercise, challenge, example, quiz } = draftCounts;
  const quizNoun = quiz === 1 ? 'quiz' : 'quizzes';
  const losses = [
    { count: editor, text: 'Unsaved code in the Editor' },
    { count: exercise, text: `Your code for ${formatCount(exercise, 'exercise')}` },
    { count: challenge, text: `Your code for ${formatCount(challenge, 'challenge')}` },
    { count: example, text: `Your changes to ${formatCount(example, 'lesson example')}` },
    { count: quiz, text: `Your answers in ${quiz} unfinished ${quizNoun}` },
    { count: unsentCount, text: `${formatCount(unsentCount, 'change')} not synced yet` },
    { count: refusedCount, text: `${formatCount(refusedCount, 'change')} that the server refused` },
  ];
  return losses.filter(loss => loss.count > 0).map(loss => loss.text);
}
