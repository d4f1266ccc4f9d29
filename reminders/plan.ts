import type { Database } from '@/db/connection/database';
import { readRemindersAt, readUpcomingReminders, type StoredReminder } from '@/db/reminders';
import { createDates, toLocalDate, type DateStyle } from '@/libs/dates';

import { writeSummaries } from './morning-summary';
import {
  createNotice,
  OVERFLOW,
  slotKey,
  summaryDateOf,
  type Notice,
  type Slot,
  type SlotKey,
} from './slots';

const slotFor = ({ id, remindAt }: StoredReminder): Slot => ({ subject: id, fireAt: remindAt });

function reminderNotice(reminder: StoredReminder, style: DateStyle): Notice {
  // No "tomorrow": the text may sit in the tray for days.
  const due = `Due ${createDates(reminder.remindAt, style).dateTime(reminder.deadline)}`;
  const owner = reminder.clientName ?? reminder.categoryName;
  return createNotice(slotFor(reminder), reminder.name, owner ? `${owner} · ${due}` : due);
}

function overflowNotice(fireAt: number): Notice {
  return createNotice(
    { subject: OVERFLOW, fireAt },
    'More reminders are due',
    'Open the app to see what is due and to set the next reminders.',
  );
}

/** The soonest reminders that fit in `room`, and a notice at the time of the first that does not. */
export async function planReminders(
  database: Database,
  now: number,
  room: number,
  style: DateStyle,
): Promise<Notice[]> {
  const upcoming = await readUpcomingReminders(database, now, room + 1);
  return upcoming.map((reminder, index) =>
    index < room ? reminderNotice(reminder, style) : overflowNotice(reminder.remindAt),
  );
}

/** What each of these past slots would say now. One that is no longer true is left out. */
export async function readStillTrue(
  database: Database,
  slots: Slot[],
  style: DateStyle,
): Promise<Map<SlotKey, Notice>> {
  const today = toLocalDate(Date.now());
  const summaries = slots.filter((slot) => summaryDateOf(slot) === today);
  const notices = await writeSummaries(database, summaries, style);

  const keys = new Set(slots.map(slotKey));
  const times = slots.filter((slot) => !summaryDateOf(slot)).map(({ fireAt }) => fireAt);
  for (const reminder of times.length > 0 ? await readRemindersAt(database, times) : []) {
    const slot = slotFor(reminder);
    if (keys.has(slotKey(slot))) notices.push(reminderNotice(reminder, style));
    if (keys.delete(slotKey({ ...slot, subject: OVERFLOW })))
      notices.push(overflowNotice(slot.fireAt));
  }
  return new Map(notices.map((notice) => [notice.key, notice]));
}
