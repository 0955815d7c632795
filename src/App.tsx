import './theme/global.css';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountProvider } from './components/account/AccountProvider';
import { StorageNotice } from './components/account/StorageNotice';
import { StoreProvider } from './components/premium/StoreProvider';
import { ReminderScheduler } from './components/reminders/ReminderScheduler';
import { AppearanceProvider } from './components/root/AppearanceProvider';
import { KeyboardInsetProvider } from './components/root/KeyboardInsetProvider';
import { StateLoader } from './components/root/StateLoader';
import { RunnerProvider } from './components/runner/RunnerProvider';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { ToastHost } from './components/ui/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import type { StackParams } from './navigation/routes';
import { DeviceContext, useDevice, type Device } from './services/device';
import { useTheme } from './theme/theme';

interface NavigationProps {
  navigationRef?: Ref<NavigationContainerRef<StackParams>>;
}

function Navigation({ navigationRef }: NavigationProps) {
  const { hideSplash } = useDevice();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={hideSplash}>
      <RootNavigator />
    </NavigationContainer>
  );
}

export function App({ device, navigationRef }: NavigationProps & { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <AppearanceProvider>
            <KeyboardInsetProvider>
              <StateLoader>
                <AccountProvider>
                  <StoreProvider>
                    <RunnerProvider>
                      <Navigation navigationRef={navigationRef} />
                    </RunnerProvider>
                  </StoreProvider>
                </AccountProvider>
                <ReminderScheduler />
                <StorageNotice />
                <ToastHost />
                <DoubleTapGuard />
              </StateLoader>
            </KeyboardInsetProvider>
          </AppearanceProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
