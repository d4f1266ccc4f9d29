import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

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

export type Paged<Result> = Result &
  Page & {
    key: string;
    /** How many jumps came before it, and where the last led; 0 if that was in another list. */
    jumpCount: number;
    jumpedTo: number;
  };

/** Until the list is scrolled after a jump, its read finds out `at`. */
type Place = { key: string; jumpCount: number; at?: { page: Page; jumpedTo: number } };
const TOP = { page: pageAround(0), jumpedTo: 0 };

/**
 * A list of which only the rows around the view are held, so that a write costs the same however far
 * it is scrolled. When `key` changes, the old rows stay until the new arrive.
 */
export function usePagedQuery<Result>(
  key: string,
  read: ((page: Page) => Promise<Result>) | undefined,
  { count: jumpCount, findPosition } = NO_JUMPS,
) {
  const [place, setPlace] = useState<Place>({ key, jumpCount: 0, at: TOP });
  if (place.jumpCount !== jumpCount) setPlace({ key, jumpCount });
  else if (place.key !== key) setPlace({ key, jumpCount, at: TOP });

  const { data: loaded } = useQuery({
    queryKey: [STORED, place],
    queryFn: !read
      ? skipToken
      : async ({ client, queryKey }): Promise<Paged<Result>> => {
          const earlier = client.getQueryData<Paged<Result>>(queryKey);
          const jumpedTo = (place.at ?? earlier)?.jumpedTo ?? (await findPosition());
          const page = place.at?.page ?? pageAround(jumpedTo);
          return { ...(await read(page)), ...page, key, jumpCount, jumpedTo };
        },
    placeholderData: keepPreviousData,
  });
  const isCurrent = loaded?.key === key && loaded.jumpCount === jumpCount;

  function onScrolledTo(position: number) {
    if (!isCurrent) return;
    const [held, page] = [place.at?.page ?? loaded, pageAround(position)];
    if (page.offset === held.offset && page.limit === held.limit) return;
    setPlace({ key, jumpCount, at: { page, jumpedTo: loaded.jumpedTo } });
  }

  return { loaded, isCurrent, onScrolledTo };
}
