import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PurchaseSummaryPage']>} */
export function listPurchases(params) {
  return client.get('/purchases', { params });
}

/** @returns {Promise<Schemas['Purchase']>} */
export function getPurchase(id) {
  return client.get(`/purchases/${id}`);
}

/** @returns {Promise<Schemas['Purchase']>} */
export function createPurchase(values, config) {
  return client.post('/purchases', values, config);
}

/** @returns {Promise<Schemas['Purchase']>} */
export function updatePurchase(id, values) {
  return client.patch(`/purchases/${id}`, values);
}

/** @returns {Promise<Schemas['Purchase']>} */
export function receivePurchase(id, values, config) {
  return client.post(`/purchases/${id}/receive`, values, config);
}

/** @returns {Promise<Schemas['Purchase']>} */
export function closePurchase(id, values, config) {
  return client.post(`/purchases/${id}/close`, values, config);
}

/** @returns {Promise<Schemas['Purchase']>} */
export function cancelPurchase(id, values, config) {
  return client.post(`/purchases/${id}/cancel`, values, config);
}

/** @returns {Promise<Schemas['Purchase']>} */
export function reopenPurchase(id, config) {
  return client.post(`/purchases/${id}/reopen`, null, config);
}

/** @returns {Promise<Schemas['LastPrice']>} */
export function getLastPrice(params) {
  return client.get('/lookups/last-purchase-price', { params });
}
