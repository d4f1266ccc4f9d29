import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { FIRST_PAGE, PAGE_SIZE, type Page } from '@/db/summaries';

import { PAGED, queryClient } from './query-client';

/** A list read a page at a time. When `key` changes, the old rows stay until the new arrive. */
export function usePagedQuery<Result extends { rows: unknown[]; total: number }>(
  key: string,
  read: (page: Page) => Promise<Result>,
) {
  const { data, refetch, fetchNextPage, hasNextPage, isPlaceholderData } = useInfiniteQuery({
    queryKey: [...PAGED, key],
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (last, _, { offset, limit }) =>
      offset + limit < last.total ? { offset: offset + limit, limit: PAGE_SIZE } : undefined,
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

  const loaded = useMemo(() => {
    const first = data?.pages[0];
    return first && ({ ...first, rows: data.pages.flatMap((page) => page.rows) } as Result);
  }, [data]);

  return { loaded, loadMore };
}
