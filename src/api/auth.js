import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['CodeRequest']} values */
export function requestCode(values) {
  return client.post('/auth/code', values);
}

/** @returns {Promise<Schemas['Session']>} */
export function verifyCode(values) {
  return client.post('/auth/verify', values);
}

export function revokeSession() {
  return client.delete('/auth/session');
}

/** @returns {Promise<Schemas['Profile']>} */
export function getProfile(config) {
  return client.get('/me', config);
}
