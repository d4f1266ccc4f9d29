import { setCompleted } from '@/db/projects';
import { updateSettings } from '@/db/settings';
import { inMinutes, NOW, openWith, stored, fixTheClock } from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { createMemoryDevice } from '../devices/memory';
import { createPhoneDevice } from '../devices/phone';
import { createScheduler } from '../reconciling/scheduler';
import { ReminderService } from '../service';
import { createNotification } from '../slots';
import { dateStyle } from './harness';

fixTheClock();

const NOTIFICATIONS = new Map(
  [-1, 0, 400, 60_000, 120_000]
    .map((ms) => createNotification({ subject: 'logo', fireAt: NOW + ms }, 'Logo', 'Due'))
    .map((notification) => [notification.key, notification]),
);

describe.each([
  ['phone', createPhoneDevice],
  ['memory', createMemoryDevice],
])('the %s scheduler', (_, createDevice) => {
  let device, scheduler;
  const schedule = (ms) => scheduler.schedule('logo', new Date(NOW + ms));

  beforeEach(() => {
    phone.permission = 'granted';
    device = createDevice();
    scheduler = createScheduler(device, true, NOTIFICATIONS);
  });

  test('schedules, cancels one and cancels all', async () => {
    const [first, second] = [await schedule(60_000), await schedule(120_000)];
    await scheduler.cancel(first);
    expect(await device.listPending()).toEqual([second]);
    await scheduler.cancelAll();
    expect(await device.listPending()).toEqual([]);
  });

  test('accepts a time under a second away', async () => {
    expect(await device.listPending()).toEqual([]);
    expect([await schedule(400)]).toEqual(await device.listPending());
  });

  test('returns null for a past time, and without permission', async () => {
    expect([await schedule(-1), await schedule(0)]).toEqual([null, null]);
    scheduler = createScheduler(device, false, NOTIFICATIONS);
    expect(await schedule(60_000)).toBeNull();
    expect(await device.listPending()).toEqual([]);
  });
});

test('the in-memory device records calls, and rings, is tapped and refuses when told', async () => {
  const { database, ids } = await openWith([
    { name: 'Logo', deadline: inMinutes(5), reminderOffsetMin: 0 },
  ]);
  await updateSettings(database, { summaryEnabled: false });
  const memory = createMemoryDevice();
  const reminders = new ReminderService(database, memory, dateStyle);
  const onTap = jest.fn();
  reminders.onTap(onTap);
  await reminders.reconcile();
  expect(memory.calls).toEqual(['cancelAll', 'schedule']);

  const id = stored()[0].notification_id;
  jest.setSystemTime(Date.parse(inMinutes(5)));
  memory.fire(id);
  memory.tap(id);
  expect(onTap.mock.calls).toEqual([[ids.Logo]]);
  await setCompleted(database, ids.Logo, true);
  memory.refusePermission();
  await reminders.reconcile();
  expect([memory.delivered.size, reminders.status.permission]).toEqual([0, 'refused']);
});
