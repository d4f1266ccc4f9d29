import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { PAGE_SIZE, type Page } from '@/db/rows';

import { STORED } from './query-client';

const STEP = PAGE_SIZE / 2;

/** From at least a step above `position`, to at least a step below it. */
function pageAround(position: number): Page {
  const start = position - (position % STEP);
  const offset = Math.max(0, start - STEP);
  return { offset, limit: start + PAGE_SIZE - offset };
}

/** Sends the list to a position, each time that `count` goes up. */
type Jumps = { count: number; findPosition: () => Promise<number> };
const NO_JUMPS: Jumps = { count: 0, findPosition: async () => 0 };

export type Paged<Result> = Result & {
  key: string;
  /** The position of the first of its rows. */
  offset: number;
  /** How many jumps came before it. The first read after one says where it led. */
  jumpCount: number;
  jumpedTo: number;
};

type Place = { key: string; jumpCount: number; page: Page | 'after the jump' };

/**
 * A list of which only the rows around the view are held, so that a write costs the same however far
 * it is scrolled. When `key` changes, the old rows stay until the new arrive.
 */
export function usePagedQuery<Result>(
  key: string,
  read: ((page: Page) => Promise<Result>) | undefined,
  { count: jumpCount, findPosition } = NO_JUMPS,
) {
  const [place, setPlace] = useState<Place>({ key, jumpCount: 0, page: pageAround(0) });
  if (place.jumpCount !== jumpCount) setPlace({ key, jumpCount, page: 'after the jump' });
  else if (place.key !== key) setPlace({ key, jumpCount, page: pageAround(0) });

  const readPlace =
    read &&
    (async (): Promise<Paged<Result>> => {
      const jumpedTo = place.page === 'after the jump' ? await findPosition() : 0;
      const page = place.page === 'after the jump' ? pageAround(jumpedTo) : place.page;
      return { ...(await read(page)), key, offset: page.offset, jumpCount, jumpedTo };
    });
  const { data: loaded } = useQuery({
    queryKey: [STORED, place],
    queryFn: readPlace ?? skipToken,
    placeholderData: keepPreviousData,
  });
  const isCurrent = loaded?.key === key && loaded.jumpCount === jumpCount;

  const onScrolledTo = useCallback(
    (position: number) => {
      const next = { ...place, page: pageAround(position) };
      if (isCurrent && JSON.stringify(next) !== JSON.stringify(place)) setPlace(next);
    },
    [place, isCurrent],
  );

  return { loaded, isCurrent, onScrolledTo };
}
