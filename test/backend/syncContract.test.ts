import { expect, test } from 'vitest';
import { MAX_PUSH_RECORD_COUNT, MAX_SNIPPET_COUNT } from '../../core/api/limits';
import { takePushBatch } from '../../core/sync/pushBatch';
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
import { describeBackends } from './contract';

function buildSnippets(count, code = 'original') {
  return Array.from({ length: count }, () => wrapSnippet(buildSnippet({ code })));
}

describeBackends(client => {
  /** Returns the token of a new account that holds `records`. */
  async function createAccountWith(records) {
    const { token } = await client.signUp();
    const unsent = [...records];
    while (unsent.length > 0) {
      const batch = unsent.splice(0, takePushBatch(unsent).length);
      expect(await client.backend.push(token, batch)).toEqual({ refused: [] });
    }
    return token;
  }

  async function pushEach(token, snippets) {
    for (const snippet of snippets) await client.backend.push(token, [wrapSnippet(snippet)]);
  }

  async function pullCodes(token) {
    return getLiveSnippets(await client.pullAll(token))
      .map(snippet => snippet.code)
      .sort();
  }

  test('a pull returns every kind of pushed record', async () => {
    const records = [
      buildProfile({ studyDates: ['2027-01-01'], reminderTime: '19:30' }),
      buildProgress('echo'),
      wrapSnippet(buildSnippet()),
    ];
    expect(await client.pullAll(await createAccountWith(records))).toEqual(records);
  });

  test('a pull from a cursor returns only later changes', async () => {
    const token = await createAccountWith([buildProgress('echo')]);
    const { cursor } = await client.backend.pull(token, 0);
    await client.backend.push(token, [buildProgress('loops')]);
    expect(await client.pullAll(token, cursor)).toEqual([buildProgress('loops')]);
  });

  test('a repeated push changes nothing', async () => {
    const records = [buildProfile(), buildProgress('echo'), wrapSnippet(buildSnippet())];
    const token = await createAccountWith(records);
    const { cursor } = await client.backend.pull(token, 0);
    await client.backend.push(token, records);
    expect(await client.backend.pull(token, cursor)).toMatchObject({ records: [], cursor });
  });

  test('a newer failed attempt keeps done and the best score', async () => {
    const token = await createAccountWith([buildProgress('quiz', { bestScore: 90 })]);
    const updatedAt = getTimestamp(60);
    await client.backend.push(token, [
      buildProgress('quiz', { status: 'in_progress', bestScore: 40, xpAwarded: false, updatedAt }),
    ]);
    expect(await client.pullAll(token)).toEqual([
      buildProgress('quiz', { bestScore: 90, updatedAt }),
    ]);
  });

  test('two states of one record in a push are merged', async () => {
    const records = [
      buildProgress('quiz', { bestScore: 90 }),
      buildProgress('quiz', { bestScore: 70 }),
    ];
    expect(await client.pullAll(await createAccountWith(records))).toEqual([records[0]]);
  });

  test('isPremium is not taken from a push', async () => {
    const token = await createAccountWith([buildProfile({ isPremium: true })]);
    expect(await client.pullAll(token)).toEqual([buildProfile()]);
  });

  test.each([
    ['NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud83db'],
    ['CRLF and trailing spaces', ' a \r\n\tb  \n'],
    ['quotes and backslashes', String.raw`'); "{a,b}" \u0000 \\ $1`],
    ['a decomposed accent and an emoji', 'Jose\u0301 🐘'],
  ])('code with %s is returned unchanged', async (_name, code) => {
    expect(await pullCodes(await createAccountWith(buildSnippets(1, code)))).toEqual([code]);
  });

  test('a bad record is refused alone', async () => {
    const { token } = await client.signUp();
    const { refused } = await client.backend.push(token, [
      buildProgress('quiz', { bestScore: 101 }),
      buildProgress('echo'),
      null,
    ]);
    expect(refused).toMatchObject([
      { index: 0, reason: 'invalid_record', message: expect.stringContaining('value.bestScore') },
      { index: 2, reason: 'invalid_record' },
    ]);
    expect(await client.pullAll(token)).toEqual([buildProgress('echo')]);
  });

  test('an edit after a push whose reply was lost creates no copy', async () => {
    const original = buildSnippet();
    const token = await createAccountWith([wrapSnippet(original)]);
    const firstEdit = editCode(original, 'first', 'phone', 1);
    await pushEach(token, [firstEdit, editCode(firstEdit, 'second', 'phone', 2)]);
    expect(await pullCodes(token)).toEqual(['second']);
  });

  test('conflicting edits leave one copy, however often they are pushed', async () => {
    const original = buildSnippet();
    const token = await createAccountWith([wrapSnippet(original)]);
    const edits = [
      editCode(original, 'phone', 'phone', 1),
      editCode(original, 'tablet', 'tablet', 2),
    ];
    await pushEach(token, [...edits, ...edits, ...edits]);
    expect(await pullCodes(token)).toEqual(['phone', 'tablet']);
  });

  test('a further losing edit does not overwrite a copy that was edited', async () => {
    const original = buildSnippet();
    const token = await createAccountWith([wrapSnippet(createTombstone(original, getDate(1)))]);
    const losingEdit = editCode(original, 'first', 'phone', 2);
    await pushEach(token, [losingEdit]);
    const [copy] = getLiveSnippets(await client.pullAll(token));
    await pushEach(token, [
      editCode(copy, 'edited copy', 'tablet', 3),
      editCode(losingEdit, 'second', 'phone', 4),
    ]);
    expect(await pullCodes(token)).toEqual(['edited copy', 'second']);
  });

  test('pulls are paged by record count', async () => {
    const records = Array.from({ length: 501 }, (_, index) => buildProgress(`item-${index}`));
    const token = await createAccountWith(records);
    expect((await client.backend.pull(token, 0)).records).toHaveLength(500);
    expect(await client.pullAll(token)).toEqual(records);
  });

  test('snippets of the largest encoded size are batched and paged by bytes', async () => {
    const records = buildSnippets(10, '\0'.repeat(20_000));
    const token = await createAccountWith(records);
    expect((await client.backend.pull(token, 0)).records).toHaveLength(3);
    expect(await client.pullAll(token)).toEqual(records);
  });

  test('a push above the byte limit is refused', async () => {
    const { token } = await client.signUp();
    const push = client.backend.push(token, buildSnippets(60, 'x'.repeat(20_000)));
    await expect(push).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  test('a push above the record limit is refused', async () => {
    const { token } = await client.signUp();
    const push = client.backend.push(token, buildSnippets(MAX_PUSH_RECORD_COUNT + 1));
    await expect(push).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('snippet 1,001 is refused while progress still syncs', async () => {
    const token = await createAccountWith(buildSnippets(MAX_SNIPPET_COUNT));
    const { refused } = await client.backend.push(token, [
      ...buildSnippets(1),
      buildProgress('echo'),
    ]);
    expect(refused).toMatchObject([{ index: 0, reason: 'snippet_limit' }]);
  });

  test('a negative cursor is refused', async () => {
    const { token } = await client.signUp();
    await expect(client.backend.pull(token, -1)).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
