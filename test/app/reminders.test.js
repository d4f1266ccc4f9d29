import { Linking, Platform } from 'react-native';

import { colors } from '@/constants/theme';

import { inDays, inMinutes, numbered, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const onAndroid = Platform.OS === 'android';
const BANNER = 'Notifications are not allowed';
const PITCH = { name: 'Pitch', deadline: inMinutes(1), reminderOffsetMin: 0 };

const toggle = () => app.screen.getByRole('switch', { name: 'Reminders' });

const isSwitchOn = () => toggle().props[onAndroid ? 'on' : 'value'];
const silenceLine = () => app.screen.queryByTestId('reminders-silent');

async function switchReminders(isOn) {
  await app.fireEvent(toggle(), 'valueChange', isOn);
  await app.settle();
}

async function openSettings() {
  await app.tap('tab-dashboard');
  await app.press('Settings');
}

describe('permission', () => {
  test('is asked at the first save, not at launch, and the reminder follows the answer', async () => {
    await app.launch();
    await app.press('Settings');
    expect([phone.prompts, app.sees(BANNER), isSwitchOn()]).toEqual([0, false, true]);
    await app.press('Back');
    await app.create({ name: 'Logo', date: inDays(3) });
    expect([phone.prompts, phone.armedTitles]).toEqual([1, ['Logo']]);
  });

  test('a refusal saves the project, switches reminders off and is explained until mended', async () => {
    phone.promptAnswer = 'denied';
    await app.launch();
    await app.create({ name: 'Logo', date: inDays(3) });
    expect(app.snackbars()).toEqual([expect.stringMatching(/^Saved. Will not ring/)]);
    await app.openRow('Logo');
    expect([
      app.sees(/^Will not ring: notifications are not allowed/),
      app.sees('1 day before'),
    ]).toEqual([true, true]);
    await app.press('Back');
    await app.tap('tab-dashboard');
    await app.tap(silenceLine());
    await switchReminders(true);
    expect([app.sees(BANNER), isSwitchOn()]).toEqual([true, false]);
    Linking.openSettings.mockResolvedValue();
    await app.press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    phone.permission = 'granted';
    await app.setAppState('active');
    expect(app.sees(BANNER)).toBe(false);
    expect([isSwitchOn(), phone.armedTitles]).toEqual([true, ['Logo']]);
  });

  test('a prompt that was never answered is said everywhere, and the Dashboard asks again', async () => {
    phone.promptAnswer = new Promise(() => {});
    await app.launch();
    await app.create({ name: 'Logo', date: inDays(3) });
    const [{ id }] = stored();
    await app.quit();
    await app.launch([], `/project/${id}`);
    expect(app.sees(/only if you allow notifications/)).toBe(true);
    await app.press('Edit');
    expect([app.sees(/only if you allow notifications/), app.sees(/^Reminds you/)]).toEqual([
      true,
      false,
    ]);
    await app.press('Cancel');
    await app.press('Back');
    await openSettings();
    expect(app.sees('Reminders need your permission')).toBe(true);
    await app.press('Back');

    phone.promptAnswer = 'granted';
    await app.tap(silenceLine());
    expect([phone.prompts, phone.armedTitles, silenceLine()]).toEqual([2, ['Logo'], null]);
  });
});

describe('with permission', () => {
  beforeEach(() => void (phone.permission = 'granted'));

  test('revoking it is seen on foreground', async () => {
    await app.launch([PITCH], '/settings');
    phone.permission = 'denied';
    await app.setAppState('active');
    expect([app.sees(BANNER), isSwitchOn(), phone.armed]).toEqual([true, false, []]);
  });

  test('the toggle cancels all, the editor says so, and the default is for new projects only', async () => {
    await app.launch([PITCH], '/settings');
    await switchReminders(false);
    expect(phone.armed).toEqual([]);
    await app.press(/Default reminder/);
    await app.tap(app.screen.getByRole('radio', { name: '1 hour before' }));
    await app.press('Back');
    await app.press('New project');
    expect(app.screen.getByTestId('reminder-60')).toBeChecked();
    expect(app.sees('Will not ring: reminders are off in Settings')).toBe(true);
    expect(stored()[0].reminder_offset_min).toBe(0);
  });

  test('the Dashboard says that reminders are off while a reminded deadline is ahead', async () => {
    await app.launch([
      { ...PITCH, deadline: inMinutes(61), reminderOffsetMin: 60 },
      { ...PITCH, deadline: inDays(1), completed: true },
      { ...PITCH, deadline: inDays(1), reminderOffsetMin: null },
    ]);
    expect(silenceLine()).toBeNull();
    await openSettings();
    await switchReminders(false);
    await app.press('Back');
    expect(silenceLine()).toHaveTextContent(/Reminders are off/);
    jest.setSystemTime(Date.parse(inMinutes(60)));
    await app.setAppState('active');
    expect(silenceLine()).toHaveTextContent(/Reminders are off/);
    await app.passMinutes(1);
    expect(silenceLine()).toBeNull();
  });

  test('a tap on the morning summary opens the Dashboard, and its switch ends the summaries', async () => {
    await app.launch([PITCH], '/settings');
    await app.setAppState('background');
    await app.act(() => phone.runUntil(Date.parse(inDays(1))));
    expect(phone.rungTitles).toEqual(['Pitch', '1 overdue']);
    await app.tapNotification();
    expect(app.pathname()).toBe('/');
    await app.press('Settings');
    await app.fireEvent(
      app.screen.getByRole('switch', { name: 'Morning summary' }),
      'valueChange',
      false,
    );
    await app.settle();
    expect(phone.summaries).toEqual([]);
  });

  test('a tap on the morning summary leaves another tab for the Dashboard', async () => {
    await app.launch([PITCH], '/projects');
    await app.act(() => phone.runUntil(Date.parse(inDays(1))));
    await app.tapNotification();
    expect(app.pathname()).toBe('/');
  });

  test('the first screen does not wait for the launch pass', async () => {
    phone.beforeCall = () => new Promise(() => {});
    await app.launch([PITCH]);
    expect((await app.tileCounts()).total).toBe(1);
  });

  test('a failure does not fail the save; it is told, and retried within a minute', async () => {
    await app.launch();
    phone.failOnce('scheduleNotificationAsync');
    await app.create({ name: 'Logo', date: inDays(3) });
    expect([app.rowNames(), app.sees(/^Could not update a reminder/), phone.armed]).toEqual([
      ['Logo'],
      true,
      [],
    ]);
    await app.passMinutes(1);
    expect(phone.armedTitles).toEqual(['Logo']);
  });

  test('exact alarms are offered once on Android, and a banner stays until they are allowed', async () => {
    phone.exactAlarms = false;
    await app.launch();
    expect(app.alerts).toEqual([]);
    await app.create({ name: 'Logo', date: inDays(3) });
    expect(app.alerts).toMatchObject(onAndroid ? [{ title: 'Get reminders on time' }] : []);
    if (onAndroid) await app.answer('Not now');
    await app.quit();
    await app.launch([], '/settings');
    expect([app.alerts, app.sees('Reminders may be late')]).toEqual([[], onAndroid]);
    if (!onAndroid) return;
    await app.press('Allow exact alarms');
    expect([app.sees('Reminders may be late'), phone.armed[0].isExact]).toEqual([false, true]);
  });

  test('past the cap, Settings says until when, and the extra notification opens the Dashboard', async () => {
    const cap = (onAndroid ? 200 : 60) - 3; // Three mornings have a summary.
    const projects = numbered(cap + 1, (index) => ({
      deadline: inMinutes(index < cap ? 1 : 2),
      reminderOffsetMin: 0,
    }));
    await app.launch(projects, '/settings');
    expect(app.sees(/^Reminders are set until Wed, Mar 3, 10:02/)).toBe(true);
    await app.setAppState('background');
    await app.passMinutes(2);
    expect(phone.rungTitles.at(-1)).toBe('More reminders are due');
    await app.tapNotification();
    expect(app.pathname()).toBe('/');
  });

  describe('a tap', () => {
    let ids;
    beforeEach(async () => {
      ids = await app.launch([PITCH], '/projects');
      await app.passMinutes(1);
    });

    test('that starts the app opens Detail once, with a working Back', async () => {
      await app.quit();
      phone.tap();
      await app.launch();
      await app.tapNotification(); // The same tap again, as an event.
      expect(app.pathname()).toBe(`/project/${ids.Pitch}`);
      await app.press('Back');
      expect(app.pathname()).toBe('/');
      await app.quit();
      await app.launch();
      expect(app.pathname()).toBe('/');
    });

    test('says that the time has passed as a plain note, not a warning', async () => {
      await app.tapNotification();
      expect(app.screen.getByText('Reminder time has passed')).toHaveStyle({
        color: colors.secondary,
      });
    });

    test('keeps an open draft', async () => {
      await app.press('New project');
      await app.type('Name', 'Half typed');
      await app.tapNotification();
      expect(app.pathname()).toBe(`/project/${ids.Pitch}`);
      await app.press('Edit');
      await app.type('Client', 'Acme');
      await app.press('Save');
      await app.press('Back');
      expect(app.field('Name')).toHaveDisplayValue('Half typed');
    });

    test('on a trashed project opens it read-only, with Restore', async () => {
      await app.swipe(ids.Pitch, -150);
      expect(phone.tray.size).toBe(0);
      await app.tapNotification();
      expect(app.screen.queryByRole('button', { name: /Edit|Mark complete/ })).toBeNull();
      await app.press('Restore');
      expect(app.button('Edit')).toBeVisible();
    });

    test('on a deleted project says that it no longer exists', async () => {
      await app.swipe(ids.Pitch, -150);
      await app.tap('tab-trash');
      await app.press('Delete forever');
      await app.answer('Delete forever');
      await app.tapNotification();
      expect(app.sees('This project no longer exists')).toBe(true);
    });
  });
});
