import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { hasDeadlineBetween } from '@/db/deadlines';
import { reportError } from '@/libs/errors';

import { refreshStored } from '../queries/query-client';
import { dateStyleAtom } from '../state/date-style';
import { nowAtom, todayAtom } from '../state/now';
import { useServices } from '../services';
import { useAppState } from './use-app-state';

const MINUTE_MS = 60_000;
// A deadline is overdue only once it is strictly past, so the tick lands just after the minute.
const TICK_LAG_MS = 50;

/** Moves `nowAtom` on as each minute turns and on foreground, and refreshes what that outdates. */
export function useClock(): void {
  const store = useStore();
  const { database } = useServices();
  const [foregrounds, setForegrounds] = useState(0);

  useAppState((isActive) => {
    if (!isActive) return;
    store.set(dateStyleAtom);
    setForegrounds(foregrounds + 1);
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    async function tick() {
      const [before, day, now] = [store.get(nowAtom), store.get(todayAtom), Date.now()];
      store.set(nowAtom, now);
      timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS) + TICK_LAG_MS);
      const isOutdated =
        store.get(todayAtom) !== day ||
        (await hasDeadlineBetween(database, before, now).catch(reportError));
      // When in doubt refresh: that path tells the person of a failing database.
      if (isOutdated !== false) await refreshStored();
    }

    void tick();
    return () => clearTimeout(timer);
  }, [store, database, foregrounds]);
}
