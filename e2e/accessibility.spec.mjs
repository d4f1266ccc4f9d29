import { AxeBuilder } from '@axe-core/playwright';

import { expect, inMinutes, test } from './support/fixtures.mjs';
import { doubleText, findLayoutFaults } from './support/layout.mjs';
import { SAMPLE } from './support/sample.mjs';
import { tour } from './support/tour.mjs';

async function expectNoViolations(page, screen) {
  await page.waitForTimeout(400); // Contrast is measured once entering animations have ended.
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, screen).toEqual([]);
}

test('axe finds no violation on any screen', async ({ app, page }) => {
  test.slow();
  await app.open('/', SAMPLE);
  await tour(app, (screen) => expectNoViolations(page, screen));
});

test.describe('with no projects and no permission', () => {
  test.use({ permissions: [] });

  test('axe finds no violation either', async ({ app, page }) => {
    await app.open('/', [], 'update settings set permission_asked = true');
    for (const path of ['/', '/projects', '/trash', '/settings', '/project/gone', '/nowhere']) {
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expectNoViolations(page, path);
    }
  });
});

for (const scale of [100, 200]) {
  test(`at 320 wide, with text at ${scale}% and the longest names, nothing overlaps`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    if (scale === 200) await page.addInitScript(doubleText);
    const longest = {
      name: `Acme ${'W'.repeat(95)}`,
      clientName: 'M'.repeat(100),
      category: 'Z'.repeat(40),
      deadline: inMinutes(30),
    };
    await app.open('/', [longest, { ...longest, trashed: true }, ...SAMPLE]);
    await tour(app, async (screen) => {
      await expect.soft
        .poll(() => page.evaluate(findLayoutFaults), { message: screen, timeout: 2000 })
        .toEqual([]);
      await page.screenshot({ path: `build/screenshots/text-${scale}/${screen}.png` });
    });
    await page.getByTestId('due-soon-row').first().click();
    await expect(app.button('Mark complete')).toBeVisible();
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  });
}

test('the main job can be done by keyboard alone', async ({ app, page }) => {
  async function reach(target) {
    await target.waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${target}`);
  }
  async function use(target, key = 'Enter') {
    await reach(target);
    await page.keyboard.press(key);
  }

  await app.open();
  await use(app.button('New project'));
  await reach(app.field('Name'));
  await page.keyboard.type('Logo');
  await use(page.getByTestId('priority-urgent'), 'Space');
  await reach(app.field('Deadline date'));
  await page.keyboard.type('03062027');
  await use(app.button('Save'));
  await expect(app.rows).toContainText('Urgent');

  await use(page.getByTestId('sort-menu'));
  await expect(app.text('Sort by')).toBeVisible();
  await page.keyboard.press('Escape');
  await use(page.getByRole('checkbox'), 'Space');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await use(app.rows.getByRole('button'));
  await use(app.button('Move to Trash'));
  await use(page.getByTestId('tab-trash'));
  await use(app.button('Delete forever'));
  await use(page.getByTestId('confirm-accept'));
  await expect(app.text('Trash is empty')).toBeVisible();
});
