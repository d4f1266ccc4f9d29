import { atom, useAtomValue } from 'jotai';

import { createDates } from '@/libs/dates';

import { dateStyleAtom } from './date-style';
import { todayAtom } from './now';

const datesAtom = atom((get) => createDates(get(todayAtom), get(dateStyleAtom)));

/** How screens write dates. It changes with the day and with the device's style. */
export const useDates = () => useAtomValue(datesAtom);
