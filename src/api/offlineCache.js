// What a member keeps on the phone: stored reads, and drafts under "draft:<memberId>:".
const QUERY_KEY_PREFIX = 'query:';
const DRAFT_KEY_PREFIX = 'draft:';

export const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
// Lengths are in characters. Android cannot read back a value of over 2 MB.
export const MAX_ENTRY_LENGTH = 1600000;
export const MAX_TOTAL_LENGTH = 4500000;
export const MAX_ENTRY_COUNT = 300;

let lastWrite = Promise.resolve();

/** Runs writes one at a time, so that a removal is never overtaken by an earlier write. */
export function enqueueWrite(write) {
  const result = lastWrite.then(write);
  lastWrite = Promise.allSettled([result]);
  return result;
}

/** Identifies a membership with its permissions, so that a change discards the cache. */
export function getCacheScope(member) {
  const permissions = [member?.isAdmin, member?.canApprove, member?.modules];
  return `${QUERY_KEY_PREFIX}${member?.id}:${permissions.join()}:`;
}

/**
 * Returns a storage for the reads of one scope that evicts the least recently
 * written ones past the limits, and writes nothing once isScopeValid() is false.
 */
export function createBoundedStorage(storage, scope, isScopeValid) {
  const indexKey = `${scope}index`;

  async function writeEntry(key, value) {
    if (!isScopeValid() || value.length > MAX_ENTRY_LENGTH) {
      return;
    }
    const storedEntries = JSON.parse(await storage.getItem(indexKey)) ?? [];
    const entries = storedEntries.filter(entry => entry.key !== key);
    entries.push({ key, length: value.length });
    while (exceedsLimits(entries)) {
      await storage.removeItem(entries.shift().key);
    }
    await storage.setItem(indexKey, JSON.stringify(entries));
    await storage.setItem(key, value);
  }

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => enqueueWrite(() => writeEntry(key, value)),
    removeItem: key => storage.removeItem(key),
  };
}

function exceedsLimits(entries) {
  const totalLength = entries.reduce((sum, entry) => sum + entry.length, 0);
  return entries.length > MAX_ENTRY_COUNT || totalLength > MAX_TOTAL_LENGTH;
}

/** Removes the reads and drafts that members may no longer see. */
export async function pruneCache(storage, members, previousMembers = []) {
  const draftOwners = members.filter(
    member => !hasLostModule(member, previousMembers),
  );
  const validPrefixes = [
    ...members.map(getCacheScope),
    ...draftOwners.map(member => `${DRAFT_KEY_PREFIX}${member.id}:`),
  ];
  const staleKeys = (await storage.getAllKeys()).filter(
    key =>
      hasPrefix(key, [QUERY_KEY_PREFIX, DRAFT_KEY_PREFIX]) &&
      !hasPrefix(key, validPrefixes),
  );
  await Promise.all(staleKeys.map(key => storage.removeItem(key)));
}

function hasPrefix(key, prefixes) {
  return prefixes.some(prefix => key.startsWith(prefix));
}

function hasLostModule(member, previousMembers) {
  const previous = previousMembers.find(({ id }) => id === member.id);
  if (!previous || member.isAdmin) {
    return false;
  }
  return (
    previous.isAdmin ||
    previous.modules.some(module => !member.modules.includes(module))
  );
}
