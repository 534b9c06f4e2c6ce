import {
  createInvite,
  listInvites,
  listMembers,
  revokeInvite,
  updateMember,
} from '../api/members';
import { usePagedQuery } from './useApiQuery';
import { useSave } from './useSave';
import { useProfileSave } from './useSession';

export function useMembers(params) {
  return usePagedQuery({
    queryKey: ['members', 'list'],
    fetchPage: listMembers,
    params,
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

export function useCreateInvite(options) {
  return useSave(createInvite, options);
}

export function useRevokeInvite(id, options) {
  return useSave((_, config) => revokeInvite(id, config), options);
}
