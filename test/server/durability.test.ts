import { expect, onTestFinished, test } from 'vitest';
import { createDevEnvironment } from '../../dev/server/devEnvironment';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { startServerProcess } from '../support/serverProcess';
import { buildProgress } from '../support/syncRecords';
import { getOutcome, setUpDatabase } from './setup';

const { database, startServer, pauseWrites, waitForBlockedQueries } = setUpDatabase();

const ACKNOWLEDGED = [buildProgress('echo')];
const IN_FLIGHT = [buildProgress('loops'), buildProgress('quiz')];

async function startProcess(smtpUrl) {
  const serverProcess = await startServerProcess(createDevEnvironment(database.url, smtpUrl));
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return { ...serverProcess, backend: createHttpBackend(serverProcess.url) };
}

/** Pushes ACKNOWLEDGED, then leaves a push of IN_FLIGHT written but uncommitted. */
async function startPausedPush(backend, token) {
  await backend.push(token, ACKNOWLEDGED);
  const { resume } = await pauseWrites('accounts');
  const outcome = getOutcome(backend.push(token, IN_FLIGHT));
  await waitForBlockedQueries(1);
  return { resume, outcome };
}

function dropServerConnections() {
  return database.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'trunkline'`);
}

test('a server killed during a push keeps exactly what it acknowledged', async () => {
  const otherServer = await startServer();
  const serverProcess = await startProcess(otherServer.inbox.url);
  const { token } = await otherServer.signUp();
  const push = await startPausedPush(serverProcess.backend, token);

  await serverProcess.stop('SIGKILL');
  await push.resume();

  expect(await push.outcome).toBe('offline');
  expect(await otherServer.pullAll(token)).toEqual(ACKNOWLEDGED);
  await otherServer.backend.push(token, IN_FLIGHT);
  expect(await otherServer.pullAll(token)).toEqual([...ACKNOWLEDGED, ...IN_FLIGHT]);
});

test('SIGTERM lets a push in flight finish, then exits with 0', async () => {
  const otherServer = await startServer();
  const serverProcess = await startProcess(otherServer.inbox.url);
  const { token } = await otherServer.signUp();
  const push = await startPausedPush(serverProcess.backend, token);

  const exitCode = serverProcess.stop('SIGTERM');
  await expect
    .poll(() => getOutcome(serverProcess.backend.getAds()), { timeout: 10_000 })
    .toBe('offline');
  await push.resume();

  expect(await push.outcome).toBe('ok');
  expect(await exitCode).toBe(0);
});

test('a database connection dropped during a push loses nothing acknowledged', async () => {
  const server = await startServer();
  const { token } = await server.signUp();
  const push = await startPausedPush(server.backend, token);

  await dropServerConnections();
  await push.resume();

  expect(await push.outcome).toBe('internal_error');
  expect(await server.pullAll(token)).toEqual(ACKNOWLEDGED);
  await server.backend.push(token, IN_FLIGHT);
  expect(await server.pullAll(token)).toEqual([...ACKNOWLEDGED, ...IN_FLIGHT]);
});

test('the server reconnects after its idle connections are dropped', async () => {
  const server = await startServer();
  const { token } = await server.signUp();
  await server.backend.push(token, ACKNOWLEDGED);
  await dropServerConnections();
  expect(await server.pullAll(token)).toEqual(ACKNOWLEDGED);
});
