import { setUpTests } from 'react-native-reanimated';

setUpTests();
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Only the native modules are mocked, so the JavaScript of each library and of src/device/ runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const { nativeModules } = jest.requireActual('./nativeModules');
  return {
    get: name => nativeModules[name] ?? registry.get(name),
    getEnforcing: name => nativeModules[name] ?? registry.getEnforcing(name),
  };
});
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
