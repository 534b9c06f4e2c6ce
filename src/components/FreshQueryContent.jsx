import { useEffect, useEffectEvent, useState } from 'react';
import { selectIsOnline, useConnectionStore } from '../store/connectionStore';
import { QueryContent } from './QueryContent';
import { Skeleton } from './Skeleton';

/**
 * A QueryContent for a form, which reads its default values only once. It waits for
 * the server's response, and uses the cached record offline or if the request fails.
 */
export function FreshQueryContent({ query, children }) {
  const { data, dataUpdatedAt, error, refetch } = query;
  const isOnline = useConnectionStore(selectIsOnline);
  // minUpdatedAt never increases, since that would unmount an open form.
  const [minUpdatedAt, setMinUpdatedAt] = useState(isOnline ? Infinity : 0);

  const fetchFromServer = useEffectEvent(async () => {
    // This replaces a running request, which may predate a change.
    let result = await refetch();
    // The first fetch of a query resolves with its stored copy, if there is one.
    if (data === undefined && !result.isError) {
      result = await refetch({ cancelRefetch: false });
    }
    const updatedAt = result.isError ? 0 : result.dataUpdatedAt;
    setMinUpdatedAt(current => Math.min(current, updatedAt));
  });

  useEffect(() => {
    fetchFromServer();
  }, []);

  return dataUpdatedAt >= minUpdatedAt ? (
    <QueryContent query={{ data, error, refetch }}>{children}</QueryContent>
  ) : (
    <Skeleton />
  );
}
