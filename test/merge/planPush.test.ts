import { expect, test } from 'vitest';
import { MAX_RECORD_COUNT, MAX_SNIPPET_COUNT } from '../../core/api/limits';
import { parsePushedRecords, planPush } from '../../core/sync/planPush';
import { createTombstone } from '../../core/sync/snippetEdits';
import { getRecordKey } from '../../core/sync/syncRecord';
import {
  buildProgress,
  buildSnippet,
  editCode,
  getDate,
  wrapSnippet,
} from '../support/syncRecords';

const original = buildSnippet();
const storedEdit = editCode(original, 'stored', 'tablet', 1);

function planAtSnippetLimit(snippets) {
  const storedRecord = wrapSnippet(storedEdit);
  return planPush(
    new Map([[getRecordKey(storedRecord), storedRecord]]),
    { recordCount: MAX_SNIPPET_COUNT, snippetCount: MAX_SNIPPET_COUNT },
    parsePushedRecords(snippets.map(wrapSnippet)),
  );
}

test('an edit is accepted at the snippet limit', () => {
  const plan = planAtSnippetLimit([editCode(storedEdit, 'edited', 'phone', 2)]);
  expect([plan.refused, plan.changed.size]).toEqual([[], 1]);
});

test('a delete makes room for a new snippet earlier in the same push', () => {
  const plan = planAtSnippetLimit([buildSnippet(), createTombstone(storedEdit, getDate(2))]);
  expect([plan.refused, plan.usage.snippetCount]).toEqual([[], MAX_SNIPPET_COUNT]);
});

test('an edit whose conflict copy does not fit is refused and overwrites nothing', () => {
  const plan = planAtSnippetLimit([editCode(original, 'conflicting', 'phone', 2)]);
  expect(plan.refused).toMatchObject([{ index: 0, reason: 'snippet_limit' }]);
  expect(plan.changed.size).toBe(0);
});

test('a new record is refused at the record limit', () => {
  const usage = { recordCount: MAX_RECORD_COUNT, snippetCount: 0 };
  const plan = planPush(new Map(), usage, parsePushedRecords([buildProgress('echo')]));
  expect(plan.refused).toMatchObject([{ index: 0, reason: 'record_limit' }]);
});
