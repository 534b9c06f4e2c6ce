import { t } from 'i18next';
import {
  deleteUser,
  getProfile,
  renameMember,
  requestCode,
  verifyCode,
} from '../api/auth';
import { createCompany, updateCompany } from '../api/companies';
import { acceptInvite, declineInvite } from '../api/members';
import { getCacheScope } from '../api/offlineCache';
import {
  selectMember,
  selectMembers,
  SIGNED_OUT,
  useSessionStore,
} from '../store/sessionStore';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { useSave } from './useSave';

// Profile requests are numbered, so that a late response cannot restore lost permissions.
let requestCount = 0;
let appliedRequestNumber = 0;

export function useRequestCode(options) {
  return useSave(requestCode, options);
}

export function useVerifyCode(options) {
  return useSave(async ({ email, code }) => {
    const values = { email, code: code.replace(/\s/g, '') };
    const { token, ...profile } = await verifyCode(values);
    useSessionStore.setState({ token, profile });
  }, options);
}

export function useCreateCompany(options) {
  return useSave(async (values, config) => {
    const company = await createCompany(values, config);
    await enterCompany(company.id);
  }, options);
}

export function useAcceptInvite(id, options) {
  return useSave(
    async (values, config) => {
      const member = await acceptInvite(id, values, config);
      await enterCompany(member.companyId);
    },
    { ...options, onError: refreshProfile },
  );
}

export function useDeclineInvite(id, options) {
  return useProfileSave((_, config) => declineInvite(id, config), options);
}

/** Reloads the profile on request, and reports a failure as a save does. */
export function useCheckInvites() {
  return useSave(async () => {
    const profile = await getProfile();
    useSessionStore.setState({ profile });
    return profile;
  });
}

export function useRenameMember(options) {
  return useProfileSave(renameMember, options);
}

export function useUpdateCompany(options) {
  return useProfileSave(updateCompany, options);
}

export function useDeleteUser() {
  return useSave(
    async () => {
      await deleteUser();
      useSessionStore.setState(SIGNED_OUT);
      showSuccessToast(t('profile.deleted'));
    },
    { isDeletion: true },
  );
}

/** A useSave for a change that the profile shows. */
export function useProfileSave(sendRequest, options) {
  return useSave(async (values, config) => {
    const result = await sendRequest(values, config);
    await refreshProfile();
    return result;
  }, options);
}

export function switchCompany(companyId) {
  useSessionStore.setState({ companyId });
}

/** Rejects without a profile, so that the save is retried with its idempotency key. */
async function enterCompany(companyId) {
  useSessionStore.setState({ profile: await getProfile(), companyId });
  appliedRequestNumber = requestCount;
}

/** Never rejects: without a response, the stored profile stays in use. */
export async function refreshProfile() {
  const requestNumber = ++requestCount;
  const { token } = useSessionStore.getState();
  const [{ value: profile }] = await Promise.allSettled([getProfile()]);
  const session = useSessionStore.getState();
  if (
    profile &&
    session.token === token &&
    requestNumber > appliedRequestNumber
  ) {
    appliedRequestNumber = requestNumber;
    useSessionStore.setState({ profile });
    announceAccessChange(selectMember(session), selectMembers({ profile }));
  }
}

/** Says why the app has left the screen that was open. */
function announceAccessChange(previousMember, members) {
  if (!previousMember) {
    return;
  }
  const member = members.find(({ id }) => id === previousMember.id);
  if (!member) {
    showErrorToast({
      title: t('auth.accessRevoked'),
      description: previousMember.company.name,
    });
  } else if (getCacheScope(member) !== getCacheScope(previousMember)) {
    showSuccessToast(t('auth.permissionsChanged'));
  }
}
