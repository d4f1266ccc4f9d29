import { Mutex } from 'async-mutex';

import type { Database } from '@/db/connection/database';
import { readUpcomingReminders } from '@/db/reminders';
import { readSettings, updateSettings } from '@/db/settings';
import type { DateStyle } from '@/libs/dates';

import { OVERFLOW, slotOf } from './content';
import { createListeners } from './listeners';
import { Reconciler, type Attempt } from './reconciler';
import type { ReminderPlatform } from './types';

export type ReminderStatus = {
  /** Permission was refused or revoked. Never having asked is not that. */
  isBlocked: boolean;
  /** Android may deliver late, for want of the exact alarm permission. */
  mayBeLate: boolean;
  hasScheduled: boolean;
  /** Reminders from this time on did not fit on the device yet. */
  firstWaitingAt: number | null;
  lastPassFailed: boolean;
};

/** The app's one door to reminders: permission, the queue of passes, and what came of them. */
export class ReminderService {
  status: ReminderStatus = {
    isBlocked: false,
    mayBeLate: false,
    hasScheduled: false,
    firstWaitingAt: null,
    lastPassFailed: false,
  };

  private readonly reconciler: Reconciler;
  private readonly passes = new Mutex();
  private readonly changes = createListeners<[]>();
  private nextPass: Promise<void> | undefined;
  private asking: Promise<void> | undefined;
  private wasExact = true;

  constructor(
    private readonly database: Database,
    private readonly platform: ReminderPlatform,
    dateStyle: () => DateStyle,
  ) {
    this.reconciler = new Reconciler(database, platform, dateStyle);
  }

  /** Called when `status` changes, or when a pass has changed the settings. */
  readonly subscribe = this.changes.add;

  /** The project id is null for the overflow notice. */
  onTap(listener: (projectId: string | null) => void) {
    return this.platform.device.onTap((notificationId) => {
      const { projectId } = slotOf(notificationId);
      listener(projectId === OVERFLOW ? null : projectId);
    });
  }

  /** Runs the launch pass, and another whenever a delivery frees a place. Returns its stop. */
  start() {
    void this.reconcile();
    return this.platform.device.onDelivered(() => void this.reconcile());
  }

  /** Never rejects. Calls made while a pass runs share the one pass that follows it. */
  reconcile(): Promise<void> {
    return (this.nextPass ??= this.passes.runExclusive(() => {
      this.nextPass = undefined;
      return this.runPass();
    }));
  }

  /** Never rejects. The first write that leaves a reminder to schedule asks for permission. */
  async afterWrite(): Promise<void> {
    await this.reconcile();
    try {
      const { remindersEnabled, permissionAsked } = await readSettings(this.database);
      if (!remindersEnabled || permissionAsked) return;
      const upcoming = await readUpcomingReminders(this.database, Date.now(), 1);
      if (upcoming.length > 0) await this.setEnabled(true);
    } catch {
      this.publish({ lastPassFailed: true });
    }
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) await (this.asking ??= this.ask().finally(() => (this.asking = undefined)));
    else await updateSettings(this.database, { remindersEnabled: false });
    this.changes.notify();
    await this.reconcile();
  }

  async allowExactAlarms(): Promise<void> {
    await this.platform.device.requestExactAlarms();
    await this.reconcile();
  }

  // Outside the queue of passes, since a prompt can stay open for any length of time.
  private async ask(): Promise<void> {
    await this.platform.device.requestPermission();
    const remindersEnabled = await this.platform.device.hasPermission();
    await updateSettings(this.database, { permissionAsked: true, remindersEnabled });
  }

  private async runPass(): Promise<void> {
    const found: Partial<ReminderStatus> = { lastPassFailed: false };
    const attempt: Attempt = async (call) => {
      try {
        return await call();
      } catch {
        found.lastPassFailed = true;
        return undefined;
      }
    };
    await attempt(async () => {
      const { isOn, isBlocked } = await this.settlePermission(attempt);
      const isExact = (await attempt(this.platform.device.hasExactAlarms)) ?? this.wasExact;
      if (isExact !== this.wasExact) this.reconciler.rearm();
      this.wasExact = isExact;
      Object.assign(found, { isBlocked, mayBeLate: !isExact });
      const { wanted, firstWaitingAt } = await this.reconciler.pass(isOn, attempt);
      Object.assign(found, { hasScheduled: wanted.size > 0, firstWaitingAt });
    });
    this.publish(found);
  }

  /** Brings the settings into line with the system's permission. */
  private async settlePermission(attempt: Attempt) {
    // Settings first: they say "asked" only after the answer, so the permission read is no older.
    const { remindersEnabled, permissionAsked } = await readSettings(this.database);
    const isAllowed = await attempt(this.platform.device.hasPermission);
    if (isAllowed === undefined) {
      return { isOn: remindersEnabled && permissionAsked, isBlocked: this.status.isBlocked };
    }
    const isBlocked = !isAllowed && permissionAsked;
    if (isBlocked && remindersEnabled) {
      await updateSettings(this.database, { remindersEnabled: false });
      this.changes.notify();
    } else if (isAllowed && !permissionAsked) {
      // Android 12 and older allow notifications unasked; taking that away is still a refusal.
      await updateSettings(this.database, { permissionAsked: true });
    }
    return { isOn: remindersEnabled && isAllowed, isBlocked };
  }

  private publish(found: Partial<ReminderStatus>): void {
    const status = { ...this.status, ...found };
    if (JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.changes.notify();
  }
}
