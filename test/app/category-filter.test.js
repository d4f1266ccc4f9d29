import { inDays, numbered } from '../data';
import * as app from './driver';
import { chips, showCategory, sortBy } from './list-driver';

const PROJECTS = [
  { name: 'Acme logo', category: 'Design', deadline: inDays(1) },
  { name: 'Acme poster', category: 'Design', deadline: inDays(2), priority: 'urgent' },
  { name: 'Menu', category: 'Design', completed: true },
  { name: 'Acme shop', category: 'Web', priority: 'urgent' },
  { name: 'Taxes' },
];

const picker = () => app.screen.getByTestId('category-filter');
const options = () => app.screen.queryAllByTestId('category-option');

describe('with a category chosen', () => {
  beforeEach(async () => {
    await app.launch(PROJECTS, '/projects');
    await showCategory('Web');
  });

  test('it combines with the search, the chip and the sort, and the counts follow', async () => {
    await showCategory('Design');
    expect(picker()).toHaveAccessibleName('Filter by category: Design');
    expect(chips()).toEqual(['All 3', 'Completed 1', 'Urgent 1', 'Overdue 0']);
    await app.search('acme');
    await sortBy('Priority');
    expect(app.rowNames()).toEqual(['Acme poster', 'Acme logo']);
    await app.tap('filter-urgent');
    expect([app.rowNames(), chips()[0]]).toEqual([['Acme poster'], 'All 2']);
  });

  test('the picker marks it, and also offers all and none', async () => {
    await app.tap('category-filter');
    expect(options()).toHaveLength(4);
    expect(app.screen.getByRole('radio', { name: 'Web' })).toBeChecked();
    await app.tap(app.screen.getByRole('radio', { name: 'No category' }));
    expect(app.rowNames()).toEqual(['Taxes']);
    await showCategory('All categories');
    expect(app.rowNames()).toHaveLength(5);
  });

  test.each([
    ['all', 'Show 1 in all categories'],
    ['completed', 'Show 1 without filters'],
  ])(
    'under the chip %s, "%s" resets what hides the rows, and keeps the text',
    async (chip, label) => {
      await app.tap(`filter-${chip}`);
      await app.search('logo');
      await app.press(label);
      expect([app.rowNames(), app.field('Search projects').props.value]).toEqual([
        ['Acme logo'],
        'logo',
      ]);
    },
  );

  async function inSettings(change) {
    await app.tap('tab-dashboard');
    await app.press('Settings');
    await change();
    await app.press('Back');
    await app.tap('tab-projects');
  }

  test('it follows a rename', async () => {
    await inSettings(async () => {
      await app.press('Rename Web');
      await app.type('Category name', 'Sites');
      await app.press('Save');
    });
    expect(picker()).toHaveTextContent(/Sites/);
    expect(app.rowNames()).toEqual(['Acme shop']);
  });

  test.each([
    ['Clear', () => app.search('taxes').then(() => app.press('Clear'))],
    ['Reset', () => app.tap('clear-filters')],
    ['a Dashboard tile', () => app.tap('tab-dashboard').then(() => app.tap('tile-total'))],
    ['creating a project', () => app.create({ name: 'Fresh', date: inDays(1) })],
    [
      'deleting that category',
      async () => {
        await app.openRow('Acme shop');
        await app.press('Edit');
        await app.type('Category', '');
        await app.press('Save');
        await app.press('Back');
        await inSettings(() => app.press('Delete Web'));
      },
    ],
  ])('%s resets it', async (_, reset) => {
    await reset();
    expect(picker()).toHaveTextContent(/All categories/);
    expect(app.rowNames()).toContain('Taxes');
  });
});

test('of 2,000 categories the picker draws a screenful, and finds the rest by name', async () => {
  await app.launch(
    numbered(2000, (index) => ({ category: `Café ${index}` })),
    '/projects',
  );
  await app.tap('category-filter');
  expect(options().length).toBeLessThan(30);
  await app.type('Find a category', 'nothing');
  expect([options(), app.sees('No category has that name')]).toEqual([[], true]);
  await app.type('Find a category', 'CAFE 1999');
  await app.tap('category-option');
  expect(app.rowNames()).toEqual(['Project 1999']);
});
