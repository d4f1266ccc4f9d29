import type { Database } from '@/db/connection/database';
import { recordNotificationIds } from '@/db/reminders';
import type { DateStyle } from '@/libs/dates';

import { slotKey, slotOf } from './content';
import { EMPTY_PLAN, filterStillTrue, planReminders, type Plan } from './plan';
import type { ReminderPlatform } from './types';

/** Runs one device call. A failure is noted by the caller, and comes back as undefined. */
export type Attempt = <Result>(call: () => Promise<Result>) => Promise<Result | undefined>;

const keyOf = (id: string) => slotKey(slotOf(id));
const isDue = (id: string, now: number) => slotOf(id).fireAt <= now;

/** Makes what is pending on the device equal what the database calls for. Passes must not overlap. */
export class Reconciler {
  /** A restart, a force-stop or a change of time zone can leave alarms listed but wrong. */
  private mustRearm = true;
  /** Reminders taken off the device, or that it failed to accept. Shown late if they fall due. */
  private readonly owed = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly platform: ReminderPlatform,
    private readonly dateStyle: () => DateStyle,
  ) {}

  /** Makes the next pass cancel and reschedule everything, as the first one does. */
  rearm(): void {
    this.mustRearm = true;
  }

  async pass(isOn: boolean, attempt: Attempt): Promise<Plan> {
    const { database, platform, owed } = this;
    const pending = await this.takeStock(attempt);
    const now = Date.now();

    const due = [...new Set([...pending, ...owed])].filter((id) => isDue(id, now));
    const late = new Set(isOn ? await filterStillTrue(database, due) : []);
    const stillComing = pending.filter((id) => late.has(id) && !owed.has(id));
    const room = Math.max(0, platform.device.capacity - stillComing.length);
    const plan = isOn ? await planReminders(database, now, room, this.dateStyle()) : EMPTY_PLAN;

    // Cancel first: the device may have no room to spare.
    const held = new Map<string, string>();
    for (const id of pending) {
      const shouldStay = !owed.has(id) && (plan.wanted.has(id) || late.has(id));
      const cancel = () => platform.scheduler.cancel(id).then(() => true);
      if (shouldStay || !(await attempt(cancel))) held.set(keyOf(id), id);
    }
    for (const id of owed) if (!late.has(id) && !held.has(keyOf(id))) owed.delete(id);

    // Read after cancelling, so that it includes whatever rang just before.
    const tray = await attempt(platform.device.listDelivered);
    const rung = new Set(tray?.map(keyOf));
    for (const [id, slot] of plan.wanted) {
      if (held.has(keyOf(id)) || rung.has(keyOf(id))) continue;
      const schedule = () => platform.scheduler.schedule(slot.projectId, new Date(slot.fireAt));
      const scheduledId = await attempt(schedule);
      if (scheduledId) held.set(keyOf(id), scheduledId);
      else owed.add(id);
    }

    if (tray) {
      await this.showOwed((id) => held.has(keyOf(id)), rung, attempt);
      await this.clearTray(tray, attempt);
    }
    const armed = [...held.values()].filter((id) => !owed.has(id));
    await recordNotificationIds(database, new Map(armed.map((id) => [slotOf(id).projectId, id])));
    return plan;
  }

  /** Lists what is pending. When rearming, it notes that list and empties it. */
  private async takeStock(attempt: Attempt): Promise<string[]> {
    const pending = await this.platform.device.listPending();
    if (!this.mustRearm) return pending;
    if (!(await attempt(() => this.platform.scheduler.cancelAll().then(() => true))))
      return pending;
    this.mustRearm = false;
    for (const id of pending) this.owed.add(id);
    return [];
  }

  private async showOwed(isHeld: (id: string) => boolean, rung: Set<string>, attempt: Attempt) {
    for (const id of this.owed) {
      if (!isDue(id, Date.now()) || isHeld(id)) continue;
      const { projectId, fireAt } = slotOf(id);
      const show = () => this.platform.device.showNow(projectId, new Date(fireAt)).then(() => true);
      if (rung.has(keyOf(id)) || (await attempt(show))) {
        rung.add(keyOf(id));
        this.owed.delete(id);
      }
    }
  }

  private async clearTray(tray: string[], attempt: Attempt) {
    const stillTrue = new Set(await filterStillTrue(this.database, tray));
    for (const id of tray) {
      if (!stillTrue.has(id)) await attempt(() => this.platform.device.dismiss(id));
    }
  }
}
