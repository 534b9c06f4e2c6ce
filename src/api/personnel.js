import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PersonPage']>} */
export function listPersons(params) {
  return client.get('/persons', { params });
}

/** @returns {Promise<Schemas['Person']>} */
export function createPerson(values, config) {
  return client.post('/persons', values, config);
}

/** @returns {Promise<Schemas['Person']>} */
export function updatePerson(id, values) {
  return client.patch(`/persons/${id}`, values);
}

/** @returns {Promise<Schemas['ShiftTemplatePage']>} */
export function listShiftTemplates(params) {
  return client.get('/shift-templates', { params });
}

/** @returns {Promise<Schemas['ShiftTemplate']>} */
export function createShiftTemplate(values, config) {
  return client.post('/shift-templates', values, config);
}

/** @returns {Promise<Schemas['ShiftTemplate']>} */
export function updateShiftTemplate(id, values) {
  return client.patch(`/shift-templates/${id}`, values);
}

/** @returns {Promise<Schemas['ShiftPlanRowPage']>} */
export function listShiftPlanRows(params) {
  return client.get('/shift-plan', { params });
}

/** @returns {Promise<Schemas['ShiftAssignment']>} */
export function assignShift(values, config) {
  return client.post('/shift-assignments', values, config);
}

/** @returns {Promise<Schemas['AssignmentResult']>} */
export function assignShifts(values, config) {
  return client.post('/shift-assignments/batch', values, config);
}

export function removeShift(id) {
  return client.delete(`/shift-assignments/${id}`);
}

/** @returns {Promise<Schemas['AssignmentResult']>} */
export function copyWeek(values, config) {
  return client.post('/shift-plan/copy', values, config);
}

export function clearWeek(params) {
  return client.delete('/shift-plan', { params });
}
