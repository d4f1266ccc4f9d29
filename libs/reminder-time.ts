import { atHour } from './dates';
import { REMINDER_CHOICES } from './reminder-offset';

const NIGHT = { fromHour: 22, untilHour: 7 };
const MORNING_HOUR = 9;
const EVENING_HOUR = 18;
const HOUR_MIN = 60;
const DAY_MIN = 1440;

/** No reminder moves further than this from its exact time. */
export const LONGEST_MOVE_MS = DAY_MIN * 60_000;

/** What a reminder's time is decided from. */
export type ReminderChoice = {
  deadline: string;
  reminderOffsetMin: number | null;
  /** The app chose this offset, because the default had passed. */
  isFallback?: boolean;
};

export function exactTime(deadline: string, offsetMin: number): number {
  return Date.parse(deadline) - offsetMin * 60_000;
}

export function isNight(time: number): boolean {
  const hour = new Date(time).getHours();
  return hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
}

function hourBefore(time: number, hour: number): number {
  return atHour(time, hour, new Date(time).getHours() < hour ? -1 : 0);
}

function daytimeHours(offsetMin: number, isFallback: boolean): number[] {
  if (offsetMin >= DAY_MIN) return [MORNING_HOUR, EVENING_HOUR];
  return offsetMin === HOUR_MIN && isFallback ? [EVENING_HOUR] : [];
}

/** When a reminder that is set at `now` rings. One that falls at night moves earlier if it can. */
export function decideReminderTime(choice: ReminderChoice, now: number): number | null {
  const { deadline, reminderOffsetMin, isFallback = false } = choice;
  if (reminderOffsetMin === null) return null;
  const exact = exactTime(deadline, reminderOffsetMin);
  if (!isNight(exact)) return exact;
  const byDay = daytimeHours(reminderOffsetMin, isFallback).map((hour) => hourBefore(exact, hour));
  return byDay.find((time) => time > now) ?? exact;
}

/** The default offset or, if its time has passed, the longest one that is still ahead. */
export function offsetThatCanRing(deadline: string, defaultMin: number | null, now: number) {
  if (defaultMin === null) return null;
  const ahead = REMINDER_CHOICES.filter(
    ({ value }) => value !== null && value <= defaultMin && exactTime(deadline, value) > now,
  );
  return ahead.at(-1)?.value ?? defaultMin;
}
