import { subscribeToNotifications } from '../api/socket';

let registeredToken = null;

/** Push without a vendor: messages come over the socket, so only while the app runs. */
export const pushService = {
  /** Selects the session whose messages are delivered; null stops delivery. */
  register(token) {
    registeredToken = token;
  },

  /**
   * Calls handler({ id, companyId, title, body, refType, refId }), and returns a
   * function that unsubscribes.
   */
  onMessage: handler =>
    subscribeToNotifications((message, token) => {
      if (token === registeredToken) {
        handler(message);
      }
    }),
};
