import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toStudyDate } from '../../core/progress/streak';

function getToday(): string {
  return toStudyDate(Date.now());
}

function subscribeToDateChange(notify: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshDate() {
    notify();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
  }

  refreshDate();
  // Timers are suspended in the background, and the time zone may change there.
  const subscription = AppState.addEventListener('change', refreshDate);
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** The local date as `YYYY-MM-DD`. Re-renders at midnight and on return to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
