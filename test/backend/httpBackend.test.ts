import { expect, test } from 'vitest';
import { createHtmlHandler, startStubBackend } from '../support/stubBackend';
import { buildProgress } from '../support/syncRecords';

test.each([
  [200, 'malformed_reply'],
  [401, 'malformed_reply'],
  [404, 'malformed_reply'],
  [502, 'unavailable'],
])('an HTML reply with status %i is the transient error %s', async (status, code) => {
  const backend = await startStubBackend(createHtmlHandler(status));
  await expect(backend.push('token', [])).rejects.toMatchObject({ code, isTransient: true });
});

test('an HTML page does not count as a deleted account', async () => {
  const backend = await startStubBackend(createHtmlHandler(200));
  await expect(backend.deleteAccount('token')).rejects.toMatchObject({ code: 'malformed_reply' });
});

test('a dropped connection is reported as offline', async () => {
  const backend = await startStubBackend(request => request.socket.destroy());
  await expect(backend.pull('token', 0)).rejects.toMatchObject({ code: 'offline' });
});

test('a server that never answers is reported as a timeout', async () => {
  const backend = await startStubBackend(() => {}, 50);
  await expect(backend.pull('token', 0)).rejects.toMatchObject({ code: 'timeout' });
});

test('the request for ads carries no token from an earlier call', async () => {
  const authorizations = [];
  const backend = await startStubBackend((request, response) => {
    authorizations.push(request.headers.authorization);
    response.end(JSON.stringify({ refused: [], creatives: [] }));
  });
  await backend.push('token', []);
  await backend.getAds();
  expect(authorizations).toEqual(['Bearer token', undefined]);
});

test('a pulled record of an unknown kind is skipped alone', async () => {
  const progress = buildProgress('echo');
  const records = [{ kind: 'bookmark', value: {} }, progress];
  const backend = await startStubBackend((_request, response) =>
    response.end(JSON.stringify({ records, cursor: 2, hasMore: false, certificate: null })),
  );
  expect(await backend.pull('token', 0)).toMatchObject({ records: [progress], cursor: 2 });
});
