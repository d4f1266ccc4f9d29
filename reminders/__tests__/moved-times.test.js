import { openDatabase } from '@/db/open';
import { setCompleted, updateProject } from '@/db/projects';
import { decideLapsedReminders, readLastChanceToRing } from '@/db/reminders';
import { readSettings } from '@/db/settings';
import { moveToTrash, takeOutOfTrash } from '@/db/trash';
import { fixTheClock, openWith, stored } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { travelTo } from '@/test/time-zone';

import { installVersion1 } from './format-1';
import { due, launch, march } from './harness';

fixTheClock();

const armedTimes = () => phone.armed.map(({ at }) => at);

describe('a reminder moved from Thursday 23:59 to 09:00', () => {
  let database, id, reminders;

  beforeEach(async () => {
    phone.permission = 'granted';
    const opened = await openWith([due('5 23:59')]);
    [database, id] = [opened.database, opened.ids.Logo];
    reminders = await launch(database);
  });

  const PAUSES = [
    ['completed', () => setCompleted(database, id, true), () => setCompleted(database, id, false)],
    ['in Trash', () => moveToTrash(database, id), () => takeOutOfTrash(database, id)],
    ['switched off', () => reminders.setEnabled(false), () => reminders.setEnabled(true)],
    ['not allowed', () => (phone.permission = 'denied'), () => (phone.permission = 'granted')],
  ];

  async function at(time, action) {
    await phone.runUntil(march(time));
    await action();
    await reminders.reconcile();
  }

  describe.each(PAUSES)('and %s', (_, pause, resume) => {
    test.each([
      ['4 08:59', '4 09:00'],
      ['4 10:00', '4 18:00'],
      ['4 19:00', '4 23:59'],
    ])('until %s rings at %s', async (resumed, rings) => {
      await at('4 07:00', pause);
      await at(resumed, resume);
      expect(armedTimes()).toEqual([march(rings)]);
    });

    test('after it has rung does not ring again', async () => {
      phone.isForeground = false;
      await at('4 09:30', pause);
      await at('4 10:00', resume);
      expect([phone.reminderRings, armedTimes()]).toEqual([[['Logo', march('4 09:00')]], []]);
    });
  });

  test('is still to come until it rings, or until its exact time', async () => {
    expect(await readLastChanceToRing(database)).toBe(march('4 23:59'));
    await at('4 09:30', () => undefined);
    expect(await readLastChanceToRing(database)).toBeNull();
  });

  test('that has lapsed takes the time of an edit that lands while it is being decided', async () => {
    jest.setSystemTime(march('4 10:00'));
    await Promise.all([
      decideLapsedReminders(database, Date.now(), () => false),
      updateProject(database, id, due('9 23:59')),
    ]);
    expect(stored()[0].remind_at).toBe(march('8 09:00'));
  });

  test('rings once, whatever edit, launch or trip follows', async () => {
    const nine = march('4 09:00');
    await at('4 09:30', () => updateProject(database, id, due('5 23:59', { notes: 'Blue' })));
    travelTo('America/Los_Angeles');
    await launch(database);
    await phone.runUntil(march('9 00:00'));
    expect(phone.reminderRings).toEqual([['Logo', nine]]);
  });

  test('is decided again when the deadline or the offset changes', async () => {
    await at('4 09:30', () => updateProject(database, id, { deadline: due('6 23:59').deadline }));
    expect(armedTimes()).toEqual([march('5 09:00')]);
    await at('4 09:31', () => updateProject(database, id, { reminderOffsetMin: 60 }));
    expect(armedTimes()).toEqual([march('6 22:59')]);
  });

  test('that the phone delivers a moment early is not set again', async () => {
    await phone.runUntil(march('4 09:00') - 600);
    phone.armed[0].at -= 1000;
    await phone.deliverDue();
    await reminders.reconcile();
    await reminders.reconcile();
    await at('4 10:00', () => undefined);
    expect([phone.reminderRings.length, armedTimes()]).toEqual([1, []]);
  });

  test.each([
    ['before', '4 08:00', ['4 18:00']],
    ['after', '4 09:30', []],
  ])(
    'with permission revoked %s its time while the app was closed rings once',
    async (_, revoked, rings) => {
      phone.isForeground = false;
      await phone.runUntil(march(revoked));
      phone.permission = 'denied';
      await at('4 10:00', () => undefined);
      await at('4 10:05', () => (phone.permission = 'granted'));
      expect(armedTimes()).toEqual(rings.map(march));
    },
  );

  test('that went by while a browser’s page was closed is decided again', async () => {
    phone.pending.clear();
    jest.setSystemTime(march('4 10:00'));
    await launch(database, { ringsWhileClosed: false });
    expect(armedTimes()).toEqual([march('4 18:00')]);
  });

  test('that rang under a clock set ahead rings again at the real time, with no foreground', async () => {
    await at('4 09:01', () => undefined);
    expect(phone.tray.size).toBe(1);
    jest.setSystemTime(march('3 10:00'));
    await jest.advanceTimersByTimeAsync(5000);
    expect([armedTimes(), phone.tray.size]).toEqual([[march('4 09:00')], 0]);
  });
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
