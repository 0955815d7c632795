import * as v from 'valibot';
import { describeIssue } from '../api/errors';
import { MAX_RECORD_COUNT, MAX_SNIPPET_COUNT } from '../api/limits';
import type { Refusal } from '../api/sync';
import { mergeRecords } from './mergeRecords';
import { getRecordKey, isTombstone, syncRecordSchema, type SyncRecord } from './syncRecord';

/** What an account holds, as counted against its limits. */
export interface Usage {
  recordCount: number;
  snippetCount: number;
}

export type ParsedRecord = v.SafeParseResult<typeof syncRecordSchema>;

export interface PushPlan {
  /** The records to write, by key. */
  changed: Map<string, SyncRecord>;
  refused: Refusal[];
  usage: Usage;
  /** The keys looked up in `stored`: those of the pushed records and of their conflict copies. */
  consultedKeys: Set<string>;
}

export function parsePushedRecords(records: unknown[]): ParsedRecord[] {
  return records.map(record => v.safeParse(syncRecordSchema, record, { abortEarly: true }));
}

function countSnippets(records: SyncRecord[]): number {
  return records.filter(record => record.kind === 'snippet' && !record.value.isDeleted).length;
}

function isValidTombstone({ success, output }: ParsedRecord): boolean {
  return success && isTombstone(output);
}

function findExceededLimit(usage: Usage): Omit<Refusal, 'index'> | null {
  if (usage.snippetCount > MAX_SNIPPET_COUNT) {
    const message = `An account holds at most ${MAX_SNIPPET_COUNT} snippets.`;
    return { reason: 'snippet_limit', message };
  }
  if (usage.recordCount > MAX_RECORD_COUNT) {
    const message = `An account holds at most ${MAX_RECORD_COUNT} records.`;
    return { reason: 'record_limit', message };
  }
  return null;
}

/**
 * Decides what a backend writes and refuses for one push. A record and its conflict copy are
 * accepted or refused together.
 */
export function planPush(
  stored: ReadonlyMap<string, SyncRecord>,
  usage: Usage,
  pushed: ParsedRecord[],
): PushPlan {
  const plan: PushPlan = { changed: new Map(), refused: [], usage, consultedKeys: new Set() };

  function findCurrent(record: SyncRecord): SyncRecord | undefined {
    const key = getRecordKey(record);
    plan.consultedKeys.add(key);
    return plan.changed.get(key) ?? stored.get(key);
  }

  function planRecord(record: SyncRecord, index: number): void {
    const { changed } = mergeRecords(findCurrent, [record]);
    const replaced = changed.flatMap(changedRecord => findCurrent(changedRecord) ?? []);
    const nextUsage = {
      recordCount: plan.usage.recordCount + changed.length - replaced.length,
      snippetCount: plan.usage.snippetCount + countSnippets(changed) - countSnippets(replaced),
    };
    const exceededLimit = findExceededLimit(nextUsage);
    if (exceededLimit) {
      plan.refused.push({ index, ...exceededLimit });
      return;
    }
    plan.usage = nextUsage;
    changed.forEach(changedRecord => plan.changed.set(getRecordKey(changedRecord), changedRecord));
  }

  // Tombstones go first, so that they free quota for the new snippets of the same push.
  const entries = [...pushed.entries()].sort(
    ([, first], [, second]) => Number(isValidTombstone(second)) - Number(isValidTombstone(first)),
  );
  for (const [index, parsed] of entries) {
    if (parsed.success) {
      planRecord(parsed.output, index);
    } else {
      const message = describeIssue(parsed.issues[0]);
      plan.refused.push({ index, reason: 'invalid_record', message });
    }
  }
  return plan;
}
