jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const EMAIL = 'ornek@example.com';

let firebase;
let uncaughtErrorHandler;

function startRelease({ isLinked = true } = {}) {
  jest.resetModules();
  firebase = require('@react-native-firebase/crashlytics');
  const { TurboModuleRegistry } = require('react-native');
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(isLinked ? {} : null);
  const { crashReports, startCrashReports } = require('./crashReports');
  uncaughtErrorHandler = jest.fn();
  ErrorUtils.setGlobalHandler(uncaughtErrorHandler);
  global.__DEV__ = false;
  startCrashReports();
  global.__DEV__ = true;
  return crashReports;
}

function recordAndGetReport(error) {
  startRelease().recordError(error);
  return firebase.recordError.mock.lastCall[1];
}

test("a build without Firebase's config reports nothing", () => {
  startRelease({ isLinked: false }).recordError(new Error('failed'));

  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
  expect(firebase.recordError).not.toHaveBeenCalled();
});

test('a report has the error code instead of the message', () => {
  const error = Object.assign(new Error(`${EMAIL} exists`), {
    code: 'duplicate',
  });
  const report = recordAndGetReport(error);

  expect(report.message).toBe('Error: duplicate');
  expect(report.stack).not.toContain(EMAIL);
});

test('a report keeps the stack frames', () => {
  expect(recordAndGetReport(new Error()).stack).toContain('crashReports.test');
});

test("a report keeps the engine's own message", () => {
  const report = recordAndGetReport(new TypeError('qty is not a function'));

  expect(report.message).toBe('TypeError: qty is not a function');
});

test('an uncaught error loses its message too', () => {
  startRelease();
  ErrorUtils.getGlobalHandler()(new Error(EMAIL), true);

  expect(uncaughtErrorHandler).toHaveBeenCalledWith(new Error('Error'), true);
});
