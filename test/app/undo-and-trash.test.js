import { useKeyboardState } from 'react-native-keyboard-controller';

import { showSnackbar } from '@/components/ui/snackbar';

import { failSql, inDays, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const PROJECTS = [
  { name: 'Logo', category: 'Design', deadline: inDays(2), reminderOffsetMin: 60 },
  { name: 'Shop', category: 'Design', deadline: inDays(3), reminderOffsetMin: 60 },
];

function undo(message) {
  const snackbar = app.screen.getAllByTestId('snackbar')[app.snackbars().indexOf(message)];
  return app.press('Undo', app.within(snackbar));
}

let ids;
beforeEach(async () => {
  phone.permission = 'granted';
  ids = await app.launch(PROJECTS, '/projects');
});

describe('swipes', () => {
  test('right completes at once, and Undo puts the project back exactly', async () => {
    const before = stored();
    await app.swipe(ids.Logo, 150);
    expect([stored()[0].done, phone.armedTitles, app.sees('Completed “Logo”')]).toEqual([
      1,
      ['Shop'],
      true,
    ]);
    await app.press('Undo');
    expect(stored()).toEqual(before);
  });

  test('a short, steep or interrupted drag does nothing', async () => {
    const before = stored();
    await app.swipe(ids.Logo, -60);
    await app.swipe(ids.Logo, 120, 200);
    await app.swipe(ids.Logo, -150, 0, { isInterrupted: true });
    expect([stored(), app.pathname()]).toEqual([before, '/projects']);
  });

  test('a firm flick is enough, unless it is a twitch or goes back the way it came', async () => {
    await app.swipe(ids.Logo, -10, 0, { velocityX: -1500 });
    await app.swipe(ids.Logo, -40, 0, { velocityX: -400 });
    await app.swipe(ids.Logo, -40, 0, { velocityX: 1500 });
    await app.swipe(ids.Logo, -150, 0, { velocityX: 1500 });
    expect(app.snackbars()).toEqual([]);
    await app.swipe(ids.Logo, -40, 0, { velocityX: -900 });
    await app.swipe(ids.Shop, 40, 0, { velocityX: 900 });
    expect(app.snackbars()).toEqual(['Moved “Logo” to Trash', 'Completed “Shop”']);
  });

  test('are also screen-reader actions', async () => {
    const perform = async (name, label) => {
      const { name: actionName } = app
        .rowButton(name)
        .props.accessibilityActions.find((action) => action.label === label);
      await app.fireEvent(app.rowButton(name), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
      await app.settle();
    };
    await perform('Logo', 'Mark complete');
    await perform('Shop', 'Move to Trash');
    expect(await app.tileCounts()).toMatchObject({ total: 1, completed: 1 });
  });
});

describe('Undo', () => {
  test('lasts five seconds for each action, whatever follows it', async () => {
    await app.swipe(ids.Logo, -150);
    await app.wait(4000);
    await app.swipe(ids.Shop, -150);
    await app.wait(900);
    expect(app.snackbars()).toEqual(['Moved “Logo” to Trash', 'Moved “Shop” to Trash']);
    await app.wait(200);
    expect(app.snackbars()).toEqual(['Moved “Shop” to Trash']);
    await app.wait(4000);
    expect(app.snackbars()).toEqual([]);
  });

  test('is offered for the last three actions, and no message takes one away', async () => {
    await app.quit();
    await app.launch([{ name: 'Blog' }, { name: 'Menu', completed: true }], '/projects');
    for (const name of ['Logo', 'Shop', 'Blog', 'Menu']) await app.tick(name);
    await app.act(() => {
      showSnackbar('Old news', undefined, 'news');
      showSnackbar('Other news', undefined, 'other');
      showSnackbar('Fresh news', undefined, 'news');
    });
    expect(app.snackbars()).toEqual([
      'Completed “Shop”',
      'Completed “Blog”',
      'Reopened “Menu”',
      'Other news',
      'Fresh news',
    ]);
  });

  test('is withdrawn by a newer action on the same project', async () => {
    await app.tick('Shop');
    await app.tick('Logo');
    await app.swipe(ids.Logo, -150);
    expect(app.snackbars()).toEqual(['Completed “Shop”', 'Moved “Logo” to Trash']);
    await app.openRow('Shop');
    await app.press('Edit');
    await app.type('Notes', 'Paid');
    await app.press('Save');
    expect(app.snackbars()).toEqual(['Moved “Logo” to Trash', expect.stringMatching(/^Saved/)]);
  });

  test('follows Detail’s Mark complete and Reopen', async () => {
    await app.openRow('Logo');
    await app.press('Mark complete');
    const completed = stored();
    expect(app.snackbars()).toEqual(['Completed “Logo”']);
    await app.press('Reopen');
    await undo('Reopened “Logo”');
    expect(stored()).toEqual(completed);
  });

  test('can be swiped away, which undoes nothing', async () => {
    await app.tick('Shop');
    await app.tick('Logo');
    await app.swipe(`snackbar-${ids.Shop}`, 30);
    await app.swipe(`snackbar-${ids.Logo}`, 150);
    expect([app.snackbars(), stored().map(({ done }) => done)]).toEqual([
      ['Completed “Shop”'],
      [1, 1],
    ]);
  });

  test('undoes its own action alone, from Detail and across tabs', async () => {
    await app.openRow('Shop');
    await app.press('Move to Trash');
    await app.swipe(ids.Logo, -150);
    await app.tap('tab-dashboard');
    await undo('Moved “Shop” to Trash');
    expect(stored().map((row) => row.deleted_at !== null)).toEqual([true, false]);
    expect([phone.armedTitles, app.snackbars()]).toEqual([['Shop'], ['Moved “Logo” to Trash']]);
  });

  test.each(['Delete forever', 'Empty Trash'])('goes with its project on %s', async (label) => {
    await app.tick('Shop');
    await app.tick('Logo');
    await app.swipe(ids.Logo, -150);
    await app.tap('tab-trash');
    await app.press(label);
    await app.answer(label);
    expect([stored().length, app.snackbars()]).toEqual([1, ['Completed “Shop”']]);
  });

  test('shows above the keyboard', async () => {
    const withKeyboard = (select) => select({ isVisible: true, height: 336 });
    await useKeyboardState.withImplementation(withKeyboard, () => app.tick('Logo'));
    expect(app.screen.getByTestId('snackbars')).toHaveStyle({ bottom: 344 });
  });
});

describe('Trash', () => {
  const rows = () =>
    app.screen.getAllByTestId('trash-row').sort((a, b) => app.topOf(a) - app.topOf(b));

  beforeEach(async () => {
    await app.tick('Shop');
    await app.swipe(ids.Shop, -150);
    await app.passMinutes(1);
    await app.swipe(ids.Logo, -150);
    await app.tap('tab-trash');
  });

  test('is newest first, with dates; a completed project comes back completed and silent', async () => {
    expect(rows()[0]).toHaveTextContent(/^LogoDeleted Wed, Mar 3, 10:01/);
    await app.press('Restore', app.within(rows()[1]));
    expect(phone.armed).toEqual([]);
    await app.press('Restore');
    expect(phone.armedTitles).toEqual(['Logo']);
    expect(await app.tileCounts()).toMatchObject({ total: 2, completed: 1 });
  });

  test('Restore names the project, and Undo puts it back in Trash', async () => {
    await app.press('Restore', app.within(rows()[0]));
    expect(rows()).toHaveLength(1);
    await undo('Restored “Logo”');
    expect([rows().length, phone.armed]).toEqual([2, []]);
  });

  test('Empty Trash names the count, and waits for a yes', async () => {
    await app.press('Empty Trash');
    expect(app.alerts[0].message).toMatch(/^2 projects will be deleted/);
    await app.answer('Cancel');
    expect(stored()).toHaveLength(2);
    await app.press('Empty Trash');
    await app.answer('Empty Trash');
    expect([stored(), app.sees('Trash is empty')]).toEqual([[], true]);
  });
});

test.each([
  ['tick', () => app.tick('Logo')],
  ['swipe', () => app.swipe(ids.Logo, -150)],
  [
    'Mark complete',
    () =>
      app
        .openRow('Logo')
        .then(() => app.press('Mark complete'))
        .then(() => app.press('Back')),
  ],
  [
    'Move to Trash',
    () =>
      app
        .openRow('Logo')
        .then(() => app.press('Move to Trash'))
        .then(() => app.press('Back')),
  ],
])('a failed %s says so and leaves the screen showing what is stored', async (_, act) => {
  failSql(/^update/);
  await act();
  expect(app.screen.getByTestId('snackbar')).toHaveTextContent('Could not save; try again');
  expect(app.rowNames()).toEqual(['Logo', 'Shop']);
});

test('a double tap on a tick does not also complete the row that slides under the finger', async () => {
  const tapTopTick = async (timestamp) => {
    const tick = app.within(app.row(app.rowNames()[0])).getByRole('checkbox');
    await app.fireEvent.press(tick, { nativeEvent: { timestamp, pageX: 40, pageY: 200 } });
    await app.settle();
  };
  await tapTopTick(1000);
  await tapTopTick(1180);
  expect(stored().map((row) => row.done)).toEqual([1, 0]);
  await tapTopTick(1600);
  expect(stored().map((row) => row.done)).toEqual([1, 1]);
});
