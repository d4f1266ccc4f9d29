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

/** The parts of a date that were typed. */
type WrittenDate = { month: Month; day?: number; year?: number; weekday?: Day };

function spansOf({ month, day, weekday }: WrittenDate, year: number): Span[] {
  if (day === undefined) return [[midnight(year, month), midnight(year, month + 1)]];
  const fitsWeekday = weekday === undefined || weekday === new Date(year, month, day).getDay();
  if (!isExists(year, month, day) || !fitsWeekday) return [];
  return [[midnight(year, month, day), midnight(year, month, day + 1)]];
}

const dueOnDate = (date: WrittenDate) =>
  due(({ years }) => (date.year ? [date.year] : years).flatMap((year) => spansOf(date, year)));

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
const WEEKDAYS = new Map(namesOf(7, enUS.localize.day));

type Entry = [words: string, fact: Fact];

const FACTS = new Map<string, Fact>([
  ...PRIORITIES.map((priority): Entry => [priority, { field: 'priority', value: priority }]),
  ['overdue', { field: 'status', value: 'overdue' }],
  ['completed', { field: 'status', value: 'completed' }],
  ['done', { field: 'status', value: 'completed' }],
  ['yesterday', due(({ now }) => [dates(now, -1)])],
  ['today', due(({ now }) => [dates(now, 0)])],
  ['tomorrow', due(({ now }) => [dates(now, 1)])],
  ...[...WEEKDAYS].flatMap(([name, weekday]): Entry[] => [
    [name, dueOn(weekday, [0])],
    [`next ${name}`, dueOn(weekday, [1, 8])], // People disagree on which of the two that is.
  ]),
  ['this week', dueInWeek(-6)],
  ['next week', dueInWeek(1)],
  ...Array.from(MONTHS, ([name, month]): Entry => [name, dueOnDate({ month })]),
]);

/** Every word of the table. */
export const FACT_WORDS = [...new Set([...FACTS.keys()].join(' ').split(' '))];

/** As in "fri 5th of march 2028". */
export const MOST_WORDS_IN_FACT = 5;

const DAY_OF_MONTH = /^\d\d?(st|nd|rd|th)?$/;
const YEAR = /^[12]\d{3}$/;

export const mayBeInFact = (word: string) =>
  FACT_WORDS.includes(word) || DAY_OF_MONTH.test(word) || YEAR.test(word);

/** A month with its day, its year or both. A weekday may come before a day. */
function dateOf(words: string[]): WrittenDate | undefined {
  const weekday = WEEKDAYS.get(words[0]!);
  const year = YEAR.test(words.at(-1)!) ? Number(words.at(-1)) : undefined;
  const middle = words.slice(weekday === undefined ? 0 : 1, year && -1);
  const month = MONTHS.get(middle[0]!) ?? MONTHS.get(middle[1]!);
  if (month === undefined || middle.length > 2) return;
  const day = middle.find((word) => DAY_OF_MONTH.test(word));
  if (day) return { month, day: parseInt(day, 10), year, weekday };
  if (year && words.length === 2) return { month, year };
}

/** The fact that one word states, or several side by side. */
export function factOf(words: string[]): Fact | undefined {
  const date = dateOf(words);
  return date ? dueOnDate(date) : FACTS.get(words.join(' '));
}
