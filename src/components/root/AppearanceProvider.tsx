import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDevice } from '../../services/device';
import { useDeviceStore } from '../../state/deviceStore';
import { ColorSchemeContext, ThemeRoot } from '../../theme/theme';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { setNativeAppearance } = useDevice();
  const appearance = useDeviceStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeRoot>{children}</ThemeRoot>
    </ColorSchemeContext>
  );
}
