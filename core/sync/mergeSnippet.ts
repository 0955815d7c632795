import { v5 as createNameBasedUuid } from 'uuid';
import { MAX_TITLE_LENGTH, type Snippet, type SnippetRecord } from '../records';
import { pickNewer } from './timestamps';
import { mergeVersions } from './versions';

const COPY_ID_NAMESPACE = '6f1c7d0e-52b4-4a39-9c57-3e8a1b04d2f6';
const COPY_SUFFIX = ' (copy)';

function pickWinner(first: SnippetRecord, second: SnippetRecord): SnippetRecord {
  if (first.isDeleted !== second.isDeleted) return first.isDeleted ? first : second;
  return pickNewer(first, second, record =>
    record.isDeleted
      ? ''
      : JSON.stringify([record.code, record.title, record.branchId, record.createdAt]),
  );
}

/** True if `winner` neither holds the code of `loser` nor was made from it. */
function isConflict(winner: SnippetRecord, loser: Snippet): boolean {
  if (!winner.isDeleted && winner.code === loser.code) return false;
  const lastSeenTime = winner.versions[loser.branchId];
  return lastSeenTime === undefined || lastSeenTime < Date.parse(loser.updatedAt);
}

/**
 * The copy's id depends only on the snippet and the losing branch. So every device and the server
 * derive the same copy, and a later edit on that branch updates it instead of adding another.
 */
function createConflictCopy(loser: Snippet): Snippet {
  const id = createNameBasedUuid(`${loser.id}/${loser.branchId}`, COPY_ID_NAMESPACE);
  // No writer owns this branch. If the loser's writer continued it by editing the copy, a further
  // losing edit of the original would look like that edit's ancestor and be discarded.
  const branchId = `${id}.copy`;
  const title = [...loser.title].slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).join('');
  return {
    ...loser,
    id,
    title: title.trimEnd() + COPY_SUFFIX,
    branchId,
    versions: { [branchId]: Date.parse(loser.updatedAt) },
  };
}

/** A tombstone wins, then the newer `updatedAt`. `copy` keeps a text that lost a conflict. */
export function mergeSnippet(
  first: SnippetRecord,
  second: SnippetRecord,
): { merged: SnippetRecord; copy: Snippet | null } {
  const winner = pickWinner(first, second);
  const loser = winner === first ? second : first;
  return {
    merged: { ...winner, versions: mergeVersions(first.versions, second.versions) },
    copy: !loser.isDeleted && isConflict(winner, loser) ? createConflictCopy(loser) : null,
  };
}
