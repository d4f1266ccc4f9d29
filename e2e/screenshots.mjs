// `npm run screenshots` redraws the README's pictures, and every screen at two widths in build/.
import { test } from './support/fixtures.mjs';
import { SAMPLE } from './support/sample.mjs';
import { tour } from './support/tour.mjs';

const IN_README = ['dashboard', 'projects', 'search', 'editor'];

test.use({ deviceScaleFactor: 1.5 });

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
]) {
  test(`at ${viewport.width} wide`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.open('/', SAMPLE);
    await tour(app, async (name) => {
      await page.waitForTimeout(400); // Lets entering animations end.
      await page.screenshot({ path: `build/screenshots/${viewport.width}/${name}.png` });
      if (viewport.width === 390 && IN_README.includes(name))
        await page.screenshot({ path: `docs/screenshots/${name}.png` });
    });
  });
}
