import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { selectMember, useSessionStore } from '../store/sessionStore';
import { useOnForeground } from './useOnForeground';
import { prefetchStock } from './useStock';

/** Caches stock before it is opened, so that it can be read offline. */
export function useStockPrefetch() {
  const queryClient = useQueryClient();
  const isMember = useSessionStore(session => Boolean(selectMember(session)));

  useEffect(() => {
    if (isMember) {
      prefetchStock(queryClient);
    }
  }, [isMember, queryClient]);
  useOnForeground(() => isMember && prefetchStock(queryClient));
}
