import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';
import { useNotificationStore } from '../store/notificationStore';
import {
  selectMember,
  selectMembers,
  useSessionStore,
} from '../store/sessionStore';
import { useOpenNotification } from './useNotifications';
import { switchCompany } from './useSession';

/** Shows a member's push messages as system notifications, and records a press on one. */
export function usePushNotifications() {
  const { pushService, notifications } = useServices();
  const token = useSessionStore(session =>
    selectMember(session) ? session.token : null,
  );

  useEffect(() => {
    pushService.register(token);
    if (!token) {
      notifications.cancelAll();
      return undefined;
    }
    notifications.requestPermission();
    return pushService.onMessage(({ title, body, ...data }) =>
      notifications.display({ id: data.id, title, body, data }),
    );
  }, [token, pushService, notifications]);

  useEffect(() => notifications.onOpen(handlePress), [notifications]);
}

function handlePress(message) {
  const isMember = selectMembers(useSessionStore.getState()).some(
    member => member.companyId === message.companyId,
  );
  if (isMember) {
    switchCompany(message.companyId);
    useNotificationStore.setState({ pressedMessage: message });
  }
}

/** Opens the pressed system notification. For Home, which is always mounted. */
export function usePressedNotification() {
  const message = useNotificationStore(state => state.pressedMessage);
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(() => {
    if (message) {
      useNotificationStore.setState({ pressedMessage: null });
      openNotification(message);
    }
  }, [message]);
}
