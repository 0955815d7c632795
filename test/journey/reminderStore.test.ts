import { beforeEach, expect, test } from 'vitest';
import { launchPhone } from '../support/phone';

let app;
let reminders;

beforeEach(async () => {
  app = { ...(await launchPhone()), ...(await import('../../src/state/reminderStore')) };
  reminders = {
    isPermitted: true,
    scheduledTime: null,
    requestPermission: async () => reminders.isPermitted,
    hasPermission: async () => reminders.isPermitted,
    schedule: async time => void (reminders.scheduledTime = time),
    cancel: async () => void (reminders.scheduledTime = null),
  };
});

const getProblem = () => app.useReminderStore.getState().problem;

test('a synced time is not scheduled on a device where it was not allowed', async () => {
  app.setReminderTime('07:30');
  await app.reconcileReminder(reminders);
  expect(reminders.scheduledTime).toBeNull();
});

test('enabling uses the synced time', async () => {
  app.setReminderTime('07:30');
  await app.enableReminder(reminders);
  expect(reminders.scheduledTime).toBe('07:30');
});

test('a time that arrives after the reminder was removed is not scheduled', async () => {
  await app.enableReminder(reminders);
  app.setReminderTime(null);
  await app.reconcileReminder(reminders);
  app.setReminderTime('07:30');
  await app.reconcileReminder(reminders);
  expect(reminders.scheduledTime).toBeNull();
});

test('dismissing a denial leaves the time of other devices alone', async () => {
  app.setReminderTime('07:30');
  reminders.isPermitted = false;
  await app.enableReminder(reminders);
  await app.disableReminder(reminders);
  expect(app.getState().profile.reminderTime).toBe('07:30');
});

test('a denial persists through the return to the foreground that follows the prompt', async () => {
  reminders.isPermitted = false;
  await app.enableReminder(reminders);
  await app.reconcileReminder(reminders);
  expect(getProblem()).toBe('permission_denied');
});

test('disabling during a slow schedule call leaves nothing scheduled', async () => {
  const { schedule } = reminders;
  const finishScheduling = await new Promise(resolveStarted => {
    reminders.schedule = time => new Promise(resolveStarted).then(() => schedule(time));
    void app.enableReminder(reminders);
  });
  const disabling = app.disableReminder(reminders);
  setImmediate(finishScheduling);
  await Promise.all([disabling, new Promise(setImmediate)]);
  expect(reminders.scheduledTime).toBeNull();
});

test('a failed schedule call is reported', async () => {
  reminders.schedule = () => Promise.reject(new Error('Too many alarms.'));
  await app.enableReminder(reminders);
  expect(getProblem()).toBe('scheduling_failed');
});
