import { expect, test } from './support/fixtures.mjs';

test('of 2,000 categories few are drawn, all are in reach, and a rename survives scrolling', async ({
  app,
  page,
}) => {
  const projects = Array.from({ length: 2000 }, (_, index) => ({
    name: 'Logo',
    category: `Category ${1000 + index}`,
  }));
  const scrollUntil = (target, distance) =>
    expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();

  await app.open('/settings', projects);
  await app.button('Rename Category 1000').click();
  await expect(app.field('Category name')).toBeFocused();
  await app.field('Category name').fill('Art');
  expect(await page.getByRole('button', { name: /^Rename/ }).count()).toBeLessThan(50);

  await scrollUntil(app.button('Rename Category 2999'), 500_000);
  await expect(app.field('Category name')).toHaveCount(0);
  await scrollUntil(app.text('Backup'), -500_000);
  await app.button('Save').click();
  await expect(app.button('Rename Art')).toBeVisible();
});
