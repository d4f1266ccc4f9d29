import { DATE_STYLE } from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { createPhoneDevice } from '../devices/phone';
import { ReminderService } from '../service';

export const dateStyle = () => DATE_STYLE;

/** An instant, from a local time in March 2027 such as "4 09:00". The 3rd is a Wednesday. */
export function march(text) {
  const [day, time] = text.split(' ');
  return new Date(`2027-03-${day.padStart(2, '0')}T${time}`).getTime();
}

export const due = (text, fields) => ({
  name: 'Logo',
  deadline: new Date(march(text)).toISOString(),
  reminderOffsetMin: 1440,
  ...fields,
});

let stopApp;

/** A new process of the app, with the real phone adapter. Its launch pass has been asked for. */
export function startApp(database, deviceChanges) {
  stopApp?.();
  phone.endProcess();
  const device = { ...createPhoneDevice(), ...deviceChanges };
  const reminders = new ReminderService(database, device, dateStyle);
  stopApp = reminders.start();
  return reminders;
}

export async function launch(database, deviceChanges) {
  const reminders = startApp(database, deviceChanges);
  await reminders.reconcile();
  return reminders;
}
