import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../dev/server/startDevServer';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { TEST_ITEM_IDS } from '../support/backendClient';
import { createTestDatabase } from '../support/database';
import { buildProgress } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';
import { getOutcome, setUpDatabase } from './setup';

const { database, startServer } = setUpDatabase();

test('/health reports whether the database answers', async () => {
  const ownDatabase = await createTestDatabase();
  onTestFinished(() => ownDatabase.drop());
  const server = await startTestServer(ownDatabase);
  onTestFinished(() => server.close());

  expect((await server.app.inject('/health')).json()).toEqual({ status: 'ok' });
  await ownDatabase.drop();
  expect((await server.app.inject('/health')).statusCode).toBe(503);
});

test.each([
  ['a missing field', 'application/json', '{}', 400, /^email: /],
  ['an invalid field', 'application/json', '{"challengeId":"1"}', 400, /^challengeId: /],
  ['malformed JSON', 'application/json', '{', 400, /JSON/],
  ['a form', 'application/x-www-form-urlencoded', 'email=a@example.com', 400, /Media Type/],
  ['too many bytes', 'application/json', ' '.repeat(9000), 413, /8192 bytes/],
])('a body with %s is refused with the cause', async (_name, type, payload, status, message) => {
  const { app } = await startServer();
  const headers = { 'content-type': type };
  const response = await app.inject({ method: 'POST', url: '/auth/signin', headers, payload });
  expect(response.statusCode).toBe(status);
  expect(response.json().message).toMatch(message);
});

test('after a course update, completion is checked for the version that the app names', async () => {
  const oldServer = await startServer();
  const { token } = await oldServer.signUp();
  await oldServer.backend.push(
    token,
    TEST_ITEM_IDS.map(itemId => buildProgress(itemId)),
  );
  const course = { contentVersion: 2, units: [{ itemIds: [...TEST_ITEM_IDS, 'enums'] }] };
  const { backend } = await startServer({ course });

  const requestCertificate = contentVersion =>
    getOutcome(backend.issueCertificate(token, { printedName: 'Ana Ruiz', contentVersion }));
  expect(await requestCertificate(2)).toBe('course_incomplete');
  expect(await requestCertificate(1)).toBe('ok');
});

test('the production server has no /dev/mail', async () => {
  const { app } = await startServer();
  expect((await app.inject('/dev/mail')).json()).toMatchObject({ error: 'not_found' });
});

test('the dev server lists mailed codes, newest first', async () => {
  const devServer = await startDevServer({ databaseUrl: database.url });
  onTestFinished(() => devServer.close());
  const backend = createHttpBackend(devServer.url);
  await backend.requestCode('first@example.com');
  await backend.requestCode('second@example.com');

  const response = await fetch(`${devServer.url}/dev/mail`);
  const code = expect.stringMatching(/^\d{8}$/);
  expect(await response.json()).toEqual([
    { to: 'second@example.com', code },
    { to: 'first@example.com', code },
  ]);
});
