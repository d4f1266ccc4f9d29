import { slotKey, type Notice, type NotificationId, type SlotKey } from './slots';
import type { ReminderDevice } from './types';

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
  notices: ReadonlyMap<SlotKey, Notice>,
): ReminderScheduler {
  return {
    async schedule(projectId, fireAt) {
      const notice = notices.get(slotKey({ subject: projectId, fireAt: fireAt.getTime() }));
      // A phone accepts a notification that it will never show, without a word.
      if (!isAllowed || !notice || notice.fireAt <= Date.now()) return null;
      await device.arm(notice);
      return notice.id;
    },
    cancel: device.cancel,
    cancelAll: device.cancelAll,
  };
}
