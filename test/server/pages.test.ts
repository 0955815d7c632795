import { beforeEach, expect, test } from 'vitest';
import { PRIVACY_POLICY } from '../../core/privacy';
import { createEmail, getWrongCode } from '../support/backendClient';
import { getOutcome, setUpDatabase } from './setup';

const { database, startServer } = setUpDatabase();
let server;

beforeEach(async () => {
  server = await startServer();
});

async function postForm(fields) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  return response.text();
}

function findChallengeId(html) {
  return /name="challengeId" value="([^"]+)"/.exec(html)?.[1];
}

/** Submits the first step and returns the correct fields for the second. */
async function submitEmail(email) {
  const challengeId = findChallengeId(await postForm({ email }));
  return { email, challengeId, code: server.mails[0].code };
}

test('/privacy shows every paragraph of the policy', async () => {
  const { body } = await server.app.inject('/privacy');
  for (const paragraph of PRIVACY_POLICY.sections.flatMap(section => section.paragraphs)) {
    expect(body).toContain(paragraph);
  }
});

test('every link and asset of /delete-account exists', async () => {
  const { body } = await server.app.inject('/delete-account');
  const paths = [...body.matchAll(/(?:href|src)="([^"]+)"/g)].map(match => `/${match[1]}`);
  expect(paths).toContain('/assets/site.css');
  for (const path of paths) expect((await server.app.inject(path)).statusCode).toBe(200);
});

test('the mailed code deletes the account', async () => {
  const { token, account } = await server.signUp();
  expect(await postForm(await submitEmail(account.email))).toContain('Your account is deleted');
  expect(await getOutcome(server.pullAll(token))).toBe('unauthorized');
});

test('the mail says that its code deletes the account', async () => {
  await submitEmail(createEmail());
  expect(server.mails[0].subject).toBe('Your code to delete your Trunkline account');
});

test('a wrong code keeps the account and asks for the code again', async () => {
  const { token, account } = await server.signUp();
  const fields = await submitEmail(account.email);
  const html = await postForm({ ...fields, code: getWrongCode(fields.code) });
  expect(html).toContain('That code is not right.');
  expect(findChallengeId(html)).toBe(fields.challengeId);
  expect(await getOutcome(server.pullAll(token))).toBe('ok');
});

test('a correct code without an account returns to the first step', async () => {
  const html = await postForm(await submitEmail(createEmail()));
  expect(html).toContain('There is no account for this email address.');
  expect(findChallengeId(html)).toBeUndefined();
});

test('an invalid address is shown again as text, with its error', async () => {
  const html = await postForm({ email: '"Ana" <b>' });
  expect(html).toContain('value="&quot;Ana&quot; &lt;b&gt;"');
  expect(html).toContain('Enter an email address like name@example.com.');
});

test('a deletion code does not sign in', async () => {
  const { account } = await server.signUp();
  const { challengeId, code } = await submitEmail(account.email);
  expect(await getOutcome(server.backend.signIn({ challengeId, code }))).toBe('wrong_code');
});

test('a sign-in code does not delete the account', async () => {
  const { token, account } = await server.signUp();
  await postForm(await server.receiveCode(account.email));
  expect(await getOutcome(server.pullAll(token))).toBe('ok');
});

test('a failed deletion does not consume the code', async () => {
  const { account } = await server.signUp();
  const fields = await submitEmail(account.email);
  await database.query(`CREATE TABLE blockers (account_id uuid REFERENCES accounts)`);
  await database.query('INSERT INTO blockers SELECT id FROM accounts');
  expect(await postForm(fields)).toContain('The server had a problem.');

  await database.query('DROP TABLE blockers');
  expect(await postForm(fields)).toContain('Your account is deleted');
});
