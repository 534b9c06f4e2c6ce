import { ROLES } from '../../src/config/roles';
import { signIn } from './api';

/** Returns the API client of a new member of adminApi's company, with their memberId. */
export async function createMember(adminApi, options) {
  const { name = 'Örnek Üye', ...permissions } = options;
  const api = await signIn();
  const invite = await adminApi.post('/invites', {
    email: api.email,
    ...permissions,
  });
  const member = await api.post(`/invites/${invite.id}/accept`, { name });
  return { ...api, memberId: member.id, warehouseId: adminApi.warehouseId };
}

/** Returns the API client of a new member who holds only the preset of roleName. */
export function createMemberInRole(adminApi, roleName) {
  const { modules, canApprove, isAdmin } = ROLES.find(
    role => role.name === roleName,
  );
  return createMember(adminApi, { modules, canApprove, isAdmin });
}
