// A catalog is a whole list, stored for offline search. Each page is its own stored
// value, and a manifest, { pageCount, downloadedAt }, is written after the last one.
import { selectMember, useSessionStore } from '../store/sessionStore';
import {
  createBoundedStorage,
  getCacheScope,
  MAX_CACHE_AGE_MS,
} from './offlineCache';

const PAGE_SIZE = 200;
// The stock and product catalogs of 6,000 products nearly fill MAX_TOTAL_LENGTH.
const MAX_PAGE_COUNT = 30;
// A longer catalog is downloaded less often, which bounds the request rate.
const STALE_TIME_PER_PAGE_MS = 2 * 60 * 1000;

function getCurrentScope() {
  return getCacheScope(selectMember(useSessionStore.getState()));
}

/** Returns the JSON storage of one catalog of the current member. */
function openCatalogStorage(cacheStorage, resource) {
  const scope = getCurrentScope();
  const isCurrent = () => getCurrentScope() === scope;
  const storage = createBoundedStorage(cacheStorage, scope, isCurrent);
  const getKey = name => `${scope}catalog:${resource}:${name}`;
  return {
    isCurrent,
    read: async name => JSON.parse(await storage.getItem(getKey(name))),
    write: (name, value) =>
      storage.setItem(getKey(name), JSON.stringify(value)),
  };
}

/** Downloads the catalog, unless the stored one is fresh. A failure keeps the stored one. */
export async function refreshCatalog(cacheStorage, { resource, fetchPage }) {
  const storage = openCatalogStorage(cacheStorage, resource);
  const manifest = await storage.read('manifest');
  const downloadedAt = Date.now();
  if (manifest && !isStale(manifest)) {
    return;
  }

  const pages = [];
  let cursor;
  do {
    // Requests carry the current company, which a switch changes.
    if (!storage.isCurrent()) {
      return;
    }
    const page = await fetchPage({ limit: PAGE_SIZE, cursor });
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor && pages.length < MAX_PAGE_COUNT);

  // An interrupted write must not leave the pages of two downloads readable.
  await storage.write('manifest', null);
  for (const [index, items] of pages.entries()) {
    await storage.write(index, items);
  }
  await storage.write('manifest', { pageCount: pages.length, downloadedAt });
}

function isStale({ pageCount, downloadedAt }) {
  return Date.now() - downloadedAt >= pageCount * STALE_TIME_PER_PAGE_MS;
}

/** Returns the stored catalog as { items, downloadedAt }, without evicted pages, or null. */
export async function readCatalog(cacheStorage, { resource }) {
  const storage = openCatalogStorage(cacheStorage, resource);
  const manifest = await storage.read('manifest');
  if (!manifest || Date.now() - manifest.downloadedAt > MAX_CACHE_AGE_MS) {
    return null;
  }
  const pages = await Promise.all(
    Array.from({ length: manifest.pageCount }, (_, index) =>
      storage.read(index),
    ),
  );
  return {
    items: pages.flatMap(items => items ?? []),
    downloadedAt: manifest.downloadedAt,
  };
}
