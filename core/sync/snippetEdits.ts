import type { Snippet, SnippetTombstone } from '../records';
import { getNextTimestamp } from './timestamps';
import { mergeVersions } from './versions';

/**
 * Each edit records the versions that it was made from inside the snippet itself. A client keeps
 * no base version of its own, and an edit that follows a push with a lost reply is still
 * recognised as that push's successor.
 */
export interface EditContext {
  /**
   * 8 to 36 random characters of `[A-Za-z0-9_-]`, generated once per app launch. It must not be
   * persisted: a phone restored from another's backup would share it and hide their conflicts.
   */
  writerId: string;
  now: Date;
}

function createBranchId(writerId: string, time: number): string {
  return `${writerId}.${time.toString(36)}`;
}

/** `title` and `code` must be outputs of snippetTitleSchema and snippetCodeSchema. */
export function createSnippet(
  { id, title, code }: Pick<Snippet, 'id' | 'title' | 'code'>,
  { writerId, now }: EditContext,
): Snippet {
  const branchId = createBranchId(writerId, now.getTime());
  return {
    id,
    isDeleted: false,
    title,
    code,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    branchId,
    versions: { [branchId]: now.getTime() },
  };
}

/**
 * `previous` is the record whose text the learner edited. If a pull may have replaced it since the
 * editor opened, pass the record as it was opened and store the result through mergeRecords, which
 * keeps both texts.
 */
export function editSnippet(
  previous: Snippet,
  changes: Partial<Pick<Snippet, 'title' | 'code'>>,
  { writerId, now }: EditContext,
): Snippet {
  const updatedAt = getNextTimestamp(previous.updatedAt, now);
  const time = Date.parse(updatedAt);
  const isOwnBranch = previous.branchId.startsWith(`${writerId}.`);
  const branchId = isOwnBranch ? previous.branchId : createBranchId(writerId, time);
  return {
    ...previous,
    title: changes.title ?? previous.title,
    code: changes.code ?? previous.code,
    updatedAt,
    branchId,
    versions: mergeVersions(previous.versions, { [branchId]: time }),
  };
}

/** The tombstone replaces the snippet in storage and is synced like any other record. */
export function createTombstone(previous: Snippet, now: Date): SnippetTombstone {
  return {
    id: previous.id,
    isDeleted: true,
    updatedAt: getNextTimestamp(previous.updatedAt, now),
    versions: previous.versions,
  };
}
