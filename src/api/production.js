import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WorkOrderPage']>} */
export function listWorkOrders(params) {
  return client.get('/work-orders', { params });
}

/** @returns {Promise<Schemas['WorkOrderDetail']>} */
export function getWorkOrder(id) {
  return client.get(`/work-orders/${id}`);
}

/** @returns {Promise<Schemas['Availability']>} */
export function getAvailability(params) {
  return client.get('/work-orders/availability', { params });
}

/** @returns {Promise<Schemas['LinkableLinePage']>} */
export function listLinkableLines(params) {
  return client.get('/work-orders/order-lines', { params });
}

/** @returns {Promise<Schemas['WorkOrderDetail']>} */
export function createWorkOrder(values, config) {
  return client.post('/work-orders', values, config);
}

/** @returns {Promise<Schemas['WorkOrderDetail']>} */
export function updateWorkOrder(id, values) {
  return client.patch(`/work-orders/${id}`, values);
}

/**
 * @param {'close' | 'cancel'} action
 * @returns {Promise<Schemas['WorkOrderDetail']>}
 */
export function postWorkOrderAction(id, action, values, config) {
  return client.post(`/work-orders/${id}/${action}`, values, config);
}

/** @returns {Promise<Schemas['CardPage']>} */
export function listCards(params) {
  return client.get('/operation-cards', { params });
}

/** @returns {Promise<Schemas['CardDetail']>} */
export function getCard(id) {
  return client.get(`/operation-cards/${id}`);
}

/** @returns {Promise<Schemas['CardDetail']>} */
export function updateCard(id, values) {
  return client.patch(`/operation-cards/${id}`, values);
}

/**
 * @param {'start' | 'pause'} action
 * @returns {Promise<Schemas['CardDetail']>}
 */
export function postCardAction(id, action, config) {
  return client.post(`/operation-cards/${id}/${action}`, {}, config);
}

/** @returns {Promise<Schemas['ProductionEntryPage']>} */
export function listEntries(params) {
  return client.get('/production-entries', { params });
}

/** @returns {Promise<Schemas['ProductionEntryDetail']>} */
export function getEntry(id) {
  return client.get(`/production-entries/${id}`);
}

/** @returns {Promise<Schemas['PendingCount']>} */
export function getPendingCount() {
  return client.get('/production-entries/pending-count');
}

/** @returns {Promise<Schemas['ProductionEntryDetail']>} */
export function createEntry(values, config) {
  return client.post('/production-entries', values, config);
}

/**
 * @param {'approve' | 'reject' | 'withdraw' | 'reverse'} action
 * @returns {Promise<Schemas['ProductionEntryDetail']>}
 */
export function postEntryAction(id, action, values, config) {
  return client.post(`/production-entries/${id}/${action}`, values, config);
}

/** @returns {Promise<Schemas['Approval']>} */
export function getApprovalPreview(params) {
  return client.get('/production-entries/approval-preview', { params });
}

/** @returns {Promise<Schemas['Approval']>} */
export function approveEntries(values, config) {
  return client.post('/production-entries/approve', values, config);
}
