import { createListeners } from '../listeners';
import type { LocalNotification, NotificationId } from '../slots';
import type { DevicePermission, ReminderDevice } from './types';

/** The device for tests: a list in memory that records calls and rings only when told to. */
export function createMemoryDevice() {
  const scheduled = new Map<NotificationId, LocalNotification>();
  const delivered = new Map<NotificationId, LocalNotification>();
  const calls: string[] = [];
  const taps = createListeners<[NotificationId]>();
  const changes = createListeners<[]>();
  let permission: DevicePermission = 'granted';

  const device: ReminderDevice = {
    capacity: 200,
    readPermission: async () => permission,
    requestPermission: async () => void calls.push('requestPermission'),
    hasExactAlarms: async () => true,
    requestExactAlarms: async () => undefined,
    async arm(notification) {
      calls.push('schedule');
      scheduled.set(notification.id, notification);
    },
    async cancel(id) {
      calls.push('cancel');
      scheduled.delete(id);
    },
    async cancelAll() {
      calls.push('cancelAll');
      scheduled.clear();
    },
    listPending: async () => [...scheduled.keys()],
    showNow: async (notification) => void delivered.set(notification.id, notification),
    listDelivered: async () => [...delivered.keys()],
    dismiss: async (id) => void delivered.delete(id),
    onTap: taps.add,
    onChange: changes.add,
  };

  return {
    ...device,
    scheduled,
    delivered,
    calls,
    refusePermission() {
      permission = 'refused';
    },
    fire(id: NotificationId) {
      const notification = scheduled.get(id);
      if (!notification) throw new Error(`Nothing is scheduled as ${id}`);
      scheduled.delete(id);
      delivered.set(id, notification);
      changes.notify();
    },
    tap: taps.notify,
  };
}
