import { bottomOf, expect, inDays, numbered, test } from './support/fixtures.mjs';
import { findUnsafeContent } from './support/layout.mjs';
import { NOTCH_AND_HOME_BAR, setSafeArea, TOUCH_SCREEN } from './support/phone.mjs';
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

  test('can be swiped away, without undoing or moving the row beneath', async ({
    app,
    page,
    finger,
  }) => {
    await app.open('/projects', numbered(20));
    await finger.tap(app.tick('Project 0'));
    await expect(app.snackbar).toBeVisible();
    await finger.flick(app.snackbar, { right: -120 });
    await expect(app.snackbar).toBeHidden({ timeout: 2000 });
    await expect(page.getByTestId('filter-all')).toHaveText('All 20');
    await expect(page.getByTestId('filter-completed')).toHaveText('Completed 1');
  });

  for (const [path, lastRow] of [
    ['/', (app) => app.page.getByTestId('more-due')],
    ['/projects', (app) => app.row('Project 0')],
  ]) {
    test(`can be cleared by the last row of ${path}`, async ({ app, page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await app.open(path, numbered(9));
      await app.tick('Project 0').tap();
      const { y } = await app.snackbar.boundingBox();
      await expect(async () => {
        await page
          .locator('div')
          .evaluateAll((all) => all.forEach((one) => (one.scrollTop = 9999)));
        expect(await bottomOf(lastRow(app))).toBeLessThanOrEqual(y);
      }).toPass();
    });
  }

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

test('with three rows overdue, the first of Due soon is in view and clear of "+"', async ({
  app,
  page,
}) => {
  const projects = numbered(8, (index) => ({
    name: `Project ${index}, with a name that is long enough to take two lines`,
    clientName: 'Acme Studio',
    deadline: inDays(index - 4.5),
  }));
  await app.open('/', projects);
  await expect(page.getByTestId('overdue-row')).toHaveCount(3);
  const plus = await app.button('New project').boundingBox();
  expect(await bottomOf(page.getByTestId('due-soon-row').first())).toBeLessThanOrEqual(plus.y);
});

test('the rest of the week opens with its first row at the top', async ({ app, page, finger }) => {
  const projects = numbered(300, (index) => ({
    name: `Project ${index}${' with a name that runs on'.repeat(index % 5 < 4 && index < 205 ? 2 : 0)}`,
    clientName: index < 204 ? 'Acme' : null,
    deadline: inDays((index - 199.5) / 4),
  }));
  await app.open('/', projects, "update settings set sort = 'updated'");
  await page.getByTestId('more-due').evaluate((button) => button.scrollIntoView());
  await finger.tap(page.getByTestId('more-due'));
  await app.pause();
  await expect(app.row('Project 205')).toBeInViewport({ ratio: 1 });
  const { y, height } = await app.row('Project 205').boundingBox();
  expect(y - (await app.list.boundingBox()).y).toBeLessThan(height);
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
