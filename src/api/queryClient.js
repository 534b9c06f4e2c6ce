import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { selectMembers, useSessionStore } from '../store/sessionStore';
import {
  createBoundedStorage,
  getCacheScope,
  MAX_CACHE_AGE_MS,
} from './offlineCache';

let readGate = Promise.resolve();

/** Delays the requests of queries until the returned function is called. Stored copies still load. */
export function holdReads() {
  let releaseReads;
  readGate = new Promise(resolve => {
    releaseReads = resolve;
  });
  return releaseReads;
}

export function createQueryClient(cacheStorage, cacheScope) {
  // A response can arrive after the sign-out that cleared its scope.
  const isScopeValid = () =>
    selectMembers(useSessionStore.getState())
      .map(getCacheScope)
      .includes(cacheScope);
  const { persisterFn } = experimental_createQueryPersister({
    storage: createBoundedStorage(cacheStorage, cacheScope, isScopeValid),
    prefix: cacheScope,
    maxAge: MAX_CACHE_AGE_MS,
    refetchOnRestore: 'always',
  });
  const persister = (queryFn, context, query) =>
    persisterFn(() => readGate.then(() => queryFn(context)), context, query);
  // The default network mode would queue a save made offline and replay it.
  const networkOptions = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      queries: { ...networkOptions, persister },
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
