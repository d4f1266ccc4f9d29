import { keepPreviousData, skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';

import { FIRST_PAGE, PAGE_SIZE, type Page } from '@/db/rows';

import { PAGED, queryClient } from './query-client';

/**
 * A list read a page at a time, once there is a `read`. When `key` changes, the old rows stay until
 * the new arrive.
 */
export function usePagedQuery<Result extends { rows: unknown[]; total: number }>(
  key: string,
  read: ((page: Page) => Promise<Result>) | undefined,
) {
  const wantedPosition = useRef(0);
  const { data, refetch, fetchNextPage, hasNextPage, isPlaceholderData } = useInfiniteQuery({
    queryKey: [...PAGED, key],
    queryFn: read ? ({ pageParam }) => read(pageParam) : skipToken,
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (last: Result, _, page) => {
      const offset = page.offset + page.limit;
      const limit = Math.max(0, wantedPosition.current - offset) + PAGE_SIZE;
      return offset < last.total ? { offset, limit } : undefined;
    },
    placeholderData: keepPreviousData,
    // Comparing thousands of loaded rows costs more than redrawing the dozen on screen.
    structuralSharing: false,
  });

  const loadMore = useCallback(async () => {
    if (isPlaceholderData || !hasNextPage) return;
    // Asking for a page during a refresh would cancel it, or be dropped: wait for it instead.
    const isRefreshing = queryClient.isFetching({ queryKey: [...PAGED, key] }) > 0;
    if (isRefreshing) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }, [key, hasNextPage, isPlaceholderData, refetch, fetchNextPage]);

  /** Loads every row down to `position`, and a page beyond, in one read. */
  async function loadThrough(position: number) {
    wantedPosition.current = position;
    await loadMore();
    wantedPosition.current = 0;
  }

  const loaded = useMemo(() => {
    const first = data?.pages[0];
    return first && ({ ...first, rows: data.pages.flatMap((page) => page.rows) } as Result);
  }, [data]);

  return { loaded, isCurrent: loaded !== undefined && !isPlaceholderData, loadMore, loadThrough };
}
