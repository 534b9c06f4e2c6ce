import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Company']>} */
export function createCompany(values, config) {
  return client.post('/companies', values, config);
}

/** @returns {Promise<Schemas['Company']>} */
export function updateCompany(values) {
  return client.patch('/company', values);
}
