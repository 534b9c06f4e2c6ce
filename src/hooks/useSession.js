import {
  getProfile,
  requestCode,
  revokeSession,
  verifyCode,
} from '../api/auth';
import { createCompany } from '../api/companies';
import { SIGNED_OUT, useSessionStore } from '../store/sessionStore';
import { useSave } from './useSave';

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
    const profile = await getProfile();
    useSessionStore.setState({ profile, companyId: company.id });
  }, options);
}

/** Signs out on this phone even when the server cannot be told. */
export async function signOut() {
  const revocation = revokeSession();
  useSessionStore.setState(SIGNED_OUT);
  await Promise.allSettled([revocation]);
}

export async function refreshProfile() {
  const { token } = useSessionStore.getState();
  const profile = await getProfile();
  if (useSessionStore.getState().token === token) {
    useSessionStore.setState({ profile });
  }
}
