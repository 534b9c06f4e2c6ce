import { useEffect, useState } from 'react';
import { enqueueWrite, pruneCache } from '../api/offlineCache';
import { useServices } from '../services/ServicesContext';
import {
  selectMember,
  selectMembers,
  SIGNED_OUT,
  useSessionStore,
} from '../store/sessionStore';
import { refreshProfile } from './useSession';

const SESSION_KEY = 'session';

/** Restores the stored session, then stores each change. Returns whether it is restored. */
export function useStoredSession() {
  const services = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    Promise.allSettled([restoreSession(services)]).then(() =>
      setIsRestored(true),
    );
    return useSessionStore.subscribe((session, previousSession) =>
      enqueueWrite(() => storeSession(services, session, previousSession)),
    );
  }, [services]);

  return isRestored;
}

async function restoreSession(services) {
  const token = await services.tokenStorage.getToken();
  if (!token) {
    // Completes a sign-out that the app's termination interrupted.
    await storeSession(services, SIGNED_OUT, SIGNED_OUT);
    return;
  }
  const storedSession = JSON.parse(
    await services.cacheStorage.getItem(SESSION_KEY),
  );
  useSessionStore.setState({ ...storedSession, token });
  // With a stored profile the app opens at once, offline too. A member's profile
  // is refreshed by useLiveUpdates, once the socket has connected.
  if (!storedSession?.profile) {
    await refreshProfile();
  } else if (!selectMember(storedSession)) {
    refreshProfile();
  }
}

async function storeSession(services, session, previousSession) {
  const { tokenStorage, cacheStorage } = services;
  const { token, profile, companyId } = session;
  if (token !== previousSession.token) {
    await (token ? tokenStorage.setToken(token) : tokenStorage.removeToken());
  }
  await pruneCache(
    cacheStorage,
    selectMembers(session),
    selectMembers(previousSession),
  );
  await cacheStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ profile, companyId }),
  );
}
