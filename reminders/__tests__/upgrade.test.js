import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@/db/open';
import { readSettings } from '@/db/settings';
import { fixTheClock, stored } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { sqliteHost } from '@/test/node/sqlite';

import { installVersion1 } from './format-1';
import { due, launch, march } from './harness';

fixTheClock();

async function launchOnFixture(format) {
  const fixture = join(__dirname, `../../test/fixtures/format-${format}.db`);
  copyFileSync(fixture, join(sqliteHost.directory, 'deadlines.db'));
  phone.permission = 'granted';
  const reminders = await launch(await openDatabase());
  await reminders.setEnabled(true);
}

test.each([1, 2, 3])('a database of format %d has its reminders set', async (format) => {
  await launchOnFixture(format);
  expect(phone.armed.map(({ request, at }) => [request.content.title, at])).toEqual([
    ['Logo redesign', march('5 09:00')],
    ['Ремонт офиса', new Date('2029-12-28T09:00').getTime()],
  ]);
  expect(stored().flatMap((row) => row.notification_id ?? [])).toEqual(
    phone.armed.map(({ request }) => request.identifier),
  );
});

test('a time that rang under format 2 is not decided again, though its exact time is ahead', async () => {
  jest.setSystemTime(march('5 10:00'));
  await launchOnFixture(2);
  await phone.runUntil(march('12 00:00'));
  expect([stored()[0].remind_at, phone.reminderRings]).toEqual([march('5 09:00'), []]);
});

describe('the upgrade from format 1', () => {
  test('decides future reminders as if saved then, loses none and rings none twice', async () => {
    installVersion1([
      due('4 11:00', { name: 'Rung' }),
      due('4 11:50', { name: 'Late' }),
      due('4 23:59', { name: 'Tonight' }),
      due('6 23:59', { name: 'Friday' }),
      due('6 23:59', { name: 'Exact', reminderOffsetMin: 60 }),
    ]);
    phone.isForeground = false;
    await phone.runUntil(march('3 11:00'));
    jest.setSystemTime(march('3 12:00'));
    await launch(await openDatabase());
    expect(phone.tray.size).toBe(2);
    await phone.runUntil(march('12 00:00'));
    expect(phone.reminderRings).toEqual([
      ['Rung', march('3 11:00')],
      ['Late', march('3 12:00')],
      ['Tonight', march('3 18:00')],
      ['Friday', march('5 09:00')],
      ['Exact', march('6 22:59')],
    ]);
  });

  test('leaves a stored “off” off, though notifications are allowed', async () => {
    installVersion1([due('6 23:59')], { remindersEnabled: false });
    const database = await openDatabase();
    await launch(database);
    expect([(await readSettings(database)).remindersEnabled, phone.alarms]).toEqual([false, []]);
  });
});
