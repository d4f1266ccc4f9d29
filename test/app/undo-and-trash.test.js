import { failSql, inDays, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const PROJECTS = [
  { name: 'Logo', category: 'Design', deadline: inDays(2), reminderOffsetMin: 60 },
  { name: 'Shop', category: 'Design', deadline: inDays(3), reminderOffsetMin: 60 },
];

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

  test('a short or steep drag does nothing', async () => {
    const before = stored();
    await app.swipe(ids.Logo, -60);
    await app.swipe(ids.Logo, 120, 200);
    expect([stored(), app.pathname()]).toEqual([before, '/projects']);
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
  test('is replaced by a second swipe, which restarts its five seconds', async () => {
    await app.swipe(ids.Logo, -150);
    await app.wait(4000);
    await app.swipe(ids.Shop, -150);
    await app.wait(4900);
    expect(app.screen.getByTestId('snackbar')).toHaveTextContent('Moved “Shop” to TrashUndo');
    await app.wait(600);
    expect(app.screen.queryByTestId('snackbar')).toBeNull();
  });

  test('undoes the last action alone, from Detail and across tabs', async () => {
    await app.swipe(ids.Logo, -150);
    await app.openRow('Shop');
    await app.press('Move to Trash');
    await app.tap('tab-dashboard');
    await app.press('Undo');
    expect(stored().map((row) => row.deleted_at !== null)).toEqual([true, false]);
    expect(phone.armedTitles).toEqual(['Shop']);
  });

  test('never brings back a project deleted forever', async () => {
    await app.swipe(ids.Logo, -150);
    await app.tap('tab-trash');
    await app.press('Delete forever');
    await app.answer('Delete forever');
    await app.press('Undo');
    expect([stored().length, app.sees('This project no longer exists')]).toEqual([1, true]);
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
