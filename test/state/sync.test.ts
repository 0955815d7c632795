import { addDays } from 'date-fns/addDays';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_PUSH_BYTES } from '../../core/api/limits';
import { BackendError } from '../../src/services/backend/backendError';
import { ANA, holdNextReply, launchPhone, launchSignedInPhone } from '../support/phone';
import { createHtmlHandler, startStubBackend } from '../support/stubBackend';

async function getAccountCodes(server) {
  const tablet = await launchSignedInPhone({ server });
  return tablet.listSnippets().map(snippet => snippet.code);
}

function addLargeSnippets(phone, count) {
  for (let index = 0; index < count; index += 1) phone.addSnippet('Large', '語'.repeat(20_000));
}

test('an edit made during a push is sent by the same sync', async () => {
  const phone = await launchSignedInPhone();
  const { snippet } = phone.addSnippet('Loop', 'first');
  const heldReply = holdNextReply(phone, 'push');
  const sync = phone.runSync();
  const { release } = await heldReply;
  phone.saveSnippetCode(snippet, 'second');
  release();
  await sync;
  expect(await getAccountCodes(phone.server)).toEqual(['second']);
});

test('overlapping calls share one sync', async () => {
  const phone = await launchSignedInPhone();
  const pull = vi.spyOn(phone.backend, 'pull');
  await Promise.all([phone.runSync(), phone.runSync(), phone.runSync()]);
  expect(pull).toHaveBeenCalledOnce();
});

test('records larger than one request are sent in batches', async () => {
  const phone = await launchSignedInPhone();
  const snippetCount = Math.ceil(MAX_PUSH_BYTES / 60_000) + 1;
  addLargeSnippets(phone, snippetCount);
  await phone.runSync();
  expect(await getAccountCodes(phone.server)).toHaveLength(snippetCount);
});

test('a refused record is kept and does not block the rest', async () => {
  const phone = await launchSignedInPhone();
  phone.addSnippet('Refused', 'refused');
  phone.addSnippet('Accepted', 'accepted');
  phone.backend.push = async (token, records) => {
    await phone.server.backend.push(token, records.slice(1));
    return { refused: [{ index: 0, reason: 'snippet_limit', message: '' }] };
  };
  expect(await phone.findUnsyncedWork()).toMatchObject({ unsentCount: 0, refusedCount: 1 });
  expect(phone.listSnippets()).toHaveLength(2);
  expect(await getAccountCodes(phone.server)).toEqual(['accepted']);
});

test("a completion is dated by this device's clock, not by another device's stamp", async () => {
  const tablet = await launchSignedInPhone();
  const phone = await launchSignedInPhone({ server: tablet.server });
  onTestFinished(() => void vi.useRealTimers());
  const now = new Date();
  vi.setSystemTime(addDays(now, 30));
  tablet.markItemOpened('u1-lesson-1');
  vi.setSystemTime(now);
  await tablet.runSync();
  await phone.runSync();

  phone.recordAttempt('u1-lesson-1', { passed: true });
  expect(phone.getState().progress['u1-lesson-1'].completedAt).toBe(now.toISOString());
});

describe('an app closed mid-sync', () => {
  test('repeats an unanswered push without making a copy', async () => {
    const phone = await launchSignedInPhone();
    phone.addSnippet('Loop', 'first');
    const heldReply = holdNextReply(phone, 'push');
    phone.runSync();
    await heldReply;
    const relaunched = await phone.relaunch();
    relaunched.saveSnippetCode(relaunched.listSnippets()[0], 'second');
    await relaunched.runSync();
    expect(await getAccountCodes(phone.server)).toEqual(['second']);
  });

  test("still sends a guest's work when the first sync never ran", async () => {
    const phone = await launchPhone();
    phone.addSnippet('Loop', 'guest');
    await phone.signInAs(ANA);
    await (await phone.relaunch()).runSync();
    expect(await getAccountCodes(phone.server)).toEqual(['guest']);
  });

  test('resumes a paged pull after the last stored page', async () => {
    const tablet = await launchSignedInPhone();
    addLargeSnippets(tablet, 8);
    await tablet.runSync();
    const phone = await launchPhone({ server: tablet.server });
    await phone.signInAs(ANA);
    phone.backend.pull = (token, since) =>
      since === 0 ? phone.server.backend.pull(token, since) : new Promise(() => {});
    phone.runSync();

    const relaunched = await phone.relaunch();
    expect(relaunched.getSyncQueue().cursor).toBeGreaterThan(0);
    await relaunched.runSync();
    expect(relaunched.listSnippets()).toHaveLength(8);
  });
});

test.each([
  ['hangs', () => {}, 50, 'timeout'],
  ['answers 200 with HTML', createHtmlHandler(200), undefined, 'malformed_reply'],
  ['answers 401 with HTML', createHtmlHandler(401), undefined, 'malformed_reply'],
  ['answers 502 with HTML', createHtmlHandler(502), undefined, 'unavailable'],
])(
  'a server that %s loses neither the change nor the session',
  async (_name, handleRequest, timeoutMs, code) => {
    const phone = await launchSignedInPhone();
    phone.addSnippet('Loop', 'kept');

    Object.assign(phone.backend, await startStubBackend(handleRequest, timeoutMs));
    await expect(phone.runSync()).rejects.toMatchObject({ code });
    Object.assign(phone.backend, phone.server.backend);
    await phone.runSync();
    expect(await getAccountCodes(phone.server)).toEqual(['kept']);
  },
);

describe('the scheduler', () => {
  async function launchScheduledPhone() {
    const phone = await launchSignedInPhone();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    onTestFinished(() => void vi.useRealTimers());
    onTestFinished(phone.startSyncScheduler());
    return phone;
  }

  /** Makes a change offline, lets ten minutes pass, and returns the time of each attempt. */
  async function simulateOutage(phone) {
    const attemptTimes = [];
    phone.backend.push = async () => {
      attemptTimes.push(Date.now());
      throw new BackendError('offline');
    };
    phone.setFontSize(20);
    await vi.advanceTimersByTimeAsync(600_000);
    phone.backend.push = phone.server.backend.push;
    return attemptTimes;
  }

  test('sends a burst of changes in one push', async () => {
    const phone = await launchScheduledPhone();
    const push = vi.spyOn(phone.backend, 'push');
    phone.recordAttempt('u1-lesson-1', { passed: true });
    phone.markItemOpened('u1-exercise-1');
    await vi.advanceTimersByTimeAsync(600_000);
    expect(push).toHaveBeenCalledOnce();
    expect(phone.listUnsentRecords()).toEqual([]);
  });

  test('backs off with jitter, up to 60 s', async () => {
    const attemptTimes = await simulateOutage(await launchScheduledPhone());
    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays[0]).toBeLessThanOrEqual(1_000);
    expect(delays.at(-1)).toBeGreaterThanOrEqual(30_000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(60_000);
    expect(new Set(delays.slice(-5)).size).toBeGreaterThan(1);
  });

  test('sends the queue within a minute of reconnecting', async () => {
    const phone = await launchScheduledPhone();
    await simulateOutage(phone);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(phone.listUnsentRecords()).toEqual([]);
  });

  test('"Sync now" skips the backoff', async () => {
    const phone = await launchScheduledPhone();
    await simulateOutage(phone);
    phone.syncNow();
    await vi.advanceTimersByTimeAsync(0);
    expect(phone.listUnsentRecords()).toEqual([]);
  });

  test('does not retry after a 401', async () => {
    const phone = await launchScheduledPhone();
    phone.backend.push = vi.fn().mockRejectedValue(new BackendError('unauthorized'));
    phone.setFontSize(20);
    await vi.advanceTimersByTimeAsync(600_000);
    expect(phone.backend.push).toHaveBeenCalledOnce();
  });
});
