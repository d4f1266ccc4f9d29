import { expect } from './fixtures.mjs';

/** Walks through every screen and dialog with the sample projects, calling `visit` at each. */
export async function tour(app, visit) {
  const { page } = app;
  const stop = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await visit(name);
    await app.pause();
  };

  await stop('dashboard', app.text('Due soon'));
  await app.tap('tab-projects');
  await stop('projects', app.rows.first());
  await app.tap('sort-menu');
  await stop('sort-menu', app.text('Sort by'));
  await app.button('Cancel').click();
  await app.tap('category-filter');
  await stop('category-menu', app.text('No category'));
  await app.button('Cancel').click();
  await app.search.fill('acme');
  await stop('search', page.getByTestId('highlight').first());
  await app.search.fill('nortwind');
  await stop('guess', app.text('Showing results for “northwind”'));
  await app.search.fill('acme logo');
  await stop('close-matches', app.text('Close matches'));

  await app.rows.filter({ hasText: 'Logo redesign' }).click();
  await stop('detail', app.button('Mark complete'));
  await app.button('Postpone').click();
  await stop('postpone', app.text('Postpone by'));
  await app.tap('postpone-day');
  await stop('postponed', app.button('Undo'));
  await app.button('Undo').click();
  await app.button('Edit').click();
  await stop('editor', app.field('Name'));
  await app.field('Name').fill('');
  await app.field('Deadline date').fill('2027-03-01');
  await app.button('Save').click();
  await stop('editor-errors', app.text('Name is required'));
  await app.button('Cancel').click();
  await stop('discard', app.text('Discard changes?'));
  await app.tap('confirm-accept');
  await app.button('Move to Trash').click();
  await app.search.fill('');
  await expect(app.rows.first()).toBeVisible();
  await stop('snackbar', app.button('Undo'));
  await page.clock.fastForward(6000);
  await expect(app.snackbar).toHaveCount(0);

  await app.tap('tab-trash');
  await stop('trash', page.getByTestId('trash-row').first());
  await app.button('Empty Trash').click();
  await stop('empty-trash', app.text('Empty Trash?'));
  await app.tap('confirm-cancel');

  await app.tap('tab-dashboard');
  await app.button('Settings').click();
  await stop('settings', app.button('Rename Design'));
  await app.button('Delete Design').click();
  await app.button('Rename Development').click();
  await stop('settings-categories', page.getByText(/^Can't delete/));
  await app.button('Back').click();
  await expect(page).toHaveURL('/');
}
