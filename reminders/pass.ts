import type { Database } from '@/db/connection/database';
import { decideLapsedReminders } from '@/db/reminders';
import type { Settings } from '@/db/settings';
import type { DateStyle } from '@/libs/dates';

import type { Ledger } from './ledger';
import { planSummaries } from './morning-summary';
import { planReminders, readStillTrue } from './plan';
import { createScheduler, type ReminderScheduler } from './scheduler';
import {
  hasCome,
  isStaleSummary,
  keyOf,
  OVERFLOW,
  slotKey,
  slotOf,
  summaryDateOf,
  type Notice,
  type NotificationId,
  type Slot,
  type SlotKey,
} from './slots';
import type { Attempt, ReminderDevice } from './types';

export type PassContext = {
  database: Database;
  device: ReminderDevice;
  ledger: Ledger;
  settings: Settings;
  style: DateStyle;
  /** Reminders are switched on, and notifications are allowed. */
  isOn: boolean;
  attempt: Attempt;
  /** Slots taken off the device, or that it failed to accept. Shown late if they fall due. */
  owed: Map<SlotKey, Slot>;
};

/** The phases of one pass. `Reconciler.reconcile` runs them in order. */
export class Pass {
  /** What is pending on the device, kept true as the pass changes it. */
  private readonly pending = new Set<NotificationId>();
  /** What should be pending, soonest first. */
  private readonly wanted = new Map<SlotKey, Notice>();
  /** What is due and undelivered, and should still ring. */
  private late = new Map<SlotKey, Notice>();
  private readonly scheduler: ReminderScheduler;
  private now = Date.now();

  constructor(private readonly context: PassContext) {
    this.scheduler = createScheduler(context.device, context.isOn, this.wanted);
  }

  /** What was set, has had its time and has left the device has rung, if it `couldRing`. */
  async takeStock(couldRing: boolean): Promise<void> {
    const { device, ledger, owed } = this.context;
    for (const id of await device.listPending()) this.pending.add(id);
    this.now = Date.now();
    for (const id of couldRing ? ledger.recorded : []) {
      if (this.pending.has(id) || owed.has(keyOf(id))) continue;
      if (hasCome(slotOf(id))) ledger.noteRung(slotOf(id));
    }
  }

  /** Returns whether it worked. */
  async cancelEverything(): Promise<boolean> {
    if (!(await this.succeeds(this.scheduler.cancelAll))) return false;
    for (const id of this.pending) this.context.owed.set(keyOf(id), slotOf(id));
    this.pending.clear();
    return true;
  }

  async findLate(): Promise<void> {
    const { database, settings, style, owed } = this.context;
    const due = [...Array.from(this.pending, slotOf), ...owed.values()].filter(
      (slot) => slot.fireAt <= this.now && (settings.summaryEnabled || !summaryDateOf(slot)),
    );
    const retimed = due.map((slot) =>
      isStaleSummary(slot) ? { ...slot, fireAt: this.now } : slot,
    );
    this.late = await readStillTrue(database, retimed, style);
  }

  /** Returns whether any stored time changed. */
  decideLapsed(): Promise<boolean> {
    return decideLapsedReminders(this.context.database, this.now, (subject, fireAt) => {
      const key = slotKey({ subject, fireAt });
      return this.late.has(key) || this.context.ledger.hasRung(key);
    });
  }

  async plan(): Promise<void> {
    const { database, ledger, settings, style } = this.context;
    const summaries = settings.summaryEnabled
      ? await planSummaries(database, this.now, Object.keys(ledger.spentSummaries), style)
      : [];
    const stillComing = [...this.late.values()].filter(({ id }) => this.pending.has(id));
    const room = Math.max(0, this.context.device.capacity - stillComing.length - summaries.length);
    const reminders = await planReminders(database, this.now, room, style);
    for (const notice of [...reminders, ...summaries].sort((a, b) => a.fireAt - b.fireAt)) {
      this.wanted.set(notice.key, notice);
    }
  }

  /** Comes before scheduling: the device may have no room to spare. */
  async cancelOutdated(): Promise<void> {
    const current = new Set([...this.wanted.values(), ...this.late.values()].map(({ id }) => id));
    const { owed } = this.context;
    for (const id of this.pending) {
      // One that the device failed to accept can be listed, yet unarmed.
      if (current.has(id) && !owed.has(keyOf(id))) continue;
      if (!(await this.succeeds(() => this.scheduler.cancel(id)))) continue;
      this.pending.delete(id);
      owed.set(keyOf(id), slotOf(id));
    }
  }

  async scheduleMissing(): Promise<void> {
    const { ledger, attempt, owed } = this.context;
    // One that could not be cancelled keeps its slot, so that the slot rings once.
    const held = new Set(Array.from(this.pending, keyOf));
    for (const key of owed.keys()) if (!this.late.has(key) && !held.has(key)) owed.delete(key);
    for (const [key, notice] of this.wanted) {
      if (held.has(key) || ledger.hasRung(key)) continue;
      const id = await attempt(() =>
        this.scheduler.schedule(notice.subject, new Date(notice.fireAt)),
      );
      if (id) this.pending.add(id);
      else owed.set(key, notice);
    }
  }

  /** Comes after cancelling, so that it includes whatever rang just before. */
  async readTray(): Promise<NotificationId[] | undefined> {
    const { device, ledger, attempt, owed } = this.context;
    const tray = await attempt(device.listDelivered);
    for (const id of tray ?? []) {
      // One from the future rang under a clock that has since been set back, and must ring again.
      if (!hasCome(slotOf(id))) continue;
      const isNews =
        owed.delete(keyOf(id)) || this.wanted.has(keyOf(id)) || ledger.recorded.has(id);
      if (isNews) ledger.noteRung(slotOf(id));
    }
    return tray;
  }

  async showOwed(): Promise<void> {
    const { device, ledger, owed } = this.context;
    for (const key of owed.keys()) {
      const notice = this.late.get(key) ?? this.wanted.get(key);
      if (!notice || notice.fireAt > Date.now()) continue;
      if ([...this.pending].some((id) => keyOf(id) === key)) continue;
      if (!(await this.succeeds(() => device.showNow(notice)))) continue;
      owed.delete(key);
      ledger.noteRung(notice);
    }
  }

  /** A reminder stays in the tray through a change of wording. A summary must be wholly true. */
  async clearTray(tray: NotificationId[]): Promise<void> {
    const { database, device, style, attempt } = this.context;
    const stillTrue = await readStillTrue(database, tray.map(slotOf).filter(hasCome), style);
    for (const id of tray) {
      const notice = stillTrue.get(keyOf(id));
      const stays = notice && (notice.id === id || !summaryDateOf(notice));
      if (!stays) await attempt(() => device.dismiss(id));
    }
  }

  record(): Promise<void> {
    const { ledger, owed } = this.context;
    return ledger.write(new Set([...this.pending].filter((id) => !owed.has(keyOf(id)))));
  }

  get outcome() {
    const overflow = [...this.wanted.values()].find(({ subject }) => subject === OVERFLOW);
    return { hasScheduled: this.wanted.size > 0, firstWaitingAt: overflow?.fireAt ?? null };
  }

  private async succeeds(call: () => Promise<void>): Promise<boolean> {
    return (await this.context.attempt(() => call().then(() => true))) ?? false;
  }
}
