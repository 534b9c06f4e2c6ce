import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ScanResult']>} */
export function resolveCode(params) {
  return client.get('/scan', { params });
}
