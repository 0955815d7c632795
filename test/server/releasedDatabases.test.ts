import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { buildProgress } from '../support/syncRecords';
import { startTestServer } from '../support/testServer';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/databases');

test.each(readdirSync(FIXTURES_DIRECTORY))(
  'a database of release %s migrates without data loss',
  async release => {
    const readFixture = name => readFileSync(path.join(FIXTURES_DIRECTORY, release, name), 'utf8');
    const expected = JSON.parse(readFixture('expected.json'));
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());
    await database.query(readFixture('dump.sql'));
    // The dump's token would otherwise expire as the fixture ages.
    await database.query("UPDATE tokens SET expires_at = now() + interval '1 day'");

    const server = await startTestServer(database);
    onTestFinished(() => server.close());

    expect(await server.backend.pull(expected.token, 0)).toEqual(expected.pull);
    const { token, account } = await server.backend.signIn(
      await server.receiveCode(expected.account.email),
    );
    expect(account).toEqual(expected.account);
    await server.backend.push(token, [buildProgress('new-item')]);
    expect(await server.pullAll(token, expected.pull.cursor)).toEqual([buildProgress('new-item')]);
  },
);
