import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeServices } from './src/services/nativeServices';
import { listenForNotificationPresses } from './src/services/notifications';

listenForNotificationPresses();

function PhoneApp() {
  return createElement(App, { services: nativeServices });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
