import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MaintenanceRecordPage']>} */
export function listMaintenanceRecords(params) {
  return client.get('/maintenance-records', { params });
}

/** @returns {Promise<Schemas['MaintenanceRecord']>} */
export function getMaintenanceRecord(id) {
  return client.get(`/maintenance-records/${id}`);
}

/** @returns {Promise<Schemas['MaintenanceRecord']>} */
export function createMaintenanceRecord(values, config) {
  return client.post('/maintenance-records', values, config);
}

/** @returns {Promise<Schemas['MaintenanceRecord']>} */
export function updateMaintenanceRecord(id, values) {
  return client.patch(`/maintenance-records/${id}`, values);
}

/**
 * @param {'start' | 'resolve' | 'cancel' | 'photos'} action
 * @returns {Promise<Schemas['MaintenanceRecord']>}
 */
export function postMaintenanceAction(id, action, values, config) {
  return client.post(`/maintenance-records/${id}/${action}`, values, config);
}
