import { Platform } from 'react-native';

import { setCompleted, updateProject } from '@/db/projects';
import { updateSettings } from '@/db/settings';
import { moveToTrash } from '@/db/trash';
import {
  failSql,
  inMinutes,
  numbered,
  openWith,
  projectInput,
  stored,
  fixTheClock,
} from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { launch, startApp } from './harness';

fixTheClock();
beforeEach(() => void (phone.permission = 'granted'));

// Deadlines of today are in three summaries, which take places too.
const CAP = (Platform.OS === 'ios' ? 60 : 200) - 3;
const OVERFLOW = 'More reminders are due';
const CANCEL_ALL = 'cancelAllScheduledNotificationsAsync';
const onAndroid = Platform.OS === 'android';

const at = (minutes, name = 'Logo') => ({
  name,
  deadline: inMinutes(minutes),
  reminderOffsetMin: 0,
});
const setClock = (minutes) => jest.setSystemTime(Date.parse(inMinutes(minutes)));
const changes = () => phone.calls.splice(0).filter((name) => /^(schedule|cancel)/.test(name));

async function launchWith(projects) {
  const { database, ids } = await openWith(projects);
  const reminders = await launch(database);
  const edit = async (name, fields) => {
    await updateProject(database, ids[name], projectInput(fields));
    await reminders.afterWrite();
  };
  return { database, ids, reminders, edit };
}

describe('caps', () => {
  test('the soonest are set, with one notification at the first waiting time, and deliveries refill', async () => {
    const { reminders } = await launchWith(
      numbered(CAP + 5, (index) => at(CAP + 5 - index, `In ${CAP + 5 - index}`)),
    );
    expect(phone.armedTitles).toEqual([
      ...Array.from({ length: CAP }, (_, index) => `In ${index + 1}`),
      OVERFLOW,
    ]);
    expect(reminders.status.firstWaitingAt).toBe(Date.parse(inMinutes(CAP + 1)));
    expect(phone.armed.at(-1).at).toBe(reminders.status.firstWaitingAt);

    setClock(5);
    await phone.deliverDue();
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.armedTitles.slice(-2)).toEqual([`In ${CAP + 4}`, `In ${CAP + 5}`]);
    expect(reminders.status.firstWaitingAt).toBeNull();
  });

  test('twins at the same minute both ring', async () => {
    await launchWith([at(5), at(5)]);
    setClock(5);
    await phone.deliverDue();
    expect(phone.tray.size).toBe(2);
  });

  test('with 5,000 reminders an edit costs at most 4 calls, and an idle foreground none', async () => {
    const { database, reminders, edit } = await launchWith(
      numbered(5000, (index) => at(10 + index, `P${index}`)),
    );
    await updateSettings(database, { summaryEnabled: false });
    await reminders.reconcile();
    changes();
    await reminders.reconcile();
    expect(changes()).toEqual([]);
    for (const [name, fields, cost] of [
      ['P3', at(9000), 4],
      ['P4000', at(5), 4],
      ['P7', at(17, 'Renamed'), 2],
      ['P3000', at(8000), 0],
    ]) {
      await edit(name, fields);
      expect(changes()).toHaveLength(cost);
    }
  });
});

test('a reminder follows edits, and is recorded without touching updatedAt', async () => {
  const { edit, reminders } = await launchWith([at(5)]);
  await edit('Logo', { ...at(120, 'Logo v2'), clientName: 'Acme', reminderOffsetMin: 60 });
  expect(phone.armed).toMatchObject([
    {
      at: Date.parse(inMinutes(60)),
      request: { content: { title: 'Logo v2', body: 'Acme · Due Wed, Mar 3, 12:00' } },
    },
  ]);
  const [before] = stored();
  expect(before.notification_id).toBe(phone.armed[0].request.identifier);
  setClock(60);
  await phone.deliverDue();
  await reminders.reconcile();
  expect(stored()).toEqual([{ ...before, notification_id: null }]);
});

test('a reminder names the category when there is no client', async () => {
  await launchWith([
    { ...at(5), category: 'Design' },
    { ...at(6), category: 'Design', clientName: 'Acme' },
  ]);
  expect(phone.armed.map(({ request }) => request.content.body)).toEqual([
    'Design · Due Wed, Mar 3, 10:05',
    'Acme · Due Wed, Mar 3, 10:06',
  ]);
});

test('finishing or trashing a project clears its delivered reminder, and no other', async () => {
  const { database, ids, reminders } = await launchWith([at(1, 'A'), at(1, 'B'), at(1, 'C')]);
  setClock(1);
  await phone.deliverDue();
  await setCompleted(database, ids.A, true);
  await moveToTrash(database, ids.B);
  await reminders.afterWrite();
  expect([...phone.tray.values()]).toMatchObject([{ request: { content: { title: 'C' } } }]);
});

describe('a reminder that is due but not yet delivered', () => {
  test('is left alone by other passes', async () => {
    const { edit } = await launchWith([at(1, 'Late'), at(9, 'Other')]);
    setClock(2);
    await edit('Other', at(10, 'Other'));
    expect(phone.rung).toEqual([]);
    await phone.deliverDue();
    expect(phone.rungTitles).toEqual(['Late']);
  });

  test('is shown by any pass once it is over a minute late, and only once', async () => {
    const { reminders } = await launchWith([at(1)]);
    setClock(10);
    await reminders.reconcile();
    expect(phone.rungTitles).toEqual(['Logo']);
    await reminders.reconcile();
    await phone.deliverDue();
    expect(phone.rungTitles).toEqual(['Logo']);
  });

  test('is shown at once, in its new words, when an edit outdates it', async () => {
    const { edit } = await launchWith([at(1)]);
    setClock(2);
    await edit('Logo', at(1, 'Renamed'));
    await phone.deliverDue();
    expect(phone.rungTitles).toEqual(['Renamed']);
  });

  test('is shown by the launch pass, once', async () => {
    const { database } = await launchWith([at(1)]);
    phone.forceStop();
    setClock(2);
    await launch(database);
    await launch(database);
    await phone.deliverDue();
    expect(phone.rungTitles).toEqual(['Logo']);
  });

  test('is not shown again if it arrives just as the launch pass cancels', async () => {
    const { database } = await launchWith([at(1)]);
    setClock(2);
    phone.beforeCall = (name) => name === CANCEL_ALL && phone.deliverDue();
    await launch(database);
    expect(phone.rungTitles).toEqual(['Logo']);
  });

  test('is shown if it falls due between the launch pass cancelling and rescheduling', async () => {
    const { database } = await launchWith([at(1)]);
    phone.beforeCall = (name) => name === 'getPresentedNotificationsAsync' && setClock(1);
    await launch(database);
    expect(phone.rungTitles).toEqual(['Logo']);
  });
});

test('a change to exact alarms re-arms everything', async () => {
  const { reminders } = await launchWith([at(5)]);
  for (const isGranted of [false, true]) {
    phone.setExactAlarms(isGranted);
    await reminders.reconcile();
    expect(phone.armed).toMatchObject([{ isExact: isGranted || !onAndroid }]);
    expect(reminders.status.mayBeLate).toBe(onAndroid && !isGranted);
  }
});

test('a read that fails in the launch pass leaves all set, and the retry re-arms', async () => {
  const { database } = await launchWith([at(5)]);
  const before = phone.alarms;
  changes();
  const mend = failSql(/remind_at/);
  const reminders = await launch(database);
  expect([changes(), phone.alarms, reminders.status.lastPassFailed]).toEqual([[], before, true]);
  mend();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([changes()[0], phone.armedTitles]).toEqual([CANCEL_ALL, ['Logo']]);
});

describe('a failed call', () => {
  test('stops no other, is reported, and is retried by the next pass', async () => {
    const { database } = await openWith([at(5, 'A'), at(6, 'B')]);
    phone.failOnce('scheduleNotificationAsync');
    const reminders = startApp(database);
    await jest.advanceTimersByTimeAsync(0);
    expect([phone.armedTitles, reminders.status.lastPassFailed]).toEqual([['B'], true]);
    await reminders.reconcile();
    expect([phone.armedTitles, reminders.status.lastPassFailed]).toEqual([['A', 'B'], false]);
  });

  test('to cancel never leads to two rings for one reminder', async () => {
    const { edit } = await launchWith([at(5)]);
    phone.failOnce('cancelScheduledNotificationAsync');
    await edit('Logo', at(5, 'Renamed'));
    expect(phone.armed).toHaveLength(1);
  });

  test('to schedule is retried even if the phone lists the reminder, as Android does', async () => {
    const { edit, reminders } = await launchWith([at(50)]);
    phone.beforeCall = (name, takeEffect) => {
      if (name !== 'scheduleNotificationAsync') return;
      phone.beforeCall = () => undefined;
      phone.pending.get(takeEffect()).isArmed = false;
      throw new Error('Too many alarms');
    };
    await edit('Logo', at(5));
    expect(phone.armedTitles).toEqual([]);
    await reminders.reconcile();
    expect(phone.armedTitles).toEqual(['Logo']);
  });

  test('to cancel all at launch is retried, so that a force-stop is still mended', async () => {
    const { database } = await launchWith([at(5)]);
    phone.forceStop();
    phone.failOnce(CANCEL_ALL);
    await launch(database);
    changes();
    await jest.advanceTimersByTimeAsync(60_000);
    expect([changes()[0], phone.armedTitles]).toEqual([CANCEL_ALL, ['Logo']]);
  });

  test.each([
    ['arrived just before', () => phone.deliverDue()],
    ['never arrived', () => undefined],
  ])('to read the tray at launch rings once a late reminder that %s', async (_, deliver) => {
    const { database } = await launchWith([at(1)]);
    setClock(2);
    phone.beforeCall = (name) => {
      if (name !== CANCEL_ALL) return;
      phone.failOnce('getPresentedNotificationsAsync');
      return deliver();
    };
    await launch(database);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.rungTitles).toEqual(['Logo']);
  });

  test('to schedule is not made up for if reminders were off when it fell due', async () => {
    const { edit, reminders } = await launchWith([at(50)]);
    phone.failOnce('scheduleNotificationAsync');
    await edit('Logo', at(5));
    await reminders.setEnabled(false);
    setClock(6);
    await reminders.setEnabled(true);
    expect(phone.rung).toEqual([]);
  });

  test('to schedule is made up for if the reminder falls due before the retry', async () => {
    const { edit, reminders } = await launchWith([at(50)]);
    phone.failOnce('scheduleNotificationAsync');
    await edit('Logo', at(5));
    setClock(6);
    await reminders.reconcile();
    expect(phone.rungTitles).toEqual(['Logo']);
  });
});
