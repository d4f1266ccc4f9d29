import { millisecondsInDay as DAY_MS } from 'date-fns/constants';

import type { Database } from '@/db/connection/database';
import { readDeadlineDays, readMorningNews, type Morning, type MorningNews } from '@/db/mornings';
import { atHour, createDates, isEndOfDay, toLocalDate, type DateStyle } from '@/libs/dates';
import { SUMMARY_HOUR } from '@/libs/morning-summary';

import { createNotification, summarySubject, type LocalNotification, type Slot } from '../slots';

const DUE_DAYS = 1;
const MISSED_DAYS = 3;
const MOST_SUMMARIES = 10;
const MOST_NAMES = 4;

const iso = (time: number) => new Date(time).toISOString();

function toMorning({ fireAt }: Slot): Morning {
  return {
    missedFrom: iso(fireAt - MISSED_DAYS * DAY_MS),
    at: iso(fireAt),
    midnight: iso(atHour(fireAt, 0, 1)),
    // A deadline at tomorrow's 08:00 is told today: tomorrow's summary would come too late.
    dueUntil: iso(fireAt + DUE_DAYS * DAY_MS + 1),
  };
}

function toNotification(slot: Slot, news: MorningNews, style: DateStyle): LocalNotification {
  const { today, afterMidnight, overdue } = news;
  const dates = createDates(slot.fireAt, style);
  const title = [
    today > 0 && `${today} due today`,
    afterMidnight > 0 && `${afterMidnight} due after midnight`,
    overdue > 0 && `${overdue} overdue`,
  ];

  const due = news.firstDue.map(({ name, deadline }) => {
    if (dates.daysUntil(deadline) > 0) return `${name} (tomorrow, ${dates.time(deadline)})`;
    return isEndOfDay(deadline) ? name : `${name} (${dates.time(deadline)})`;
  });
  const missed = news.lastMissed.map(({ name }) => `${name} (overdue)`);
  // However busy the day, the latest miss is named.
  const mostDue = missed.length > 0 ? MOST_NAMES - 1 : MOST_NAMES;
  const names = [...due.slice(0, mostDue), ...missed].slice(0, MOST_NAMES);
  const unnamed = today + afterMidnight + overdue - names.length;
  if (unnamed > 0) names.push(`${unnamed} more`);
  return createNotification(slot, title.filter(Boolean).join(', '), names.join(' · '));
}

/** What the first of these summaries would say. Those with nothing to say are left out. */
export async function wordSummaries(database: Database, slots: Slot[], style: DateStyle) {
  const limits = { mostNames: MOST_NAMES, limit: MOST_SUMMARIES };
  const found = await readMorningNews(database, slots.map(toMorning), limits);
  return found.map((news) => toNotification(slots[news.index]!, news, style));
}

/** The soonest summaries after `now`. */
export async function planSummaries(
  database: Database,
  now: number,
  style: DateStyle,
): Promise<LocalNotification[]> {
  // Each of these days has a summary of its own, but the first few may be past.
  const limit = MOST_SUMMARIES + MISSED_DAYS + DUE_DAYS + 1;
  const times = new Set<number>();
  for (const deadline of await readDeadlineDays(database, iso(now - MISSED_DAYS * DAY_MS), limit)) {
    // It stands for every deadline of the 24 hours after it, which may reach into a third date.
    for (let day = -DUE_DAYS; day <= MISSED_DAYS + 2; day++)
      times.add(atHour(deadline, SUMMARY_HOUR, day));
  }
  const slots = [...times]
    .filter((fireAt) => fireAt > now)
    .map((fireAt) => ({ subject: summarySubject(toLocalDate(fireAt)), fireAt }));
  return wordSummaries(database, slots, style);
}
