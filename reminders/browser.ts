import { createListeners } from './listeners';
import type { ContentLookup, ReminderContent, ReminderPlatform } from './types';

// Timers stand still while the computer sleeps, and overflow after 24 days. So no wait is long,
// and the wall clock decides what is due.
const LONGEST_WAIT_MS = 5000;

// Browsers on iPhones, and pages served without HTTPS, have no `Notification`.
const isSupported = () => 'Notification' in globalThis;
const hasPermission = async () => isSupported() && Notification.permission === 'granted';

/** Reminders that ring while the page is open. */
export function createBrowserReminders(lookUp: ContentLookup): ReminderPlatform {
  const pending = new Map<string, ReminderContent & { fireAt: number }>();
  const delivered = new Map<string, Notification>();
  const taps = createListeners<[notificationId: string]>();
  const deliveries = createListeners<[]>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismiss(id: string) {
    delivered.get(id)?.close();
    delivered.delete(id);
  }

  function show({ id, title, body }: ReminderContent) {
    const notification = new Notification(title, { body, tag: id, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      dismiss(id);
      taps.notify(id);
    };
    notification.onclose = () => delivered.delete(id);
    delivered.set(id, notification);
  }

  function waitForNext() {
    clearTimeout(timer);
    if (pending.size === 0) return;
    const next = Math.min(...Array.from(pending.values(), ({ fireAt }) => fireAt));
    timer = setTimeout(ringDue, Math.min(next - Date.now(), LONGEST_WAIT_MS));
  }

  function ringDue() {
    const due = [...pending.values()].filter(({ fireAt }) => fireAt <= Date.now());
    for (const { id } of due) pending.delete(id);
    waitForNext();
    due.forEach(show);
    if (due.length > 0) deliveries.notify();
  }

  return {
    scheduler: {
      async schedule(projectId, fireAt) {
        if (!(await hasPermission()) || fireAt.getTime() <= Date.now()) return null;
        const content = await lookUp(projectId, fireAt);
        if (!content) return null;
        pending.set(content.id, { ...content, fireAt: fireAt.getTime() });
        waitForNext();
        return content.id;
      },
      cancel: async (id) => void pending.delete(id),
      cancelAll: async () => pending.clear(),
    },
    device: {
      capacity: 200,
      hasPermission,
      async requestPermission() {
        if (isSupported()) await Notification.requestPermission();
      },
      hasExactAlarms: async () => true,
      requestExactAlarms: async () => undefined,
      listPending: async () => [...pending.keys()],
      listDelivered: async () => [...delivered.keys()],
      async showNow(projectId, fireAt) {
        const content = await lookUp(projectId, fireAt);
        if (content) show(content);
      },
      dismiss: async (id) => dismiss(id),
      onTap: taps.add,
      onDelivered: deliveries.add,
    },
  };
}
