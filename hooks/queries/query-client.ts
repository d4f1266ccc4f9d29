import { QueryCache, QueryClient } from '@tanstack/react-query';

import { reportError } from '@/libs/errors';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportError }),
  defaultOptions: {
    queries: {
      networkMode: 'always', // Otherwise reads pause whenever the device is offline.
      retry: false,
      staleTime: Infinity, // Only a write, a passing deadline or a new date changes an answer.
      gcTime: 0, // The database is the cache: a query goes when its last screen closes.
      // With nothing to show, the error screen takes over. A failed refresh keeps the screen.
      throwOnError: (_, query) => query.state.data === undefined,
    },
  },
});

/** The first part of the key of a query that a write waits to see read again. */
export const STORED = 'stored';

export async function refreshStored(): Promise<void> {
  // A first read that is still under way would otherwise be kept, though it predates the change.
  await queryClient.cancelQueries({ queryKey: [STORED] });
  // Reads take turns, and the newest queries are those of the screen on top.
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey: [STORED] })
    .reverse();
  await Promise.all(
    newestFirst.map(({ queryKey }) => queryClient.invalidateQueries({ queryKey, exact: true })),
  );
  // Also outlasts the reads that began meanwhile, as when the change moved a list.
  await queryClient.refetchQueries(
    { queryKey: [STORED], fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/** Calls `listener` when a screen keeps old data because reading the new failed. */
export function onRefreshFailure(listener: () => void) {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasFailed = event.type === 'updated' && event.action.type === 'error';
    if (hasFailed && event.query.state.data !== undefined) listener();
  });
}
