import { expect, test } from 'vitest';
import { createMemoryBackend } from '../../dev/standIns/memoryBackend';
import { createVolatileStorage } from '../../dev/standIns/memoryBackend/database';
import { createBackendClient, TEST_COURSE } from '../support/backendClient';
import { buildProgress } from '../support/syncRecords';

function createClient(storage) {
  const mails = [];
  const onMail = mail => mails.unshift(mail);
  return createBackendClient(createMemoryBackend({ onMail, course: TEST_COURSE, storage }), mails);
}

test('a new backend on the same storage keeps tokens and records', async () => {
  const storage = createVolatileStorage();
  const client = createClient(storage);
  const { token } = await client.signUp();
  await client.backend.push(token, [buildProgress('echo')]);
  expect(await createClient(storage).pullAll(token)).toEqual([buildProgress('echo')]);
});
