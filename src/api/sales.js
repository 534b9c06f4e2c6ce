import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SalesReceiptPage']>} */
export function listReceipts(params) {
  return client.get('/sales-receipts', { params });
}

/** @returns {Promise<Schemas['SalesReceiptDetail']>} */
export function getReceipt(id) {
  return client.get(`/sales-receipts/${id}`);
}

/** @returns {Promise<Schemas['SalesReceiptDetail']>} */
export function createReceipt(values, config) {
  return client.post('/sales-receipts', values, config);
}

/** @returns {Promise<Schemas['SalesReceiptDetail']>} */
export function updateDraft(id, values) {
  return client.patch(`/sales-receipts/${id}`, values);
}

export function deleteDraft(id) {
  return client.delete(`/sales-receipts/${id}`);
}

/** @returns {Promise<Schemas['SalesReceiptDetail']>} */
export function postReceipt(id, config) {
  return client.post(`/sales-receipts/${id}/post`, {}, config);
}

/** @returns {Promise<Schemas['SalesReceiptDetail']>} */
export function reverseReceipt(id, values, config) {
  return client.post(`/sales-receipts/${id}/reverse`, values, config);
}

/** @returns {Promise<Schemas['SellableStock']>} */
export function getSellableStock(params) {
  return client.get('/lookups/sellable-stock', { params });
}
