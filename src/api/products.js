import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Product']>} */
export function createProduct(values, config) {
  return client.post('/products', values, config);
}
