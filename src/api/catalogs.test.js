import { createFakeServices } from '../../jest/fakeServices';
import { useSessionStore } from '../store/sessionStore';
import { readCatalog, refreshCatalog } from './catalogs';

const MINUTE_MS = 60 * 1000;
const MEMBERS = [
  { id: 'member-1', companyId: 'company-1' },
  { id: 'member-2', companyId: 'company-2' },
];

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeServices().cacheStorage;
  useSessionStore.setState({
    profile: { members: MEMBERS },
    companyId: 'company-1',
  });
});

/** Each item is 400 characters long, as a stock item is. A cursor is an item index. */
function buildCatalog(itemCount) {
  const items = Array(itemCount).fill('x'.repeat(400));
  const fetchPage = jest.fn(async ({ limit, cursor = 0 }) => ({
    items: items.slice(cursor, cursor + limit),
    nextCursor: cursor + limit < itemCount ? cursor + limit : null,
  }));
  return { resource: 'stock', fetchPage };
}

test('a catalog of 5,000 items is stored whole', async () => {
  const catalog = buildCatalog(5000);
  await refreshCatalog(storage, catalog);

  expect((await readCatalog(storage, catalog)).items).toHaveLength(5000);
});

test.each([
  [200, 1, 0],
  [200, 2, 1],
  [5000, 49, 0],
  [5000, 50, 25],
])(
  'refreshing %i items after %i minutes makes %i requests',
  async (itemCount, minuteCount, expectedRequestCount) => {
    await refreshCatalog(storage, buildCatalog(itemCount));
    jest.advanceTimersByTime(minuteCount * MINUTE_MS);
    const catalog = buildCatalog(itemCount);
    await refreshCatalog(storage, catalog);

    expect(catalog.fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

test('a failed download keeps the stored catalog', async () => {
  await refreshCatalog(storage, buildCatalog(3));
  jest.advanceTimersByTime(60 * MINUTE_MS);
  const catalog = buildCatalog(400);
  catalog.fetchPage
    .mockResolvedValueOnce({ items: ['new'], nextCursor: 200 })
    .mockRejectedValueOnce(new Error('network error'));
  await Promise.allSettled([refreshCatalog(storage, catalog)]);

  expect((await readCatalog(storage, catalog)).items).toHaveLength(3);
});

test('switching company ends the download', async () => {
  const catalog = buildCatalog(400);
  catalog.fetchPage.mockImplementationOnce(async () => {
    useSessionStore.setState({ companyId: 'company-2' });
    return { items: [], nextCursor: 200 };
  });
  await refreshCatalog(storage, catalog);

  expect(catalog.fetchPage).toHaveBeenCalledTimes(1);
});

test('a catalog older than 7 days is not read', async () => {
  const catalog = buildCatalog(3);
  await refreshCatalog(storage, catalog);
  jest.advanceTimersByTime(8 * 24 * 60 * MINUTE_MS);

  expect(await readCatalog(storage, catalog)).toBeNull();
});
