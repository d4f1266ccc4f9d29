import { getCalendars, getLocales } from 'expo-localization';
import { atom } from 'jotai';

import type { DateStyle } from '@/libs/dates';

export function readDateStyle(): DateStyle {
  return { locale: getLocales()[0].languageTag, uses24Hours: getCalendars()[0].uses24hourClock };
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
