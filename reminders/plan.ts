import type { Database } from '@/db/connection/database';
import { readRemindersAt, readUpcomingReminders } from '@/db/reminders';
import type { DateStyle } from '@/libs/dates';

import { OVERFLOW, overflowContent, projectContent, slotKey, slotOf, type Slot } from './content';

export type Plan = {
  /** What should be pending, by notification id, soonest first. */
  wanted: Map<string, Slot>;
  /** When the first reminder that did not fit is due. */
  firstWaitingAt: number | null;
};

export const EMPTY_PLAN: Plan = { wanted: new Map(), firstWaitingAt: null };

export async function planReminders(
  database: Database,
  now: number,
  room: number,
  style: DateStyle,
): Promise<Plan> {
  const upcoming = await readUpcomingReminders(database, now, room + 1);
  const wanted = new Map<string, Slot>(
    upcoming.slice(0, room).map((one) => [projectContent(one, one, style).id, one]),
  );
  const fireAt = upcoming[room]?.fireAt ?? null;
  if (fireAt !== null) wanted.set(overflowContent(fireAt).id, { projectId: OVERFLOW, fireAt });
  return { wanted, firstWaitingAt: fireAt };
}

/** Those of `ids` whose project is unfinished, untrashed and still to be reminded at that time. */
export async function filterStillTrue(database: Database, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const times = ids.map((id) => slotOf(id).fireAt);
  const slots = new Set<string>();
  for (const slot of await readRemindersAt(database, times)) {
    slots.add(slotKey(slot)).add(slotKey({ ...slot, projectId: OVERFLOW }));
  }
  return ids.filter((id) => slots.has(slotKey(slotOf(id))));
}
