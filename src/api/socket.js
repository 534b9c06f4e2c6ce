import { io } from 'socket.io-client';

const notificationListeners = new Set();

/** Connects as the member that auth, { token, companyId }, identifies. */
export function openSocket(apiUrl, auth) {
  // io() would read the address's path as a namespace.
  const [, origin, basePath] = apiUrl.match(/^(\w+:\/\/[^/]+)(.*?)\/?$/);
  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    auth,
  });
  socket.on('notification', message =>
    notificationListeners.forEach(listener => listener(message, auth.token)),
  );
  return socket;
}

/** Calls listener(message, token) for every socket, until the returned function is called. */
export function subscribeToNotifications(listener) {
  notificationListeners.add(listener);
  return () => notificationListeners.delete(listener);
}
