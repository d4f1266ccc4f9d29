import { slotKey } from './content';
import { createListeners } from './listeners';
import type { ContentLookup, ReminderPlatform } from './types';

type Item = { id: string; projectId: string; fireAt: Date };

/**
 * The scheduler for tests: a list in memory that records calls and rings only when told to.
 * Without `lookUp`, its ids are made up.
 */
export function createMemoryReminders(lookUp?: ContentLookup) {
  const scheduled = new Map<string, Item>();
  const delivered = new Map<string, Item>();
  const calls: string[] = [];
  const taps = createListeners<[notificationId: string]>();
  const deliveries = createListeners<[]>();
  let isAllowed = true;

  async function toItem(projectId: string, fireAt: Date): Promise<Item> {
    const madeUpId = `${slotKey({ projectId, fireAt: fireAt.getTime() })}_fake`;
    return { id: (await lookUp?.(projectId, fireAt))?.id ?? madeUpId, projectId, fireAt };
  }

  const platform: ReminderPlatform = {
    scheduler: {
      async schedule(projectId, fireAt) {
        calls.push('schedule');
        if (!isAllowed || fireAt.getTime() <= Date.now()) return null;
        const item = await toItem(projectId, fireAt);
        scheduled.set(item.id, item);
        return item.id;
      },
      async cancel(id) {
        calls.push('cancel');
        scheduled.delete(id);
      },
      async cancelAll() {
        calls.push('cancelAll');
        scheduled.clear();
      },
    },
    device: {
      capacity: 60,
      hasPermission: async () => isAllowed,
      requestPermission: async () => void calls.push('requestPermission'),
      hasExactAlarms: async () => true,
      requestExactAlarms: async () => undefined,
      listPending: async () => [...scheduled.keys()],
      listDelivered: async () => [...delivered.keys()],
      async showNow(projectId, fireAt) {
        const item = await toItem(projectId, fireAt);
        delivered.set(item.id, item);
      },
      dismiss: async (id) => void delivered.delete(id),
      onTap: taps.add,
      onDelivered: deliveries.add,
    },
  };

  return {
    ...platform,
    scheduled,
    delivered,
    calls,
    refusePermission() {
      isAllowed = false;
    },
    fire(id: string) {
      const item = scheduled.get(id);
      if (!item) throw new Error(`Nothing is scheduled as ${id}`);
      scheduled.delete(id);
      delivered.set(id, item);
      deliveries.notify();
    },
    tap: taps.notify,
  };
}
