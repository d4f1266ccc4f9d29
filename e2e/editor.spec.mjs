import { bottomOf, expect, test } from './support/fixtures.mjs';
import { doubleText } from './support/layout.mjs';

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

test('Detail’s actions are in view with the longest name and notes', async ({ app }) => {
  await app.open('/projects', [{ name: 'Long name '.repeat(10), notes: 'Note\n'.repeat(1000) }]);
  await app.rows.click();
  await expect(app.button('Mark complete')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Move to Trash')).toBeInViewport({ ratio: 1 });
});

test('no snackbar covers Detail’s actions, even under large text', async ({ app, page }) => {
  await page.addInitScript(doubleText);
  await app.open('/projects', [{ name: 'Long name '.repeat(10) }]);
  await app.rows.click();
  await app.pause();
  await app.button('Mark complete').click();
  const { y } = await app.button('Reopen').boundingBox();
  await expect.poll(() => bottomOf(app.snackbar)).toBeLessThanOrEqual(y);
});

test('a half-typed time marks the time, not the date', async ({ app }) => {
  await app.open('/editor');
  await app.field('Name').fill('Logo');
  await app.tap('deadline-tomorrow');
  await app.field('Deadline time').press('Backspace');
  await app.button('Save').click();
  await expect(app.text('Enter a complete time, or none')).toBeVisible();
  await expect(app.field('Deadline time')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.field('Deadline date')).toHaveAttribute('aria-invalid', 'false');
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
