import type { Day, Month } from 'date-fns';
import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';

import { endOfDate } from '../dates';
import { PRIORITIES, type Priority, type Status } from '../project';

/** What a date in words depends on. `years` are those in which a deadline may lie. */
type Calendar = { now: number; weekStartsOn: Day; years: number[] };

/** Stored times, the second of which is just outside. */
export type Span = [from: string, to: string];

/** Something that a row shows beside its text. */
export type Fact =
  | { field: 'priority'; value: Priority }
  | { field: 'status'; value: Exclude<Status, 'active'> }
  | { field: 'deadline'; spansIn: (calendar: Calendar) => Span[] };

const due = (spansIn: (calendar: Calendar) => Span[]): Fact => ({ field: 'deadline', spansIn });

/** `length` local dates, the first of which is `days` after that of `instant`. */
const dates = (instant: number, days: number, length = 1): Span => [
  endOfDate(instant, days - 1),
  endOfDate(instant, days + length - 1),
];

/** How many days away `weekday` next is, once `least` days have gone. */
const daysUntil = (weekday: Day, now: number, least: number) =>
  least + ((weekday - new Date(now).getDay() - least + 14) % 7);

const dueOn = (weekday: Day, leasts: number[]) =>
  due(({ now }) => leasts.map((least) => dates(now, daysUntil(weekday, now, least))));

const dueInWeek = (least: number) =>
  due(({ now, weekStartsOn }) => [dates(now, daysUntil(weekStartsOn, now, least), 7)]);

const midnight = (year: number, month: number, day = 1) => new Date(year, month, day).toISOString();

const dueInMonth = (month: Month) =>
  due(({ years }) => years.map((year) => [midnight(year, month), midnight(year, month + 1)]));

const dueOnDate = (month: Month, day: number) =>
  due(({ years }) =>
    years
      .filter((year) => isExists(year, month, day))
      .map((year) => [midnight(year, month, day), midnight(year, month, day + 1)]),
  );

/** "friday" and "fri", each with its number. */
function namesOf<Index extends number>(
  count: number,
  name: (index: Index, options: { width: 'wide' | 'abbreviated' }) => string,
): [string, Index][] {
  return Array.from({ length: count }, (_, index) => index as Index).flatMap((index) => [
    [name(index, { width: 'wide' }).toLowerCase(), index],
    [name(index, { width: 'abbreviated' }).toLowerCase(), index],
  ]);
}

const MONTHS = new Map(namesOf(12, enUS.localize.month));

type Entry = [words: string, fact: Fact];

const FACTS = new Map<string, Fact>([
  ...PRIORITIES.map((priority): Entry => [priority, { field: 'priority', value: priority }]),
  ['overdue', { field: 'status', value: 'overdue' }],
  ['completed', { field: 'status', value: 'completed' }],
  ['done', { field: 'status', value: 'completed' }],
  ['today', due(({ now }) => [dates(now, 0)])],
  ['tomorrow', due(({ now }) => [dates(now, 1)])],
  ...namesOf(7, enUS.localize.day).flatMap(([name, weekday]): Entry[] => [
    [name, dueOn(weekday, [0])],
    [`next ${name}`, dueOn(weekday, [1, 8])], // People disagree on which of the two that is.
  ]),
  ['this week', dueInWeek(-6)],
  ['next week', dueInWeek(1)],
  ...Array.from(MONTHS, ([name, month]): Entry => [name, dueInMonth(month)]),
]);

/** Every word of the table. */
export const FACT_WORDS = [...new Set([...FACTS.keys()].join(' ').split(' '))];

const DAY_OF_MONTH = /^\d\d?(st|nd|rd|th)?$/;

function dateOf(monthName: string, day: string): Fact | undefined {
  const month = MONTHS.get(monthName);
  if (month !== undefined && DAY_OF_MONTH.test(day)) return dueOnDate(month, parseInt(day, 10));
}

/** The fact that one word states, or two side by side. */
export function factOf(first: string, second?: string): Fact | undefined {
  if (second === undefined) return FACTS.get(first);
  return FACTS.get(`${first} ${second}`) ?? dateOf(first, second) ?? dateOf(second, first);
}
