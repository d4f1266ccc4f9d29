import { bottomOf, expect, inMinutes, numbered, test } from './support/fixtures.mjs';
import { SAMPLE } from './support/sample.mjs';

test('search waits 200 ms after the last key, then highlights the match', async ({ app, page }) => {
  await app.open('/projects', [{ name: 'Große Straße 5' }, { name: 'Shop' }]);
  await app.expectRows(['Große Straße 5', 'Shop']);
  await page.clock.pauseAt(inMinutes(5));
  for (const key of 'STRASSE') {
    await app.search.press(key);
    await page.clock.runFor(190);
  }
  await expect(app.search).toHaveValue('STRASSE');
  await expect(page.getByTestId('sort-menu')).toHaveText(/Deadline/);
  await page.clock.runFor(10);
  await expect(page.getByTestId('sort-menu')).toHaveText(/Best match/);
  await page.clock.resume();
  await app.expectRows(['Große Straße 5']);
  await expect(page.getByTestId('highlight')).toHaveText('Straße');
  await expect(page.getByTestId('highlight')).toHaveCSS('background-color', 'rgb(18, 64, 110)');
});

test('a short or diagonal drag does nothing, and no drag opens the row', async ({ app, page }) => {
  await app.open('/projects', numbered(2));
  const row = app.rows.filter({ hasText: 'Project 0' });
  const home = await row.boundingBox();
  for (const [right, down] of [
    [60, 0],
    [-60, 0],
    [-150, 120],
    [130, 100],
  ]) {
    await app.drag(row, right, down);
    await expect.poll(() => row.boundingBox()).toEqual(home);
  }
  await expect(page).toHaveURL('/projects');
  await expect(page.getByTestId('filter-completed')).toHaveText('Completed 0');
  await app.expectRows(['Project 0', 'Project 1']);

  await app.drag(row, -150);
  await app.expectRows(['Project 1']);
  await expect.poll(() => app.rows.boundingBox()).toEqual(home);
  await expect(page).toHaveURL('/projects');
});

test('the snackbar covers neither the tabs nor "+", and its Undo works', async ({ app }) => {
  await app.open('/projects', SAMPLE.slice(0, 2));
  await app.drag(app.rows.filter({ hasText: 'Pitch deck' }), -150);
  await expect(app.snackbar).toContainText('Moved “Pitch deck” to Trash');
  const plus = await app.button('New project').boundingBox();
  await expect.poll(() => bottomOf(app.snackbar)).toBeLessThanOrEqual(plus.y);
  await app.button('New project').click({ trial: true });
  await app.button('Undo').click();
  await app.expectRows(['Pitch deck', 'Checkout bug fixes']);
});

test('the list keeps its place through Detail, a write and a tick; new results start at the top', async ({
  app,
  page,
}) => {
  await app.open('/projects', [{ name: 'Late', deadline: inMinutes(-1) }, ...numbered(200)]);
  await expect(app.rows.first()).toBeVisible();
  await app.scrollTo(3000);
  const row = app.rows.filter({ hasText: /Project 42\D/ });
  await expect(row).toBeInViewport();
  const place = await row.boundingBox();

  await row.click();
  await app.button('Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await page.getByRole('checkbox', { name: 'Project 43' }).click();
  await page.clock.fastForward('01:01:00');
  await expect(page.getByTestId('filter-overdue')).not.toHaveText('Overdue 0');
  await app.tap('tab-trash');
  await app.tap('tab-projects');
  // A heading has moved among the rows out of view, whose heights the list can only estimate.
  await expect(row).toBeInViewport();
  expect(Math.abs((await row.boundingBox()).y - place.y)).toBeLessThan(place.height);

  await app.search.fill('project 1');
  await expect(page.getByTestId('filter-all')).toHaveText('All 111');
  expect(await app.scrollTop()).toBe(0);
  await expect(app.search).toBeFocused();
});

test('a tile shows its list from the top, though the list was scrolled', async ({ app, page }) => {
  await app.open(
    '/projects',
    numbered(200).map((project) => ({ ...project, priority: 'urgent' })),
  );
  await expect(app.rows.first()).toBeVisible();
  await app.scrollTo(3000);
  await expect(app.rows.filter({ hasText: /Project 42\D/ })).toBeInViewport();
  await app.tap('tab-dashboard');
  await app.tap('tile-total');
  await expect(app.rows.filter({ hasText: /Project 0\D/ })).toBeInViewport();
});

test('all of 5,000 projects can be scrolled to, with fewer than 60 rows mounted', async ({
  app,
  page,
}) => {
  await app.open('/projects', numbered(5000));
  await expect(app.rows.first()).toBeVisible();
  const mostMounted = await app.list.evaluate(async (element) => {
    let most = 0;
    while (!element.textContent.includes('Project 4999')) {
      element.scrollTop += 2500;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, element.querySelectorAll('[data-testid=project-row]').length);
    }
    return most;
  });
  expect(mostMounted).toBeGreaterThan(5);
  expect(mostMounted).toBeLessThan(60);
});

test('Enter presses a tick, a chip and a tab', async ({ app, page }) => {
  await app.open('/projects', numbered(2));
  await app.tick('Project 1').press('Enter');
  await page.getByTestId('filter-completed').press('Enter');
  await app.expectRows(['Project 1']);
  await page.getByTestId('tab-trash').press('Enter');
  await expect(page).toHaveURL('/trash');
});

test('markup and right-to-left text are shown and found as text', async ({ app, page }) => {
  const name = '<img src=x onerror=alert(1)> مشروع 🚀';
  await app.open();
  await app.create({ name, notes: 'one\ntwo' });
  await app.search.fill('<IMG');
  await expect(page.getByTestId('highlight')).toHaveText('<img');
  await app.rows.click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test.describe('a new project is in view after Save', () => {
  const SNACKBAR_ROOM = 60;
  // Rows of three heights, since the list can only estimate where an undrawn row lies.
  const many = numbered(5000, (index) => ({
    name: `Project ${index}${' with a name that runs on'.repeat(index % 3)}`,
    clientName: index % 7 < 4 ? 'Acme' : null,
  }));

  async function expectUncovered(app, name) {
    await expect(app.row(name)).toBeInViewport({ ratio: 1 });
    const snackbarTop = (await app.button('New project').boundingBox()).y - SNACKBAR_ROOM;
    await expect.poll(() => bottomOf(app.row(name))).toBeLessThanOrEqual(snackbarTop);
  }

  test('and the rows above it then scroll evenly, up to the top', async ({ app, page }) => {
    await app.open('/', many);
    await app.create({ name: 'Middle', date: '2027-03-05' });
    await expectUncovered(app, 'Middle');
    await app.pause();
    const { y } = await app.row('Middle').boundingBox();
    for (let step = 1; step <= 10; step++) {
      await app.list.evaluate((list) => (list.scrollTop -= 40));
      await app.nextFrames();
      expect((await app.row('Middle').boundingBox()).y).toBeCloseTo(y + step * 40, -1);
    }
    await app.tap('tab-projects');
    await expect(app.row('Project 0')).toBeInViewport();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport({ ratio: 1 });
  });

  test('thousands of rows down, at the very end and back at the top', async ({ app }) => {
    await app.open('/', many);
    await app.create({ name: 'Middle', date: '2027-03-05' });
    await expectUncovered(app, 'Middle');
    await app.search.fill('project 12');
    await app.tap('filter-urgent');
    await app.create({ name: 'Last', date: '2027-09-01' });
    await expectUncovered(app, 'Last');
    await app.create({ name: 'First', date: '2027-03-03', time: '10:50' });
    await expectUncovered(app, 'First');
  });
});

test('the chips and the category fit on two lines, with four-digit counts and a long name', async ({
  app,
  page,
}) => {
  const category = 'Wholesale and warehouse management work';
  const projects = numbered(4000, (index) => ({
    category,
    priority: 'urgent',
    deadline: inMinutes(-1),
    completed: index % 2 === 0,
  }));
  await app.open('/projects', projects);
  await app.tap('category-filter');
  await page.getByRole('radio', { name: category }).click();
  await expect(page.getByTestId('category-filter')).toContainText(category);
  await expect(page.getByTestId('filter-overdue')).toHaveText('Overdue 2000');

  const lines = new Set();
  const controls = await page.getByTestId(/^filter-|^category-filter$/).all();
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 1 });
    lines.add((await control.boundingBox()).y);
  }
  expect([controls.length, lines.size]).toEqual([5, 2]);
});

test('the picker draws few of 2,000 categories, and finds any of them', async ({ app, page }) => {
  await app.open(
    '/projects',
    numbered(2000, (index) => ({ category: `Café ${index}` })),
  );
  const options = page.getByTestId('category-option');
  await app.tap('category-filter');
  await expect(options.nth(2)).toHaveText('Café 0');
  expect(await options.count()).toBeLessThan(100);
  await app.field('Find a category').fill('cafe 1999');
  await options.click();
  await app.expectRows(['Project 1999']);
});
