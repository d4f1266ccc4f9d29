import hash from '@emotion/hash';

import type { Database } from '@/db/connection/database';
import { readReminderSubject, type ReminderSubject } from '@/db/reminders';
import { createDates, type DateStyle } from '@/libs/dates';

import type { ContentLookup, ReminderContent } from './types';

/** Stands in for a project id in the notice that more reminders are waiting than fit. */
export const OVERFLOW = 'overflow';

/** A project and a time: one ring, whatever its wording. */
export type Slot = { projectId: string; fireAt: number };

export const slotKey = ({ projectId, fireAt }: Slot) => `${projectId}_${fireAt}`;

export function slotOf(notificationId: string): Slot {
  const [projectId = '', fireAt] = notificationId.split('_');
  return { projectId, fireAt: Number(fireAt) };
}

// The id covers the text, so comparing ids finds every reminder that an edit has outdated.
function identify(slot: Slot, title: string, body: string): ReminderContent {
  return { id: `${slotKey(slot)}_${hash(`${title}\n${body}`)}`, title, body };
}

export function projectContent(slot: Slot, subject: ReminderSubject, style: DateStyle) {
  // No "tomorrow": the text may sit in the tray for days.
  const due = `Due ${createDates(slot.fireAt, style).dateTime(subject.deadline)}`;
  return identify(slot, subject.name, subject.clientName ? `${subject.clientName} · ${due}` : due);
}

export function overflowContent(fireAt: number) {
  return identify(
    { projectId: OVERFLOW, fireAt },
    'More reminders are due',
    'Open the app to see what is due and to set the next reminders.',
  );
}

export function createContentLookup(database: Database, dateStyle: () => DateStyle): ContentLookup {
  return async (projectId, time) => {
    const fireAt = time.getTime();
    if (projectId === OVERFLOW) return overflowContent(fireAt);
    const subject = await readReminderSubject(database, projectId);
    return subject ? projectContent({ projectId, fireAt }, subject, dateStyle()) : null;
  };
}
