import { create } from 'zustand';

export const SIGNED_OUT = { token: null, profile: null, companyId: null };

const EMPTY_LIST = [];

/** profile is the response of GET /me; companyId is the company last chosen. */
export const useSessionStore = create(() => SIGNED_OUT);

export function selectMembers({ profile }) {
  return profile?.members ?? EMPTY_LIST;
}

export function selectInvites({ profile }) {
  return profile?.invites ?? EMPTY_LIST;
}

/** Returns the membership in use: of the chosen company, or else the first. */
export function selectMember(session) {
  const members = selectMembers(session);
  return (
    members.find(member => member.companyId === session.companyId) ?? members[0]
  );
}
