import { expect, test } from 'vitest';
import { createEmail } from '../support/backendClient';
import { getOutcome, setUpDatabase } from './setup';

const { startServer } = setUpDatabase();

test('the mail gives the code and its lifetime as text and as HTML', async () => {
  const server = await startServer();
  const { code } = await server.receiveCode("o'brien+php@example.com");
  const expectedContent = expect.stringMatching(new RegExp(`${code}.*expires in 10 minutes`, 's'));
  expect(server.inbox.mails).toMatchObject([
    { subject: 'Your Trunkline sign-in code', text: expectedContent, html: expectedContent },
  ]);
});

test('the reply to a code request does not reveal whether the account exists', async () => {
  const server = await startServer();
  const { account } = await server.signUp();
  for (const email of [account.email, createEmail()]) {
    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/signin',
      payload: { email },
    });
    expect([response.statusCode, response.json()]).toEqual([
      202,
      { challengeId: expect.any(String) },
    ]);
  }
});

test('the learner is told when SMTP is down', async () => {
  const server = await startServer();
  await server.inbox.close();
  expect(await getOutcome(server.backend.requestCode(createEmail()))).toBe('mail_unavailable');
});

test('requests during an SMTP outage do not use up the limit of the address', async () => {
  const [failing, working] = await Promise.all([startServer(), startServer()]);
  await failing.inbox.close();
  const email = createEmail();
  for (let index = 0; index < 6; index++) await getOutcome(failing.backend.requestCode(email));
  expect(await getOutcome(working.backend.requestCode(email))).toBe('ok');
});

test.each([
  [550, 'address_rejected'],
  [451, 'mail_unavailable'],
])('SMTP reply %i to the recipient is reported as %s', async (responseCode, expected) => {
  const onRcptTo = (_address, _session, done) =>
    done(Object.assign(new Error('Refused'), { responseCode }));
  const server = await startServer({ smtpOptions: { onRcptTo } });
  expect(await getOutcome(server.backend.requestCode(createEmail()))).toBe(expected);
});
