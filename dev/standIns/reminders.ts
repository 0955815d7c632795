import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Reminders } from '../../src/services/reminders';

interface NotificationSystemState {
  isPermissionDenied: boolean;
  scheduledTime: string | null;
  /** The most recent calls, oldest first. */
  calls: string[];
}

const MAX_CALL_COUNT = 4;

/** The system's side of notifications, which outlives a restart of the app. */
export const useNotificationSystem = create<NotificationSystemState>()(
  persist(
    (): NotificationSystemState => ({ isPermissionDenied: false, scheduledTime: null, calls: [] }),
    { name: 'dev.notifications' },
  ),
);

/** Acts as a visit to the system's settings does: the app then returns to the foreground. */
export function setPermissionDenied(isPermissionDenied: boolean): void {
  useNotificationSystem.setState({ isPermissionDenied });
  document.dispatchEvent(new Event('visibilitychange'));
}

function recordCall(call: string, patch: Partial<NotificationSystemState> = {}): Promise<void> {
  useNotificationSystem.setState(({ calls }) => ({
    ...patch,
    calls: [...calls, call].slice(-MAX_CALL_COUNT),
  }));
  return Promise.resolve();
}

function hasPermission(): Promise<boolean> {
  return Promise.resolve(!useNotificationSystem.getState().isPermissionDenied);
}

export const devReminders: Reminders = {
  hasPermission,
  requestPermission: () => recordCall('requestPermission()').then(hasPermission),
  openSystemSettings: () => recordCall('openSystemSettings()'),
  schedule: time => recordCall(`schedule(${time})`, { scheduledTime: time }),
  cancel: () => recordCall('cancel()', { scheduledTime: null }),
};
