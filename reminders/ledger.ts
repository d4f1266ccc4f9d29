import type { Database } from '@/db/connection/database';
import { readNotificationIds, recordPass, type Standing } from '@/db/reminders';
import type { Settings } from '@/db/settings';

import {
  hasCome,
  projectIdOf,
  slotKey,
  slotOf,
  summaryDateOf,
  type NotificationId,
  type Slot,
  type SlotKey,
} from './slots';

// No trip takes the date back by more than two days.
const SPENT_DATES_KEPT = 3;

type SummaryTimes = Settings['summaryTimes'];

/** The stored account of what was set on the device, and of what has rung since. */
export class Ledger {
  private readonly rung = new Map<SlotKey, Slot>();

  private constructor(
    private readonly database: Database,
    /** The reminders that the last pass left set. */
    readonly recorded: ReadonlySet<NotificationId>,
    private readonly summaryTimes: SummaryTimes,
  ) {}

  static async read(database: Database, { summaryTimes }: Settings): Promise<Ledger> {
    const recorded = (await readNotificationIds(database)) as NotificationId[];
    return new Ledger(database, new Set(recorded), summaryTimes);
  }

  /** The dates whose summary has had its time, with that time. */
  get spentSummaries(): SummaryTimes {
    const spent = Object.entries(this.summaryTimes).filter(([, fireAt]) => hasCome({ fireAt }));
    return Object.fromEntries(spent.sort().slice(-SPENT_DATES_KEPT));
  }

  noteRung(slot: Slot): void {
    this.rung.set(slotKey(slot), slot);
  }

  hasRung(key: SlotKey): boolean {
    return this.rung.has(key);
  }

  /** Writes only if `armed`, or what has rung, differs from the stored account. */
  async write(armed: ReadonlySet<NotificationId>): Promise<void> {
    const standings = new Map<string, Standing>();
    function note(slot: Slot, change: Partial<Standing>) {
      const id = projectIdOf(slot);
      if (id) standings.set(id, { id, notificationId: null, remindedAt: null, ...change });
    }
    for (const id of this.recorded) if (!armed.has(id)) note(slotOf(id), {});
    for (const slot of this.rung.values()) note(slot, { remindedAt: slot.fireAt });

    const summaryTimes = this.spentSummaries;
    for (const notificationId of armed) {
      if (this.recorded.has(notificationId)) continue;
      const slot = slotOf(notificationId);
      const date = summaryDateOf(slot);
      if (date) summaryTimes[date] = slot.fireAt;
      else note(slot, { notificationId });
    }
    if (standings.size > 0 || describe(summaryTimes) !== describe(this.summaryTimes)) {
      await recordPass(this.database, [...standings.values()], summaryTimes);
    }
  }
}

const describe = (times: SummaryTimes) => Object.entries(times).sort().join();
