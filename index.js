// Hermes has no crypto.getRandomValues, which uuid needs, so this import comes first.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { phoneDevice } from './src/device/phoneDevice';

function PhoneApp() {
  return createElement(App, { device: phoneDevice });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
