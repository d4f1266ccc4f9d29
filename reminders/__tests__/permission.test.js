import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { createProject } from '@/db/projects';
import { readSettings, updateSettings } from '@/db/settings';
import { fixTheClock, openWith, projectInput } from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { due, launch, march } from './harness';

fixTheClock();

let database, reminders;

async function launchWith(permission, project = due('5 23:59')) {
  phone.permission = permission;
  ({ database } = await openWith([project]));
  reminders = await launch(database);
}

async function changeTo(permission) {
  phone.permission = permission;
  await reminders.reconcile();
}

const state = async () => [
  reminders.status.permission,
  (await readSettings(database)).remindersEnabled ? 'on' : 'off',
  ...phone.armedTitles,
];

test('it is asked at the first save that leaves something to ring, once', async () => {
  await launchWith('unasked', due('2 12:00', { name: 'Past' }));
  await reminders.afterWrite();
  expect([phone.prompts, await state()]).toEqual([0, ['unanswered', 'on']]);
  // Its reminder has passed, but tomorrow's summary has not.
  await createProject(database, projectInput(due('4 09:00')));
  await Promise.all([reminders.afterWrite(), reminders.afterWrite()]);
  expect([phone.prompts, phone.summaries[0].at]).toEqual([1, march('4 08:00')]);
});

describe('while the prompt is open', () => {
  let answer, saving;

  beforeEach(async () => {
    answer = Promise.withResolvers();
    phone.promptAnswer = answer.promise;
    await launchWith('unasked');
    saving = reminders.afterWrite();
    await jest.advanceTimersByTimeAsync(0);
  });

  test('a foreground is no refusal', async () => {
    await reminders.reconcile();
    expect([phone.prompts, await state()]).toEqual([1, ['unanswered', 'on']]);
    answer.resolve('granted');
    await saving;
    expect(await state()).toEqual(['granted', 'on', 'Logo']);
  });

  test.each(['granted', 'denied'])(
    'switching reminders off outlasts the answer “%s”',
    async (given) => {
      await reminders.setEnabled(false);
      answer.resolve(given);
      await saving;
      await changeTo('granted');
      expect(await state()).toEqual(['granted', 'off']);
    },
  );
});

test('a switch thrown off while a pass reads a refusal stays off', async () => {
  await launchWith('granted');
  phone.beforeCall = async () => {
    phone.beforeCall = () => undefined;
    void reminders.setEnabled(false);
    await readSettings(database);
  };
  await changeTo('denied');
  await changeTo('granted');
  expect(await state()).toEqual(['granted', 'off']);
});

test('a foreground during a second prompt leaves the switch on', async () => {
  await launchWith('unasked');
  await updateSettings(database, { permissionAsked: true });
  phone.promptAnswer = new Promise(() => {});
  void reminders.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  await reminders.reconcile();
  expect(await state()).toEqual(['unanswered', 'on']);
});

test('reminders that a refusal switched off come back with permission, across a restart', async () => {
  phone.promptAnswer = 'denied';
  await launchWith('unasked');
  await reminders.afterWrite();
  expect(await state()).toEqual(['refused', 'off']);
  phone.permission = 'granted';
  reminders = await launch(database);
  expect(await state()).toEqual(['granted', 'on', 'Logo']);
});

test('reminders that the person switched off stay off through a refusal and back', async () => {
  await launchWith('granted');
  await reminders.setEnabled(false);
  await changeTo('denied');
  await changeTo('granted');
  expect(await state()).toEqual(['granted', 'off']);
});

test('one failure to read it cancels nothing', async () => {
  await launchWith('granted');
  phone.failOnce('getPermissionsAsync');
  reminders = await launch(database);
  expect(await state()).toEqual(['granted', 'on', 'Logo']);
});

if (Platform.OS === 'ios') {
  test('provisional permission counts as granted', async () => {
    await launchWith('provisional');
    expect(await state()).toEqual(['granted', 'on', 'Logo']);
  });
} else {
  describe('the channel', () => {
    const channels = () => [...phone.channels.values()];

    test('vibrates, and blocking it counts as a refusal', async () => {
      await launchWith('granted');
      const id = phone.armed[0].request.trigger.channelId;
      expect(channels()).toMatchObject([
        { id, enableVibrate: true, importance: AndroidImportance.HIGH },
      ]);
      channels()[0].importance = AndroidImportance.NONE;
      await reminders.reconcile();
      expect(await state()).toEqual(['refused', 'off']);
    });

    test('of version 1.0 is not got around while it is blocked, and hands on its settings', async () => {
      const first = phone.createChannel('deadlines', { importance: AndroidImportance.NONE });
      await launchWith('granted');
      await reminders.setEnabled(true);
      expect([await state(), channels()]).toEqual([['refused', 'off'], [first]]);

      const quiet = { importance: AndroidImportance.LOW, sound: null };
      Object.assign(first, quiet);
      await reminders.reconcile();
      expect(channels()).toMatchObject([{ ...quiet, enableVibrate: true }]);
      await phone.runUntil(march('4 09:00'));
      expect(phone.rungTitles).toEqual(['Logo']);
    });
  });
}
