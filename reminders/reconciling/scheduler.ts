import type { ReminderDevice } from '../devices/types';
import { slotKey, type LocalNotification, type NotificationId, type SlotKey } from '../slots';

/** All that should ring, the late ones first and then the soonest. */
export type Plan = ReadonlyMap<SlotKey, LocalNotification>;

export interface ReminderScheduler {
  /** Null when `fireAt` has passed, notifications are not allowed, or there is nothing to say. */
  schedule(projectId: string, fireAt: Date): Promise<NotificationId | null>;
  cancel(notificationId: NotificationId): Promise<void>;
  cancelAll(): Promise<void>;
}

/** A scheduler serves one pass, which reads the permission once and builds each text once. */
export function createScheduler(
  device: ReminderDevice,
  isAllowed: boolean,
  plan: Plan,
): ReminderScheduler {
  return {
    async schedule(projectId, fireAt) {
      const notification = plan.get(slotKey({ subject: projectId, fireAt: fireAt.getTime() }));
      // A phone accepts a notification that it will never show, without a word.
      if (!isAllowed || !notification || notification.fireAt <= Date.now()) return null;
      await device.arm(notification);
      return notification.id;
    },
    cancel: device.cancel,
    cancelAll: device.cancelAll,
  };
}
