import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SubcontractSummaryPage']>} */
export function listSubcontracts(params) {
  return client.get('/subcontracts', { params });
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function getSubcontract(id) {
  return client.get(`/subcontracts/${id}`);
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function createSubcontract(values, config) {
  return client.post('/subcontracts', values, config);
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function updateSubcontract(id, values) {
  return client.patch(`/subcontracts/${id}`, values);
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function sendSubcontract(id, values, config) {
  return client.post(`/subcontracts/${id}/send`, values, config);
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function receiveSubcontract(id, values, config) {
  return client.post(`/subcontracts/${id}/receive`, values, config);
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function closeSubcontract(id, values, config) {
  return client.post(`/subcontracts/${id}/close`, values, config);
}

/** @returns {Promise<Schemas['Subcontract']>} */
export function reopenSubcontract(id, config) {
  return client.post(`/subcontracts/${id}/reopen`, null, config);
}
