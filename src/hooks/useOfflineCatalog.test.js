import { QueryClient } from '@tanstack/react-query';
import { prefetchCatalog } from './useOfflineCatalog';

test.each([
  [4, 1],
  [6, 2],
])(
  'two prefetches %i minutes apart, around a change, make %i downloads',
  async (minuteCount, downloadCount) => {
    jest.useFakeTimers();
    const queryClient = new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity } },
    });
    const fetchPage = jest.fn(async () => ({ items: [], nextCursor: null }));
    const catalog = { resource: 'stock', fetchPage };
    await prefetchCatalog(queryClient, catalog);
    await queryClient.invalidateQueries();
    jest.advanceTimersByTime(minuteCount * 60 * 1000);
    await prefetchCatalog(queryClient, catalog);

    expect(fetchPage).toHaveBeenCalledTimes(downloadCount);
  },
);
