import { create } from 'zustand';

export const SIGNED_OUT = { token: null, profile: null, companyId: null };

/** profile is the response of GET /me; companyId is the company last chosen. */
export const useSessionStore = create(() => SIGNED_OUT);

/** Returns the membership in use: of the chosen company, or else the first. */
export function selectMember({ profile, companyId }) {
  const members = profile?.members ?? [];
  return members.find(member => member.companyId === companyId) ?? members[0];
}
