import { TurboModuleRegistry } from 'react-native';

// The engine writes these messages, from identifiers. Any other may quote a name or an address.
const ENGINE_ERROR_NAMES = ['TypeError', 'ReferenceError'];

let sendReport = null;

/** Starts Crashlytics in a release build that was given a Firebase config file. */
export function startCrashReports() {
  if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return;
  }
  // Loaded here, because a build without the config file lacks its native module.
  const firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  sendReport = error => firebase.recordError(crashlytics, error);

  // getCrashlytics has installed the handler that reports uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(removePersonalData(error), isFatal),
  );
}

export const crashReports = {
  recordError: error => sendReport?.(removePersonalData(error)),
};

function removePersonalData(error) {
  const { name = 'Error', message, code, stack = '' } = error ?? {};
  const summary = ENGINE_ERROR_NAMES.includes(name) ? message : code;
  const report = new Error(summary ? `${name}: ${summary}` : name);
  const frames = stack.split('\n').filter(line => /^\s+at /.test(line));
  report.stack = [report.message, ...frames].join('\n');
  return report;
}
