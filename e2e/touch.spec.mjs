import { bottomOf, expect, numbered, test } from './support/fixtures.mjs';
import { findUnsafeContent } from './support/layout.mjs';
import { centreOf, NOTCH_AND_HOME_BAR, setSafeArea, TOUCH_SCREEN } from './support/phone.mjs';
import { SAMPLE } from './support/sample.mjs';
import { tour } from './support/tour.mjs';

test.use(TOUCH_SCREEN);
test.beforeEach(({ page }) => setSafeArea(page, NOTCH_AND_HOME_BAR));

test('a finger on a row scrolls the list, and a second tap on its tab goes to the top', async ({
  app,
  page,
  finger,
}) => {
  await app.open('/projects', numbered(100));
  await finger.tap(app.tick('Project 0'));
  await expect(app.snackbar).toContainText('Completed “Project 0”');
  await finger.drag(app.row('Project 4'), { down: -300, right: 20 });
  await expect.poll(app.scrollTop).toBeGreaterThan(250);
  await expect(page).toHaveURL('/projects');

  await finger.tap(page.getByTestId('tab-projects'));
  await expect.poll(app.scrollTop).toBe(0);
});

test('a long drag or a short flick swipes a row, and a short drag does not', async ({
  app,
  page,
  finger,
}) => {
  await app.open('/projects', numbered(4));
  await finger.drag(app.row('Project 0'), { right: -70 });
  await finger.drag(app.row('Project 3'), { right: -150 });
  await app.expectRows(['Project 0', 'Project 1', 'Project 2']);
  await finger.flick(app.row('Project 2'), { right: -70 });
  await app.expectRows(['Project 0', 'Project 1']);
  await finger.flick(app.row('Project 0'), { right: 70 });
  await expect(app.tick('Project 0')).toBeChecked();
  await expect(page).toHaveURL('/projects');
});

test('the tap that follows a flick counts', async ({ app, page, finger }) => {
  await app.open('/projects', numbered(2));
  await finger.flick(app.row('Project 1'), { right: -140 });
  await finger.tap(page.getByTestId('tab-trash'), { afterMs: 200 });
  await expect(page.getByTestId('trash-row')).toContainText('Project 1');
});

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

test.describe('Undo', () => {
  test('is never over a tab or "+", in any frame after Back', async ({ app, page, finger }) => {
    await app.open('/projects', numbered(2));
    const plus = await app.button('New project').boundingBox();
    await finger.tap(app.row('Project 0'));
    await app.button('Move to Trash').waitFor();
    const lowestEdge = page.evaluate(async () => {
      const edges = [];
      while (edges.length < 40) {
        await new Promise(requestAnimationFrame);
        const snackbar = document.querySelector('[data-testid=snackbar]');
        if (snackbar) edges.push(snackbar.getBoundingClientRect().bottom);
      }
      return Math.max(...edges);
    });
    await finger.tap(app.button('Move to Trash'));
    expect(await lowestEdge).toBeLessThanOrEqual(plus.y);
    await finger.tap(app.button('Undo'));
    await app.expectRows(['Project 0', 'Project 1']);
  });

  test('rises above a keyboard that covers the page', async ({ app, page, finger }) => {
    await app.open('/projects', numbered(2));
    await finger.tap(app.tick('Project 0'));
    await page.evaluate(() => {
      Object.defineProperty(visualViewport, 'height', { value: 500 });
      visualViewport.dispatchEvent(new Event('resize'));
    });
    await expect.poll(() => bottomOf(app.snackbar)).toBeLessThanOrEqual(500);
  });
});

test('every screen keeps clear of the notch and the home bar', async ({ app, page }) => {
  async function expectSafe(screen) {
    await expect.soft
      .poll(() => page.evaluate(findUnsafeContent, NOTCH_AND_HOME_BAR), { message: screen })
      .toEqual([]);
    await page.screenshot({ path: `build/screenshots/notch/${screen}.png` });
  }

  const filler = numbered(300, (index) => ({ category: `Topic ${index % 30}`, completed: true }));
  await app.open('/', [...SAMPLE, ...filler]);
  await tour(app, expectSafe);
  await page.goto('/nowhere');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expectSafe('not-found');
});
