import { expect, onTestFinished, test, vi } from 'vitest';
import { BackendError } from '../../src/services/backend/backendError';
import { ANA, holdNextReply, launchSignedInPhone } from '../support/phone';
import { smallCourse } from '../support/smallCourse';

/** Two devices that have both cached the certificate of "Ana Ruiz". */
async function launchDevices() {
  const phone = await launchSignedInPhone();
  smallCourse.items.forEach(item => phone.recordAttempt(item.id, { passed: true }));
  await phone.issueCertificate('Ana Ruiz');
  return { phone, tablet: await launchSignedInPhone({ server: phone.server }) };
}

async function reissueOffline(phone, printedName) {
  phone.backend.issueCertificate = () => Promise.reject(new BackendError('offline'));
  await phone.issueCertificate(printedName);
}

async function getSyncedName(device) {
  await device.runSync();
  return device.getState().certificate.printedName;
}

test('the first issue sends the progress first, and reaches another device', async () => {
  const { phone, tablet } = await launchDevices();
  expect(tablet.getState().certificate).toMatchObject({
    printedName: 'Ana Ruiz',
    serial: phone.getState().certificate.serial,
  });
});

test('a reissue changes only the name on a device that cached the old one', async () => {
  const { phone, tablet } = await launchDevices();
  const { certificate } = tablet.getState();
  await phone.issueCertificate('Ana Vega');
  await phone.runSync();
  await tablet.runSync();
  expect(tablet.getState().certificate).toEqual({ ...certificate, printedName: 'Ana Vega' });
});

test('a reissue schedules a sync', async () => {
  const { phone, tablet } = await launchDevices();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  onTestFinished(phone.startSyncScheduler());
  await phone.issueCertificate('Ana Vega');
  await vi.advanceTimersByTimeAsync(1_000);
  expect(await getSyncedName(tablet)).toBe('Ana Vega');
});

test('an offline reissue is sent after a relaunch and a new sign-in', async () => {
  const { phone, tablet } = await launchDevices();
  await reissueOffline(phone, 'Ana Vega');
  const relaunched = await phone.relaunch();
  await relaunched.signInAs(ANA);
  await relaunched.runSync();
  expect(await getSyncedName(tablet)).toBe('Ana Vega');
});

test('sign-out counts an offline reissue as unsent', async () => {
  const { phone } = await launchDevices();
  await reissueOffline(phone, 'Ana Vega');
  expect((await phone.findUnsyncedWork()).unsentCount).toBe(1);
});

test('a new sign-in does not send a stale cached name', async () => {
  const { phone, tablet } = await launchDevices();
  await phone.issueCertificate('Ana Vega');
  await phone.runSync();
  await tablet.signInAs(ANA);
  expect(await getSyncedName(tablet)).toBe('Ana Vega');
});

test.each(['issueCertificate', 'pull'])(
  'a reissue made during the %s call is sent by the same sync',
  async method => {
    const { phone, tablet } = await launchDevices();
    const heldReply = holdNextReply(phone, method);
    await phone.issueCertificate('Ana Vega');
    const sync = phone.runSync();
    const { release } = await heldReply;
    await phone.issueCertificate('Ana Soto');
    release();
    await sync;
    expect(await getSyncedName(tablet)).toBe('Ana Soto');
  },
);

test('a refused reissue does not block the sync', async () => {
  const { phone, tablet } = await launchDevices();
  tablet.addSnippet('Loop', 'echo 1;');
  await tablet.runSync();
  phone.backend.issueCertificate = () => Promise.reject(new BackendError('course_incomplete'));
  await phone.issueCertificate('Ana Vega');
  await phone.runSync();
  expect(phone.listSnippets()).toHaveLength(1);
});
