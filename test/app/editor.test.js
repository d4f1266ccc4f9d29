import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { failSql, inDays, inMinutes, numbered, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

async function openEditor(projects) {
  await app.launch(projects);
  await app.press('New project');
}

test('overlong text is kept in its field and refused with the limit', async () => {
  await openEditor();
  await app.fillEditor({ name: 'x'.repeat(101), notes: 'x'.repeat(5001) });
  await app.press('Save');
  const errors = app.screen.getAllByRole('alert').map((alert) => alert.props.children);
  expect(errors).toEqual([
    'Name can be at most 100 characters; this is 101',
    'Deadline is required',
    'Notes can be at most 5000 characters; this is 5001',
  ]);
  expect(app.field('Name')).toHaveDisplayValue('x'.repeat(101));
  expect(stored()).toEqual([]);
});

test('a past deadline warns and still saves, with no reminder and no prompt', async () => {
  await openEditor();
  await app.fillEditor({ name: 'Late', date: inDays(-1) });
  expect([
    app.sees('This deadline has already passed'),
    app.sees('Reminder time has passed'),
  ]).toEqual([true, true]);
  await app.press('Save');
  expect([app.rowNames(), phone.armed, phone.prompts]).toEqual([['Late'], [], 0]);
});

test('changing the date keeps the time, and the editor says when the reminder rings', async () => {
  phone.permission = 'granted';
  await openEditor();
  await app.fillEditor({ name: 'Logo', time: inMinutes(30), reminder: 60 });
  await app.pick('Deadline date', inDays(20));
  expect(app.sees('Reminds you Tue, Mar 23, 09:30')).toBe(true);
  await app.press('Save');
  expect(stored()[0].deadline).toBe('2027-03-23T14:30:00.000Z');
});

test.each([
  ['deadline-today', '2027-03-13T22:00:00.000Z'],
  ['deadline-tomorrow', '2027-03-14T21:00:00.000Z'],
  ['deadline-week', '2027-03-20T21:00:00.000Z'],
])('%s sets the date and keeps the time, across a clock change', async (chip, deadline) => {
  jest.setSystemTime(new Date('2027-03-13T10:00'));
  await openEditor();
  await app.fillEditor({ name: 'Logo', time: inMinutes(420) });
  await app.tap(chip);
  expect(app.screen.getByTestId(chip)).toBeChecked();
  await app.press('Save');
  expect(stored()[0].deadline).toBe(deadline);
});

test.each([
  ['2037-03-02T12:00', false],
  ['2072-03-06T12:00', true],
])('a deadline on %s warns of being far off: %s', async (date, warns) => {
  await openEditor();
  await app.fillEditor({ name: 'Logo', date });
  expect(app.sees('This deadline is more than ten years ahead')).toBe(warns);
});

test('a category is picked from the chips, which typing narrows', async () => {
  await openEditor([
    { name: 'A', category: 'Édition' },
    { name: 'B', category: 'Design' },
  ]);
  await app.type('Category', 'edi');
  expect(app.screen.queryByRole('radio', { name: 'Design' })).toBeNull();
  await app.tap(app.screen.getByRole('radio', { name: 'Édition' }));
  expect(app.field('Category')).toHaveDisplayValue('Édition');
});

test('the chosen category’s chip is shown among any number, and a second tap clears it', async () => {
  await openEditor(numbered(30, (index) => ({ category: `Kind ${index + 10}` })));
  await app.type('Category', 'kind 39');
  await app.tap(app.screen.getByRole('radio', { name: 'Kind 39', checked: true }));
  expect(app.field('Category')).toHaveDisplayValue('');
});

test('a category that differs by an accent is offered, and not taken as chosen', async () => {
  await openEditor([{ name: 'A', category: 'Får' }]);
  await app.type('Category', 'Far');
  expect(app.screen.getByRole('radio', { name: 'Får' })).not.toBeChecked();
});

test('known clients are offered most recent first, narrowed by what is typed', async () => {
  await openEditor([
    { name: 'A', clientName: 'acme studio' },
    { name: 'B', clientName: 'Café Lumière' },
    { name: 'C', clientName: 'Northwind', completed: true },
    { name: 'D', clientName: 'Acme Studio' },
    { name: 'E', clientName: 'Binned Ltd', trashed: true },
  ]);
  const offered = () =>
    app.screen
      .getAllByTestId('client-suggestion')
      .map((chip) => app.within(chip).getByText(/./).props.children);
  expect(offered()).toEqual(['Acme Studio', 'Northwind', 'Café Lumière']);
  await app.type('Client', 'LUMIE');
  await app.tap('client-suggestion');
  expect(app.field('Client')).toHaveDisplayValue('Café Lumière');
});

test('a completed project’s past deadline draws no warning', async () => {
  const project = { name: 'Logo', deadline: inDays(-1), reminderOffsetMin: 60, completed: true };
  await app.launch([project], (ids) => `/editor?id=${ids.Logo}`);
  expect([app.sees('Edit project'), app.sees(/has (already )?passed/)]).toEqual([true, false]);
});

describe('the reminder', () => {
  beforeEach(async () => {
    phone.permission = 'granted';
    await openEditor();
  });

  test('of a deadline with only a date is shown moved, with the reason, and told after Save', async () => {
    await app.fillEditor({ name: 'Logo', date: inDays(3) });
    expect(app.sees('Reminds you Fri, Mar 5, 09:00')).toBe(true);
    expect(app.sees('Moved from 23:59, so as not to ring at night.')).toBe(true);
    await app.press('Save');
    expect(app.snackbars()).toEqual(['Saved. Reminds you Fri, Mar 5, 09:00']);
  });

  test('keeps its chip when that time has passed, and rings later instead', async () => {
    await app.fillEditor({ name: 'Logo', date: inDays(0) });
    expect(app.screen.getByTestId('reminder-1440')).toBeChecked();
    expect(app.sees('Reminder time has passed')).toBe(true);
    expect(app.sees('Reminds you Wed, Mar 3, 18:00 instead.')).toBe(true);
    await app.press('Save');
    expect(app.snackbars()).toEqual(['Saved. Reminds you Wed, Mar 3, 18:00']);
    for (const open of [() => app.openRow('Logo'), () => app.press('Edit')]) {
      await open();
      expect([app.sees('Reminds you Wed, Mar 3, 18:00'), app.sees(/passed/)]).toEqual([
        true,
        false,
      ]);
    }
  });

  test.each([
    ['from today to Friday', 0, { date: inDays(2) }, 'Thu, Mar 4, 09:00'],
    ['from next week to today', 7, { date: inDays(0), time: inMinutes(420) }, 'Wed, Mar 3, 16:00'],
  ])('follows a deadline that moves %s', async (_, days, moved, rings) => {
    await app.fillEditor({ name: 'Logo', date: inDays(days) });
    await app.press('Save');
    await app.openRow('Logo');
    await app.press('Edit');
    await app.fillEditor(moved);
    await app.press('Save');
    expect(app.snackbars()).toEqual([`Saved. Reminds you ${rings}`]);
    expect([app.sees('1 day before'), app.sees(`Reminds you ${rings}`)]).toEqual([true, true]);
  });

  test('that has rung has passed, in Detail, the editor and the snackbar alike', async () => {
    await app.fillEditor({ name: 'Logo', date: inDays(1) });
    await app.press('Save');
    jest.setSystemTime(Date.parse(inMinutes(479)));
    await app.passMinutes(1);
    for (const open of [app.tapNotification, () => app.press('Edit')]) {
      await open();
      expect([app.sees('Reminder time has passed'), app.sees(/18:00/)]).toEqual([true, false]);
    }
    await app.type('Notes', 'Blue');
    await app.press('Save');
    expect(app.snackbars()).toEqual(['Saved. Reminder time has passed']);
  });
});

test('a double tap on Save makes one project', async () => {
  await openEditor();
  await app.fillEditor({ name: 'Logo', date: inDays(3) });
  const { onClick } = app.button('Save').props;
  await act(() => [onClick({ nativeEvent: {} }), onClick({ nativeEvent: {} })]);
  await app.settle();
  expect(stored()).toHaveLength(1);
});

test('a failed save says so, keeps the form and leaves nothing behind', async () => {
  await openEditor();
  await app.fillEditor({ name: 'Logo', category: 'Design', date: inDays(3) });
  const mend = failSql(/insert into "projects"/);
  await app.press('Save');
  expect(app.sees('Could not save; try again')).toBe(true);
  expect(app.field('Name')).toHaveDisplayValue('Logo');
  expect([stored(), stored('categories')]).toEqual([[], []]);
  mend();
  await app.press('Save');
  expect(app.rowNames()).toEqual(['Logo']);
});

describe.each([
  ['Cancel', () => app.press('Cancel')],
  // Android's Back button and the iOS dismiss gesture both reach the router as this.
  [
    'going back',
    async () => {
      await act(() => router.back());
      await app.settle();
    },
  ],
])('%s', (_, leave) => {
  test('leaves at once when nothing differs', async () => {
    await openEditor();
    await app.type('Name', 'L');
    await app.type('Name', '');
    await leave();
    expect(app.pathname()).toBe('/');
  });

  test('asks first when something changed', async () => {
    await openEditor();
    await app.type('Name', 'Logo');
    await leave();
    await app.answer('Keep editing');
    expect(app.field('Name')).toHaveDisplayValue('Logo');
    await leave();
    await app.answer('Discard');
    expect([app.pathname(), stored()]).toEqual(['/', []]);
  });
});

test('an edit returns to Detail, whose Back returns to the list', async () => {
  const ids = await app.launch([{ name: 'Logo', notes: 'Blue' }], '/projects');
  await app.openRow('Logo');
  await app.press('Edit');
  await app.type('Client', 'Acme');
  await app.press('Save');
  expect([app.pathname(), app.sees('Acme'), app.sees('Blue')]).toEqual([
    `/project/${ids.Logo}`,
    true,
    true,
  ]);
  await app.press('Back');
  expect(app.pathname()).toBe('/projects');
});

test('a link to edit a trashed or deleted project shows it read-only, or that it is gone', async () => {
  await app.launch([{ name: 'Logo', trashed: true }], (ids) => `/editor?id=${ids.Logo}`);
  expect(app.screen.getByTestId('status-badge')).toHaveTextContent('In Trash');
  expect(app.screen.getAllByRole('button')).toEqual([app.button('Back'), app.button('Restore')]);
  await app.quit();
  await app.launch([], '/editor?id=gone');
  expect(app.sees('This project no longer exists')).toBe(true);
});
