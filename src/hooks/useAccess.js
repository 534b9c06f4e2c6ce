import { selectMember, useSessionStore } from '../store/sessionStore';

/** Returns the current member, their company and what they may do. */
export function useAccess() {
  const member = useSessionStore(selectMember);
  return {
    member,
    company: member?.company,
    isAdmin: Boolean(member?.isAdmin),
    canApprove: Boolean(member?.canApprove),
    /** Whether the member holds at least one of modules. */
    hasModule: (...modules) =>
      Boolean(member?.isAdmin) ||
      modules.some(module => member?.modules.includes(module)),
  };
}
