import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

const useGuardStore = create(() => ({ isActive: false }));

/** A main button is often replaced by another, which the second tap of a double tap would press. */
export function blockSecondTap(): void {
  useGuardStore.setState({ isActive: true });
}

/** Absorbs touches over the pinned buttons and the tab bar after `blockSecondTap`. */
export function DoubleTapGuard() {
  const isActive = useGuardStore(state => state.isActive);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => useGuardStore.setState({ isActive: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isActive]);
  if (!isActive) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute inset-x-0 bottom-0 h-48"
    />
  );
}
