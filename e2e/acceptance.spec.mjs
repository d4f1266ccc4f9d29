import { expect, inDays, inMinutes, test } from './support/fixtures.mjs';
import { SAMPLE } from './support/sample.mjs';
import { tour } from './support/tour.mjs';

const CARD = 'rgb(28, 28, 30)';
const RED = 'rgb(74, 17, 17)';

test('1. Create first project', async ({ app, page }) => {
  await app.open();
  await expect(app.text('No projects yet')).toBeVisible();
  await app.create({
    name: 'Logo redesign',
    client: 'Acme Studio',
    category: 'Design',
    priority: 'high',
  });
  await app.expectRows(['Logo redesign']);
  await page.reload();
  await expect(app.rows).toHaveText(/Logo redesignAcme Studio · DesignSat, Mar 6High/);
  await app.expectCounts({ total: 1, urgent: 0, completed: 0, overdue: 0 });
});

test('2. Name validation', async ({ app }) => {
  await app.open('/editor');
  await app.field('Deadline date').fill('2027-03-06');
  await app.button('Save').click();
  await expect(app.text('Name is required')).toBeVisible();
  await app.button('Cancel').click();
  await app.tap('confirm-accept');
  await app.expectCounts({ total: 0 });
});

test('3. Overdue', async ({ app, page }) => {
  await app.open('/projects', [{ name: 'Pitch', deadline: inMinutes(1) }, { name: 'Later' }]);
  const row = app.rows.filter({ hasText: 'Pitch' });
  await expect(row).toHaveCSS('background-color', CARD);
  await page.clock.fastForward('02:00');
  await expect(row).toHaveCSS('background-color', RED);
  await app.tap('filter-overdue');
  await app.expectRows(['Pitch']);
  await app.expectCounts({ overdue: 1 });
});

test('4. Urgent filter', async ({ app }) => {
  await app.open('/projects', [{ name: 'Calm' }, { name: 'Rush', priority: 'urgent' }]);
  await app.expectRows(['Calm', 'Rush']);
  await app.tap('filter-urgent');
  await app.expectRows(['Rush']);
});

test('5. Complete', async ({ app }) => {
  await app.open('/projects', [{ name: 'Pitch', deadline: inDays(-1) }]);
  await app.drag(app.rows, 150);
  await app.expectCounts({ overdue: 0, completed: 1 });
  await app.tap('tile-completed');
  await app.expectRows(['Pitch']);
});

test('6. Search', async ({ app }) => {
  await app.open('/projects', [
    { name: 'Logo', clientName: 'Acme Studio' },
    { name: 'Shop', clientName: 'Northwind' },
  ]);
  await app.search.pressSequentially('acme');
  await app.expectRows(['Logo']);
  await app.search.clear();
  await app.expectRows(['Logo', 'Shop']);
});

test('7. Trash and restore', async ({ app, page }) => {
  await app.open('/projects', [SAMPLE[3]]);
  const readDetail = async () => {
    await app.rows.click();
    await expect(app.text('Notes')).toBeVisible();
    const text = await page
      .getByRole('heading', { name: 'Logo redesign' })
      .locator('../..')
      .innerText();
    await app.button('Back').click();
    return text;
  };
  const before = await readDetail();
  expect(before).toContain('Three concepts');
  await app.drag(app.rows, -150);
  await app.expectCounts({ total: 0 });
  await app.tap('tab-trash');
  await app.button('Restore').click();
  await app.expectCounts({ total: 1 });
  await app.tap('tab-projects');
  expect(await readDetail()).toBe(before);
});

test('8. Permanent delete', async ({ app, page }) => {
  await app.open('/trash', [{ name: 'Logo', trashed: true }]);
  await app.button('Delete forever').click();
  await app.tap('confirm-accept');
  await expect(app.text('Trash is empty')).toBeVisible();
  await page.reload();
  await expect(app.text('Trash is empty')).toBeVisible();
  await app.expectCounts({ total: 0 });
});

test('9. Reminder fires', async ({ app, page }) => {
  await app.open();
  await app.create({
    name: 'Pitch',
    client: 'Acme',
    date: '2027-03-03',
    time: '10:02',
    reminder: 0,
  });
  await app.expectCounts({ total: 1 });
  await app.settle();
  await page.clock.fastForward('01:00');
  expect(await app.notifications()).toEqual([]);
  await page.clock.fastForward('01:00');
  await expect
    .poll(() => app.notifications())
    .toEqual([
      { title: 'Pitch', body: expect.stringMatching(/^Acme · Due Wed, Mar 3, 10:02\sAM$/) },
    ]);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await app.button('Mark complete').click();
  await expect(page.getByTestId('status-badge')).toHaveText('Completed');
});

test('10. Reminder cancelled', async ({ app, page }) => {
  const due = { deadline: inMinutes(2), reminderOffsetMin: 0 };
  await app.open('/projects', [
    { name: 'Pitch', ...due },
    { name: 'Control', ...due },
  ]);
  await page.getByRole('checkbox', { name: 'Pitch' }).click();
  await app.expectCounts({ completed: 1 });
  await app.settle();
  await page.clock.fastForward('03:00');
  await expect.poll(() => app.notifications()).toMatchObject([{ title: 'Control' }]);
});

test('11. Offline', async ({ app, context }) => {
  await app.open('/', SAMPLE);
  await expect(app.text('Due soon')).toBeVisible();
  await context.setOffline(true);
  await tour(app, () => undefined);
  await app.create({ name: 'On the plane', date: '2027-02-01' });
  await app.rows.filter({ hasText: 'On the plane' }).click();
  await app.button('Edit').click();
  await app.field('Name').fill('Landed');
  await app.button('Save').click();
  await app.button('Move to Trash').click();
  await app.tap('tab-trash');
  await expect(app.text('Landed')).toBeVisible();
  await app.button('Empty Trash').click();
  await app.tap('confirm-accept');
  await expect(app.text('Trash is empty')).toBeVisible();
});

test('12. Category in use', async ({ app }) => {
  await app.open('/settings', [{ name: 'Logo', category: 'Design', trashed: true }]);
  await app.button('Delete Design').click();
  await expect(app.text("Can't delete: 1 project uses it (1 in Trash)")).toBeVisible();
  await expect(app.button('Rename Design')).toBeVisible();
});
