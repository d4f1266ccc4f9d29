import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** How the device writes dates. A null `uses24Hours` leaves the choice to the locale. */
export type DateStyle = { locale: string; uses24Hours: boolean | null };

type Instant = Date | number | string;

const DAY = { weekday: 'short', month: 'short', day: 'numeric' } as const;
const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * Formats the wall-clock time that `Date` reports. A formatter keeps the time zone it was made in,
 * which can differ from `Date`'s after a trip, so each is pinned to UTC and given shifted times.
 */
function format(instant: Instant, locale: string, options: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(options);
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formatters.set(key, formatter);
  }
  const date = new Date(instant);
  return formatter.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}

export function formatTime(instant: Instant, { locale, uses24Hours }: DateStyle): string {
  const hourCycle = uses24Hours === null ? undefined : uses24Hours ? 'h23' : 'h12';
  const hour = uses24Hours ? '2-digit' : 'numeric';
  return format(instant, locale, { hour, minute: '2-digit', hourCycle });
}

export function formatDayWithYear(instant: Instant, { locale }: DateStyle): string {
  return format(instant, locale, { ...DAY, year: 'numeric' });
}

/** "Sat, Mar 6, 23:59", with the year when it is not that of `now`. */
export function formatDateTime(instant: Instant, now: number, style: DateStyle): string {
  const isThisYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
  const day = isThisYear ? format(instant, style.locale, DAY) : formatDayWithYear(instant, style);
  return `${day}, ${formatTime(instant, style)}`;
}

/** As `formatDateTime`, but "Today, 23:59" for the days that have a name. */
export function formatDeadline(instant: Instant, now: number, style: DateStyle): string {
  const day = NEAR_DAYS[differenceInCalendarDays(instant, now)];
  if (!day) return formatDateTime(instant, now, style);
  return `${day.charAt(0).toUpperCase()}${day.slice(1)}, ${formatTime(instant, style)}`;
}

/** "today", "in 2 days" or "3 days ago", counted in local calendar days. */
export function formatRelativeDay(instant: Instant, now: number): string {
  const days = differenceInCalendarDays(instant, now);
  return NEAR_DAYS[days] ?? (days > 0 ? `in ${days} days` : `${-days} days ago`);
}
