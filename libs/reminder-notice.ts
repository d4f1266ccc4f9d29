import type { Dates } from './dates';
import type { Project } from './project';
import { decideReminderTime, exactTime, isNight } from './reminder-time';
import type { Silence } from './silence';

const SILENCE_REASONS = {
  off: 'reminders are off in Settings',
  refused: 'notifications are not allowed. See Settings.',
  unsupported: 'this browser cannot show notifications',
};

/** A stored project, or what the editor would store. */
export type Reminded = Pick<Project, 'reminderOffsetMin' | 'remindAt'> &
  Partial<Pick<Project, 'completedAt' | 'deletedAt'>> & { deadline: string | null };

type ReminderNotice = {
  /** Its time is `ahead` or `past`, or it is `silenced` whatever its time. */
  state: 'ahead' | 'past' | 'silenced';
  tone: 'note' | 'warning';
  text: string;
  whyMoved?: string;
};

const PASSED: ReminderNotice = { state: 'past', tone: 'warning', text: 'Reminder time has passed' };

function silenced(reason: string, tone: ReminderNotice['tone']): ReminderNotice {
  return { state: 'silenced', tone, text: `Will not ring: ${reason}` };
}

/** When a chosen reminder will ring, or why it will not. Null when there is nothing to say. */
export function describeReminder(
  { deadline, reminderOffsetMin, remindAt, completedAt, deletedAt }: Reminded,
  silence: Silence | null,
  now: number,
  dates: Dates,
): ReminderNotice | null {
  if (reminderOffsetMin === null) return null;
  if (deletedAt) return silenced('the project is in Trash', 'note');
  if (completedAt) return silenced('the project is completed', 'note');
  const exact = deadline === null ? Infinity : exactTime(deadline, reminderOffsetMin);
  if (exact <= now) return PASSED;
  if (silence && silence !== 'unanswered') return silenced(SILENCE_REASONS[silence], 'warning');
  if (deadline === null || remindAt === null) return null;

  if (remindAt <= now && !silence) {
    return { state: 'past', tone: 'note', text: `The reminder was ${dates.dateTime(remindAt)}` };
  }
  // A moved time that went by for want of permission will be decided again.
  const ringsAt =
    remindAt > now ? remindAt : decideReminderTime({ deadline, reminderOffsetMin }, now)!;
  const time = dates.dateTime(ringsAt);
  return {
    state: 'ahead',
    tone: 'note',
    text: silence ? `Rings ${time} only if you allow notifications` : `Reminds you ${time}`,
    // After a trip, the night that it was moved out of may be another zone's.
    ...(isNight(exact) &&
      !isNight(ringsAt) && {
        whyMoved: `Moved from ${dates.time(exact)}, so as not to ring at night.`,
      }),
  };
}

export function describeSave(...facts: Parameters<typeof describeReminder>): string {
  const notice = describeReminder(...facts);
  if (notice === null) return 'Saved with no reminder';
  return `Saved. ${notice.state === 'past' ? 'No reminder is left to ring' : notice.text}`;
}
