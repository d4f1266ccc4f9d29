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

export type Paged<Result> = Result &
  Page & {
    key: string;
    /** How many jumps came before it, and where the last led if the list is still there. */
    jumpCount: number;
    jumpedTo: number;
  };

/** With no page, it is wherever the last jump leads. */
type Place = { key: string; jumpCount: number; page?: Page };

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
  if (place.jumpCount !== jumpCount) setPlace({ key, jumpCount });
  else if (place.key !== key) setPlace({ key, jumpCount, page: pageAround(0) });

  const { data: loaded } = useQuery({
    queryKey: [STORED, place],
    queryFn: !read
      ? skipToken
      : async ({ client, queryKey }): Promise<Paged<Result>> => {
          const earlier = client.getQueryData<Paged<Result>>(queryKey);
          const jumpedTo = place.page ? 0 : (earlier?.jumpedTo ?? (await findPosition()));
          const page = place.page ?? pageAround(jumpedTo);
          return { ...(await read(page)), ...page, key, jumpCount, jumpedTo };
        },
    placeholderData: keepPreviousData,
  });
  const isCurrent = loaded?.key === key && loaded.jumpCount === jumpCount;

  const { offset, limit } = place.page ?? loaded ?? {};
  const onScrolledTo = useCallback(
    (position: number) => {
      const page = pageAround(position);
      const isElsewhere = page.offset !== offset || page.limit !== limit;
      if (isCurrent && isElsewhere) setPlace((current) => ({ ...current, page }));
    },
    [isCurrent, offset, limit],
  );

  return { loaded, isCurrent, onScrolledTo };
}
