import { AccessibilityInfo } from 'react-native';

import * as rowText from '@/components/projects/priority-label';

import { holdSql, inDays, inMinutes, watchSql } from '../data';
import { sqliteHost } from '../node/sqlite';
import * as app from './driver';
import { chips, lines, sortBy, watchSearch } from './list-driver';

const PROJECTS = [
  { name: 'Logo redesign', clientName: 'Acme Studio', category: 'Design', deadline: inDays(1) },
  { name: 'Acme newsletter', priority: 'urgent', deadline: inDays(5) },
  { name: 'Cards', clientName: 'Acme Studio', completed: true },
  {
    name: 'Portfolio',
    notes: `${'Lorem ipsum. '.repeat(50)}Ask if the ÁCME work can be shown`,
    deadline: inMinutes(2),
  },
  { name: 'Shop', clientName: 'Northwind', deadline: inDays(4) },
];

const highlights = (name) =>
  app
    .within(app.row(name))
    .getAllByTestId('highlight')
    .map((text) => text.props.children);

function watchPhrases() {
  const read = watchSearch('read');
  return () => read.mock.calls.map(([view]) => view.phrase).filter(Boolean);
}

let ids;
beforeEach(async () => {
  ids = await app.launch(PROJECTS, '/projects');
});

test('results are ranked, counted on every chip, highlighted and announced', async () => {
  await app.search(' ACME ');
  expect(app.rowNames()).toEqual(['Acme newsletter', 'Logo redesign', 'Cards', 'Portfolio']);
  expect(chips()).toEqual(['All 4', 'Completed 1', 'Urgent 1', 'Overdue 0']);
  expect([highlights('Logo redesign'), highlights('Portfolio')]).toEqual([['Acme'], ['ÁCME']]);
  expect(app.sees('…Ask if the ÁCME work can be shown')).toBe(true);
  expect(app.screen.getByTestId('result-count')).toHaveTextContent('4 results for acme');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['4 results for acme']]);
  expect(app.field('Search projects').props).toMatchObject({
    maxLength: 200,
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});

describe('debounce', () => {
  test('a burst of typing makes one search, 200 ms after its last key, and re-renders no rows', async () => {
    const searches = watchPhrases();
    const rowRenders = jest.spyOn(rowText, 'PriorityLabel');
    await app.tap('filter-urgent');
    await app.tap('filter-all');
    expect(rowRenders).toHaveBeenCalled();
    rowRenders.mockClear();
    for (const text of ['s', 'sh', 'sho']) {
      await app.type('Search projects', text);
      await app.wait(199);
      expect(app.field('Search projects')).toHaveDisplayValue(text);
    }
    expect([searches(), rowRenders.mock.calls]).toEqual([[], []]);
    await app.wait(1);
    await app.settle();
    expect([searches(), app.rowNames()]).toEqual([['sho'], ['Shop', 'Portfolio']]);
  });

  test('the Search key and emptying the field act at once, and cancel what is pending', async () => {
    const searches = watchPhrases();
    await app.type('Search projects', 'shop');
    await app.fireEvent(app.field('Search projects'), 'submitEditing');
    await app.settle();
    expect(app.rowNames()).toEqual(['Shop']);
    await app.type('Search projects', 'logo');
    await app.type('Search projects', '');
    await app.settle();
    expect(app.rowNames()).toHaveLength(5);
    await app.wait(500);
    expect([searches(), app.rowNames().length]).toEqual([['shop'], 5]);
  });

  test('old rows stay while an answer is slow, and it never replaces a later one', async () => {
    const slow = Promise.withResolvers();
    sqliteHost.around = (_, execute) => slow.promise.then(execute);
    await app.search('nothing');
    await app.search('shop');
    expect([app.rowNames().length, app.sees('No matches')]).toEqual([5, false]);
    slow.resolve();
    await app.settle();
    expect(app.rowNames()).toEqual(['Shop']);
  });
});

test('after half a second of waiting, "Searching…" replaces the old rows and counts', async () => {
  const release = holdSql(/./);
  await app.type('Search projects', 'shop');
  await app.wait(200);
  await app.wait(499);
  expect([app.rowNames().length, app.sees('Searching…')]).toEqual([5, false]);
  await app.wait(1);
  expect([app.rowNames(), app.sees('Searching…'), chips()[0]]).toEqual([[], true, 'All –']);
  release();
  await app.settle();
  expect([app.rowNames(), app.sees('Searching…'), chips()[0]]).toEqual([['Shop'], false, 'All 1']);
});

test('one control clears the search and the chip, and is there only while one narrows the list', async () => {
  const isOffered = () => app.screen.queryByTestId('clear-filters') !== null;
  expect(isOffered()).toBe(false);
  await app.search('acme');
  expect(isOffered()).toBe(true);
  await app.tap('filter-urgent');
  await app.tap('clear-filters');
  expect([app.rowNames().length, app.field('Search projects').props.value, isOffered()]).toEqual([
    5,
    '',
    false,
  ]);
  await app.tap('filter-urgent');
  expect(isOffered()).toBe(true);
});

test('a row marks the fact that found it, and results follow the clock and the date', async () => {
  await app.search('urgent acme monday');
  expect(highlights('Acme newsletter')).toEqual([
    'Acme',
    expect.stringContaining('Mar 8'),
    'Urgent',
  ]);
  await app.search('done');
  expect(highlights('Cards')).toEqual(['Completed']);

  await app.search('overdue');
  expect(app.rowNames()).toEqual([]);
  await app.passMinutes(3);
  expect(highlights('Portfolio')).toEqual(['Overdue']);

  await app.search('today');
  expect(app.rowNames()).toEqual(['Portfolio']);
  jest.setSystemTime(new Date('2027-03-03T23:59:30'));
  await app.passMinutes(1);
  expect(app.rowNames()).toEqual(['Logo redesign']);
});

test('a sort picked during a search lasts for that search only', async () => {
  const sortMenu = () => app.screen.getByTestId('sort-menu');
  await app.search('acme');
  expect(sortMenu()).toHaveTextContent(/Best match/);
  await sortBy('Priority');
  await app.search('acm');
  expect(app.rowNames()).toEqual(['Acme newsletter', 'Portfolio', 'Logo redesign', 'Cards']);
  await app.search('');
  expect(sortMenu()).toHaveTextContent(/Deadline/);
  await app.search('acme');
  expect(sortMenu()).toHaveTextContent(/Best match/);
});

test('when the chip hides every match, one tap shows them, and Clear resets both', async () => {
  await app.tap('filter-urgent');
  await app.search('north');
  expect([app.sees('No matches'), app.sees(/Showing results/)]).toEqual([true, false]);
  await app.press('Show 1 in All');
  expect(app.rowNames()).toEqual(['Shop']);
  await app.tap('filter-urgent');
  await app.press('Clear');
  expect([app.rowNames().length, app.field('Search projects').props.value]).toEqual([5, '']);
});

test('close matches are counted, highlighted and listed beneath any matches', async () => {
  await app.search('acme logo');
  expect([lines(), chips()[0]]).toEqual([['# Close matches', 'Logo redesign'], 'All 1']);
  expect([app.sees('No matches'), app.sees('Clear')]).toEqual([false, false]);
  expect(highlights('Logo redesign')).toEqual(['Logo', 'Acme']);

  await app.create({ name: 'Invoice', notes: 'For the Acme logo', date: inDays(9) });
  await app.search('acme logo');
  expect([lines(), chips()[0]]).toEqual([['Invoice', '# Close matches', 'Logo redesign'], 'All 2']);
});

describe('a guess', () => {
  const GUESSED = ['# Showing results for “northwind”', 'Shop'];

  test('is listed at once under its reading, and the field keeps what was typed', async () => {
    await app.search('nortwind');
    expect([lines(), chips()[0], highlights('Shop')]).toEqual([GUESSED, 'All 1', ['Northwind']]);
    expect(app.field('Search projects')).toHaveDisplayValue('nortwind');
    expect(app.screen.getByTestId('result-count')).toHaveTextContent('1 result for northwind');
  });

  test('names the word that it leaves out', async () => {
    await app.search('acme logo sketch');
    expect(lines()).toEqual([
      '# Showing results for “acme logo”, without “sketch”',
      'Logo redesign',
    ]);
    expect(app.screen.getByTestId('result-count')).toHaveTextContent(
      '1 result for acme logo, without sketch',
    );
  });

  test('says so on a row that leaves out another word than the line above it', async () => {
    await app.search('acme studio newsletter');
    expect(lines().slice(0, 3)).toEqual([
      '# Showing results for “acme newsletter”, without “studio”',
      'Acme newsletter',
      'Logo redesign',
    ]);
    expect(app.row('Acme newsletter')).not.toHaveTextContent(/Without/);
    expect(app.row('Logo redesign')).toHaveTextContent(/Without “newsletter”/);
  });

  test('is one tap away when the chip hides it', async () => {
    await app.tap('filter-completed');
    await app.search('nortwind');
    expect(lines()).toEqual(['# No matches']);
    await app.press('Show 1 in All');
    expect(lines()).toEqual(GUESSED);
  });

  test('follows trashing and restoring', async () => {
    await app.swipe(ids.Shop, -150);
    await app.search('nortwind');
    expect([lines(), app.sees(/in All/)]).toEqual([['# No matches'], false]);
    await app.press('Undo');
    expect(lines()).toEqual(GUESSED);
  });

  test('finds the word list ready, soon after launch', async () => {
    await app.wait(500);
    const statements = watchSql(/./);
    await app.search('nortwind');
    const firstGuess = statements.splice(0).length;
    await app.search('northwnd');
    expect([lines(), statements.length]).toEqual([GUESSED, firstGuess]);
  });
});

test('results and counts follow completions, the clock, edits and category renames', async () => {
  await app.search('acme');
  await app.tick('Acme newsletter');
  await app.passMinutes(3);
  expect(chips()).toEqual(['All 4', 'Completed 2', 'Urgent 0', 'Overdue 1']);

  await app.openRow('Cards');
  await app.press('Edit');
  await app.type('Client', '');
  await app.press('Save');
  await app.press('Back');
  expect([chips()[0], app.field('Search projects').props.value]).toEqual(['All 3', 'acme']);

  await app.search('branding');
  await app.tap('tab-dashboard');
  await app.press('Settings');
  await app.press('Rename Design');
  await app.type('Category name', 'Branding');
  await app.press('Save');
  await app.press('Back');
  await app.tap('tab-projects');
  expect(app.rowNames()).toEqual(['Logo redesign']);
});
