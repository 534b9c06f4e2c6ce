import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StockItemPage']>} */
export function listStock(params) {
  return client.get('/stock', { params });
}

/** @returns {Promise<Schemas['StockSummary']>} */
export function getStockSummary() {
  return client.get('/stock/summary');
}

/** @returns {Promise<Schemas['MovementPage']>} */
export function listMovements(params) {
  return client.get('/stock/movements', { params });
}

/** @returns {Promise<Schemas['StockDocument']>} */
export function postStockDocument(values, config) {
  return client.post('/stock/movements', values, config);
}

/** @returns {Promise<Schemas['StockDocument']>} */
export function getStockDocument(id) {
  return client.get(`/stock/documents/${id}`);
}

/** @returns {Promise<Schemas['StockDocument']>} */
export function reverseStockDocument(id, values, config) {
  return client.post(`/stock/documents/${id}/reverse`, values, config);
}

/** @returns {Promise<Schemas['StockCountPage']>} */
export function listStockCounts(params) {
  return client.get('/stock/counts', { params });
}

/** @returns {Promise<Schemas['StockDocument']>} */
export function postStockCount(values, config) {
  return client.post('/stock/counts', values, config);
}
