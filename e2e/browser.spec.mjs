import { expect, test } from './support/fixtures.mjs';

test('every route survives a reload', async ({ app, page }) => {
  await app.open('/projects', [{ name: 'Logo' }]);
  const reloadAndSee = async (landmark) => {
    await expect(landmark).toBeVisible();
    await page.reload();
    await expect(landmark).toBeVisible();
  };
  await reloadAndSee(app.rows);
  await app.rows.click();
  await reloadAndSee(app.button('Mark complete'));
  await app.button('Edit').click();
  await reloadAndSee(app.field('Name'));
  await expect(app.field('Name')).toHaveValue('Logo');
  await app.button('Cancel').click();
  await page.goto('/settings');
  await app.button('Back').click();
  await reloadAndSee(app.text('Due soon'));
  await page.goto('/no/such/page');
  await app.button('Go to Dashboard').click();
  await expect(app.text('Due soon')).toBeVisible();
});

test('the browser’s Back button asks before discarding a draft', async ({ app, page }) => {
  await app.open();
  await app.button('New project').click();
  await app.field('Name').fill('Half typed');
  await page.evaluate(() => history.back());
  await app.tap('confirm-cancel');
  await expect(app.field('Name')).toHaveValue('Half typed');
  await expect(page).toHaveURL('/editor');
});

test('a double click makes one editor and one project', async ({ app }) => {
  await app.open();
  await app.button('New project').dblclick();
  await app.field('Name').fill('Logo');
  await app.field('Deadline date').fill('2027-03-06');
  await app.button('Save').dblclick();
  await app.expectCounts({ total: 1 });
});

test('a second tab says that the app is open elsewhere, and works once it is not', async ({
  app,
  page,
  context,
}) => {
  await app.open('/', [{ name: 'Logo' }]);
  await expect(app.text('Due soon')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open elsewhere')).toBeVisible();
  await page.close();
  await expect(async () => {
    await second.getByRole('button', { name: 'Retry' }).click();
    await expect(second.getByText('Logo')).toBeVisible({ timeout: 3000 });
  }).toPass();
});

test('a database from a newer version is not reset', async ({ app, page }) => {
  await app.open('/', [{ name: 'Logo' }], 'update settings set schema_version = 99');
  await app.button('Retry').click();
  await page.reload();
  await expect(app.text('Update the app')).toBeVisible();
});

test('the app asks for persistent storage', async ({ app, page }) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.hasAsked = true)),
  );
  await app.open();
  await expect.poll(() => page.evaluate(() => window.hasAsked)).toBe(true);
});

test('the page is black before any script has run', async ({ browser, baseURL }) => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(baseURL);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await page.close();
});

test.describe('in Berlin, in German', () => {
  test.use({ timezoneId: 'Europe/Berlin', locale: 'de-DE' });

  test('a deadline is the same instant, in local words', async ({ app }) => {
    await app.open('/projects', [{ name: 'Logo', deadline: '2027-03-07T04:59:00Z' }]);
    await expect(app.rows).toContainText(/So\., 7\. März, 0?5:59/);
  });
});

test('in a wide window the app is a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});

test('a double click acts once, though another control moves under the pointer', async ({
  app,
  page,
}) => {
  await app.open('/trash', [
    { name: 'A', trashed: true },
    { name: 'B', trashed: true },
  ]);
  await app.button('Restore').first().dblclick({ delay: 120 });
  await expect(page.getByTestId('trash-row')).toHaveCount(1);
  await app.expectCounts({ total: 1 });
});

test('a half-typed time or date is refused, not read as empty', async ({ app }) => {
  await app.open('/editor');
  await app.field('Name').fill('Logo');
  await app.field('Deadline date').fill('2027-03-06');
  await app.field('Deadline time').press('Backspace');
  await app.button('Save').click();
  await expect(app.text('Enter a complete time, or none')).toBeVisible();
  await app.field('Deadline date').pressSequentially('02302027');
  await app.button('Save').click();
  await expect(app.text('Enter a complete date that exists')).toBeVisible();
});
