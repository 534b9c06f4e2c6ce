import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { useOnForeground } from './useOnForeground';
import { prefetchStock } from './useStock';

// The catalogs take up to 60 requests, which must not delay Home's own.
const START_DELAY_MS = 1500;

/** Caches stock before it is opened, so that it can be read offline. */
export function useStockPrefetch() {
  const { cacheStorage } = useServices();
  const queryClient = useQueryClient();
  const isMember = useSessionStore(session => Boolean(selectMember(session)));

  useEffect(() => {
    if (!isMember) {
      return undefined;
    }
    const timer = setTimeout(
      () => prefetchStock(queryClient, cacheStorage),
      START_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isMember, queryClient, cacheStorage]);
  useOnForeground(() => isMember && prefetchStock(queryClient, cacheStorage));
}
