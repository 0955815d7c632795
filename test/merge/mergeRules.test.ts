import * as v from 'valibot';
import { expect, test } from 'vitest';
import { MAX_BRANCH_COUNT, snippetSchema } from '../../core/records';
import { createTombstone } from '../../core/sync/snippetEdits';
import {
  buildProfile,
  buildProgress,
  buildSnippet,
  editCode,
  getDate,
  getLiveSnippets,
  getTimestamp,
  wrapSnippet,
} from '../support/syncRecords';
import { mergeAll } from './recordStore';

const original = buildSnippet({ title: 'Loop' });

function mergeSnippets(snippets) {
  return getLiveSnippets(mergeAll(snippets.map(wrapSnippet)));
}

function listMergedSnippets(snippets) {
  return mergeSnippets(snippets).map(({ title, code }) => `${title}: ${code}`);
}

test('progress keeps the earliest completion and the most attempts', () => {
  const earlier = buildProgress('quiz', { attempts: 3, completedAt: getTimestamp(1) });
  const later = buildProgress('quiz', { completedAt: getTimestamp(9), updatedAt: getTimestamp(9) });
  expect(mergeAll([later, earlier])).toEqual([
    buildProgress('quiz', {
      attempts: 3,
      completedAt: getTimestamp(1),
      updatedAt: getTimestamp(9),
    }),
  ]);
});

test('a profile takes the newer settings and keeps study dates and open units', () => {
  const settings = { fontSize: 12, reminderTime: null, updatedAt: getTimestamp(5) };
  const older = buildProfile({
    studyDates: ['2027-01-02'],
    openUnitCount: 3,
    reminderTime: '08:00',
  });
  const newer = buildProfile({ studyDates: ['2027-01-01'], ...settings });
  expect(mergeAll([older, newer])).toEqual([
    buildProfile({ studyDates: ['2027-01-01', '2027-01-02'], openUnitCount: 3, ...settings }),
  ]);
});

test('an edit on a slow clock replaces the text that it was made from', () => {
  expect(listMergedSnippets([original, editCode(original, 'edited', 'phone', -3600)])).toEqual([
    'Loop: edited',
  ]);
});

test('an earlier edit that arrives late is ignored', () => {
  const firstEdit = editCode(original, 'first', 'phone', 1);
  const secondEdit = editCode(firstEdit, 'second', 'phone-relaunched', 2);
  expect(listMergedSnippets([secondEdit, firstEdit])).toEqual(['Loop: second']);
});

test('the newer of two conflicting edits wins and the other becomes a copy', () => {
  const edits = [editCode(original, 'older', 'phone', 1), editCode(original, 'newer', 'tablet', 2)];
  expect(listMergedSnippets(edits)).toEqual(['Loop: newer', 'Loop (copy): older']);
});

test('conflicting edits with the same code need no copy', () => {
  const edits = [editCode(original, 'same', 'phone', 1), editCode(original, 'same', 'tablet', 2)];
  expect(listMergedSnippets(edits)).toEqual(['Loop: same']);
});

test('the winner of a conflict can edit again, before it pulls, without a second copy', () => {
  const loser = editCode(original, 'loser', 'phone', 1);
  const winner = editCode(original, 'winner', 'tablet', 2);
  expect(listMergedSnippets([loser, winner, editCode(winner, 'again', 'tablet', 3)])).toEqual([
    'Loop: again',
    'Loop (copy): loser',
  ]);
});

test('the loser of a conflict updates its copy when it edits again before it pulls', () => {
  const loser = editCode(original, 'loser', 'phone', 1);
  const winner = editCode(original, 'winner', 'tablet', 9);
  expect(listMergedSnippets([winner, loser, editCode(loser, 'again', 'phone', 2)])).toEqual([
    'Loop: winner',
    'Loop (copy): again',
  ]);
});

test('a writer that edits both its copy and its losing original keeps both texts', () => {
  const loser = editCode(original, 'loser', 'phone', 1);
  const winner = editCode(original, 'winner', 'tablet', 9);
  const [, copy] = mergeSnippets([winner, loser]);
  const edits = [editCode(copy, 'edited copy', 'phone', 3), editCode(loser, 'again', 'phone', 2)];
  const codes = mergeSnippets([winner, ...edits]).map(snippet => snippet.code);
  expect(codes).toEqual(['winner', 'edited copy', 'again']);
});

test('a delete beats a newer edit, whose text is kept as a copy', () => {
  const records = [createTombstone(original, getDate(1)), editCode(original, 'edited', 'phone', 2)];
  expect(listMergedSnippets(records)).toEqual(['Loop (copy): edited']);
});

test('a deleted copy stays deleted when the conflict is replayed', () => {
  const edits = [editCode(original, 'older', 'phone', 1), editCode(original, 'newer', 'tablet', 2)];
  const [, copy] = mergeSnippets(edits);
  expect(listMergedSnippets([createTombstone(copy, getDate(3)), ...edits])).toEqual([
    'Loop: newer',
  ]);
});

test('a tombstone holds no text', () => {
  expect(JSON.stringify(createTombstone(original, getDate(1)))).not.toMatch(/Loop|original/);
});

test('the copy of a snippet with the longest title is valid', () => {
  const snippet = buildSnippet({ title: '🐘'.repeat(60) });
  const [, copy] = mergeSnippets([
    editCode(snippet, 'a', 'phone', 1),
    editCode(snippet, 'b', 'tablet', 2),
  ]);
  expect(v.parse(snippetSchema, copy).title).toBe(`${'🐘'.repeat(53)} (copy)`);
});

test('a snippet edited in more launches than its versions can hold stays valid and single', () => {
  const history = [original];
  for (let index = 1; index <= 2 * MAX_BRANCH_COUNT; index++) {
    history.push(editCode(history.at(-1), `edit ${index}`, `launch-${index}`, index));
  }
  expect(mergeSnippets(history)).toEqual([v.parse(snippetSchema, history.at(-1))]);
});
