import type { Database } from '@/db/connection/database';
import { readRemindersAt, readUpcomingReminders, type StoredReminder } from '@/db/reminders';
import { createDates, type DateStyle } from '@/libs/dates';

import { createNotification, OVERFLOW, type LocalNotification, type Slot } from '../slots';

function toNotification(reminder: StoredReminder, style: DateStyle): LocalNotification {
  const { id, name, deadline, remindAt } = reminder;
  // No "tomorrow": the text may sit in the tray for days.
  const due = `Due ${createDates(remindAt, style).dateTime(deadline)}`;
  const owner = reminder.clientName ?? reminder.categoryName;
  const body = owner ? `${owner} · ${due}` : due;
  return createNotification({ subject: id, fireAt: remindAt }, name, body);
}

function overflowAt(fireAt: number): LocalNotification {
  return createNotification(
    { subject: OVERFLOW, fireAt },
    'More reminders are due',
    'Open the app to see what is due and to set the next reminders.',
  );
}

/** The soonest reminders that fit in `room`. The first that does not fit says that more are due. */
export async function planReminders(
  database: Database,
  now: number,
  room: number,
  style: DateStyle,
): Promise<LocalNotification[]> {
  const upcoming = await readUpcomingReminders(database, now, room + 1);
  return upcoming.map((reminder, index) =>
    index < room ? toNotification(reminder, style) : overflowAt(reminder.remindAt),
  );
}

/** What each of these slots would say. One that no reminder calls for any more is left out. */
export async function wordReminders(database: Database, slots: Slot[], style: DateStyle) {
  if (slots.length === 0) return [];
  const times = slots.map(({ fireAt }) => fireAt);
  const reminders = await readRemindersAt(database, times);
  const byId = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  return slots.flatMap(({ subject, fireAt }) => {
    if (subject === OVERFLOW) {
      return reminders.some(({ remindAt }) => remindAt === fireAt) ? overflowAt(fireAt) : [];
    }
    const reminder = byId.get(subject);
    return reminder?.remindAt === fireAt ? toNotification(reminder, style) : [];
  });
}
