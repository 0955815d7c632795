import { afterAll, beforeAll, describe } from 'vitest';
import { createMemoryBackend } from '../../dev/standIns/memoryBackend';
import { createBackendClient, TEST_COURSE } from '../support/backendClient';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/testServer';

async function startMemoryBackend() {
  const mails = [];
  let offsetMs = 0;
  const backend = createMemoryBackend({
    onMail: mail => mails.unshift(mail),
    course: TEST_COURSE,
    getNow: () => new Date(Date.now() + offsetMs),
  });
  return {
    ...createBackendClient(backend, mails),
    async advanceMinutes(minutes: number) {
      offsetMs += minutes * 60_000;
    },
    async close() {},
  };
}

async function startRealBackend() {
  const database = await createTestDatabase();
  const server = await startTestServer(database).catch(async error => {
    await database.drop();
    throw error;
  });
  return {
    ...server,
    // The server reads the time from PostgreSQL, so the expiries move instead of the clock.
    async advanceMinutes(minutes: number) {
      for (const table of ['challenges', 'tokens', 'rate_limits']) {
        await database.query(
          `UPDATE ${table} SET expires_at = expires_at - make_interval(mins => $1)`,
          [minutes],
        );
      }
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

type ContractClient = Awaited<ReturnType<typeof startMemoryBackend>>;

/** Runs the same tests on both backends. `client` is filled in before the first test. */
export function describeBackends(defineTests: (client: ContractClient) => void) {
  describe.each([
    ['the server', startRealBackend],
    ['the in-memory backend', startMemoryBackend],
  ])('%s', (_name, startBackend) => {
    const client = {} as ContractClient;
    beforeAll(async () => {
      Object.assign(client, await startBackend());
    });
    afterAll(() => client.close?.());
    defineTests(client);
  });
}
