import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { cancelQuestions } from '@/components/ui/confirm';
import { colors } from '@/constants/theme';
import { refreshStored } from '@/hooks/queries/query-client';

import { failSql, inDays, inMinutes, MIXED, numbered, stored } from '../data';
import { sqliteHost } from '../node/sqlite';
import { reports } from '../reports';
import * as app from './driver';
import { lines, scrollTo, sortBy, watchSearch } from './list-driver';

const MINUTES_TO_MIDNIGHT = 14 * 60;
const afterMidnight = (days, minutes) => inMinutes(MINUTES_TO_MIDNIGHT + days * 1440 + minutes);

describe('headings', () => {
  beforeEach(() =>
    app.launch(
      [
        { name: 'This morning', deadline: inMinutes(-1) },
        { name: 'Tonight', deadline: afterMidnight(0, -1), priority: 'urgent' },
        { name: 'Midnight', deadline: afterMidnight(0, 0) },
        { name: 'Day seven', deadline: afterMidnight(7, -1) },
        { name: 'Day eight', deadline: afterMidnight(7, 0) },
        { name: 'Done', deadline: inDays(-3), priority: 'urgent', completed: true },
      ],
      '/projects',
    ),
  );

  test('divide All by calendar day, and follow the clock', async () => {
    expect(lines().join(' ')).toBe(
      '# Overdue This morning # Today Tonight # Next 7 days Midnight Day seven ' +
        '# Later Day eight # Completed Done',
    );
    jest.setSystemTime(Date.parse(afterMidnight(0, 5)));
    await app.setAppState('active');
    expect(lines().join(' ')).toBe(
      '# Overdue This morning Tonight Midnight # Next 7 days Day seven Day eight # Completed Done',
    );
  });

  test('are left out under another chip and in a search', async () => {
    await app.tap('filter-overdue');
    expect(lines()).toEqual(['This morning']);
    await app.tap('filter-all');
    await app.search('on');
    await sortBy('Deadline');
    expect(lines()).toEqual(['Tonight', 'Done']);
  });

  test('sit above rows that leave out 23:59, and dim a completed priority', () => {
    const textIn = (name, text) => app.within(app.row(name)).getByText(text);
    expect(textIn('Tonight', 'Today')).toBeOnTheScreen();
    expect(textIn('This morning', /Today, 0?9:59/)).toBeOnTheScreen();
    expect(textIn('Tonight', 'Urgent')).toHaveStyle({ color: colors.warning });
    expect(textIn('Done', 'Urgent')).toHaveStyle({ color: colors.placeholder });
  });
});

describe('sort', () => {
  const BY_PRIORITY = ['Rush', 'Late', 'Soon', '# Completed', 'Done early'];
  beforeEach(() => app.launch(MIXED, '/projects'));

  test('by priority keeps Completed below, and by last update has no groups', async () => {
    await sortBy('Priority');
    expect(lines()).toEqual(BY_PRIORITY);
    await app.tick('Late');
    await sortBy('Recently updated');
    expect(lines()).toEqual(['Late', 'Soon', 'Rush', 'Done early']);
  });

  test('survives a restart, unless it was picked for a search', async () => {
    await sortBy('Priority');
    await app.search('o');
    await sortBy('Recently updated');
    await app.quit();
    await app.launch([], '/projects');
    expect(app.screen.getByTestId('sort-menu')).toHaveTextContent(/Priority/);
    expect(lines()).toEqual(BY_PRIORITY);
  });

  test('still applies when it cannot be stored', async () => {
    failSql(/^update "settings"/);
    await sortBy('Priority');
    expect([lines(), stored('settings')[0].sort]).toEqual([BY_PRIORITY, 'deadline']);
    expect(reports).toHaveLength(1);
  });
});

describe('a menu', () => {
  const touch = async (target, timestamp, pageX) => {
    await app.fireEvent.press(target, { nativeEvent: { timestamp, pageX, pageY: 80 } });
    await app.settle();
  };
  const backdrop = () => app.screen.getByTestId('dialog-backdrop', { includeHiddenElements: true });
  beforeEach(() => app.launch(MIXED, '/projects'));

  test('ignores a second tap where it was opened, but not one elsewhere', async () => {
    await touch(app.screen.getByTestId('sort-menu'), 1000, 330);
    await touch(backdrop(), 1150, 332);
    await touch(app.screen.getByRole('radio', { name: 'Priority' }), 1500, 328);
    expect(app.sees('Sort by')).toBe(true);
    await touch(backdrop(), 1550, 200);
    expect(app.sees('Sort by')).toBe(false);
  });

  test('loses no tap to the keyboard', async () => {
    jest.spyOn(Keyboard, 'dismiss');
    await app.tap('sort-menu');
    const [choices] = app.screen.container.queryAll(
      ({ props }) => props.role === 'radiogroup' && props['aria-label'] === 'Sort by',
    );
    expect(choices).toHaveProp('keyboardShouldPersistTaps', 'handled');
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  test.each(['sort-menu', 'category-filter'])('from %s closes with the questions', async (menu) => {
    await app.tap(menu);
    expect(app.sees('Cancel')).toBe(true);
    await app.act(cancelQuestions);
    expect(app.sees('Cancel')).toBe(false);
  });

  test('closes when a link opens another screen, and opens again afterwards', async () => {
    await app.tap('sort-menu');
    await app.act(() => router.push('/settings'));
    await app.settle();
    await app.press('Back');
    expect(app.sees('Sort by')).toBe(false);
    await app.tap('sort-menu');
    expect(app.sees('Sort by')).toBe(true);
  });
});

test('having no projects is told from having no matches', async () => {
  await app.launch([], '/projects');
  await app.tap('filter-urgent');
  expect(app.sees('No projects')).toBe(true);
  await app.create({ name: 'Logo', date: inDays(1) });
  await app.tap('filter-urgent');
  expect(app.sees('No matches')).toBe(true);
});

describe('a new project', () => {
  test('is not left hidden by the filter or the search', async () => {
    await app.launch(MIXED.slice(0, 1), '/projects');
    await app.tap('filter-completed');
    await app.search('early');
    await app.create({ name: 'Fresh', date: inDays(1) });
    expect(app.rowNames()).toEqual(['Fresh', 'Done early']);
  });

  test('is brought into view from many pages down, without reading the rows between', async () => {
    await app.launch(numbered(400, (index) => ({ deadline: inDays(index < 300 ? 1 : 20) })));
    const read = watchSearch('read');
    await app.create({ name: 'Fresh', date: inDays(10) });
    await app.wait(500);
    expect(app.rowNames().join()).toContain('Project 299,Fresh,Project 300');
    for (const [, page] of read.mock.calls) expect(page).toEqual({ offset: 275, limit: 75 });
  });

  test('once shown, pulls back neither this list nor the next', async () => {
    await app.launch(numbered(200));
    await app.create({ name: 'Fresh', date: inDays(10) });
    await app.settle();
    await app.wait(500);
    await scrollTo(0);
    await app.tick('Project 0');
    expect(app.rowNames()[0]).toBe('Project 1');

    await sortBy('Priority');
    expect(app.rowNames()[0]).toBe('Project 1');
  });

  test('is brought into view though a refresh interrupts the reading', async () => {
    await app.launch(numbered(120));
    const read = watchSearch('read');
    const { around } = sqliteHost;
    sqliteHost.around = (source, execute) => {
      if (read.mock.lastCall?.[1].offset > 0) {
        sqliteHost.around = around;
        void refreshStored();
      }
      return around(source, execute);
    };
    await app.create({ name: 'Fresh', date: inDays(10) });
    await app.settle();
    expect(app.rowNames()).toContain('Fresh');
  });
});

test('only the rows around the view are read, on the way down, after a write and on the way up', async () => {
  await app.launch(numbered(160), '/projects');
  const read = watchSearch('read');
  for (const y of [4000, 4100, 6500, 9000, 11_000]) await scrollTo(y);
  await app.tick('Project 112');
  expect(app.rowNames().join()).toContain('Project 111,Project 113');
  await scrollTo(0);
  expect(lines().slice(0, 2)).toEqual(['# Next 7 days', 'Project 0']);
  expect(read.mock.calls.map(([, { offset, limit }]) => `${offset}-${offset + limit}`)).toEqual([
    '0-75',
    '25-100',
    '50-125',
    '75-150',
    '75-150',
    '0-50',
  ]);
});
