import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { selectMembers, useSessionStore } from '../store/sessionStore';
import { createBoundedStorage, getCacheScope } from './offlineCache';

const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function createQueryClient(cacheStorage, cacheScope) {
  // A response can arrive after the sign-out that cleared its scope.
  const isScopeValid = () =>
    selectMembers(useSessionStore.getState())
      .map(getCacheScope)
      .includes(cacheScope);
  const persister = experimental_createQueryPersister({
    storage: createBoundedStorage(cacheStorage, cacheScope, isScopeValid),
    prefix: cacheScope,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: 'always',
  });
  // The default network mode would queue a save made offline and replay it.
  const networkOptions = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      queries: { ...networkOptions, persister: persister.persisterFn },
      mutations: networkOptions,
    },
  });
}

/** Invalidates the queries whose key starts with, or which depend on, one of resources. */
export function invalidateResources(queryClient, resources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) =>
      [queryKey[0], ...(meta?.dependsOn ?? [])].some(resource =>
        resources.includes(resource),
      ),
  });
}
