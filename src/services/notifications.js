import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { colors } from '../theme';

let openHandler = null;
let pendingData = null;
let lastOpenedId = null;

/** Subscribes to presses. Notifee requires this at start-up, outside any component. */
export function listenForNotificationPresses() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
}

export const notifications = {
  /** Resolves with whether notifications may be shown; the system asks at most once or twice. */
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async display({ id, title, body, data = {} }) {
    const channelId = await notifee.createChannel({
      id: 'default',
      name: t('device.notificationChannel'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title: escapeOnAndroid(title),
      body: escapeOnAndroid(body),
      // Notifee refuses null values.
      data: { json: JSON.stringify(data) },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  /** Calls handler(data) for each press, also one that came before; returns a function that unsubscribes. */
  onOpen(handler) {
    openHandler = handler;
    deliverPendingData();
    notifee
      .getInitialNotification()
      .then(initial => initial && openNotification(initial.notification));
    return () => {
      if (openHandler === handler) {
        openHandler = null;
      }
    };
  },
};

// Android renders a notification's title and body as HTML.
function escapeOnAndroid(text) {
  return Platform.OS === 'android'
    ? text?.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    openNotification(detail.notification);
  }
}

// A press that starts the app arrives both as an event and as the initial notification.
function openNotification({ id, data }) {
  if (id !== lastOpenedId) {
    lastOpenedId = id;
    pendingData = JSON.parse(data.json);
    deliverPendingData();
  }
}

function deliverPendingData() {
  if (openHandler && pendingData) {
    const data = pendingData;
    pendingData = null;
    openHandler(data);
  }
}
