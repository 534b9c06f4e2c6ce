import Fuse from 'fuse.js';
import { useMemo } from 'react';
import { readCatalog, refreshCatalog } from '../api/catalogs';
import { useServices } from '../services/ServicesContext';
import { selectIsOnline, useConnectionStore } from '../store/connectionStore';
import { useApiQuery } from './useApiQuery';

const SEARCH_OPTIONS = {
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.2,
};

/** Refreshes the stored catalog. Concurrent calls share one download, and none rejects. */
export function prefetchCatalog(queryClient, cacheStorage, catalog) {
  return queryClient.prefetchQuery({
    queryKey: ['catalogDownload', catalog.resource],
    queryFn: () => refreshCatalog(cacheStorage, catalog).then(() => null),
    persister: undefined,
  });
}

/**
 * Returns the paged query, or offline and without its own data, the catalog's matches.
 * catalog is { resource, fetchPage, searchKeys, filterItems(items, params) }.
 */
export function useOfflineCatalog(query, catalog, params) {
  const { cacheStorage } = useServices();
  const isOnline = useConnectionStore(selectIsOnline);
  const lacksData =
    !query.data || query.isPlaceholderData || query.isFetchNextPageError;
  const isNeeded = !isOnline && lacksData;
  // The reconnection that precedes any new download invalidates this query.
  const { data: storedCatalog } = useApiQuery({
    queryKey: ['catalog', catalog.resource],
    queryFn: () => readCatalog(cacheStorage, catalog),
    enabled: isNeeded,
    staleTime: Infinity,
    persister: undefined,
  });
  const items = storedCatalog?.items;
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
