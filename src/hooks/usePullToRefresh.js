import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the props of a pull to refresh that refetches the open screen's queries. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
