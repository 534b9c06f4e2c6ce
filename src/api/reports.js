import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Report']>} */
export function getReport({ subject, ...params }) {
  return client.get(`/reports/${subject}`, { params });
}

/** @returns {Promise<Schemas['ReportRecordPage']>} */
export function listReportRecords(params) {
  return client.get('/reports/records', { params });
}
