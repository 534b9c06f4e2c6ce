import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Account']>} */
export function createAccount(values, config) {
  return client.post('/accounts', values, config);
}

/** @returns {Promise<Schemas['AccountPage']>} */
export function listAccounts(params) {
  return client.get('/accounts', { params });
}

/** @returns {Promise<Schemas['AccountTotals']>} */
export function getAccountTotals() {
  return client.get('/account-totals');
}

/** @returns {Promise<Schemas['AccountDetail']>} */
export function getAccount(id) {
  return client.get(`/accounts/${id}`);
}

/** @returns {Promise<Schemas['Account']>} */
export function updateAccount(id, values) {
  return client.patch(`/accounts/${id}`, values);
}

/** @returns {Promise<Schemas['TaxNoCheck']>} */
export function checkTaxNo(taxNo) {
  return client.get('/tax-number-check', { params: { taxNo } });
}

/** @returns {Promise<Schemas['LedgerPage']>} */
export function listLedger(accountId, params) {
  return client.get(`/accounts/${accountId}/ledger`, { params });
}

/** @returns {Promise<Schemas['Payment']>} */
export function createPayment(accountId, values, config) {
  return client.post(`/accounts/${accountId}/payments`, values, config);
}

/** @returns {Promise<Schemas['Payment']>} */
export function createLedgerEntry(accountId, values, config) {
  return client.post(`/accounts/${accountId}/entries`, values, config);
}

/** @returns {Promise<Schemas['Payment']>} */
export function getPayment(id) {
  return client.get(`/payments/${id}`);
}

/** @returns {Promise<Schemas['Payment']>} */
export function reversePayment(id, values, config) {
  return client.post(`/payments/${id}/reverse`, values, config);
}
