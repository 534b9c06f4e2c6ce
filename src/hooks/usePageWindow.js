import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

const EMPTY_DATA = { pages: [], pageParams: [] };
const MARGIN_PAGE_COUNT = 1;

/**
 * Limits the refetch of an infinite query to the visible page and its neighbours;
 * by default it requests every loaded page, one after another. Pages above the
 * window stay, marked isSkipped, so that the scroll position holds. Pages below
 * it are dropped, and scrolling loads them again.
 */
export function usePageWindow(queryKey) {
  const queryClient = useQueryClient();
  const visibleRowIndex = useRef(0);

  function getCachedData() {
    return queryClient.getQueryData(queryKey) ?? EMPTY_DATA;
  }

  function getVisiblePageIndex() {
    const { pages } = getCachedData();
    const pageSize = pages[0]?.items.length || 1;
    const pageIndex = Math.floor(visibleRowIndex.current / pageSize);
    return Math.min(pageIndex, pages.length - 1);
  }

  /** Returns the cached page of cursor if it lies above the window. */
  function findSkippedPage(cursor) {
    const { pages, pageParams } = getCachedData();
    const pageIndex = pageParams.indexOf(cursor);
    const isAboveWindow =
      pageIndex >= 0 && pageIndex < getVisiblePageIndex() - MARGIN_PAGE_COUNT;
    return isAboveWindow ? { ...pages[pageIndex], isSkipped: true } : undefined;
  }

  /** Returns null to end a refetch at the window's last page. */
  function getNextCursor(lastPage, pages) {
    const isRefetch = pages.length < getCachedData().pages.length;
    const isBelowWindow =
      pages.length > getVisiblePageIndex() + MARGIN_PAGE_COUNT;
    return isRefetch && isBelowWindow ? null : lastPage.nextCursor;
  }

  /** Returns the page that holds rowIndex. */
  function moveToRow(rowIndex) {
    visibleRowIndex.current = rowIndex;
    return getCachedData().pages[getVisiblePageIndex()];
  }

  return { findSkippedPage, getNextCursor, moveToRow };
}
