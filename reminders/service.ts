import { Mutex } from 'async-mutex';

import type { Database } from '@/db/connection/database';
import { hasRemindedDeadline, storeNotificationIds } from '@/db/reminders';
import { readSettings } from '@/db/settings';
import type { DateStyle } from '@/libs/dates';
import { reportError } from '@/libs/errors';
import type { Permission } from '@/libs/silence';

import { Attempts } from './attempts';
import { Consent } from './consent';
import type { ReminderDevice } from './devices/types';
import { createListeners } from './listeners';
import { Planner } from './planning/planner';
import { Reconciler } from './reconciling/reconciler';
import { byProjectId, hasCome, OVERFLOW, projectIdOf, slotOf } from './slots';

const WATCH_EVERY_MS = 5000;
const RETRY_AFTER_MS = 55_000;

export type ReminderStatus = {
  permission: Permission;
  /** Android may deliver late, for want of the exact alarm permission. */
  mayBeLate: boolean;
  hasScheduled: boolean;
  /** Reminders from this time on did not fit on the device yet. */
  firstWaitingAt: number | null;
  lastPassFailed: boolean;
};

const readClock = () => ({ time: Date.now(), zoneOffset: new Date().getTimezoneOffset() });

/** The app's one door to reminders: the queue of passes, what starts one, and what came of it. */
export class ReminderService {
  status: ReminderStatus = {
    permission: 'granted',
    mayBeLate: false,
    hasScheduled: false,
    firstWaitingAt: null,
    lastPassFailed: false,
  };

  private readonly reconciler: Reconciler;
  private readonly consent: Consent;
  private readonly passes = new Mutex();
  private readonly statusChanges = createListeners<[]>();
  private readonly switchChanges = createListeners<[]>();
  private nextPass: Promise<void> | undefined;
  private lastPass = readClock();

  constructor(
    private readonly database: Database,
    private readonly device: ReminderDevice,
    private readonly dateStyle: () => DateStyle,
  ) {
    this.reconciler = new Reconciler(device);
    this.consent = new Consent(database, device, this.switchChanges.notify);
  }

  /** Called when `status` changes. */
  readonly subscribe = this.statusChanges.add;

  /** Called when the Reminders switch has changed in the database. */
  readonly onSwitched = this.switchChanges.add;

  /** The project id is null for a summary, and for the overflow notification. */
  onTap(listener: (projectId: string | null) => void) {
    return this.device.onTap((id) => listener(projectIdOf(slotOf(id))));
  }

  /** Runs the launch pass, and another whenever the last no longer holds. Returns its stop. */
  start() {
    void this.reconcile();
    const unsubscribe = this.device.onChange(() => void this.reconcile());
    const watch = setInterval(() => {
      if (this.isLastPassOutdated()) void this.reconcile();
    }, WATCH_EVERY_MS);
    return () => {
      unsubscribe();
      clearInterval(watch);
    };
  }

  /** Never rejects. Calls made while a pass runs share the one pass that follows it. */
  reconcile(): Promise<void> {
    return (this.nextPass ??= this.passes.runExclusive(() => {
      this.nextPass = undefined;
      return this.runPass();
    }));
  }

  /** Never rejects. The first write that leaves something to ring asks for permission. */
  async afterWrite(): Promise<void> {
    await this.reconcile();
    if (this.status.permission !== 'unanswered') return;
    try {
      const { remindersEnabled, permissionAsked } = await readSettings(this.database);
      if (!remindersEnabled || permissionAsked) return;
      if (await hasRemindedDeadline(this.database)) await this.askPermission();
    } catch (error) {
      reportError(error);
    }
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    await this.consent.setEnabled(isEnabled);
    await (isEnabled ? this.askPermission() : this.reconcile());
  }

  /** Never rejects. */
  async askPermission(): Promise<void> {
    await this.consent.ask().catch(reportError);
    await this.reconcile();
  }

  async allowExactAlarms(): Promise<void> {
    await this.device.requestExactAlarms();
    await this.reconcile();
  }

  /** No event tells an open app that its clock was set back, or that its time zone changed. */
  private isLastPassOutdated(): boolean {
    const { time, zoneOffset } = readClock();
    const elapsed = time - this.lastPass.time;
    const isRetryDue = this.status.lastPassFailed && elapsed >= RETRY_AFTER_MS;
    return isRetryDue || elapsed < 0 || zoneOffset !== this.lastPass.zoneOffset;
  }

  private async runPass(): Promise<void> {
    this.lastPass = readClock();
    const attempts = new Attempts();
    const found: Partial<ReminderStatus> = {};
    await attempts.resultOf(async () => {
      const { settings, permission } = await this.consent.settle(attempts);
      const isExact =
        (await attempts.resultOf(this.device.hasExactAlarms)) ?? !this.status.mayBeLate;
      found.permission = permission;
      found.mayBeLate = !isExact;
      if (found.mayBeLate !== this.status.mayBeLate) this.reconciler.rearm();

      const planner = new Planner(this.database, this.dateStyle(), settings.summaryEnabled);
      const canRing = permission === 'granted' && settings.remindersEnabled;
      const { planned, pending } = await this.reconciler.reconcile(planner, canRing, attempts);
      const overflow = planned.find((one) => one.subject === OVERFLOW && !hasCome(one));
      found.hasScheduled = planned.length > 0;
      found.firstWaitingAt = overflow?.fireAt ?? null;
      await storeNotificationIds(this.database, byProjectId(pending));
    });
    this.lastPass.time = Math.max(this.lastPass.time, Date.now());
    this.publish({ ...found, lastPassFailed: attempts.hasFailed });
  }

  private publish(found: Partial<ReminderStatus>): void {
    const status = { ...this.status, ...found };
    if (JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.statusChanges.notify();
  }
}
