import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../services/device';
import { restoreSession } from '../../state/account/session';
import { queryClient } from '../../state/queryClient';
import { getRowStore } from '../../state/storage/rowStore';
import { restartSync, startSyncScheduler } from '../../state/sync/syncScheduler';

/** Restores the session, keeps the account in sync and provides the query client. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const device = useDevice();

  useEffect(() => {
    const stopSyncScheduler = startSyncScheduler();
    void restoreSession(device);
    const subscription = AppState.addEventListener('change', appState => {
      // react-query pauses its retries while the app is not focused.
      focusManager.setFocused(appState !== 'background');
      if (appState === 'inactive') return;
      // Entering the background is the last chance to save and send before the app is suspended.
      void getRowStore().flushWrites();
      void restartSync();
    });
    return () => {
      stopSyncScheduler();
      subscription.remove();
    };
  }, [device]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
