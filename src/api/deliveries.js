import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Delivery']>} */
export function reverseDelivery(id, values, config) {
  return client.post(`/deliveries/${id}/reverse`, values, config);
}

/** @returns {Promise<Schemas['Delivery']>} */
export function addDeliveryPhotos(id, values, config) {
  return client.post(`/deliveries/${id}/photos`, values, config);
}
