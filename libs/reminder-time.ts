import { millisecondsInHour, millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { atHour } from './dates';
import type { Project } from './project';
import { REMINDER_CHOICES } from './reminder-offset';

const NIGHT = { fromHour: 22, untilHour: 7 };
const DAYTIME_HOURS = [9, 18];
/** Any sooner, a reminder tells of something that the person has only just entered. */
const TOO_SOON_MS = 2 * millisecondsInHour;

/** What a reminder's time is decided from. */
type Timing = Pick<Project, 'deadline' | 'reminderOffsetMin'>;

/** The two ways in which a project stops ringing. */
const CLOSINGS = ['completedAt', 'deletedAt'] as const;
type Written = Timing & Partial<Pick<Project, (typeof CLOSINGS)[number]>>;
type Stored = Written & Pick<Project, 'remindAt'>;

export function exactTime(deadline: string, offsetMin: number): number {
  return Date.parse(deadline) - offsetMin * millisecondsInMinute;
}

function isNight(time: number): boolean {
  const hour = new Date(time).getHours();
  return hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
}

/** `time` itself by day; at night, the 09:00 and the 18:00 before it. */
function byDay(time: number): number[] {
  if (!isNight(time)) return [time];
  const days = new Date(time).getHours() < NIGHT.untilHour ? -1 : 0;
  return DAYTIME_HOURS.map((hour) => atHour(time, hour, days));
}

/** The times by day of this offset and of each shorter one down to an hour, earliest first. */
function daytimeOptions(deadline: string, offsetMin: number): number[] {
  return REMINDER_CHOICES.flatMap(({ value }) =>
    value && value <= offsetMin ? byDay(exactTime(deadline, value)) : [],
  ).sort((a, b) => a - b);
}

/** When a reminder that is set at `now` rings. Null means None, and nothing else. */
export function decideReminderTime({ deadline, reminderOffsetMin }: Timing, now: number) {
  if (reminderOffsetMin === null) return null;
  const exact = exactTime(deadline, reminderOffsetMin);
  const isAhead = (time: number) => time > now;
  if (isAhead(exact) && (reminderOffsetMin <= minutesInHour || !isNight(exact))) return exact;

  const options = daytimeOptions(deadline, reminderOffsetMin).filter(isAhead);
  const lastResorts = [minutesInHour, 0].map((offsetMin) => exactTime(deadline, offsetMin));
  return (
    options.find((time) => time > now + TOO_SOON_MS) ??
    options.at(-1) ??
    lastResorts.find(isAhead) ??
    exact
  );
}

export function isRetimed(before: Timing, after: Timing): boolean {
  return before.deadline !== after.deadline || before.reminderOffsetMin !== after.reminderOffsetMin;
}

/** The project comes back after its stored time went by in silence, but before its exact time. */
function isBackInTime(before: Stored, after: Written, now: number): boolean {
  const { deadline, reminderOffsetMin, remindAt } = before;
  if (remindAt === null || reminderOffsetMin === null) return false;
  if (remindAt > now || exactTime(deadline, reminderOffsetMin) <= now) return false;
  return CLOSINGS.some((field) => {
    const closedAt = before[field];
    return closedAt && !after[field] && Date.parse(closedAt) < remindAt;
  });
}

/**
 * The time that a write stores; `before` is null if it adds the project. Any other write keeps the
 * stored time, since deciding again could move a reminder that has rung to a time still ahead.
 */
export function reminderTimeAfterWrite(before: Stored | null, after: Written, now: number) {
  const decides = !before || isRetimed(before, after) || isBackInTime(before, after, now);
  return decides ? decideReminderTime(after, now) : before.remindAt;
}
