import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { checkHealth } from '../api/health';
import { useServices } from '../services/ServicesContext';
import { selectIsOnline, useConnectionStore } from '../store/connectionStore';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Tracks the connection, and refetches the open screen when it returns. */
export function useConnectionMonitor() {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const { hasNetwork, isServerReachable } = useConnectionStore();

  useEffect(
    () =>
      network.subscribe(isConnected =>
        useConnectionStore.setState({ hasNetwork: isConnected }),
      ),
    [network],
  );

  useEffect(() => {
    if (!hasNetwork || isServerReachable) {
      return undefined;
    }
    // The client records the outcome of every request in the connection store.
    const probeServer = () => Promise.allSettled([checkHealth()]);
    probeServer();
    const timer = setInterval(probeServer, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, isServerReachable]);

  useEffect(
    () =>
      useConnectionStore.subscribe((connection, previousConnection) => {
        if (selectIsOnline(connection) && !selectIsOnline(previousConnection)) {
          queryClient.invalidateQueries();
        }
      }),
    [queryClient],
  );
}
