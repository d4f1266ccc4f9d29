import type { Day } from 'date-fns';

// expo-localization asks for `weekInfo`, which Chromium has dropped. Not every browser has this one.
export const readWeekStart = () =>
  // eslint-disable-next-line no-restricted-properties -- Hermes never runs this file.
  ((new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 0) % 7) as Day;
