import { expect, test } from 'vitest';
import { createEmail, getWrongCode, TEST_ITEM_IDS } from '../support/backendClient';
import { buildProfile, buildProgress, buildSnippet, wrapSnippet } from '../support/syncRecords';
import { getOutcome, setUpDatabase } from './setup';

const { database, startServer, readAllTables } = setUpDatabase();

test('after deletion no table holds anything of the account', async () => {
  const server = await startServer();
  await database.query('TRUNCATE rate_limits');
  const tablesBefore = await readAllTables();
  const { token, account } = await server.signUp();
  const progress = TEST_ITEM_IDS.map(itemId => buildProgress(itemId));
  await server.backend.push(token, [buildProfile(), wrapSnippet(buildSnippet()), ...progress]);
  await server.backend.issueCertificate(token, { printedName: 'Ana Ruiz', contentVersion: 1 });
  await server.backend.requestCode(account.email);

  await server.backend.deleteAccount(token);

  const perIpCounters = [expect.any(String), expect.any(String)];
  expect(await readAllTables()).toEqual({ ...tablesBefore, rate_limits: perIpCounters });
});

test('the database holds no token, code or IP address in readable form', async () => {
  const server = await startServer();
  const { token } = await server.signUp();
  const { code } = await server.receiveCode();
  const content = JSON.stringify(await readAllTables());
  for (const secret of [token, code, '127.0.0.1']) {
    expect(content).not.toContain(secret);
    expect(content).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('expired codes, tokens and counters are deleted at start', async () => {
  const server = await startServer();
  await server.signUp();
  await server.receiveCode();
  for (const table of ['challenges', 'tokens', 'rate_limits']) {
    await database.query(`UPDATE ${table} SET expires_at = now()`);
  }
  await startServer();
  expect(await readAllTables()).toMatchObject({ challenges: [], tokens: [], rate_limits: [] });
});

test('request logs hold no address, code or token', async () => {
  const server = await startServer();
  const email = createEmail();
  const { challengeId, code } = await server.receiveCode(email);
  await getOutcome(server.backend.signIn({ challengeId, code: getWrongCode(code) }));
  const { token } = await server.backend.signIn({ challengeId, code, create: true });
  await server.pullAll(token);
  await server.app.inject({ url: `/${email}?token=${token}`, remoteAddress: '203.0.113.9' });
  await server.app.inject({
    method: 'POST',
    url: '/auth/signin',
    headers: { 'content-type': 'application/json' },
    payload: `{"email": ${email}`,
  });

  const log = server.logLines.join('');
  expect(log).toContain('/sync/pull');
  for (const secret of [email, code, token, '203.0.113.9']) expect(log).not.toContain(secret);
});

test('an SMTP refusal is logged without the address that it quotes', async () => {
  const onRcptTo = ({ address }, _session, done) => done(new Error(`No mailbox ${address}`));
  const server = await startServer({ smtpOptions: { onRcptTo } });
  const email = createEmail();
  await getOutcome(server.backend.requestCode(email));
  expect(server.logLines.join('')).toContain('SMTP delivery failed');
  expect(server.logLines.join('')).not.toContain(email);
});

test('a database error is logged without the row that it quotes', async () => {
  const server = await startServer();
  await database.query("ALTER TABLE challenges ADD CHECK (email NOT LIKE 'refused%')");
  expect(await getOutcome(server.backend.requestCode('refused@example.com'))).toBe(
    'internal_error',
  );
  expect(server.logLines.join('')).toContain('challenges_email_check');
  expect(server.logLines.join('')).not.toContain('refused@example.com');
});
