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

export function revokeSession(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return client.delete('/auth/session', { headers });
}

/** @returns {Promise<Schemas['Profile']>} */
export function getProfile() {
  return client.get('/me');
}

/** @returns {Promise<Schemas['Member']>} */
export function renameMember(values) {
  return client.patch('/me', values);
}

export function deleteUser() {
  return client.delete('/me');
}
