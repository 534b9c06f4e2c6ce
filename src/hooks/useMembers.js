import {
  createInvite,
  getMember,
  listInvites,
  listMembers,
  revokeInvite,
  updateMember,
} from '../api/members';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';
import { useProfileSave } from './useSession';

export function useMembers(params) {
  return usePagedQuery({
    queryKey: ['members', 'list'],
    fetchPage: listMembers,
    params,
  });
}

export function useMember(id) {
  return useApiQuery({
    queryKey: ['members', 'detail', id],
    queryFn: () => getMember(id),
  });
}

export function usePendingInvites() {
  return usePagedQuery({
    queryKey: ['members', 'invites'],
    fetchPage: listInvites,
    params: { status: 'pending', limit: 200 },
  });
}

export function useUpdateMember(id, options) {
  return useProfileSave(values => updateMember(id, values), options);
}

/** Sends only what options.form changed, so that another admin's changes survive. */
export function useSavePermissions(id, options) {
  return useProfileSave(values => {
    const { defaultValues } = options.form.formState;
    return updateMember(id, buildPermissionChanges(defaultValues, values));
  }, options);
}

function buildPermissionChanges(previous, { modules, isAdmin, canApprove }) {
  const grantedModules = modules.filter(
    name => !previous.modules.includes(name),
  );
  const hasAdminChange = isAdmin !== previous.isAdmin;
  // Granting production turns canApprove on by default, and an admin's always reads as on.
  const sendsCanApprove =
    canApprove !== previous.canApprove ||
    hasAdminChange ||
    grantedModules.includes('production');
  return {
    grantedModules,
    revokedModules: previous.modules.filter(name => !modules.includes(name)),
    ...(hasAdminChange && { isAdmin }),
    ...(sendsCanApprove && { canApprove }),
  };
}

export function useCreateInvite(options) {
  return useSave(createInvite, options);
}

export function useRevokeInvite(id, options) {
  return useSave((_, config) => revokeInvite(id, config), options);
}
