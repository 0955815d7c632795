import { expect, test } from 'vitest';
import { TEST_ITEM_IDS } from '../support/backendClient';
import { buildProgress } from '../support/syncRecords';
import { describeBackends } from './contract';

const REQUEST = { printedName: 'Ana Ruiz', contentVersion: 1 };
const COMPLETE_PROGRESS = TEST_ITEM_IDS.map(itemId => buildProgress(itemId));

describeBackends(client => {
  async function createAccountWith(records) {
    const { token } = await client.signUp();
    await client.backend.push(token, records);
    return token;
  }

  test('a finished course earns a certificate with a serial', async () => {
    const token = await createAccountWith(COMPLETE_PROGRESS);
    expect(await client.backend.issueCertificate(token, REQUEST)).toMatchObject({
      ...REQUEST,
      serial: expect.stringMatching(/^TL(-[0-9A-HJKMNP-TV-Z]{4}){3}$/),
    });
  });

  test('extra spaces are removed from the name', async () => {
    const token = await createAccountWith(COMPLETE_PROGRESS);
    const request = { ...REQUEST, printedName: '  Ana  Ruiz ' };
    expect(await client.backend.issueCertificate(token, request)).toMatchObject(REQUEST);
  });

  test.each([
    ['missing', COMPLETE_PROGRESS.slice(1)],
    [
      'in progress',
      [buildProgress('echo', { status: 'in_progress' }), ...COMPLETE_PROGRESS.slice(1)],
    ],
    ['replaced by an unknown item', [buildProgress('other'), ...COMPLETE_PROGRESS.slice(1)]],
  ])('a course with one item %s is refused', async (_name, records) => {
    const issue = client.backend.issueCertificate(await createAccountWith(records), REQUEST);
    await expect(issue).rejects.toMatchObject({ code: 'course_incomplete' });
  });

  test('an unknown content version is refused', async () => {
    const token = await createAccountWith(COMPLETE_PROGRESS);
    const issue = client.backend.issueCertificate(token, { ...REQUEST, contentVersion: 99 });
    await expect(issue).rejects.toMatchObject({ code: 'unknown_content_version' });
  });

  test('a name of one character is refused', async () => {
    const token = await createAccountWith(COMPLETE_PROGRESS);
    const issue = client.backend.issueCertificate(token, { ...REQUEST, printedName: ' A ' });
    await expect(issue).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a reissue changes only the name', async () => {
    const token = await createAccountWith(COMPLETE_PROGRESS);
    const first = await client.backend.issueCertificate(token, REQUEST);
    const second = await client.backend.issueCertificate(token, {
      printedName: '李明',
      contentVersion: 2,
    });
    expect(second).toEqual({ ...first, printedName: '李明' });
  });

  test('a pull with no new records still returns the certificate', async () => {
    const token = await createAccountWith(COMPLETE_PROGRESS);
    const { cursor } = await client.backend.pull(token, 0);
    const certificate = await client.backend.issueCertificate(token, REQUEST);
    expect(await client.backend.pull(token, cursor)).toMatchObject({ records: [], certificate });
  });
});
