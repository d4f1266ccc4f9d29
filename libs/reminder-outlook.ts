import type { Dates } from './dates';
import type { Project } from './project';
import { decideReminderTime, exactTime, isRetimed } from './reminder-time';
import type { Silence } from './silence';

const PASSED = 'Reminder time has passed';

const SILENCE_REASONS = {
  off: 'reminders are off in Settings',
  refused: 'notifications are not allowed. See Settings.',
  unsupported: 'this browser cannot show notifications',
};

/** A stored project, or what the editor would store. */
export type Reminded = Pick<Project, 'reminderOffsetMin' | 'remindAt'> &
  Partial<Pick<Project, 'completedAt' | 'deletedAt'>> & {
    deadline: string | null;
    /** The time is being chosen now, so the person is told where it is not the chip's own. */
    isUnsaved?: boolean;
  };

/** The reminder that `project`, or a new one, would have if the editor saved at `now`. */
export function reminderIfSaved(
  project: Project | undefined,
  deadline: string | null,
  reminderOffsetMin: number | null,
  now: number,
): Reminded {
  if (deadline === null) return { ...project, deadline, reminderOffsetMin, remindAt: null };
  const timing = { deadline, reminderOffsetMin };
  if (project && !isRetimed(project, timing)) return project;
  return { ...project, ...timing, remindAt: decideReminderTime(timing, now), isUnsaved: true };
}

type Line = { tone: 'note' | 'warning'; text: string };
type Outlook = { willRing: boolean; lines: Line[] };

const note = (text: string): Line => ({ tone: 'note', text });
const warning = (text: string): Line => ({ tone: 'warning', text });
const willNotRing = (...lines: Line[]): Outlook => ({ willRing: false, lines });

/** When a reminder will ring, or why it will not: the same words on every screen. */
export function describeReminder(
  { deadline, reminderOffsetMin, remindAt, completedAt, deletedAt, isUnsaved }: Reminded,
  silence: Silence | null,
  now: number,
  dates: Dates,
): Outlook {
  if (reminderOffsetMin === null) return willNotRing();
  if (deletedAt) return willNotRing(note('Will not ring: the project is in Trash'));
  if (completedAt) return willNotRing(note('Will not ring: the project is completed'));

  const exact = deadline === null ? Infinity : exactTime(deadline, reminderOffsetMin);
  const isTooLate = isUnsaved && exact <= now;
  const lines = isTooLate ? [warning(PASSED)] : [];
  if (remindAt !== null && remindAt <= now) return willNotRing(lines[0] ?? note(PASSED));
  if (silence && silence !== 'unanswered') {
    return willNotRing(...lines, warning(`Will not ring: ${SILENCE_REASONS[silence]}`));
  }
  if (remindAt === null) return willNotRing();

  const time = dates.dateTime(remindAt);
  const promise = `Reminds you ${time}${isTooLate ? ' instead.' : ''}`;
  lines.push(note(silence ? `Rings ${time} only if you allow notifications` : promise));
  if (isUnsaved && !isTooLate && remindAt !== exact) {
    lines.push(note(`Moved from ${dates.time(exact)}, so as not to ring at night.`));
  }
  return { willRing: true, lines };
}
