import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { startTransition, useCallback, useState } from 'react';
import { usePageWindow } from './usePageWindow';

/**
 * Reads one response. queryKey starts with the server's resource name, and
 * dependsOn lists further resources whose change makes the response stale.
 * A screen that is covered by another does not refetch until it is shown again.
 */
export function useApiQuery({ dependsOn = [], ...options }) {
  const subscribed = useDeferredFocus();
  return useQuery({ subscribed, meta: { dependsOn }, ...options });
}

/**
 * Reads a keyset-paginated list; data is the items of all loaded pages. A
 * refetch requests only the pages around the row given to setVisibleRowIndex.
 */
export function usePagedQuery({
  queryKey,
  fetchPage,
  params = {},
  dependsOn = [],
  ...options
}) {
  const subscribed = useDeferredFocus();
  const listKey = [...queryKey, params];
  const pageWindow = usePageWindow(listKey);
  const query = useInfiniteQuery({
    queryKey: listKey,
    queryFn: ({ pageParam: cursor }) =>
      pageWindow.findSkippedPage(cursor) ?? fetchPage({ ...params, cursor }),
    initialPageParam: null,
    getNextPageParam: pageWindow.getNextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    subscribed,
    meta: { dependsOn },
    ...options,
  });

  function setVisibleRowIndex(rowIndex) {
    const page = pageWindow.moveToRow(rowIndex);
    if (page?.isSkipped && !query.isFetching && !query.isError) {
      query.refetch();
    }
  }

  return { ...query, setVisibleRowIndex };
}

/** As useIsFocused, but a covered screen renders again only after the new one is drawn. */
function useDeferredFocus() {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setIsFocused(true);
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}

function selectItems(data) {
  return data.pages.flatMap(page => page.items);
}
