import { act, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../jest/renderScreen';
import { usePagedQuery } from './useApiQuery';

const PAGE_SIZE = 50;
const PAGE_COUNT = 100;

/** Renders a list whose 100 pages are cached. A page's cursor is its index. */
async function renderLoadedList() {
  const fetchPage = jest.fn(async ({ cursor }) =>
    buildNumberedPage(cursor ?? 0),
  );
  const list = { fetchPage };
  function ListScreen() {
    list.query = usePagedQuery({ queryKey: ['stock'], fetchPage });
    return null;
  }
  const { queryClient } = renderScreen(ListScreen);
  await waitFor(() => expect(list.query.data).toHaveLength(PAGE_SIZE));

  const pageIndexes = [...Array(PAGE_COUNT).keys()];
  queryClient.setQueryData(['stock', {}], {
    pages: pageIndexes.map(buildNumberedPage),
    pageParams: pageIndexes.map(pageIndex => pageIndex || null),
  });
  await waitForRowCount(list, PAGE_COUNT * PAGE_SIZE);
  fetchPage.mockClear();
  return list;
}

function buildNumberedPage(pageIndex) {
  return {
    items: Array(PAGE_SIZE).fill({ pageIndex }),
    nextCursor: pageIndex + 1 < PAGE_COUNT ? pageIndex + 1 : null,
  };
}

function waitForRowCount(list, rowCount) {
  return waitFor(() => expect(list.query.data.length).toBe(rowCount));
}

function listRequestedCursors(list) {
  return list.fetchPage.mock.calls.map(([params]) => params.cursor);
}

/** Refetches with page 80 on screen, which keeps the 82 pages up to its neighbour. */
async function refetchAtPage80(list) {
  list.query.setVisibleRowIndex(80 * PAGE_SIZE);
  await act(() => list.query.refetch());
  await waitForRowCount(list, 82 * PAGE_SIZE);
}

test('a refetch deep in 5,000 rows requests three pages', async () => {
  const list = await renderLoadedList();
  await refetchAtPage80(list);

  expect(listRequestedCursors(list)).toEqual([79, 80, 81]);
});

test('a refetch at the top of 5,000 rows requests two pages', async () => {
  const list = await renderLoadedList();
  await act(() => list.query.refetch());
  await waitForRowCount(list, 2 * PAGE_SIZE);

  expect(listRequestedCursors(list)).toEqual([null, 1]);
});

test('the pages that a refetch dropped can be loaded again', async () => {
  const list = await renderLoadedList();
  await refetchAtPage80(list);

  expect(list.query.hasNextPage).toBe(true);
});

test('scrolling back to a page that a refetch skipped requests it', async () => {
  const list = await renderLoadedList();
  await refetchAtPage80(list);
  list.fetchPage.mockClear();
  list.query.setVisibleRowIndex(10 * PAGE_SIZE);
  await waitForRowCount(list, 12 * PAGE_SIZE);

  expect(listRequestedCursors(list)).toEqual([9, 10, 11]);
});
