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

const pad = (value: number, digits = 2) => String(value).padStart(digits, '0');

/** yyyy-MM-dd */
export function toLocalDate(instant: Instant): string {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** HH:mm */
export function toLocalTime(instant: Instant): string {
  const date = new Date(instant);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

/** That local hour, `days` after the date of `instant`. */
export function atHour(instant: Instant, hour: number, days = 0): number {
  const date = new Date(instant);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + days, hour).getTime();
}

/** The stored form of the midnight that ends the date `days` after that of `now`. */
export function endOfDate(now: number, days = 0): string {
  return new Date(atHour(now, 0, days + 1)).toISOString();
}

export const endOfNext7Days = (now: number) => endOfDate(now, 7);

/** A deadline given only a date is at 23:59. */
export function isEndOfDay(instant: Instant): boolean {
  const date = new Date(instant);
  return date.getHours() === 23 && date.getMinutes() === 59;
}

/** Writes dates as they read on the day of `now`. */
export function createDates(now: number, { locale, uses24Hours }: DateStyle) {
  const daysUntil = (instant: Instant) => differenceInCalendarDays(instant, now);
  const dayWithYear = (instant: Instant) => format(instant, locale, { ...DAY, year: 'numeric' });

  function day(instant: Instant): string {
    const isThisYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
    return isThisYear ? format(instant, locale, DAY) : dayWithYear(instant);
  }

  function time(instant: Instant): string {
    const hourCycle = uses24Hours === null ? undefined : uses24Hours ? 'h23' : 'h12';
    const hour = uses24Hours ? '2-digit' : 'numeric';
    return format(instant, locale, { hour, minute: '2-digit', hourCycle });
  }

  /** "today", "in 2 days" or "3 days ago". */
  function relativeDay(instant: Instant): string {
    const days = daysUntil(instant);
    return NEAR_DAYS[days] ?? (days > 0 ? `in ${days} days` : `${-days} days ago`);
  }

  return {
    now,
    uses24Hours,
    /** Counted in local calendar days; negative for the past. */
    daysUntil,
    dayWithYear,
    time,
    relativeDay,

    /** "Sat, Mar 6, 23:59", with the year when it is not this one. */
    dateTime: (instant: Instant) => `${day(instant)}, ${time(instant)}`,

    /** "Today, 17:00" or "Sat, Mar 6": the end of the day goes without saying. */
    deadline(instant: Instant): string {
      const name = NEAR_DAYS[daysUntil(instant)];
      const date = name ? name.charAt(0).toUpperCase() + name.slice(1) : day(instant);
      return isEndOfDay(instant) ? date : `${date}, ${time(instant)}`;
    },

    /** As `relativeDay`, with the hour for today and tomorrow: "today, 9:00 AM". */
    relativeDeadline(instant: Instant): string {
      const showsHour = [0, 1].includes(daysUntil(instant)) && !isEndOfDay(instant);
      return showsHour ? `${relativeDay(instant)}, ${time(instant)}` : relativeDay(instant);
    },
  };
}

export type Dates = ReturnType<typeof createDates>;
