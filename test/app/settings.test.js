import { findOrCreateCategory } from '@/db/categories';

import { failSql, numbered, openWith, stored } from '../data';
import * as app from './driver';

const categoryNames = () => stored('categories').map(({ name }) => name);

async function rename(from, to) {
  await app.press(`Rename ${from}`);
  await app.type('Category name', to);
  await app.press('Save');
}

let ids;
beforeEach(async () => {
  const projects = [
    { name: 'Logo', category: 'Design' },
    { name: 'Flyer', category: 'Design', trashed: true },
    { name: 'Blog', category: 'writing' },
  ];
  ids = await app.launch(projects, '/settings');
});

test.each([
  [' DESIGN ', 'A category named “Design” already exists'],
  ['  ', 'Category is required'],
  ['x'.repeat(41), 'Category can be at most 40 characters; this is 41'],
])('renaming to "%s" is refused beside the field', async (name, error) => {
  await rename('writing', name);
  expect([app.sees(error), categoryNames()]).toEqual([true, ['Design', 'writing']]);
  expect(app.field('Category name').props.value).toBe(name);
});

test('a rename may change only the case', async () => {
  await rename('writing', 'Writing');
  expect(app.button('Rename Writing')).toBeVisible();
});

test('a category can be deleted only once nothing uses it, and Undo brings it back', async () => {
  await app.press('Delete Design');
  expect(app.sees("Can't delete: 2 projects use it (1 in Trash)")).toBe(true);
  await app.quit();
  await app.launch([], `/editor?id=${ids.Blog}`);
  await app.type('Category', '');
  await app.press('Save');
  await app.press('Back');
  await app.press('Settings');
  const before = stored('categories');
  await app.press('Delete writing');
  expect([categoryNames(), app.snackbars().at(-1)]).toEqual([['Design'], 'Deleted “writing”']);
  await app.press('Undo');
  expect(stored('categories')).toEqual(before);
});

test('categories sort by language and by the value of numbers, here and in the picker', async () => {
  await app.quit();
  const added = ['Unit 10', 'unit 2', 'Édition'].map((category) => ({ name: 'Essay', category }));
  await app.launch(added, '/settings');
  const sorted = ['Design', 'Édition', 'unit 2', 'Unit 10', 'writing'];
  expect(sorted.map((name) => app.topOf(app.button(`Rename ${name}`)))).toEqual([0, 1, 2, 3, 4]);
  await app.press('Back');
  await app.tap('tab-projects');
  await app.tap('category-filter');
  const options = app.screen.getAllByTestId('category-option').slice(2);
  expect(options.map(({ props }) => props.accessibilityLabel)).toEqual(sorted);
});

test('failed writes say so, and the switch stays as stored', async () => {
  failSql(/^update/);
  await rename('Design', 'Art');
  await app.fireEvent(app.screen.getByRole('switch', { name: 'Reminders' }), 'valueChange', false);
  await app.settle();
  expect(app.screen.getAllByText('Could not save; try again')).toHaveLength(2);
  expect(app.isSwitchOn()).toBe(true);
});

test('2,000 categories draw no more rows than 20', async () => {
  const drawn = [];
  for (const count of [20, 2000]) {
    await app.quit();
    await app.launch(
      numbered(count, (index) => ({ category: `Category ${index}` })),
      '/settings',
    );
    drawn.push(app.screen.getAllByLabelText(/^Rename /).length);
  }
  expect(drawn[1]).toBe(drawn[0]);
});

test('two taps half a second apart delete one category, not the next as well', async () => {
  await app.quit();
  const { database } = await openWith();
  for (const name of ['Admin', 'Art'])
    await database.write((session) => findOrCreateCategory(session, name));
  await app.launch([], '/settings');
  for (const [name, timestamp] of [
    ['Admin', 1000],
    ['Art', 1500],
  ]) {
    await app.fireEvent.press(app.button(`Delete ${name}`), {
      nativeEvent: { timestamp, pageX: 340, pageY: 400 },
    });
    await app.settle();
  }
  expect(categoryNames()).toEqual(['Design', 'writing', 'Art']);
});
