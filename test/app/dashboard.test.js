import { colors } from '@/constants/theme';

import { inDays, inMinutes, MIXED, NOW, numbered, stored, watchSql } from '../data';
import * as app from './driver';
import { sortBy } from './list-driver';

const PAGE_READS = /json_object\(\s*'id'/;

const textsOf = (testId) =>
  app.screen.getAllByTestId(testId).map((row) => app.within(row).getByRole('button'));

describe('Dashboard', () => {
  test('Due soon has the next five active projects, and opens them', async () => {
    const ids = await app.launch([
      ...MIXED,
      ...numbered(4, (index) => ({ deadline: inDays(5 + index) })),
    ]);
    const rows = textsOf('due-soon-row');
    const expected = [
      /^Soontoday, 11:00/,
      /^Rush.*in 2 days.*Urgent/,
      /^Project 0/,
      /^Project 1/,
      /^Project 2/,
    ];
    expect(rows).toHaveLength(5);
    rows.forEach((row, index) => expect(row).toHaveTextContent(expected[index]));
    await app.tap(rows[1]);
    expect(app.pathname()).toBe(`/project/${ids.Rush}`);
  });

  test('the sun shines only when nothing is upcoming or overdue, and a tile at zero is grey', async () => {
    await app.launch(MIXED.slice(0, 2));
    const overdueCount = () => app.within(app.screen.getByTestId('tile-overdue')).getByText(/^\d$/);
    expect(app.sees('Nothing upcoming')).toBe(false);
    expect(overdueCount()).toHaveStyle({ color: colors.danger });
    await app.tap(textsOf('overdue-row')[0]);
    await app.press('Mark complete');
    await app.press('Back');
    expect([app.sees('Nothing upcoming'), app.sees('No projects yet')]).toEqual([true, false]);
    expect(overdueCount()).toHaveStyle({ color: colors.secondary });
  });

  test('Overdue has the three most recently missed, and leads to the rest', async () => {
    await app.launch(numbered(5, (index) => ({ deadline: inDays(index - 5), category: 'Admin' })));
    const rows = textsOf('overdue-row');
    const expected = [/^Project 4yesterday· Admin/, /^Project 3/, /^Project 2/];
    expect(rows).toHaveLength(3);
    rows.forEach((row, index) => expect(row).toHaveTextContent(expected[index]));
    await app.press('2 more');
    expect(app.screen.getByTestId('filter-overdue')).toBeChecked();
  });

  test('Due soon counts what else falls in the next 7 days, by the date', async () => {
    await app.launch(numbered(9, (index) => ({ deadline: inDays(index + 1) })));
    expect(app.button('2 more in the next 7 days')).toBeVisible();
    jest.setSystemTime(new Date('2027-03-04T00:00:00'));
    await app.setAppState('active');
    expect(app.button('3 more in the next 7 days')).toBeVisible();
  });

  test('the rest of the week says how many are due today, and opens by deadline at the first', async () => {
    const deadline = (index) => (index < 60 ? inDays(index - 60) : inMinutes((index - 59) * 110));
    await app.launch(
      numbered(100, (index) => ({ deadline: deadline(index) })),
      '/projects',
    );
    await sortBy('Recently updated');
    await app.search('project 1');
    await app.tap('tab-dashboard');
    await app.press('35 more in the next 7 days (2 today)');
    expect(app.screen.getByTestId('sort-menu')).toHaveTextContent(/Deadline/);
    expect(app.rowNames().slice(0, 2)).toEqual(['Project 65', 'Project 66']);
  });

  test.each(['Late', 'Soon'])('the tick of “%s” completes it, with an Undo', async (name) => {
    await app.launch(MIXED);
    const before = stored();
    await app.tap(app.screen.getByRole('checkbox', { name: `Complete ${name}` }));
    expect([app.sees(name), app.snackbars()]).toEqual([false, [`Completed “${name}”`]]);
    await app.press('Undo');
    expect([app.sees(name), stored()]).toEqual([true, before]);
  });

  test('each tile lists as many rows as it counts, whatever was searched before', async () => {
    await app.launch(MIXED, '/projects');
    expect(await app.tileCounts()).toEqual({ total: 4, urgent: 1, completed: 1, overdue: 1 });
    const expected = {
      urgent: ['Rush'],
      completed: ['Done early'],
      overdue: ['Late'],
      total: ['Late', 'Soon', 'Rush', 'Done early'],
    };
    for (const [tile, names] of Object.entries(expected)) {
      await app.tap('tab-projects');
      await app.search('soon');
      await app.tap('tab-dashboard');
      await app.tap(`tile-${tile}`);
      expect(app.rowNames()).toEqual(names);
      expect(app.field('Search projects')).toHaveDisplayValue('');
    }
  });
});

describe('time', () => {
  test('a minute tick reads rows only when a deadline has passed', async () => {
    await app.launch([{ name: 'Pitch', deadline: inMinutes(3) }], '/projects');
    const reads = watchSql(PAGE_READS);
    await app.passMinutes(2);
    expect(reads).toEqual([]);
    await app.passMinutes(1);
    expect(app.row('Pitch')).toHaveTextContent(/Overdue · Today, 10:03/);
  });

  test('a foreground catches up with the clock, forwards or back', async () => {
    await app.launch([{ name: 'Pitch', deadline: inDays(1) }]);
    for (const [time, overdue] of [
      [inDays(2), 1],
      [NOW, 0],
    ]) {
      await app.setAppState('background');
      jest.setSystemTime(new Date(time));
      await app.setAppState('active');
      expect((await app.tileCounts()).overdue).toBe(overdue);
    }
  });

  test('"tomorrow" becomes "today" at midnight', async () => {
    jest.setSystemTime(new Date('2027-03-03T23:59:00'));
    await app.launch([{ name: 'Pitch', deadline: inDays(1) }]);
    expect(app.sees('tomorrow, 10:00')).toBe(true);
    await app.passMinutes(1);
    expect(app.sees('today, 10:00')).toBe(true);
  });
});

test('Detail shows every field, and the data outlives a relaunch', async () => {
  await app.launch();
  await app.create({
    name: 'Logo',
    client: 'Acme',
    category: 'Design',
    priority: 'high',
    date: inDays(3),
    notes: 'Blue\nBold',
  });
  const [{ id }] = stored();
  await app.quit();
  await app.launch([], `/project/${id}`);
  const shown = [
    'Logo',
    'Acme',
    'Design',
    'High',
    'Sat, Mar 6, 23:59',
    '1 day before',
    'Wed, Mar 3, 10:00',
    'Blue\nBold',
    'Active',
  ];
  expect(shown.filter((text) => !app.sees(text))).toEqual([]);
  await app.passMinutes(5);
  await app.press('Mark complete');
  expect(app.screen.getByTestId('status-badge')).toHaveTextContent('Completed');
  expect(app.sees('Wed, Mar 3, 10:05')).toBe(true);
});
