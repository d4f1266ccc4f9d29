import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import { atom } from 'jotai';
import { Platform } from 'react-native';

import type { DateStyle } from '@/libs/dates';

export function readDateStyle(): DateStyle {
  return { locale: getLocales()[0].languageTag, uses24Hours: getCalendars()[0].uses24hourClock };
}

/** The device's first day of the week, from 0 for Sunday. */
export function readWeekStart(): Day {
  const { firstWeekday } = getCalendars()[0];
  if (!firstWeekday) return 0;
  // Phones count from 1 for Sunday. In a browser the library passes on ISO's 1 for Monday.
  return (Platform.OS === 'web' ? firstWeekday % 7 : firstWeekday - 1) as Day;
}

const storedStyleAtom = atom(readDateStyle());

/** Writing it reads the device again. Rows re-render only if the style has changed. */
export const dateStyleAtom = atom(
  (get) => get(storedStyleAtom),
  (get, set) => {
    const style = readDateStyle();
    const { locale, uses24Hours } = get(storedStyleAtom);
    if (style.locale !== locale || style.uses24Hours !== uses24Hours) set(storedStyleAtom, style);
  },
);
