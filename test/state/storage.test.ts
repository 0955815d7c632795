import { afterEach, describe, expect, test, vi } from 'vitest';
import storedRows from '../fixtures/phone-state-1.0.0.json';
import { createMemoryStorage } from '../support/memoryStorage';
import { launchPhone, launchSignedInPhone } from '../support/phone';

afterEach(() => vi.useRealTimers());

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
}

test('the stored state of release 1.0.0 loads without data loss', async () => {
  const phone = await launchPhone({ storage: createMemoryStorage(storedRows) });

  expect(phone.useStorageStatus.getState().unreadableRowCount).toBe(0);
  expect(phone.getState()).toMatchObject({
    hasStarted: true,
    account: { email: 'ana@example.test' },
    certificate: { serial: 'TL-7K2M-9QXD-4HBW', printedName: 'Ana Ruiz' },
    hasUnsentCertificateName: true,
    profile: {
      studyDates: ['2027-01-04', '2027-01-05'],
      openUnitCount: 2,
      fontSize: 18,
      reminderTime: '19:30',
    },
    progress: {
      'u1-quiz': { status: 'done', bestScore: 80, xpAwarded: true },
      'u2-exercise-1': { status: 'in_progress', attempts: 1 },
    },
    syncQueue: { marks: { profile: 'unsent', 'progress:u2-exercise-1': 'unsent' } },
  });
  expect(Object.keys(phone.getState().progress)).toHaveLength(6);
  expect(Object.keys(phone.getState().snippets)).toHaveLength(2);
  expect(phone.listSnippets()).toMatchObject([{ title: 'Café', code: '<?php\necho "☕";\n' }]);
  expect(phone.getDraft('item:u2-exercise-1')).toBe('<?php $total =');
  expect(phone.useDeviceStore.getState()).toEqual({
    appearance: 'dark',
    isPremium: true,
    remindersAllowed: true,
    lastInterstitialAt: 1799064000000,
  });
});

describe('saving', () => {
  test('the last keystroke of a draft survives a killed app', async () => {
    const phone = await launchPhone();
    for (const text of ['e', 'ec', 'ech', 'echo']) phone.saveDraft('editor', text);
    expect((await phone.relaunch()).getDraft('editor')).toBe('echo');
  });

  test('an emptied draft stays empty', async () => {
    const phone = await launchPhone();
    phone.saveDraft('emptied', '');
    expect((await phone.relaunch()).useDraftStore.getState().drafts).toEqual({ emptied: '' });
  });

  test('a cleared draft is removed', async () => {
    const phone = await launchPhone();
    phone.saveDraft('cleared', 'echo');
    phone.clearDraft('cleared');
    expect((await phone.relaunch()).useDraftStore.getState().drafts).toEqual({});
  });

  test('an attempt and its unsent mark are written in one call', async () => {
    const phone = await launchSignedInPhone();
    await phone.getRowStore().flushWrites();
    const setMany = vi.spyOn(phone.storage, 'setMany');
    phone.recordAttempt('u1-lesson-1', { passed: true });
    await phone.getRowStore().flushWrites();
    expect(setMany.mock.calls.map(([rows]) => Object.keys(rows).sort())).toEqual([
      ['lastStudiedAt', 'profile', 'progress:u1-lesson-1', 'syncQueue'],
    ]);
  });

  test('a refused write is reported', async () => {
    const phone = await launchPhone();
    useFakeTimeouts();
    phone.storage.refusesWrites = true;
    phone.saveDraft('editor', 'echo');
    await vi.advanceTimersByTimeAsync(0);
    expect(phone.useStorageStatus.getState().hasFailedWrite).toBe(true);
  });

  test('refused writes are retried until the newest values are stored', async () => {
    const phone = await launchPhone();
    useFakeTimeouts();
    phone.storage.refusesWrites = true;
    phone.recordAttempt('u1-lesson-1', { passed: true });
    phone.saveDraft('editor', 'old');
    await vi.advanceTimersByTimeAsync(5_000);
    phone.saveDraft('editor', 'new');
    await vi.advanceTimersByTimeAsync(5_000);
    phone.storage.refusesWrites = false;
    await vi.advanceTimersByTimeAsync(60_000);

    expect(phone.useStorageStatus.getState().hasFailedWrite).toBe(false);
    const relaunched = await phone.relaunch();
    expect(relaunched.getDraft('editor')).toBe('new');
    expect(relaunched.getState().progress['u1-lesson-1'].status).toBe('done');
  });
});

describe('an unreadable row', () => {
  test.each(Object.keys(storedRows))(
    'under %s is quarantined, and the other rows load',
    async key => {
      const storage = createMemoryStorage({ ...storedRows, [key]: '{"version":1,"da' });
      const phone = await launchPhone({ storage });
      await phone.getRowStore().flushWrites();

      expect(phone.useStorageStatus.getState().unreadableRowCount).toBe(1);
      expect([...storage.rows]).toContainEqual([
        expect.stringMatching(/^unreadable:/),
        '{"version":1,"da',
      ]);
      expect(phone.getState().hasStarted).toBe(true);
      expect(Object.keys(phone.getState().progress)).toHaveLength(
        key.startsWith('progress:') ? 5 : 6,
      );
    },
  );

  test.each([
    ['a later format version', '{"version":2,"data":{}}'],
    ['the wrong shape', '{"version":1,"data":{"status":"finished"}}'],
  ])('with %s is not overwritten by new work', async (_name, text) => {
    const phone = await launchPhone({ storage: createMemoryStorage({ 'progress:u1-quiz': text }) });
    phone.recordAttempt('u1-quiz', { passed: true });
    const relaunched = await phone.relaunch();
    expect([...relaunched.storage.rows.values()]).toContain(text);
    expect(relaunched.getState().progress['u1-quiz'].status).toBe('done');
  });

  test('is reported at one launch only', async () => {
    const phone = await launchPhone({ storage: createMemoryStorage({ profile: '?' }) });
    expect((await phone.relaunch()).useStorageStatus.getState().unreadableRowCount).toBe(0);
  });

  test('under account does not turn the data into a guest’s', async () => {
    const phone = await launchSignedInPhone();
    await phone.getRowStore().flushWrites();
    phone.storage.rows.set('account', '{"version":1,"da');
    expect((await phone.relaunch()).isOwnedByAnotherAddress('bo@example.test')).toBe(true);
  });

  test('is restored from the account', async () => {
    const phone = await launchSignedInPhone();
    const { snippet } = phone.addSnippet('Loop', 'echo 1;');
    await phone.runSync();
    await phone.getRowStore().flushWrites();
    phone.storage.rows.set(`snippet:${snippet.id}`, '?');
    const relaunched = await phone.relaunch();
    await relaunched.runSync();
    expect(relaunched.listSnippets()).toEqual([snippet]);
  });
});

describe('loading', () => {
  test('storage that cannot be read fails the launch and is left untouched', async () => {
    const storage = createMemoryStorage(storedRows);
    storage.refusesReads = true;
    await expect(launchPhone({ storage })).rejects.toThrow('refusesReads');
    expect(Object.fromEntries(storage.rows)).toEqual(storedRows);
  });

  async function launchWithSnippetsPending() {
    const storage = createMemoryStorage(storedRows);
    const { getMany } = storage;
    let finishRead;
    const pendingRead = new Promise(resolve => (finishRead = resolve));
    storage.getMany = async keys => {
      const rows = await getMany(keys);
      if (/^(snippet|draft):/.test(keys[0])) await pendingRead;
      return rows;
    };
    return { phone: await launchPhone({ storage, waitsForDeferredLoad: false }), finishRead };
  }

  test('the first screen does not wait for snippets or drafts', async () => {
    const { phone } = await launchWithSnippetsPending();
    expect(phone.getState()).toMatchObject({ hasStarted: true, areSnippetsLoaded: false });
  });

  test('a draft typed during the load is not replaced by the stored one', async () => {
    const { phone, finishRead } = await launchWithSnippetsPending();
    phone.saveDraft('item:u2-exercise-1', 'typed');
    finishRead();
    await phone.waitForDeferredLoad();
    expect(phone.getDraft('item:u2-exercise-1')).toBe('typed');
  });

  test('snippets do not reappear after a sign-out during the load', async () => {
    const { phone, finishRead } = await launchWithSnippetsPending();
    const deferredLoad = phone.waitForDeferredLoad();
    await phone.signOut();
    finishRead();
    await deferredLoad;
    expect(phone.listSnippets()).toEqual([]);
  });

  test('erasing does not wait for a read that never finishes', async () => {
    const { phone } = await launchWithSnippetsPending();
    await phone.signOut();
    expect([...phone.storage.rows.keys()]).toEqual(['device']);
  });
});
