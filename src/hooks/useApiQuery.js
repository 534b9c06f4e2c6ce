import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

/**
 * Reads one response. queryKey starts with the server's resource name, and
 * dependsOn lists further resources whose change makes the response stale.
 * A screen that is covered by another does not refetch until it is shown again.
 */
export function useApiQuery({ dependsOn = [], ...options }) {
  const subscribed = useIsFocused();
  return useQuery({ subscribed, meta: { dependsOn }, ...options });
}

/** Reads a keyset-paginated list; data is the items of all loaded pages. */
export function usePagedQuery({
  queryKey,
  fetchPage,
  params = {},
  dependsOn = [],
  ...options
}) {
  const subscribed = useIsFocused();
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    subscribed,
    meta: { dependsOn },
    ...options,
  });
}

function selectItems(data) {
  return data.pages.flatMap(page => page.items);
}
