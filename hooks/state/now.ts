import { startOfDay } from 'date-fns/startOfDay';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

export const nowAtom = atomWithLazy(() => Date.now());

/** For what changes by the day, so that a minute tick re-renders no rows. */
export const todayAtom = atom((get) => startOfDay(get(nowAtom)).getTime());
