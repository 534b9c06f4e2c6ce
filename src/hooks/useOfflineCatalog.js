import Fuse from 'fuse.js';
import { useMemo } from 'react';
import { selectIsOnline, useConnectionStore } from '../store/connectionStore';
import { useApiQuery } from './useApiQuery';

const PAGE_SIZE = 200;
// A catalog is one stored value, and Android limits a value to about 2 MB.
const MAX_CATALOG_SIZE = 3000;
const CATALOG_STALE_TIME_MS = 5 * 60 * 1000;
const SEARCH_OPTIONS = {
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.2,
};

/**
 * Returns the query options of a catalog, a whole list kept for offline search.
 * catalog is { resource, fetchPage, searchKeys, filterItems(items, params) }.
 */
function getCatalogOptions({ resource, fetchPage }) {
  return {
    queryKey: [resource, 'catalog'],
    queryFn: () => fetchCatalog(fetchPage),
    staleTime: CATALOG_STALE_TIME_MS,
  };
}

/** Downloads a catalog at most once in its stale time, even if a change invalidated it. */
export async function prefetchCatalog(queryClient, catalog) {
  const options = getCatalogOptions(catalog);
  const updatedAt =
    queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
  if (Date.now() - updatedAt >= CATALOG_STALE_TIME_MS) {
    await queryClient.prefetchQuery(options);
  }
}

/** Returns the paged query, or offline and without its own data, the catalog's matches. */
export function useOfflineCatalog(query, catalog, params) {
  const isOnline = useConnectionStore(selectIsOnline);
  const lacksData =
    !query.data || query.isPlaceholderData || query.isFetchNextPageError;
  const isNeeded = !isOnline && lacksData;
  const { data: items } = useApiQuery({
    ...getCatalogOptions(catalog),
    enabled: isNeeded,
  });
  const search = params?.search;
  const matches = useMemo(
    () => (isNeeded && items ? searchItems(items, catalog, search) : null),
    [isNeeded, items, catalog, search],
  );
  if (!matches) {
    return query;
  }
  return {
    data: catalog.filterItems(matches, params ?? {}),
    isFetchedAfterMount: true,
    refetch: query.refetch,
  };
}

function searchItems(items, { searchKeys }, search) {
  if (!search) {
    return items;
  }
  const fuse = new Fuse(items, { ...SEARCH_OPTIONS, keys: searchKeys });
  return fuse.search(search).map(result => result.item);
}

async function fetchCatalog(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ limit: PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < MAX_CATALOG_SIZE);
  return items;
}
