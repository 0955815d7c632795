import { expect, test } from 'vitest';
import { createEmail, getWrongCode } from '../support/backendClient';
import { buildProgress } from '../support/syncRecords';
import { describeBackends } from './contract';

const MINUTES_PER_DAY = 24 * 60;

describeBackends(client => {
  async function submitWrongCodes({ challengeId, code }, count) {
    const errorCodes = [];
    for (let index = 0; index < count; index++) {
      const attempt = client.backend.signIn({ challengeId, code: getWrongCode(code) });
      errorCodes.push(await attempt.catch(error => error.code));
    }
    return errorCodes;
  }

  async function requestCodes(email, count) {
    await Promise.all(Array.from({ length: count }, () => client.backend.requestCode(email)));
  }

  test('a correct code without an account answers no_account', async () => {
    const challenge = await client.receiveCode();
    await expect(client.backend.signIn(challenge)).rejects.toMatchObject({ code: 'no_account' });
  });

  test('no_account consumes neither the code nor its last attempt', async () => {
    const email = createEmail();
    const challenge = await client.receiveCode(email);
    await submitWrongCodes(challenge, 4);
    await expect(client.backend.signIn(challenge)).rejects.toMatchObject({ code: 'no_account' });
    const session = await client.backend.signIn({ ...challenge, create: true });
    expect(session.account.email).toBe(email);
  });

  test('an address with capitals and spaces signs in to the same account', async () => {
    const { account } = await client.signUp();
    const { challengeId } = await client.backend.requestCode(` ${account.email.toUpperCase()}\n`);
    const session = await client.backend.signIn({ challengeId, code: client.mails[0].code });
    expect(session.account).toEqual(account);
  });

  test('creating an account that exists signs in to it', async () => {
    const { account } = await client.signUp();
    expect((await client.signUp(account.email)).account).toEqual(account);
  });

  test('a pasted code may contain spaces', async () => {
    const { challengeId, code } = await client.receiveCode();
    const pastedCode = ` ${code.slice(0, 4)}\u00a0${code.slice(4)}\r\n`;
    const signIn = client.backend.signIn({ challengeId, code: pastedCode, create: true });
    await expect(signIn).resolves.toHaveProperty('token');
  });

  test('an invalid address is refused', async () => {
    const request = client.backend.requestCode('ana@example.com, bo@example.com');
    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a code works once', async () => {
    const challenge = await client.receiveCode();
    await client.backend.signIn({ ...challenge, create: true });
    await expect(client.backend.signIn(challenge)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('a code expires after 10 minutes', async () => {
    const challenge = await client.receiveCode();
    await client.advanceMinutes(9);
    await expect(client.backend.signIn(challenge)).rejects.toMatchObject({ code: 'no_account' });
    await client.advanceMinutes(1);
    await expect(client.backend.signIn(challenge)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('five wrong codes lock out the correct one', async () => {
    const challenge = await client.receiveCode();
    const errorCodes = await submitWrongCodes(challenge, 5);
    expect(errorCodes).toEqual([...Array(4).fill('wrong_code'), 'too_many_attempts']);
    const signIn = client.backend.signIn({ ...challenge, create: true });
    await expect(signIn).rejects.toMatchObject({ code: 'too_many_attempts' });
  });

  test('the sixth mail to an address within an hour is refused with the wait', async () => {
    const email = createEmail();
    await requestCodes(email, 5);
    await client.advanceMinutes(20);
    await expect(client.backend.requestCode(email)).rejects.toMatchObject({
      code: 'rate_limited',
      message: 'Too many requests. Please try again in 40 minutes.',
    });
  });

  test('the mail limit resets after an hour', async () => {
    const email = createEmail();
    await requestCodes(email, 5);
    await client.advanceMinutes(60);
    await expect(client.backend.requestCode(email)).resolves.toHaveProperty('challengeId');
  });

  test('signing out revokes only that token', async () => {
    const phone = await client.signUp();
    const tablet = await client.signUp(phone.account.email);
    await client.backend.signOut(phone.token);
    await expect(client.pullAll(phone.token)).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(client.pullAll(tablet.token)).resolves.toEqual([]);
  });

  test('signing out with a revoked token succeeds', async () => {
    await expect(client.backend.signOut('revoked')).resolves.toBeUndefined();
  });

  test('a token expires after 90 idle days', async () => {
    const { token } = await client.signUp();
    await client.advanceMinutes(91 * MINUTES_PER_DAY);
    await expect(client.pullAll(token)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('using a token extends it', async () => {
    const { token } = await client.signUp();
    await client.advanceMinutes(89 * MINUTES_PER_DAY);
    await client.pullAll(token);
    await client.advanceMinutes(89 * MINUTES_PER_DAY);
    await expect(client.pullAll(token)).resolves.toEqual([]);
  });

  test.each([
    ['push', [[]]],
    ['pull', [0]],
    ['issueCertificate', [{ printedName: 'Ana Ruiz', contentVersion: 1 }]],
    ['deleteAccount', []],
  ])('%s refuses an unknown token', async (method, parameters) => {
    const call = client.backend[method]('unknown', ...parameters);
    await expect(call).rejects.toMatchObject({ code: 'unauthorized', isTransient: false });
  });

  test('signing in fails after the account is deleted', async () => {
    const { token, account } = await client.signUp();
    await client.backend.deleteAccount(token);
    const challenge = await client.receiveCode(account.email);
    await expect(client.backend.signIn(challenge)).rejects.toMatchObject({ code: 'no_account' });
  });

  test('deleting an account signs out its other devices', async () => {
    const phone = await client.signUp();
    const tablet = await client.signUp(phone.account.email);
    await client.backend.deleteAccount(phone.token);
    await expect(client.pullAll(tablet.token)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('an account created again after deletion is empty', async () => {
    const { token, account } = await client.signUp();
    await client.backend.push(token, [buildProgress('echo')]);
    await client.backend.deleteAccount(token);
    const session = await client.signUp(account.email);
    expect(await client.pullAll(session.token)).toEqual([]);
  });

  test('ads for both placements need no account', async () => {
    const { creatives } = await client.backend.getAds();
    const placements = new Set(creatives.map(creative => creative.placement));
    expect(placements).toEqual(new Set(['banner', 'interstitial']));
  });
});
