jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const DATA = { refType: 'product', refId: 'product-1', companyId: null };
const MESSAGE = { id: 'n-1', title: 'Kritik stok', body: 'Sac', data: DATA };

let notifee;
let notifications;

beforeEach(() => {
  jest.resetModules();
  notifee = require('@notifee/react-native').default;
  notifee.getInitialNotification.mockResolvedValue(null);
  const adapter = require('./notifications');
  adapter.listenForNotificationPresses();
  notifications = adapter.notifications;
});

async function displayMessage(message = MESSAGE) {
  await notifications.display(message);
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(subscribe, typeName, notification) {
  const type = require('@notifee/react-native').EventType[typeName];
  return subscribe.mock.lastCall[0]({ type, detail: { notification } });
}

async function subscribeHandler() {
  const handler = jest.fn();
  notifications.onOpen(handler);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return handler;
}

test.each([
  [1, true],
  [0, false],
])('authorization status %i gives %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: status });

  expect(await notifications.requestPermission()).toBe(expected);
});

test("a notification passes Notifee's own validation on Android", async () => {
  require('react-native').Platform.OS = 'android';
  const validate =
    require('@notifee/react-native/dist/validators/validateNotification').default;

  expect(validate(await displayMessage()).android).toMatchObject({
    channelId: 'default',
    pressAction: { id: 'default' },
  });
});

test('Android shows markup in a name as text', async () => {
  require('react-native').Platform.OS = 'android';
  const { body } = await displayMessage({ ...MESSAGE, body: 'Sac <b> & boru' });

  expect(body).toBe('Sac &lt;b> &amp; boru');
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reaches the handler',
  async source => {
    const handler = await subscribeHandler();
    await emitEvent(notifee[source], 'PRESS', await displayMessage());

    expect(handler.mock.calls).toEqual([[DATA]]);
  },
);

test('dismissing a notification opens nothing', async () => {
  const handler = await subscribeHandler();
  emitEvent(notifee.onForegroundEvent, 'DISMISSED', await displayMessage());

  expect(handler).not.toHaveBeenCalled();
});

test('the notification that started the app is opened', async () => {
  const notification = await displayMessage();
  notifee.getInitialNotification.mockResolvedValue({ notification });

  expect((await subscribeHandler()).mock.calls).toEqual([[DATA]]);
});

test('a press reported as both event and initial notification opens once', async () => {
  const notification = await displayMessage();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await emitEvent(notifee.onBackgroundEvent, 'PRESS', notification);

  expect((await subscribeHandler()).mock.calls).toEqual([[DATA]]);
});
