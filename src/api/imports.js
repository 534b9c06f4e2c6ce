import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

// The largest file that the server accepts takes far longer than any other request.
const IMPORT_TIMEOUT_MS = 120000;

/**
 * Saves the file in formData, or with config.params.dryRun only checks it.
 *
 * @returns {Promise<Schemas['ImportReport']>}
 */
export function importFile(kind, formData, config) {
  return client.postForm(`/imports/${kind}`, formData, {
    ...config,
    timeout: IMPORT_TIMEOUT_MS,
  });
}
