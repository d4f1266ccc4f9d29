import { startOfDay } from 'date-fns/startOfDay';
import { atom, useStore } from 'jotai';
import { atomWithLazy } from 'jotai/utils';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { hasDeadlineBetween } from '@/db/lists';

import { dateStyleAtom } from './date-style';
import { refreshStored } from './query-client';
import { useServices } from './services';

const MINUTE_MS = 60_000;
// A deadline is overdue only once it is strictly past, so the tick lands just after the minute.
const TICK_LAG_MS = 50;

export const nowAtom = atomWithLazy(Date.now);

/** For what changes by the day, so that a minute tick re-renders no rows. */
export const todayAtom = atom((get) => startOfDay(get(nowAtom)).getTime());

/** Moves `nowAtom` on as each minute turns and on foreground, and refreshes what that outdates. */
export function useClock(): void {
  const store = useStore();
  const { database, reminders } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    async function tick() {
      const [before, now] = [store.get(nowAtom), Date.now()];
      store.set(nowAtom, now);
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS) + TICK_LAG_MS);
      if (reminders.status.lastPassFailed) void reminders.reconcile();
      // When in doubt refresh: that path reports a failing database.
      if (await hasDeadlineBetween(database, before, now).catch(() => true)) await refreshStored();
    }

    void tick();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      store.set(dateStyleAtom);
      void tick();
      void reminders.reconcile();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, database, reminders]);
}
