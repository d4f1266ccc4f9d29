import { AccessibilityInfo } from 'react-native';

import * as rowText from '@/components/projects/priority-label';

import { inDays, inMinutes, watchSql } from '../data';
import { sqliteHost } from '../node/sqlite';
import * as app from './driver';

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
const SCANS = /group_concat\("projects"."seq"/;

const chips = () =>
  ['all', 'completed', 'urgent', 'overdue'].map(
    (filter) =>
      app.within(app.screen.getByTestId(`filter-${filter}`)).getByText(/\d/).props.children,
  );
const highlights = (name) =>
  app
    .within(app.row(name))
    .getAllByTestId('highlight')
    .map((text) => text.props.children);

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
    const scans = watchSql(SCANS);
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
    expect([scans, rowRenders.mock.calls]).toEqual([[], []]);
    await app.wait(1);
    await app.settle();
    expect([scans.length, app.rowNames()]).toEqual([1, ['Shop', 'Portfolio']]);
  });

  test('the Search key and emptying the field act at once, and cancel what is pending', async () => {
    const scans = watchSql(SCANS);
    await app.type('Search projects', 'shop');
    await app.fireEvent(app.field('Search projects'), 'submitEditing');
    await app.settle();
    expect(app.rowNames()).toEqual(['Shop']);
    await app.type('Search projects', 'logo');
    await app.type('Search projects', '');
    await app.settle();
    expect(app.rowNames()).toHaveLength(5);
    await app.wait(500);
    expect([scans.length, app.rowNames().length]).toEqual([1, 5]);
  });

  test('old rows stay while an answer is slow, and it never replaces a later one', async () => {
    const slow = Promise.withResolvers();
    sqliteHost.around = (source, execute) =>
      SCANS.test(source) ? slow.promise.then(execute) : execute();
    await app.search('nothing');
    await app.search('shop');
    expect([app.rowNames().length, app.sees('No matches')]).toEqual([5, false]);
    slow.resolve();
    await app.settle();
    expect(app.rowNames()).toEqual(['Shop']);
  });
});

test('a sort picked during a search lasts for that search only', async () => {
  const sortMenu = () => app.screen.getByTestId('sort-menu');
  await app.search('acme');
  expect(sortMenu()).toHaveTextContent(/Best match/);
  await app.tap('sort-menu');
  await app.tap(app.screen.getByRole('radio', { name: 'Priority' }));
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
  expect([app.sees('No matches'), app.sees(/Did you mean/)]).toEqual([true, false]);
  await app.press('Show 1 in All');
  expect(app.rowNames()).toEqual(['Shop']);
  await app.tap('filter-urgent');
  await app.press('Clear');
  expect([app.rowNames().length, app.field('Search projects').props.value]).toEqual([5, '']);
});

test('close matches sit beneath "No matches", outside the counts', async () => {
  await app.search('acme logo');
  expect([app.sees('No matches'), app.sees('Close matches'), chips()[0]]).toEqual([
    true,
    true,
    'All 0',
  ]);
  expect(highlights('Logo redesign')).toEqual(['Logo', 'Acme']);
  await app.tap('filter-completed');
  expect([app.rowNames(), app.sees(/Did you mean/)]).toEqual([[], false]);
  await app.press('Show 1 close match in All');
  expect(app.rowNames()).toEqual(['Logo redesign']);
});

test('a suggestion leads to its project, even from a chip that hides it', async () => {
  await app.tap('filter-completed');
  await app.search('nortwind');
  await app.press('Did you mean “northwind”?');
  expect([app.rowNames(), app.field('Search projects').props.value]).toEqual([
    ['Shop'],
    'northwind',
  ]);
});

test('the word list is built on first need, and follows trashing and restoring', async () => {
  const slices = watchSql(/bytes_before/);
  await app.search('shop');
  expect(slices).toEqual([]);
  await app.swipe(ids.Shop, -150);
  await app.search('nortwind');
  expect(app.sees(/Did you mean/)).toBe(false);
  await app.press('Undo');
  expect(app.sees('Did you mean “northwind”?')).toBe(true);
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

test('a save does not wait for the word list', async () => {
  await app.search('nortwind');
  let wordListReads = 0;
  sqliteHost.around = (source, execute) => {
    if (!/bytes_before/.test(source)) return execute();
    wordListReads++;
    return new Promise((resolve) => setTimeout(resolve, 2)).then(() => [[1, '', '', '']]); // Never ends.
  };
  await app.create({ name: 'Fresh', date: inDays(1) });
  await app.wait(100);
  expect([wordListReads > 0, app.pathname()]).toEqual([true, '/projects']);
});
