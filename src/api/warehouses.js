import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WarehousePage']>} */
export function listWarehouses(params) {
  return client.get('/warehouses', { params });
}

/** @returns {Promise<Schemas['WarehouseDetail']>} */
export function getWarehouse(id) {
  return client.get(`/warehouses/${id}`);
}

/** @returns {Promise<Schemas['Warehouse']>} */
export function createWarehouse(values, config) {
  return client.post('/warehouses', values, config);
}

/** @returns {Promise<Schemas['Warehouse']>} */
export function updateWarehouse(id, values) {
  return client.patch(`/warehouses/${id}`, values);
}
