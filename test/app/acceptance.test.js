import { onlineManager } from '@tanstack/react-query';

import { colors } from '@/constants/theme';

import { inDays, inMinutes, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

test('1. Create first project', async () => {
  await app.launch();
  expect(app.sees('No projects yet')).toBe(true);
  await app.create({
    name: 'Logo redesign',
    client: 'Acme Studio',
    category: 'Design',
    priority: 'high',
    date: inDays(3),
  });
  expect(app.pathname()).toBe('/projects');
  expect(app.rowNames()).toEqual(['Logo redesign']);
  expect(app.row('Logo redesign')).toHaveTextContent(/Acme Studio · Design.*Sat, Mar 6High/);
  expect(await app.tileCounts()).toEqual({ total: 1, urgent: 0, completed: 0, overdue: 0 });
});

test('2. Name validation', async () => {
  await app.launch();
  await app.create({ name: '   ', category: 'Design', date: inDays(3) });
  expect(app.sees('Name is required')).toBe(true);
  expect(app.pathname()).toBe('/editor');
  expect([stored(), stored('categories')]).toEqual([[], []]);
});

test('3. Overdue', async () => {
  await app.launch([{ name: 'Pitch', deadline: inMinutes(1) }, { name: 'Later' }], '/projects');
  expect(app.row('Pitch')).toHaveStyle({ backgroundColor: colors.card });
  await app.passMinutes(2);
  expect(app.row('Pitch')).toHaveStyle({ backgroundColor: colors.dangerSurface });
  await app.tap('filter-overdue');
  expect(app.rowNames()).toEqual(['Pitch']);
  expect((await app.tileCounts()).overdue).toBe(1);
});

test('4. Urgent filter', async () => {
  await app.launch([{ name: 'Calm' }, { name: 'Rush', priority: 'urgent' }], '/projects');
  await app.tap('filter-urgent');
  expect(app.rowNames()).toEqual(['Rush']);
});

test('5. Complete', async () => {
  await app.launch([{ name: 'Pitch', deadline: inDays(-1) }], '/projects');
  await app.openRow('Pitch');
  await app.press('Mark complete');
  await app.press('Back');
  await app.tap('filter-completed');
  expect(app.rowNames()).toEqual(['Pitch']);
  expect(app.row('Pitch')).toHaveStyle({ backgroundColor: colors.card });
  expect(await app.tileCounts()).toMatchObject({ overdue: 0, completed: 1 });
});

test('6. Search', async () => {
  await app.launch(
    [
      { name: 'Logo', clientName: 'Acme Studio' },
      { name: 'Shop', clientName: 'Northwind' },
    ],
    '/projects',
  );
  await app.search('acme');
  expect(app.rowNames()).toEqual(['Logo']);
  await app.search('');
  expect(app.rowNames()).toEqual(['Logo', 'Shop']);
});

test('7. Trash and restore', async () => {
  const ids = await app.launch(
    [{ name: 'Logo', clientName: 'Acme', category: 'Design', notes: 'Blue' }],
    '/projects',
  );
  const before = stored();
  await app.swipe(ids.Logo, -150);
  expect((await app.tileCounts()).total).toBe(0);
  await app.tap('tab-trash');
  await app.press('Restore');
  expect((await app.tileCounts()).total).toBe(1);
  expect(stored()).toEqual(before);
});

test('8. Permanent delete', async () => {
  await app.launch([{ name: 'Logo', trashed: true }], '/trash');
  await app.press('Delete forever');
  expect(app.alerts[0].message).toMatch('“Logo” will be deleted');
  await app.answer('Delete forever');
  expect(app.sees('Trash is empty')).toBe(true);
  expect(stored()).toEqual([]);
});

test('9. Reminder fires', async () => {
  phone.permission = 'granted';
  await app.launch();
  await app.create({
    name: 'Pitch',
    client: 'Acme',
    date: inMinutes(2),
    time: inMinutes(2),
    reminder: 0,
  });
  await app.setAppState('background');
  await app.passMinutes(1);
  expect(phone.rung).toEqual([]);
  await app.passMinutes(1);
  expect(phone.rung.map(({ request }) => request.content)).toMatchObject([
    { title: 'Pitch', body: 'Acme · Due Wed, Mar 3, 10:02' },
  ]);
  await app.tapNotification();
  expect(app.pathname()).toBe(`/project/${stored()[0].id}`);
  expect(app.button('Mark complete')).toBeVisible();
});

test('10. Reminder cancelled', async () => {
  phone.permission = 'granted';
  await app.launch([{ name: 'Pitch', deadline: inMinutes(2), reminderOffsetMin: 0 }], '/projects');
  expect(phone.armedTitles).toEqual(['Pitch']);
  await app.tick('Pitch');
  await app.passMinutes(3);
  expect(phone.rung).toEqual([]);
});

describe('in airplane mode', () => {
  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => onlineManager.setOnline(true));

  test('11. Offline', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch');
    await app.launch();
    await app.create({ name: 'Logo', date: inDays(3) });
    await app.openRow('Logo');
    await app.press('Edit');
    await app.type('Name', 'Logo v2');
    await app.press('Save');
    expect(app.screen.getByRole('heading', { name: 'Logo v2' })).toBeVisible();
    await app.press('Move to Trash');
    await app.tap('tab-trash');
    await app.press('Delete forever');
    await app.answer('Delete forever');
    expect(stored()).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

test('12. Category in use', async () => {
  await app.launch([{ name: 'Logo', category: 'Design', trashed: true }]);
  await app.press('Settings');
  await app.press('Delete Design');
  expect(app.sees("Can't delete: 1 project uses it (1 in Trash)")).toBe(true);
  expect(stored('categories')).toHaveLength(1);
});
