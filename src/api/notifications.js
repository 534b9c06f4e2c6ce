import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationPage']>} */
export function listNotifications(params) {
  return client.get('/notifications', { params });
}

/** @returns {Promise<Schemas['Notification']>} */
export function markNotificationRead(id) {
  return client.post(`/notifications/${id}/read`);
}

export function markAllNotificationsRead() {
  return client.post('/notifications/read-all');
}
