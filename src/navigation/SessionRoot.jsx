import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { getCacheScope } from '../api/offlineCache';
import { createQueryClient } from '../api/queryClient';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { usePendingSignOuts } from '../hooks/useSignOut';
import { useStockPrefetch } from '../hooks/useStockPrefetch';
import { useStoredSession } from '../hooks/useStoredSession';
import { useServices } from '../services/ServicesContext';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { AppNavigator } from './AppNavigator';

/** Starts from Home with a new cache whenever the member or their permissions change. */
export function SessionRoot() {
  const isRestored = useStoredSession();
  const cacheScope = useSessionStore(session =>
    getCacheScope(selectMember(session)),
  );
  return isRestored ? (
    <ScopedApp key={cacheScope} cacheScope={cacheScope} />
  ) : null;
}

function ScopedApp({ cacheScope }) {
  const { cacheStorage } = useServices();
  const [queryClient] = useState(() =>
    createQueryClient(cacheStorage, cacheScope),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <BackgroundSync />
      <AppNavigator />
    </QueryClientProvider>
  );
}

function BackgroundSync() {
  useConnectionMonitor();
  useLiveUpdates();
  usePendingSignOuts();
  usePushNotifications();
  useStockPrefetch();
  return null;
}
