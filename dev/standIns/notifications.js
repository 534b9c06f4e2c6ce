const displayedNotifications = [];
let openHandler = null;

/** The browser's notifications replace the phone's. */
export const notifications = {
  requestPermission: async () =>
    (await Notification.requestPermission()) === 'granted',

  async display({ id, title, body, data }) {
    if (Notification.permission === 'granted') {
      const notification = new Notification(title, { tag: id, body });
      notification.onclick = () => openHandler?.(data);
      displayedNotifications.push(notification);
    }
  },

  async cancelAll() {
    displayedNotifications.splice(0).forEach(item => item.close());
  },

  onOpen(handler) {
    openHandler = handler;
    return () => {
      openHandler = null;
    };
  },
};
