import { expect, inDays, numbered, test } from './support/fixtures.mjs';
import { centreOf, TOUCH_SCREEN } from './support/phone.mjs';

test.use(TOUCH_SCREEN);

test('a double tap ticks one row, while two quick taps on two rows tick both', async ({
  app,
  page,
  finger,
}) => {
  await app.open('/projects', numbered(5));
  const place = await finger.tap(app.tick('Project 1'));
  await expect(page.getByTestId('filter-completed')).toHaveText('Completed 1');
  await finger.tapAt(place, { afterMs: 100 });
  await finger.tap(app.tick('Project 0'), { afterMs: 100 });
  await app.expectRows(['Project 2', 'Project 3', 'Project 4', 'Project 0', 'Project 1']);
});

test.describe('a dialog', () => {
  const trashed = numbered(6, () => ({ trashed: true }));
  const OUTSIDE = { x: 8, y: 700 };

  for (const [path, opener] of [
    ['/projects', /^Sort/],
    ['/projects', /^Filter by category/],
    ['/trash', 'Empty Trash'],
    ['/editor', 'Cancel'],
  ]) {
    test(`from ${opener} outlasts a double tap, and closes at once on a tap elsewhere`, async ({
      app,
      page,
      finger,
    }) => {
      await app.open(path, trashed);
      if (path === '/editor') await app.field('Name').fill('Draft');
      const dialog = page.getByRole('dialog');
      const place = await finger.tap(page.getByRole('button', { name: opener }));
      await expect(dialog).toBeVisible();
      await finger.tapAt(place, { afterMs: 150 });
      await finger.tapAt(place, { afterMs: 400 });
      await app.nextFrames();
      await expect(dialog).toBeVisible();
      await finger.tapAt(OUTSIDE, { afterMs: 50 });
      await expect(dialog).toBeHidden();
    });
  }

  test('is not accepted by a slow double tap, though its button opens under the finger', async ({
    app,
    page,
    finger,
  }) => {
    await app.open(
      '/trash',
      numbered(20, () => ({ trashed: true })),
    );
    const accept = page.getByTestId('confirm-accept');
    const row = page.getByTestId('trash-row').filter({ hasText: 'Project 14' });
    const rowButton = row.getByText('Delete forever');
    await finger.tap(rowButton);
    const place = await centreOf(accept);
    await finger.tap(page.getByTestId('confirm-cancel'));
    await expect(accept).toBeHidden();
    const distance = (await centreOf(rowButton)).y - place.y;
    await page.getByTestId('trash-list').evaluate((list, y) => (list.scrollTop = y), distance);

    await finger.tapAt(place);
    await expect(accept).toBeVisible();
    await finger.tapAt(place, { afterMs: 500 });
    await app.nextFrames();
    await expect(accept).toBeVisible();
    await finger.tapAt(place);
    await expect(row).toHaveCount(0);
  });
});

test.describe('half a second after a tap, another in the same place', () => {
  /** A point on `locator` that also lies in the box of what will come under the finger. */
  async function pointOver(locator, beneath) {
    const above = await locator.boundingBox();
    function middle(start, size) {
      const from = Math.max(above[start], beneath[start]);
      const to = Math.min(above[start] + above[size], beneath[start] + beneath[size]);
      expect(to - from).toBeGreaterThan(2);
      return (from + to) / 2;
    }
    return { x: middle('x', 'width'), y: middle('y', 'height') };
  }

  async function tapTwice({ app, finger }, place, afterFirst) {
    await finger.tapAt(place);
    await expect(afterFirst).toBeVisible();
    await finger.tapAt(place, { afterMs: 500 });
    await app.nextFrames();
    await app.settle();
  }

  test('does not complete the project that the first opened', async ({ app, finger }) => {
    await app.open(
      '/projects',
      numbered(9, () => ({ deadline: inDays(-1) })),
    );
    const complete = app.button('Mark complete');
    await finger.tap(app.row('Project 0'));
    const place = await centreOf(complete);
    await finger.tap(app.button('Back'));
    await expect(complete).toBeHidden();

    await tapTwice({ app, finger }, place, complete);
    await expect(complete).toBeVisible();
    await tapTwice({ app, finger }, place, app.button('Reopen'));
    await expect(app.snackbar).toHaveText(/^Completed “Project \d”Undo$/);
    await finger.tap(app.button('Undo'), { afterMs: 50 });
    await expect(complete).toBeVisible();
  });

  test('does not complete the row beneath the category picker', async ({ app, page, finger }) => {
    await app.open(
      '/projects',
      numbered(9, () => ({ category: 'Design' })),
    );
    const tick = await app.tick('Project 2').boundingBox();
    await finger.tap(page.getByTestId('category-filter'));
    const place = await pointOver(page.getByRole('radio', { name: 'Design' }), tick);
    await tapTwice({ app, finger }, place, app.button('Filter by category: Design'));
    await expect(page.getByTestId('filter-completed')).toHaveText('Completed 0');
  });

  test('does not delete the category below a rename’s Save', async ({ app, page, finger }) => {
    await page.setViewportSize({ width: 390, height: 1100 });
    const projects = numbered(2, (index) => ({ category: `Unit ${index}` }));
    await app.open('/settings', projects, 'delete from projects');
    const next = await app.button('Delete Unit 1').boundingBox();
    await finger.tap(app.button('Rename Unit 0'));
    await app.field('Category name').fill('Art');
    const place = await pointOver(app.button('Save'), next);
    await tapTwice({ app, finger }, place, app.button('Rename Art'));
    await expect(app.button('Delete Unit 1')).toBeVisible();
  });

  test('does not press the Undo that drops under the finger', async ({ app, finger }) => {
    await app.open('/projects', numbered(3));
    await finger.tap(app.tick('Project 2'));
    await finger.tap(app.tick('Project 0'), { afterMs: 100 });
    await expect(app.snackbar).toHaveCount(2);
    const place = await centreOf(app.button('Undo').last());
    await tapTwice({ app, finger }, place, app.text('Completed 1'));
    await expect(app.tick('Project 2')).toBeChecked();
  });

  test('does not throw the switch beneath a dialog', async ({ app, page, finger }) => {
    await app.open('/settings');
    const reminders = page.getByRole('switch', { name: 'Reminders' });
    const place = await centreOf(reminders);
    await finger.tap(app.text('Default reminder'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await tapTwice({ app, finger }, place, page.locator('body:not(:has([role=dialog]))'));
    await expect(reminders).toBeChecked();
    await finger.tapAt(place);
    await expect(reminders).not.toBeChecked();
  });

  test('does not press the tab beneath Move to Trash', async ({ app, page, finger }) => {
    await app.open('/projects', numbered(2));
    const tab = await page.getByTestId('tab-trash').boundingBox();
    await finger.tap(app.row('Project 0'));
    const place = await pointOver(app.button('Move to Trash'), tab);
    await tapTwice({ app, finger }, place, app.row('Project 1'));
    await expect(page).toHaveURL('/projects');
    await finger.tapAt(place);
    await expect(page).toHaveURL('/trash');
  });
});
