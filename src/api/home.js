import { client } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Home']>} */
export function getHome() {
  return client.get('/home');
}
