import { useEffect, useState } from 'react';
import { pruneCache } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { useSessionStore } from '../store/sessionStore';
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
      storeSession(services, session, previousSession),
    );
  }, [services]);

  return isRestored;
}

async function restoreSession({ tokenStorage, cacheStorage }) {
  const token = await tokenStorage.getToken();
  if (!token) {
    return;
  }
  const storedSession = JSON.parse(await cacheStorage.getItem(SESSION_KEY));
  useSessionStore.setState({ ...storedSession, token });
  // With a stored profile the app opens at once, offline too.
  const refresh = Promise.allSettled([refreshProfile()]);
  if (!storedSession?.profile) {
    await refresh;
  }
}

async function storeSession(services, session, previousSession) {
  const { tokenStorage, cacheStorage } = services;
  const { token, profile, companyId } = session;
  if (token !== previousSession.token) {
    await (token ? tokenStorage.setToken(token) : tokenStorage.removeToken());
  }
  await cacheStorage.setItem(
    SESSION_KEY,
    JSON.stringify({ profile, companyId }),
  );
  await pruneCache(cacheStorage, profile?.members ?? []);
}
