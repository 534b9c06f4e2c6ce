import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Account']>} */
export function createAccount(values, config) {
  return client.post('/accounts', values, config);
}
