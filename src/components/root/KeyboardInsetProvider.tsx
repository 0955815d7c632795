import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardInsetContext } from '../../hooks/useKeyboardInset';
import { useDevice } from '../../services/device';

export function KeyboardInsetProvider({ children }: { children: ReactNode }) {
  const { subscribeToKeyboard } = useDevice();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => subscribeToKeyboard(setHeight), [subscribeToKeyboard]);
  // Android's height leaves out the navigation bar, which an edge-to-edge window extends under.
  const inset = height > 0 && Platform.OS === 'android' ? height + bottom : height;
  return <KeyboardInsetContext value={inset}>{children}</KeyboardInsetContext>;
}
