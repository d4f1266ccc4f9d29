import { setCompleted, updateProject } from '@/db/projects';
import { moveToTrash, takeOutOfTrash } from '@/db/trash';
import { fixTheClock, openWith, stored } from '@/test/data';
import { phone } from '@/test/fakes/phone';
import { travelTo } from '@/test/time-zone';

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

  const WRITES = [
    ['completed', () => setCompleted(database, id, true), () => setCompleted(database, id, false)],
    ['in Trash', () => moveToTrash(database, id), () => takeOutOfTrash(database, id)],
  ];
  const SILENCES = [
    ['switched off', () => reminders.setEnabled(false), () => reminders.setEnabled(true)],
    ['not allowed', () => (phone.permission = 'denied'), () => (phone.permission = 'granted')],
  ];

  async function at(time, action) {
    await phone.runUntil(march(time));
    await action();
    await reminders.reconcile();
  }

  describe.each([...WRITES, ...SILENCES])('and %s', (_, pause, resume) => {
    test('until just before its time rings then', async () => {
      await at('4 07:00', pause);
      await at('4 08:59', resume);
      expect(armedTimes()).toEqual([march('4 09:00')]);
    });

    test('after it has rung does not ring again', async () => {
      phone.isForeground = false;
      await at('4 09:30', pause);
      await at('4 10:00', resume);
      expect([phone.reminderRings, armedTimes()]).toEqual([[['Logo', march('4 09:00')]], []]);
    });
  });

  describe.each(WRITES)('and %s over its time', (_, pause, resume) => {
    test.each([
      ['4 10:00', '4 18:00'],
      ['4 19:00', '5 09:00'],
    ])('until %s rings at %s', async (resumed, rings) => {
      await at('4 07:00', pause);
      await at(resumed, resume);
      expect(armedTimes()).toEqual([march(rings)]);
    });
  });

  test.each(SILENCES)('and %s over its time is left to the summary', async (_, pause, resume) => {
    await at('4 07:00', pause);
    await at('4 10:00', resume);
    await launch(database);
    expect([stored()[0].remind_at, phone.rung, armedTimes()]).toEqual([march('4 09:00'), [], []]);
    expect(phone.summaries[0]).toMatchObject({
      at: march('5 08:00'),
      request: { content: { body: 'Logo' } },
    });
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

  test('that rang under a clock set ahead rings again at the real time, with no foreground', async () => {
    await at('4 09:01', () => undefined);
    expect(phone.tray.size).toBe(1);
    jest.setSystemTime(march('3 10:00'));
    await jest.advanceTimersByTimeAsync(5000);
    expect([armedTimes(), phone.tray.size]).toEqual([[march('4 09:00')], 0]);
  });
});
