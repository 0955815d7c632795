import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../services/device';
import { reconcileReminder, useRequestedReminderTime } from '../../state/reminderStore';

/** Keeps the system's daily notification in step with the settings. Mount it once, at the root. */
export function ReminderScheduler() {
  const { reminders } = useDevice();
  const requestedTime = useRequestedReminderTime();

  useEffect(() => {
    void reconcileReminder(reminders);
    // In the background the permission may be withdrawn, and the clock or time zone may change.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void reconcileReminder(reminders);
    });
    return () => subscription.remove();
  }, [reminders, requestedTime]);

  return null;
}
