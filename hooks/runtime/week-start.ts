import type { Day } from 'date-fns';
import { getCalendars } from 'expo-localization';

/** The device's first day of the week, from 0 for Sunday. Phones count from 1. */
export const readWeekStart = () => ((getCalendars()[0].firstWeekday ?? 1) - 1) as Day;
