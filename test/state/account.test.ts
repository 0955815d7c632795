import { describe, expect, test } from 'vitest';
import { listLosses } from '../../src/components/account/accountMessages';
import { BackendError } from '../../src/services/backend/backendError';
import { getWrongCode } from '../support/backendClient';
import { createMemoryStorage } from '../support/memoryStorage';
import { ANA, holdNextReply, launchPhone, launchSignedInPhone } from '../support/phone';

const BEN = 'ben@example.test';
const rejectAsOffline = () => Promise.reject(new BackendError('offline'));

function addWork(phone) {
  phone.recordAttempt('u1-lesson-1', { passed: true });
  phone.addSnippet('Loop', 'echo 1;');
  phone.saveDraft('editor', 'echo 2;');
  return phone;
}

function getWork(phone) {
  return {
    itemIds: Object.keys(phone.getState().progress),
    titles: phone.listSnippets().map(snippet => snippet.title),
    draft: phone.getDraft('editor'),
  };
}

const ALL_WORK = { itemIds: ['u1-lesson-1'], titles: ['Loop'], draft: 'echo 2;' };
const SYNCED_WORK = { ...ALL_WORK, draft: null };
const NO_WORK = { itemIds: [], titles: [], draft: null };

async function getAccountWork(server, email) {
  const phone = await launchPhone({ server });
  await phone.signInAs(email);
  await phone.runSync();
  return getWork(phone);
}

function getToken(phone) {
  return phone.useSessionStore.getState().token;
}

describe('sign-in', () => {
  test("merges a guest's work into the account", async () => {
    const phone = addWork(await launchPhone());
    await phone.signInAs(ANA);
    await phone.runSync();
    expect(await getAccountWork(phone.server, ANA)).toEqual(SYNCED_WORK);
  });

  test("on a new phone keeps the account's settings", async () => {
    const phone = await launchSignedInPhone();
    phone.setFontSize(20);
    await phone.runSync();
    const tablet = addWork(await launchPhone({ server: phone.server }));
    await tablet.signInAs(ANA);
    await tablet.runSync();
    expect(tablet.getState().profile.fontSize).toBe(20);
  });

  test('a token that outlived a reinstall is discarded', async () => {
    const phone = await launchSignedInPhone();
    const reinstalled = await phone.relaunch({ storage: createMemoryStorage() });
    expect(getToken(reinstalled)).toBeNull();
    expect(await reinstalled.tokenStore.getToken()).toBeNull();
  });
});

describe('after a 401', () => {
  async function launchExpiredPhone() {
    const phone = addWork(await launchSignedInPhone());
    await phone.runSync();
    await phone.server.backend.deleteAccount(getToken(phone));
    await expect(phone.runSync()).rejects.toMatchObject({ code: 'unauthorized' });
    return phone.relaunch();
  }

  test('the session is expired and all data stays', async () => {
    const phone = await launchExpiredPhone();
    expect(phone.useSessionStore.getState()).toEqual({ token: null, isExpired: true });
    expect(getWork(phone)).toEqual(ALL_WORK);
  });

  test('the same address takes the data into a new account', async () => {
    const phone = await launchExpiredPhone();
    await phone.signInAs(ANA);
    await phone.runSync();
    expect(await getAccountWork(phone.server, ANA)).toEqual(SYNCED_WORK);
  });

  test('another address receives none of the data', async () => {
    const phone = await launchExpiredPhone();
    await phone.signInAs(BEN);
    await phone.runSync();
    expect(getWork(await phone.relaunch())).toEqual(NO_WORK);
    expect(await getAccountWork(phone.server, BEN)).toEqual(NO_WORK);
  });

  test('a wrong code for another address erases nothing', async () => {
    const phone = await launchExpiredPhone();
    const request = await phone.server.createSignInRequest(BEN);
    const code = getWrongCode(request.code);
    await expect(phone.signIn({ ...request, code })).rejects.toMatchObject({ code: 'wrong_code' });
    expect(getWork(phone)).toEqual(ALL_WORK);
  });
});

describe('sign-out', () => {
  test('syncs first, so only drafts would be lost', async () => {
    const phone = addWork(await launchSignedInPhone());
    expect(listLosses(await phone.findUnsyncedWork())).toEqual(['Unsaved code in the Editor']);
  });

  test.each([
    [['item:u1-exercise-1'], 'Your code for 1 exercise'],
    [['item:u1-challenge', 'item:u2-challenge'], 'Your code for 2 challenges'],
    [['example:echo-1', 'example:echo-2'], 'Your changes to 2 lesson examples'],
    [['quiz:u1-quiz'], 'Your answers in 1 unfinished quiz'],
    [['quiz:u1-quiz', 'quiz:u2-quiz'], 'Your answers in 2 unfinished quizzes'],
  ])('names the drafts %j as "%s"', async (draftKeys, expectedLoss) => {
    const phone = await launchSignedInPhone();
    draftKeys.forEach(key => phone.saveDraft(key, 'text'));
    expect(listLosses(await phone.findUnsyncedWork())).toEqual([expectedLoss]);
  });

  test.each([
    ['a blank draft', 'editor', ' \n'],
    ["the Editor's source", 'editor:source', '{}'],
    ['the draft of a removed item', 'item:removed', 'echo 1;'],
  ])('does not name %s as a loss', async (_name, key, text) => {
    const phone = await launchSignedInPhone();
    phone.saveDraft(key, text);
    expect(listLosses(await phone.findUnsyncedWork())).toEqual([]);
  });

  test('offline, counts the unsent records', async () => {
    const phone = addWork(await launchSignedInPhone());
    phone.backend.push = rejectAsOffline;
    expect((await phone.findUnsyncedWork()).unsentCount).toBe(3);
  });

  test('keeps only the device settings and the entitlement', async () => {
    const phone = addWork(await launchSignedInPhone());
    phone.updateDeviceSettings({ appearance: 'dark', isPremium: true });
    await phone.signOut();
    const relaunched = await phone.relaunch();
    expect([...relaunched.storage.rows.keys()]).toEqual(['device']);
    expect(relaunched.useDeviceStore.getState()).toMatchObject({
      appearance: 'dark',
      isPremium: true,
    });
  });

  test('revokes the token', async () => {
    const phone = await launchSignedInPhone();
    const token = getToken(phone);
    await phone.signOut();
    await expect(phone.server.backend.pull(token, 0)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('discards a reply that arrives during the next session', async () => {
    const tablet = await launchSignedInPhone();
    const phone = await launchSignedInPhone({ server: tablet.server });
    await addWork(tablet).runSync();
    const heldReply = holdNextReply(phone, 'pull');
    const oldSync = phone.runSync();
    const { release } = await heldReply;

    await phone.signOut();
    await phone.signInAs(BEN);
    await phone.runSync();
    release();
    await expect(oldSync).rejects.toThrow();
    expect(getWork(phone)).toEqual(NO_WORK);
    expect(phone.useSessionStore.getState().isExpired).toBe(false);
  });
});

describe('deletion', () => {
  test('removes the account', async () => {
    const phone = await launchSignedInPhone();
    await phone.deleteAccount();
    const request = await phone.server.createSignInRequest(ANA, false);
    await expect(phone.signIn(request)).rejects.toMatchObject({ code: 'no_account' });
  });

  test('removes every stored row', async () => {
    const phone = addWork(
      await launchSignedInPhone({ storage: createMemoryStorage({ 'draft:damaged': '?' }) }),
    );
    await phone.deleteAccount();
    expect(getWork(phone)).toEqual(NO_WORK);
    expect((await phone.relaunch()).storage.rows.size).toBe(0);
  });

  test('removes the token', async () => {
    const phone = await launchSignedInPhone();
    await phone.deleteAccount();
    expect(await phone.tokenStore.getToken()).toBeNull();
  });

  test('removes the PDF', async () => {
    const phone = await launchSignedInPhone();
    await phone.deleteAccount();
    expect(phone.documents.deleteAll).toHaveBeenCalled();
  });

  test('cancels the reminder', async () => {
    const phone = await launchSignedInPhone();
    await phone.deleteAccount();
    expect(phone.reminders.cancel).toHaveBeenCalled();
  });

  test('that cannot reach the server leaves everything in place', async () => {
    const phone = addWork(await launchSignedInPhone());
    phone.backend.deleteAccount = rejectAsOffline;
    await expect(phone.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(getToken(phone)).not.toBeNull();
    expect(phone.reminders.cancel).not.toHaveBeenCalled();
    expect(getWork(await phone.relaunch())).toEqual(ALL_WORK);
  });

  test('that gets a 401 expires the session and keeps the data', async () => {
    const phone = addWork(await launchSignedInPhone());
    await phone.server.backend.signOut(getToken(phone));
    await expect(phone.deleteAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(phone.useSessionStore.getState().isExpired).toBe(true);
    expect(getWork(phone)).toEqual(ALL_WORK);
  });

  test("that storage refuses leaves a guest's data in place", async () => {
    const phone = addWork(await launchPhone());
    await phone.getRowStore().flushWrites();
    phone.storage.refusesWrites = true;
    await expect(phone.signOut()).rejects.toThrow('refusesWrites');
    expect(getWork(phone)).toEqual(ALL_WORK);
    expect(getWork(await phone.relaunch())).toEqual(ALL_WORK);
  });

  test('that storage refuses keeps the reminder', async () => {
    const phone = addWork(await launchPhone());
    await phone.getRowStore().flushWrites();
    phone.storage.refusesWrites = true;
    await expect(phone.signOut()).rejects.toThrow();
    expect(phone.reminders.cancel).not.toHaveBeenCalled();
  });

  test('that storage refuses keeps the account', async () => {
    const phone = addWork(await launchSignedInPhone());
    await phone.runSync();
    phone.storage.refusesWrites = true;
    await expect(phone.deleteAccount()).rejects.toThrow();
    expect(await getAccountWork(phone.server, ANA)).toEqual(SYNCED_WORK);
  });

  test('that cannot remove the PDF keeps the account', async () => {
    const phone = addWork(await launchSignedInPhone());
    await phone.runSync();
    phone.documents.deleteAll.mockRejectedValue(new Error('EACCES'));
    await expect(phone.deleteAccount()).rejects.toThrow('EACCES');
    expect(await getAccountWork(phone.server, ANA)).toEqual(SYNCED_WORK);
  });

  test('is not blocked by a reminder that cannot be cancelled', async () => {
    const phone = addWork(await launchSignedInPhone());
    phone.reminders.cancel.mockRejectedValue(new Error('Service unavailable'));
    await phone.deleteAccount();
    expect(getWork(await phone.relaunch())).toEqual(NO_WORK);
  });

  test('that storage refuses after the server accepted it expires the session', async () => {
    const phone = await launchSignedInPhone();
    const heldReply = holdNextReply(phone, 'deleteAccount');
    const deletion = phone.deleteAccount();
    const { release } = await heldReply;
    phone.storage.refusesWrites = true;
    release();
    await expect(deletion).rejects.toThrow('refusesWrites');
    expect(phone.useSessionStore.getState()).toEqual({ token: null, isExpired: true });
  });

  test('requested twice offline keeps the session', async () => {
    const phone = await launchSignedInPhone();
    phone.backend.deleteAccount = rejectAsOffline;
    await Promise.allSettled([phone.deleteAccount(), phone.deleteAccount()]);
    expect(getToken(await phone.relaunch())).not.toBeNull();
  });

  test('requested while the Keychain is being read waits for the token', async () => {
    const phone = addWork(await launchSignedInPhone());
    await phone.runSync();
    await Promise.all([phone.restoreSession(phone.getAccountServices()), phone.deleteAccount()]);
    expect(await getAccountWork(phone.server, ANA)).toEqual(NO_WORK);
  });
});
