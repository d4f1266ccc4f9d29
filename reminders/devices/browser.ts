import { reportError } from '@/libs/errors';

import { createListeners } from '../listeners';
import { isStaleSummary, type LocalNotification, type NotificationId } from '../slots';
import type { ReminderDevice } from './types';

// Timers stand still while the computer sleeps, and overflow after 24 days. So no wait is long,
// and the wall clock decides what is due.
const LONGEST_WAIT_MS = 5000;

const PERMISSIONS = { granted: 'granted', denied: 'refused', default: 'unanswered' } as const;

/** Browsers on iPhones have no `Notification`. Those on Android have one that always throws. */
function canMakeNotifications(): boolean {
  if (typeof Notification === 'undefined') return false;
  // The trial must show nothing: it either lacks permission, or is refused for lacking a tag.
  if (Notification.permission === 'granted' && !('renotify' in Notification.prototype)) return true;
  try {
    new Notification('', { renotify: true } as NotificationOptions).close();
    return true;
  } catch (error) {
    return /renotify/i.test(String(error));
  }
}

/** Reminders that ring while the page is open. */
export function createBrowserDevice(): ReminderDevice {
  const pending = new Map<NotificationId, LocalNotification>();
  const delivered = new Map<NotificationId, Notification>();
  const taps = createListeners<[NotificationId]>();
  const changes = createListeners<[]>();
  let isSupported = canMakeNotifications();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The address bar can change the permission without the page ever leaving the foreground.
  if (isSupported) {
    navigator.permissions
      .query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', () => changes.notify()), reportError);
  }

  function dismiss(id: NotificationId) {
    delivered.get(id)?.close();
    delivered.delete(id);
  }

  function show({ id, title, body }: LocalNotification) {
    try {
      const notification = new Notification(title, { body, tag: id, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        dismiss(id);
        taps.notify(id);
      };
      notification.onclose = () => delivered.delete(id);
      delivered.set(id, notification);
    } catch (error) {
      reportError(error);
      isSupported = false;
    }
  }

  function waitForNext() {
    clearTimeout(timer);
    if (pending.size === 0) return;
    const times = [...pending.values()]
      .filter((one) => !isStaleSummary(one))
      .map(({ fireAt }) => fireAt);
    timer = setTimeout(ringDue, Math.min(Math.min(...times) - Date.now(), LONGEST_WAIT_MS));
  }

  function ringDue() {
    const due = [...pending.values()].filter(({ fireAt }) => fireAt <= Date.now());
    for (const notification of due.filter((one) => !isStaleSummary(one))) {
      pending.delete(notification.id);
      show(notification);
    }
    waitForNext();
    if (due.length > 0) changes.notify();
  }

  return {
    capacity: 200,
    readPermission: async () =>
      isSupported ? PERMISSIONS[Notification.permission] : 'unsupported',
    async requestPermission() {
      if (isSupported) await Notification.requestPermission();
    },
    hasExactAlarms: async () => true,
    requestExactAlarms: async () => undefined,
    async arm(notification) {
      pending.set(notification.id, notification);
      waitForNext();
    },
    cancel: async (id) => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    listPending: async () => [...pending.keys()],
    showNow: async (notification) => show(notification),
    listDelivered: async () => [...delivered.keys()],
    dismiss: async (id) => dismiss(id),
    onTap: taps.add,
    onChange: changes.add,
  };
}
