import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { startCrashReports } from './src/services/crashReports';
import { nativeServices } from './src/services/nativeServices';
import { listenForNotificationPresses } from './src/services/notifications';

startCrashReports();
listenForNotificationPresses();

function PhoneApp() {
  return createElement(App, { services: nativeServices });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
