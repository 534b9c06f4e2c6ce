import { createFakeServices } from '../../jest/fakeServices';
import {
  createBoundedStorage,
  getCacheScope,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
  pruneCache,
} from './offlineCache';

const CLERK = { id: 'member-1', isAdmin: false, modules: ['stock'] };
const SCOPE = getCacheScope(CLERK);
const QUERY_KEY = `${SCOPE}stock`;
const DRAFT_KEY = 'draft:member-1:stockCount';

let storage;

beforeEach(() => {
  storage = createFakeServices().cacheStorage;
});

/** Each write opens the storage anew, as a restart of the app does. */
function writeEntry(name, value, isScopeValid = () => true) {
  const boundedStorage = createBoundedStorage(storage, SCOPE, isScopeValid);
  return boundedStorage.setItem(SCOPE + name, value);
}

async function listStoredNames(names) {
  const keys = await storage.getAllKeys();
  return names.filter(name => keys.includes(SCOPE + name));
}

describe('the bounded storage', () => {
  test('evicts the least recently written entry past the total length', async () => {
    const value = 'x'.repeat(MAX_TOTAL_LENGTH / 4);
    for (const name of ['a', 'b', 'c', 'd', 'a', 'e']) {
      await writeEntry(name, value);
    }

    expect(await listStoredNames(['a', 'b', 'c', 'e'])).toEqual([
      'a',
      'c',
      'e',
    ]);
  });

  test('evicts the oldest entry past the entry count', async () => {
    for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) {
      await writeEntry(index, 'x');
    }

    expect(await listStoredNames([0, 1])).toEqual([1]);
  });

  test('keeps the previous value of an entry that has grown too long', async () => {
    await writeEntry('stock', 'first page');
    await writeEntry('stock', 'x'.repeat(MAX_ENTRY_LENGTH + 1));

    expect(await storage.getItem(QUERY_KEY)).toBe('first page');
  });

  test('writes nothing after its scope has become invalid', async () => {
    await writeEntry('stock', 'late response', () => false);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('pruneCache', () => {
  test.each([
    ['nothing changed', [CLERK], [QUERY_KEY, DRAFT_KEY]],
    ['a sign-out', [], []],
    ['another member signed in', [{ ...CLERK, id: 'member-2' }], []],
    ['a module was removed', [{ ...CLERK, modules: ['sales'] }], []],
    [
      'a module was added',
      [{ ...CLERK, modules: ['stock', 'sales'] }],
      [DRAFT_KEY],
    ],
  ])('keeps only the permitted keys after %s', async (_, members, expected) => {
    await storage.setItem(QUERY_KEY, '{}');
    await storage.setItem(DRAFT_KEY, '{}');

    await pruneCache(storage, members, [CLERK]);

    expect(await storage.getAllKeys()).toEqual(expected);
  });
});
