import { readFileSync } from 'node:fs';

import { installDatabase, buildDatabase, storageHolds } from '../test/browser/database-file.mjs';
import { expect, inDays, test as base } from './support/fixtures.mjs';

// Quotas bind only a profile on disk, and Playwright turns the back/forward cache off by default.
const test = base.extend({
  context: async ({ playwright, launchOptions }, use, testInfo) => {
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      { ...launchOptions, ignoreDefaultArgs: ['--disable-back-forward-cache'] },
    );
    await use(context);
    await context.close();
  },

  /** Leaves the app `bytes` more than it uses now, or lifts the limit. */
  leaveRoom: async ({ context, page, baseURL: origin }, use) => {
    const devTools = await context.newCDPSession(page);
    await use(async (bytes) => {
      const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
      const quotaSize = bytes === Infinity ? undefined : usage + bytes;
      await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
    });
  },
});

const BULKY = Array.from({ length: 200 }, (_, index) => ({
  name: `Project ${index}`,
  deadline: inDays(3),
  notes: 'Long notes. '.repeat(400),
}));

test('the app opens again after the page was left, by address or by Back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.create({ name: 'Logo' });
  for (const comeBack of [
    () => page.goto('/projects'),
    () => page.goBack({ waitUntil: 'commit' }),
  ]) {
    await page.goto('/metadata.json');
    await comeBack();
    await app.expectRows(['Logo']);
  }
});

test('a browser that cannot persist storage still opens the app', async ({ app, page }) => {
  await page.addInitScript(() => delete StorageManager.prototype.persist);
  await app.open();
  await expect(app.text('No projects yet')).toBeVisible();
});

for (const room of [100, 5000, 200_000]) {
  test(`a first launch with room for ${room} bytes works once there is more`, async ({
    app,
    leaveRoom,
  }) => {
    await leaveRoom(room);
    await app.open();
    await app.button('Retry').waitFor();
    await app.page.reload();
    await expect(app.text('Could not open your projects')).toBeVisible();
    await leaveRoom(Infinity);
    await app.button('Retry').press('Enter');
    await app.create({ name: 'Logo' });
    await app.expectCounts({ total: 1 });
  });
}

test('Delete forever with no room to wipe carries on, and a launch with room wipes', async ({
  app,
  page,
  leaveRoom,
}) => {
  // Stands for the copies that SQLite leaves in pages that a row has moved out of.
  const leaveStaleCopy = [
    'pragma secure_delete = off',
    "create table stale as select replace(hex(zeroblob(50000)), '00', 'Merger')",
    'drop table stale',
  ];
  const secret = { name: 'Merger', deadline: inDays(3), trashed: true };
  await installDatabase(page, await buildDatabase([...BULKY, secret], leaveStaleCopy));
  await leaveRoom(2_200_000);
  await page.goto('/trash');
  await app.button('Delete forever').click();
  await app.tap('confirm-accept');
  await expect(app.text('Trash is empty')).toBeVisible();
  await app.expectCounts({ total: 200 });
  await app.create({ name: 'Logo' });
  await app.expectCounts({ total: 201 });

  await page.reload();
  await app.expectCounts({ total: 201 });
  expect(await storageHolds(page, 'Merger')).toBe(true);

  await leaveRoom(Infinity);
  await page.reload();
  await app.expectCounts({ total: 201 });
  // The launch rewrites the file behind the first screen.
  await expect(async () => expect(await storageHolds(page, 'Merger')).toBe(false)).toPass();
});

for (const room of [1000, 150_000]) {
  test(`a save with room for ${room} bytes fails whole, and works once there is more`, async ({
    app,
    page,
    leaveRoom,
  }) => {
    await installDatabase(page, await buildDatabase(BULKY));
    await leaveRoom(room);
    await page.goto('/editor');
    await app.field('Name').fill('Logo');
    await app.field('Deadline date').fill('2027-03-06');
    await app.field('Notes').fill('😀'.repeat(5000));
    await app.button('Save').press('Enter');
    await expect(app.text('Could not save; try again')).toBeVisible();
    await leaveRoom(Infinity);
    await app.button('Save').press('Enter');
    await app.expectCounts({ total: 201 });
    await page.reload();
    await app.expectCounts({ total: 201 });
  });
}

async function startLongRestore(app, page) {
  const backup = JSON.parse(readFileSync('test/fixtures/backup-1.json'));
  const project = { ...backup.projects[0], notes: BULKY[0].notes };
  const projects = Array.from({ length: 3000 }, () => ({ ...project, id: crypto.randomUUID() }));
  const buffer = Buffer.from(JSON.stringify({ ...backup, projects }));
  const choosing = page.waitForEvent('filechooser');
  await app.button('Restore from a file').click();
  await (await choosing).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await page.getByTestId('confirm-accept').press('Enter');
}

test('a restore that runs out of room changes nothing, and the app carries on', async ({
  app,
  page,
  leaveRoom,
}) => {
  await leaveRoom(6_000_000);
  await app.open('/settings', [{ name: 'Logo' }]);
  await startLongRestore(app, page);
  await expect(page.getByText('Could not restore')).toBeVisible({ timeout: 60_000 });
  await app.button('Back').click();
  await app.create({ name: 'Flyer' });
  await page.reload();
  await app.expectCounts({ total: 2 });
});

test('a reload during a restore opens with all of it or none', async ({ app, page }) => {
  await app.open('/settings', [{ name: 'Logo' }]);
  await startLongRestore(app, page);
  await page.waitForFunction(
    () => Number(document.querySelector('[aria-label=Restoring]')?.ariaValueNow) > 85,
  );
  await page.goto('/');
  await app.expectCounts({ total: '(1|3001)' });
});

test('an upgrade with no room changes nothing, and works once there is more', async ({
  app,
  page,
  leaveRoom,
}) => {
  await installDatabase(page, readFileSync('test/fixtures/format-1.db'));
  await leaveRoom(1000);
  await page.goto('/projects');
  await expect(app.text('Could not open your projects')).toBeVisible();
  await leaveRoom(Infinity);
  await app.button('Retry').press('Enter');
  await app.search.fill('lumeire');
  await app.expectRows(['Café Lumière “menu” 🚀']);
});
