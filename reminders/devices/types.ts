import type { Permission } from '@/libs/silence';

import type { LocalNotification, NotificationId } from '../slots';

/** Android answers alike before it has asked and after one refusal: that is "withheld". */
export type DevicePermission = Permission | 'withheld';

type Unsubscribe = () => void;

/** The notification system: a phone's, a browser's, or a list in memory. */
export interface ReminderDevice {
  /** How many reminders and summaries may be pending, leaving one place for `OVERFLOW`. */
  readonly capacity: number;
  readPermission(): Promise<DevicePermission>;
  requestPermission(): Promise<void>;
  hasExactAlarms(): Promise<boolean>;
  /** Opens the system page, and resolves on return to the app. */
  requestExactAlarms(): Promise<void>;
  arm(notification: LocalNotification): Promise<void>;
  cancel(id: NotificationId): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<NotificationId[]>;
  showNow(notification: LocalNotification): Promise<void>;
  listDelivered(): Promise<NotificationId[]>;
  dismiss(id: NotificationId): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: (id: NotificationId) => void): Unsubscribe;
  /** Reports a delivery, or a change of permission that the app saw happen. */
  onChange(listener: () => void): Unsubscribe;
}
