import { expect, inDays, numbered, test } from './support/fixtures.mjs';
import { findLayoutFaults } from './support/layout.mjs';

test('a row marks the facts that found it, and a date follows midnight', async ({ app, page }) => {
  await app.open('/projects', [
    { name: 'History essay', priority: 'urgent', deadline: inDays(1) },
    { name: 'Art essay', priority: 'urgent', deadline: inDays(2) },
    { name: 'Short essay', deadline: inDays(1) },
  ]);
  await app.search.fill('urgent essay due tomorrow');
  await app.expectRows(['History essay']);
  await expect(page.getByTestId('highlight')).toHaveText(['essay', /^Tomorrow/, 'Urgent']);
  await app.settle();
  await page.clock.fastForward('14:01:00');
  await app.expectRows(['Art essay']);
});

test('a slow search says so, and its old rows cannot be pressed', async ({ app, page }) => {
  await app.open('/projects', [{ name: 'Logo' }, { name: 'Menu' }]);
  await app.expectRows(['Logo', 'Menu']);
  const { x, y } = await app.row('Logo').boundingBox();
  await app.settle();
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const released = new Promise((resolve) => (window.releaseDatabase = resolve));
    Worker.prototype.postMessage = function (message) {
      released.then(() => postMessage.call(this, message));
    };
  });
  await app.search.fill('menu');
  await expect(app.text('Searching…')).toBeVisible();
  await expect(app.tick('Logo')).toHaveCount(0);
  await page.mouse.click(x + 150, y + 20);
  await page.evaluate(() => window.releaseDatabase());
  await app.expectRows(['Menu']);
  await expect(app.text('Searching…')).toHaveCount(0);
  await expect(page).toHaveURL('/projects');
});

test('Reset clears all three controls, and none moves when it appears', async ({ app, page }) => {
  await app.open(
    '/projects',
    numbered(120, () => ({ category: 'Design' })),
  );
  const reset = page.getByTestId('clear-filters');
  const boxes = () =>
    Promise.all(
      ['filter-all', 'filter-overdue', 'category-filter', 'project-list'].map(async (id) => {
        const { x, y } = await page.getByTestId(id).boundingBox();
        return { x, y };
      }),
    );
  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 700 });
    await expect(page.getByTestId('filter-all')).toHaveText('All 120');
    const before = await boxes();
    await app.tap('filter-urgent');
    await expect(reset).toBeVisible();
    expect(await boxes()).toEqual(before);
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);

    await app.tap('category-filter');
    await page.getByRole('radio', { name: 'Design' }).click();
    await app.search.fill('project 7');
    await reset.click();
    await expect(reset).toHaveCount(0);
    await expect(app.search).toHaveValue('');
    await expect(page.getByTestId('filter-all')).toBeChecked();
    await expect(page.getByTestId('category-filter')).toContainText('All categories');
  }
});

for (const [locale, names] of [
  ['en-US', ['Saturday’s']],
  ['en-GB', ['Saturday’s', 'Sunday’s']],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('“this week” ends where the device’s week does', async ({ app }) => {
      await app.open('/projects', [
        { name: 'Saturday’s', deadline: '2027-03-06T17:00:00Z' },
        { name: 'Sunday’s', deadline: '2027-03-07T17:00:00Z' },
        { name: 'Monday’s', deadline: '2027-03-08T17:00:00Z' },
      ]);
      await app.search.fill('this week');
      await app.expectRows(names);
    });
  });
}
