import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OrderPage']>} */
export function listOrders(params) {
  return client.get('/orders', { params });
}

/** @returns {Promise<Schemas['Order']>} */
export function getOrder(id) {
  return client.get(`/orders/${id}`);
}

/** @returns {Promise<Schemas['Order']>} */
export function createOrder(values, config) {
  return client.post('/orders', values, config);
}

/** @returns {Promise<Schemas['Order']>} */
export function updateOrder(id, values) {
  return client.patch(`/orders/${id}`, values);
}

/** @returns {Promise<Schemas['Order']>} */
export function closeOrder(id, values, config) {
  return client.post(`/orders/${id}/close`, values, config);
}

/** @returns {Promise<Schemas['Order']>} */
export function reopenOrder(id, config) {
  return client.post(`/orders/${id}/reopen`, {}, config);
}

/** @returns {Promise<Schemas['Order']>} */
export function cancelOrder(id, values, config) {
  return client.post(`/orders/${id}/cancel`, values, config);
}
