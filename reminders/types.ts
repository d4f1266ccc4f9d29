export interface ReminderScheduler {
  /** Null when `fireAt` has passed, notifications are not allowed, or the project is gone. */
  schedule(projectId: string, fireAt: Date): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
}

type Unsubscribe = () => void;

/** What the scheduler's three calls cannot express. */
export interface ReminderDevice {
  /** How many reminders may be pending, leaving room for the overflow notice. */
  readonly capacity: number;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  hasExactAlarms(): Promise<boolean>;
  /** Opens the system page, and resolves on return to the app. */
  requestExactAlarms(): Promise<void>;
  listPending(): Promise<string[]>;
  listDelivered(): Promise<string[]>;
  showNow(projectId: string, fireAt: Date): Promise<void>;
  dismiss(notificationId: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: (notificationId: string) => void): Unsubscribe;
  onDelivered(listener: () => void): Unsubscribe;
}

export type ReminderPlatform = { scheduler: ReminderScheduler; device: ReminderDevice };

export type ReminderContent = { id: string; title: string; body: string };

/** Looks up what a project's reminder says; null if the project is gone. */
export type ContentLookup = (projectId: string, fireAt: Date) => Promise<ReminderContent | null>;
