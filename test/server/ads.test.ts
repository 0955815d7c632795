import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { setUpDatabase } from './setup';

const { startServer } = setUpDatabase();
const directory = mkdtempSync(path.join(tmpdir(), 'trunkline-ads-'));
const environment = { ADS_FILE: path.join(directory, 'ads.json') };

afterAll(() => rmSync(directory, { recursive: true }));

function writeAdsFile(link) {
  const creative = {
    id: 'book',
    placement: 'banner',
    title: 'A book',
    text: 'On PHP',
    actionLabel: 'Read',
    link,
  };
  writeFileSync(environment.ADS_FILE, JSON.stringify({ creatives: [creative] }));
}

test('an edit of the ads file is served without a restart', async () => {
  writeAdsFile('trunkline://editor');
  const { backend } = await startServer({ environment });
  writeAdsFile('https://example.com/book');
  expect(await backend.getAds()).toMatchObject({
    creatives: [{ link: 'https://example.com/book' }],
  });
});

test.each(['http://example.com', 'tel:123', 'trunkline://unknown'])(
  'the server does not start with the ad link %s',
  async link => {
    writeAdsFile(link);
    await expect(startServer({ environment })).rejects.toThrow(
      'creatives.0.link: Expected an https URL',
    );
  },
);
