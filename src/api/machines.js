import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MachinePage']>} */
export function listMachines(params) {
  return client.get('/machines', { params });
}

/** @returns {Promise<Schemas['MachineDetail']>} */
export function getMachine(id) {
  return client.get(`/machines/${id}`);
}

/** @returns {Promise<Schemas['MachineDetail']>} */
export function createMachine(values, config) {
  return client.post('/machines', values, config);
}

/** @returns {Promise<Schemas['MachineDetail']>} */
export function updateMachine(id, values) {
  return client.patch(`/machines/${id}`, values);
}

/** @returns {Promise<Schemas['LocationList']>} */
export function listMachineLocations() {
  return client.get('/machine-locations');
}

/** @returns {Promise<Schemas['Factory']>} */
export function getFactory() {
  return client.get('/factory');
}
