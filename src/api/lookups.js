import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProductLookupPage']>} */
export function lookUpProducts(params) {
  return client.get('/lookups/products', { params });
}

/** @returns {Promise<Schemas['WarehousePage']>} */
export function lookUpWarehouses(params) {
  return client.get('/lookups/warehouses', { params });
}

/** @returns {Promise<Schemas['AccountLookupPage']>} */
export function lookUpAccounts(params) {
  return client.get('/lookups/accounts', { params });
}

/** @returns {Promise<Schemas['MachineLookupPage']>} */
export function lookUpMachines(params) {
  return client.get('/lookups/machines', { params });
}

/** @returns {Promise<Schemas['PersonLookupPage']>} */
export function lookUpPersons(params) {
  return client.get('/lookups/persons', { params });
}
