import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures.mjs';
import { SAMPLE } from './support/sample.mjs';

const FIXTURE = 'test/fixtures/backup-1.json';

async function backUp(page) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up to a file' }).click();
  const download = await downloading;
  const buffer = readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}

async function choose(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await (await choosing).setFiles(file);
}

function recordsOf({ buffer }) {
  const { categories, projects } = JSON.parse(buffer);
  return { categories, projects };
}

test('a backup moves to another browser profile, offline', async ({ app, page, browser }) => {
  await app.open('/settings', SAMPLE);
  const file = await backUp(page);
  expect(file.name).toBe('deadlines-backup-2027-03-03.json');

  const other = await browser.newPage();
  await other.goto('/settings');
  await other.getByText('No categories yet').waitFor();
  await other.context().setOffline(true);
  await choose(other, file);
  await expect(other.getByText(`Add ${SAMPLE.length} projects`)).toBeVisible();
  await other.getByTestId('confirm-accept').click();
  await expect(other.getByText(`Added ${SAMPLE.length} projects`)).toBeVisible();
  await other.context().setOffline(false);

  await other.reload();
  expect(recordsOf(await backUp(other))).toEqual(recordsOf(file));
  await choose(other, file);
  await expect(other.getByText('Nothing to restore')).toBeVisible();
  await other.goto('/projects');
  await other.getByLabel('Search projects').fill('three concepts');
  await expect(other.getByTestId('project-row')).toContainText(['Logo redesign']);
  await expect(other.getByTestId('project-row')).toHaveCount(1);
  await other.close();
});

test('notes that a later version lacks can be read in Trash', async ({ app, page }) => {
  await app.open('/settings', [{ name: 'Logo', notes: 'Brief. Added here.' }]);
  const file = await backUp(page);
  const backup = JSON.parse(file.buffer);
  Object.assign(backup.projects[0], { notes: 'Brief.', updatedAt: '2999-01-01T00:00:00Z' });
  await choose(page, { ...file, buffer: Buffer.from(JSON.stringify(backup)) });
  await expect(page.getByText('goes to Trash: “Logo”')).toBeVisible();
  await page.getByTestId('confirm-accept').press('Enter');
  await expect(app.snackbar).toHaveText('Replaced 1 project, put 1 copy in Trash');
  await page.goto('/trash');
  await app.text('Logo (before restore)').click();
  await expect(app.text('Brief. Added here.')).toBeVisible();
});

test('a file that is cut short is refused, and one with a byte-order mark restores', async ({
  app,
  page,
}) => {
  const text = readFileSync(FIXTURE, 'utf8');
  const asFile = (content) => ({
    name: 'a.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
  await app.open('/settings');
  await choose(page, asFile(text.slice(0, 900)));
  await expect(app.text('This file is cut short or damaged.')).toBeVisible();
  await choose(page, asFile(`\uFEFF${text}`));
  await app.tap('confirm-accept');
  await app.button('Back').click();
  await app.expectCounts({ total: 2, completed: 1 });
});
