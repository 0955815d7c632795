import { create } from 'zustand';
import type { Reminders } from '../services/reminders';
import { updateDeviceSettings, useDeviceStore } from './deviceStore';
import { useLearnerStore } from './learnerStore';
import { createMutex } from './mutex';
import { setReminderTime } from './profileActions';

const DEFAULT_REMINDER_TIME = '19:00';

export type ReminderProblem = 'permission_denied' | 'scheduling_failed';

/** Why a reminder that the learner asked for is not scheduled. */
export const useReminderStore = create<{ problem: ReminderProblem | null }>(() => ({
  problem: null,
}));

/** The profile's synced time, or null unless the learner turned the reminder on on this device. */
export function useRequestedReminderTime(): string | null {
  const reminderTime = useLearnerStore(state => state.profile.reminderTime);
  return useDeviceStore(state => state.remindersAllowed) ? reminderTime : null;
}

async function applySettings(reminders: Reminders): Promise<ReminderProblem | null> {
  const { reminderTime } = useLearnerStore.getState().profile;
  const { remindersAllowed } = useDeviceStore.getState();
  if (reminderTime === null || !remindersAllowed) {
    // Clearing `remindersAllowed` keeps a `reminderTime` synced later from being scheduled here.
    if (remindersAllowed) updateDeviceSettings({ remindersAllowed: false });
    await reminders.cancel();
    return null;
  }
  if (!(await reminders.hasPermission())) {
    await reminders.cancel();
    return 'permission_denied';
  }
  await reminders.schedule(reminderTime);
  return null;
}

const runExclusively = createMutex();

/** Runs operations in order, so that a slow `schedule` cannot finish after a later `cancel`. */
function enqueueOperation(operation: () => Promise<ReminderProblem | null>): Promise<void> {
  return runExclusively(operation).then(
    problem => useReminderStore.setState({ problem }),
    () => useReminderStore.setState({ problem: 'scheduling_failed' }),
  );
}

/** Makes the system's schedule match the settings and the notification permission. */
export function reconcileReminder(reminders: Reminders): Promise<void> {
  return enqueueOperation(async () => {
    const problem = await applySettings(reminders);
    if (problem) return problem;
    // Closing the system's prompt foregrounds the app, which must not clear a fresh denial.
    const wasDenied = useReminderStore.getState().problem === 'permission_denied';
    return wasDenied && !(await reminders.hasPermission()) ? 'permission_denied' : null;
  });
}

/** Asks for the notification permission. A denial changes no setting. */
export function enableReminder(reminders: Reminders): Promise<void> {
  return enqueueOperation(async () => {
    if (!(await reminders.requestPermission())) return 'permission_denied';
    const { reminderTime } = useLearnerStore.getState().profile;
    if (reminderTime === null) setReminderTime(DEFAULT_REMINDER_TIME);
    updateDeviceSettings({ remindersAllowed: true });
    return applySettings(reminders);
  });
}

export function disableReminder(reminders: Reminders): Promise<void> {
  // A device on which the reminder was never on must not turn it off for the others.
  if (useDeviceStore.getState().remindersAllowed) setReminderTime(null);
  return enqueueOperation(() => applySettings(reminders));
}
