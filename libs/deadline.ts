import { addYears } from 'date-fns/addYears';

import { atHour, toLocalDate, toLocalTime } from './dates';

// Every zone has a noon on every date, which is not true of midnight.
const NOON = 12;

/** The local yyyy-MM-dd that is `days` after the date of `instant`. */
export const dateAfter = (instant: number, days: number) =>
  toLocalDate(atHour(instant, NOON, days));

/** The stored form of a local yyyy-MM-dd and HH:mm. */
export function deadlineAt(date: string, time: string): string {
  const instant = new Date(`${date}T${time}:00`);
  // A time that the clocks skip reads as later. If that is tomorrow, the day's last minute serves.
  return (toLocalDate(instant) === date ? instant : new Date(atHour(instant, 0) - 60_000)).toJSON();
}

/** The same time of day, `days` after the deadline's date, or after today if it has passed. */
export function postponed(deadline: string, days: number, now: number): string {
  return deadlineAt(dateAfter(Math.max(Date.parse(deadline), now), days), toLocalTime(deadline));
}

/** So far off that its year is probably mistyped. */
export function isOverTenYearsAhead(deadline: string, now: number): boolean {
  return Date.parse(deadline) > addYears(now, 10).getTime();
}
