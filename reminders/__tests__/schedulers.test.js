import { setCompleted } from '@/db/projects';
import { inMinutes, NOW, openWith, stored, fixTheClock } from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { createContentLookup } from '../content';
import { createMemoryReminders } from '../memory';
import { ReminderService } from '../service';
import { dateStyle, phonePlatform } from './harness';

fixTheClock();

const PLATFORMS = {
  phone(database) {
    phone.permission = 'granted';
    return { ...phonePlatform(database), refusePermission: () => (phone.permission = 'denied') };
  },
  memory: () => createMemoryReminders(),
};

describe.each(Object.keys(PLATFORMS))('the %s scheduler', (name) => {
  let platform, schedule;

  beforeEach(async () => {
    const { database, ids } = await openWith([{ name: 'Logo' }]);
    platform = PLATFORMS[name](database);
    schedule = (ms) => platform.scheduler.schedule(ids.Logo, new Date(NOW + ms));
  });

  test('schedules, cancels one and cancels all', async () => {
    const [first, second] = [await schedule(60_000), await schedule(120_000)];
    await platform.scheduler.cancel(first);
    expect(await platform.device.listPending()).toEqual([second]);
    await platform.scheduler.cancelAll();
    expect(await platform.device.listPending()).toEqual([]);
  });

  test('accepts a time under a second away', async () => {
    expect(await platform.device.listPending()).toEqual([]);
    expect([await schedule(400)]).toEqual(await platform.device.listPending());
  });

  test('returns null for a past time, and without permission', async () => {
    expect([await schedule(-1), await schedule(0)]).toEqual([null, null]);
    platform.refusePermission();
    expect(await schedule(60_000)).toBeNull();
    expect(await platform.device.listPending()).toEqual([]);
  });
});

test('the in-memory scheduler records calls, and rings and is tapped when told', async () => {
  const { database, ids } = await openWith([
    { name: 'Logo', deadline: inMinutes(5), reminderOffsetMin: 0 },
  ]);
  const memory = createMemoryReminders(createContentLookup(database, dateStyle));
  const reminders = new ReminderService(database, memory, dateStyle);
  const onTap = jest.fn();
  reminders.onTap(onTap);
  await reminders.reconcile();
  expect(memory.calls).toEqual(['cancelAll', 'schedule']);

  const id = stored()[0].notification_id;
  memory.fire(id);
  memory.tap(id);
  expect(onTap.mock.calls).toEqual([[ids.Logo]]);
  await setCompleted(database, ids.Logo, true);
  await reminders.reconcile();
  expect(memory.delivered.size).toBe(0);
});
