import { expect, test } from './support/fixtures.mjs';

test.use({ viewport: { width: 320, height: 640 } });

const MANY = Array.from({ length: 14 }, (_, index) => ({
  name: `Project ${index}`,
  clientName: `Client number ${index}`,
  category: `Category number ${index}`,
}));

for (const [fields, error] of [
  [{ 'Deadline date': '2027-03-06', Notes: 'x'.repeat(5001) }, /^Notes can be at most/],
  [{ Notes: 'x'.repeat(5001), Client: '' }, 'Deadline is required'],
  [{ Name: '', Notes: 'x' }, 'Name is required'],
]) {
  test(`after a failed Save, ${error} is in view`, async ({ app, page }) => {
    await app.open('/editor', MANY);
    for (const [label, text] of Object.entries({ Name: 'Logo', ...fields })) {
      await app.field(label).fill(text);
    }
    await app.button('Save').click();
    await expect(page.getByText(error)).toBeInViewport({ ratio: 1 });
  });
}

test('Detail’s actions are in view above the longest name and notes', async ({ app }) => {
  await app.open('/projects', [{ name: 'Long name '.repeat(10), notes: 'Note\n'.repeat(1000) }]);
  await app.rows.click();
  await expect(app.button('Mark complete')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Move to Trash')).toBeInViewport({ ratio: 1 });
});

test('a draft outlives the page, and a reload opens it once', async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await app.open('/editor');
  await app.field('Notes').fill('Long notes');
  await page.clock.runFor(1000);
  await app.settle();
  await page.goto('/');
  await expect(app.field('Notes')).toHaveValue('Long notes');
  await page.reload();
  await expect(app.field('Notes')).toHaveValue('Long notes');
  await app.button('Cancel').click();
  await app.tap('confirm-accept');
  await expect(app.text('No projects yet')).toBeVisible();
});
