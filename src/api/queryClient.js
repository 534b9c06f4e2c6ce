import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

const CACHE_KEY_PREFIX = 'query:';
const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Identifies a membership with its permissions, so that a change discards the cache. */
export function getCacheScope(member) {
  const permissions = [member?.isAdmin, member?.canApprove, member?.modules];
  return `${CACHE_KEY_PREFIX}${member?.id}:${permissions.join()}:`;
}

export function createQueryClient(cacheStorage, cacheScope) {
  const persister = experimental_createQueryPersister({
    storage: cacheStorage,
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

/** Removes the stored reads of every scope but those of members. */
export async function pruneCache(cacheStorage, members) {
  const scopes = members.map(getCacheScope);
  const staleKeys = (await cacheStorage.getAllKeys()).filter(
    key =>
      key.startsWith(CACHE_KEY_PREFIX) &&
      !scopes.some(scope => key.startsWith(scope)),
  );
  await Promise.all(staleKeys.map(key => cacheStorage.removeItem(key)));
}
