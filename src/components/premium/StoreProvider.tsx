import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../services/device';
import { checkEntitlement } from '../../state/premiumStore';
import { InterstitialHost } from '../ads/InterstitialHost';

/** Checks the entitlement at launch, on foreground and when the store reports a change. */
export function StoreProvider({ children }: { children?: ReactNode }) {
  const { billing } = useDevice();
  useEffect(() => {
    const unsubscribe = billing.subscribe(() => void checkEntitlement(billing));
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void checkEntitlement(billing);
    });
    void checkEntitlement(billing);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [billing]);
  return (
    <>
      {children}
      <InterstitialHost />
    </>
  );
}
