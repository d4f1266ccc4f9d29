import type { Dates } from './dates';
import { exactTime } from './reminder-time';

export type ReminderFacts = {
  deadline: string | null;
  offsetMin: number | null;
  isCompleted: boolean;
  isTrashed: boolean;
  remindersEnabled: boolean;
  isBlocked: boolean;
};

export type ReminderNotice = { willRing: boolean; tone: 'note' | 'warning'; text: string };

function silent(text: string, tone: ReminderNotice['tone'] = 'warning'): ReminderNotice {
  return { willRing: false, tone, text };
}

/** When a chosen reminder will ring, or why it will not. Null when there is nothing to say. */
export function describeReminder(
  facts: ReminderFacts,
  now: number,
  dates: Dates,
): ReminderNotice | null {
  if (facts.offsetMin === null) return null;
  if (facts.isTrashed) return silent('Will not ring: the project is in Trash', 'note');
  if (facts.isCompleted) return silent('Will not ring: the project is completed', 'note');
  const fireAt = facts.deadline === null ? null : exactTime(facts.deadline, facts.offsetMin);
  if (fireAt !== null && fireAt <= now) return silent('Reminder time has passed');
  if (facts.isBlocked) return silent('Will not ring: notifications are not allowed. See Settings.');
  if (!facts.remindersEnabled) return silent('Will not ring: reminders are off in Settings');
  if (fireAt === null) return null;
  return {
    willRing: true,
    tone: 'note',
    text: `Reminds you ${dates.dateTime(fireAt)}`,
  };
}
