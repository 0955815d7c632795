import { beforeEach, expect, test } from 'vitest';
import { createEmail, getWrongCode, TEST_ITEM_IDS } from '../support/backendClient';
import { buildProgress, buildSnippet, editCode, wrapSnippet } from '../support/syncRecords';
import { getOutcome, setUpDatabase } from './setup';

const { startServer, pauseWrites, waitForBlockedQueries, readAllTables } = setUpDatabase();
let first;
let second;

beforeEach(async () => {
  // Before the first test, this also races both instances through the migrations.
  [first, second] = await Promise.all([startServer(), startServer()]);
});

/** Starts `count` calls at once, alternating between the two instances. */
function raceCalls(count, call) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => call((index % 2 ? first : second).backend, index)),
  );
}

test('a pull never skips a row of overlapping pushes', async () => {
  const { token } = await first.signUp();
  let isPushing = true;
  const pushes = raceCalls(8, async (backend, writerIndex) => {
    for (let index = 0; index < 15; index++) {
      await backend.push(token, [buildProgress(`item-${writerIndex}-${index}`)]);
    }
  }).finally(() => (isPushing = false));

  const pulled = [];
  let cursor = 0;
  while (isPushing) {
    const page = await second.backend.pull(token, cursor);
    pulled.push(...page.records);
    cursor = page.cursor;
  }
  await pushes;
  pulled.push(...(await first.pullAll(token, cursor)));
  expect(new Set(pulled.map(record => record.value.itemId)).size).toBe(8 * 15);
});

test('a push merges with an uncommitted push on the other instance', async () => {
  const { token } = await first.signUp();
  const pause = await pauseWrites('accounts');
  const highPush = first.backend.push(token, [buildProgress('quiz', { bestScore: 90 })]);
  await waitForBlockedQueries(1);
  const lowPush = second.backend.push(token, [buildProgress('quiz', { bestScore: 70 })]);
  await waitForBlockedQueries(2);
  await Promise.all([pause.resume(), highPush, lowPush]);
  expect(await first.pullAll(token)).toEqual([buildProgress('quiz', { bestScore: 90 })]);
});

test('a raced code issues one token', async () => {
  const challenge = await first.receiveCode();
  const outcomes = await raceCalls(10, backend =>
    getOutcome(backend.signIn({ ...challenge, create: true })),
  );
  expect(outcomes.sort()).toEqual([...Array(9).fill('code_expired'), 'ok']);
});

test('raced wrong codes are counted exactly', async () => {
  const { challengeId, code } = await first.receiveCode();
  const outcomes = await raceCalls(12, backend =>
    getOutcome(backend.signIn({ challengeId, code: getWrongCode(code) })),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(8).fill('too_many_attempts'),
    ...Array(4).fill('wrong_code'),
  ]);
});

test('the instances share the mail limit of an address', async () => {
  const email = createEmail();
  const outcomes = await raceCalls(8, backend => getOutcome(backend.requestCode(email)));
  expect(outcomes.sort()).toEqual([...Array(5).fill('ok'), ...Array(3).fill('rate_limited')]);
});

test('raced sign-ups for one address share an account', async () => {
  const email = createEmail();
  const challenges = [await first.receiveCode(email), await second.receiveCode(email)];
  const sessions = await raceCalls(2, (backend, index) =>
    backend.signIn({ ...challenges[index], create: true }),
  );
  expect(sessions[0].account).toEqual(sessions[1].account);
});

test('raced certificate requests share one serial', async () => {
  const { token } = await first.signUp();
  await first.backend.push(
    token,
    TEST_ITEM_IDS.map(itemId => buildProgress(itemId)),
  );
  const pause = await pauseWrites('certificates');
  const requests = raceCalls(6, backend =>
    backend.issueCertificate(token, { printedName: 'Ana Ruiz', contentVersion: 1 }),
  );
  await waitForBlockedQueries(6);
  await pause.resume();
  const certificates = await requests;
  expect(certificates).toEqual(Array(6).fill(certificates[0]));
});

test('an account can neither read nor overwrite the record of another by its id', async () => {
  const [owner, other] = await Promise.all([first.signUp(), second.signUp()]);
  const snippet = buildSnippet({ code: 'private' });
  const sameIdSnippet = editCode(buildSnippet({ id: snippet.id }), 'newer', 'other', 60);
  await first.backend.push(owner.token, [wrapSnippet(snippet)]);
  await second.backend.push(other.token, [wrapSnippet(sameIdSnippet)]);
  expect(await second.pullAll(owner.token)).toEqual([wrapSnippet(snippet)]);
  expect(await first.pullAll(other.token)).toEqual([wrapSnippet(sameIdSnippet)]);
});

test('pushes that race a deletion leave no rows', async () => {
  const { token, account } = await first.signUp();
  await raceCalls(9, (backend, index) =>
    index === 4
      ? backend.deleteAccount(token)
      : getOutcome(backend.push(token, [buildProgress(`item-${index}`)])),
  );
  expect(JSON.stringify(await readAllTables())).not.toContain(account.id);
});
