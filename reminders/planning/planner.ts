import type { Database } from '@/db/connection/database';
import { toLocalDate, type DateStyle } from '@/libs/dates';

import { isStaleSummary, summaryDateOf, type LocalNotification, type Slot } from '../slots';
import { planSummaries, wordSummaries } from './morning-summary';
import { planReminders, wordReminders } from './project-reminders';

/** Reads which notifications the database calls for. It changes nothing. */
export class Planner {
  constructor(
    private readonly database: Database,
    private readonly style: DateStyle,
    private readonly summaryEnabled: boolean,
  ) {}

  /** What should fill `places` on the device after `now`, soonest first. */
  async upcoming(now: number, places: number): Promise<LocalNotification[]> {
    const { database, style } = this;
    const summaries = this.summaryEnabled ? await planSummaries(database, now, style) : [];
    const room = Math.max(0, places - summaries.length);
    const reminders = await planReminders(database, now, room, style);
    return [...reminders, ...summaries].sort((a, b) => a.fireAt - b.fireAt);
  }

  /** Those of the `undelivered` that were due by `now`, and should still ring. */
  late(now: number, undelivered: Slot[]): Promise<LocalNotification[]> {
    const due = undelivered
      .filter((slot) => slot.fireAt <= now && (this.summaryEnabled || !summaryDateOf(slot)))
      .map((slot) => (isStaleSummary(slot) ? { ...slot, fireAt: now } : slot));
    return this.stillTrue(due);
  }

  /** What each of these past slots would say today. One with nothing left to say is left out. */
  async stillTrue(slots: Slot[]): Promise<LocalNotification[]> {
    const { database, style } = this;
    const today = toLocalDate(Date.now());
    const summaries = slots.filter((slot) => summaryDateOf(slot) === today);
    const reminders = slots.filter((slot) => !summaryDateOf(slot));
    return [
      ...(await wordSummaries(database, summaries, style)),
      ...(await wordReminders(database, reminders, style)),
    ];
  }
}
