import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RequirementPage']>} */
export function listRequirements({ method }) {
  return client.get('/planning/requirements', { params: { method } });
}

/** @returns {Promise<Schemas['Projection']>} */
export function getProjection(productId) {
  return client.get(`/planning/products/${productId}/projection`);
}

/** @returns {Promise<Schemas['RecipeCost']>} */
export function getRecipeCost(productId) {
  return client.get(`/planning/products/${productId}/recipe-cost`);
}
