import type { Attempts } from '../attempts';
import type { ReminderDevice } from '../devices/types';
import type { Planner } from '../planning/planner';
import {
  hasCome,
  isHeldUp,
  keyOf,
  slotOf,
  summaryDateOf,
  type NotificationId,
  type Slot,
  type SlotKey,
} from '../slots';
import { createScheduler, type Plan, type ReminderScheduler } from './scheduler';

type Pass = {
  plan: Plan;
  /** What the device lists, kept true as the pass changes it. */
  pending: Set<NotificationId>;
  scheduler: ReminderScheduler;
  attempts: Attempts;
};

/** Makes what is pending on the device equal the plan. Passes must not overlap. */
export class Reconciler {
  /** A restart, a force-stop or a change of time zone can leave alarms listed but wrong. */
  private mustRearm = true;
  /** Planned, but not armed yet. Only a failed call leaves one here for the next pass. */
  private readonly unarmed = new Map<SlotKey, Slot>();

  constructor(private readonly device: ReminderDevice) {}

  /** Makes the next pass cancel and reschedule everything, as the first one does. */
  rearm(): void {
    this.mustRearm = true;
  }

  async reconcile(planner: Planner, canRing: boolean, attempts: Attempts) {
    const pending = new Set(await this.device.listPending());
    // Planning comes first, so that a read which fails leaves the device as it was.
    const plan: Plan = canRing ? await this.plan(planner, pending) : new Map();
    const scheduler = createScheduler(this.device, canRing, plan);
    const pass = { plan, pending, scheduler, attempts };

    // Cancelling comes next: the device may have no room to spare.
    await this.cancelOutdated(pass);
    // Read only now, the tray also holds whatever rang just before it was cancelled.
    const tray = await attempts.resultOf(this.device.listDelivered);
    await this.armMissing(pass, tray);
    if (tray) await attempts.resultOf(() => this.dismissOutdated(tray, planner, attempts));
    return { planned: [...plan.values()], pending: [...pending] };
  }

  private async plan(planner: Planner, pending: Pass['pending']): Promise<Plan> {
    const now = Date.now();
    const late = await planner.late(now, [
      ...Array.from(pending, slotOf),
      ...this.unarmed.values(),
    ]);
    // A late one keeps its place until the device delivers it, or this pass takes it off.
    const taken = this.mustRearm ? 0 : late.filter(({ id }) => pending.has(id)).length;
    const upcoming = await planner.upcoming(now, this.device.capacity - taken);
    return new Map([...late, ...upcoming].map((notification) => [notification.key, notification]));
  }

  private async cancelOutdated({ plan, pending, scheduler, attempts }: Pass): Promise<void> {
    if (this.mustRearm && (await attempts.succeeds(scheduler.cancelAll))) {
      this.mustRearm = false;
      pending.clear();
    }
    for (const id of pending) {
      const key = keyOf(id);
      // Android lists even one that it failed to arm.
      const isArmed = plan.get(key)?.id === id && !this.unarmed.has(key);
      // One that is held up is shown now. Left pending, a tap and its Undo would lose it.
      if (isArmed && !isHeldUp(slotOf(id))) continue;
      if (await attempts.succeeds(() => scheduler.cancel(id))) pending.delete(id);
    }
  }

  /** One whose time has passed is shown at once. */
  private async armMissing(pass: Pass, tray: NotificationId[] | undefined): Promise<void> {
    const { plan, pending, scheduler, attempts } = pass;
    // One that could not be cancelled keeps its slot, so that the slot rings once.
    const listed = new Set(Array.from(pending, keyOf));
    const delivered = new Set(tray?.map(keyOf));
    for (const key of this.unarmed.keys()) if (!plan.has(key)) this.unarmed.delete(key);

    for (const [key, notification] of plan) {
      if (listed.has(key)) continue;
      const isDone = await attempts.resultOf(async () => {
        if (delivered.has(key) && hasCome(notification)) return true;
        const id = await scheduler.schedule(notification.subject, new Date(notification.fireAt));
        if (id) pending.add(id);
        // Without the tray, there is no telling whether it has just rung.
        else if (!tray) return false;
        else await this.device.showNow(notification);
        return true;
      });
      if (isDone) this.unarmed.delete(key);
      else this.unarmed.set(key, notification);
    }
  }

  private async dismissOutdated(tray: NotificationId[], planner: Planner, attempts: Attempts) {
    // One from the future rang under a clock that has since been set back.
    const stillTrue = await planner.stillTrue(tray.map(slotOf).filter(hasCome));
    // A reminder stays through a change of wording. A summary must be wholly true.
    const staying = new Set(stillTrue.map((one) => (summaryDateOf(one) ? one.id : one.key)));
    for (const id of tray) {
      if (staying.has(id) || staying.has(keyOf(id))) continue;
      await attempts.succeeds(() => this.device.dismiss(id));
    }
  }
}
