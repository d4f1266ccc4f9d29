import { DATE_STYLE } from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { createContentLookup } from '../content';
import { createPhoneReminders } from '../phone';
import { ReminderService } from '../service';

export const dateStyle = () => DATE_STYLE;

export function phonePlatform(database) {
  return createPhoneReminders(createContentLookup(database, dateStyle));
}

/** A new process of the app, with the real phone adapter. Its launch pass has been asked for. */
export function startApp(database, { capacity } = {}) {
  phone.endProcess();
  const platform = phonePlatform(database);
  if (capacity) platform.device.capacity = capacity;
  const reminders = new ReminderService(database, platform, dateStyle);
  reminders.start();
  return reminders;
}

export async function launch(database) {
  const reminders = startApp(database);
  await reminders.reconcile();
  return reminders;
}
