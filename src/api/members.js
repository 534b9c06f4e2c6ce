import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MemberPage']>} */
export function listMembers(params) {
  return client.get('/members', { params });
}

/** @returns {Promise<Schemas['MemberDetail']>} */
export function getMember(id) {
  return client.get(`/members/${id}`);
}

/** @returns {Promise<Schemas['Member']>} */
export function updateMember(id, values) {
  return client.patch(`/members/${id}`, values);
}

/** @returns {Promise<Schemas['InvitePage']>} */
export function listInvites(params) {
  return client.get('/invites', { params });
}

/** @returns {Promise<Schemas['Invite']>} */
export function createInvite(values, config) {
  return client.post('/invites', values, config);
}

/** @returns {Promise<Schemas['Invite']>} */
export function revokeInvite(id, config) {
  return client.post(`/invites/${id}/revoke`, {}, config);
}

/** @returns {Promise<Schemas['Membership']>} */
export function acceptInvite(id, values, config) {
  return client.post(`/invites/${id}/accept`, values, config);
}

/** @returns {Promise<Schemas['Invite']>} */
export function declineInvite(id, config) {
  return client.post(`/invites/${id}/decline`, {}, config);
}

/** @returns {Promise<Schemas['SaveOutcome']>} */
export function resolveSave(key) {
  return client.post('/me/saves/resolve', { key });
}
