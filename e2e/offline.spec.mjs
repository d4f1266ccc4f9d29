import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import serve from 'serve-handler';

import { expect, inMinutes, test as base } from './support/fixtures.mjs';

const test = base.extend({
  serviceWorkers: 'allow',

  /** A copy of the build on a server of its own, which a test can change or stop. */
  // eslint-disable-next-line no-empty-pattern -- Playwright demands the pattern.
  host: async ({}, use, testInfo) => {
    const directory = testInfo.outputPath('dist');
    cpSync('dist', directory, { recursive: true });
    const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
    const server = createServer((request, response) => serve(request, response, options));
    await once(server.listen(0, 'localhost'), 'listening');
    const stop = () => server.close().closeAllConnections();
    await use({ directory, stop, url: `http://localhost:${server.address().port}` });
    stop();
  },

  baseURL: ({ host }, use) => use(host.url),
});

const untilPrecached = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

/** Takes the old bundle away, and returns the path of a new one that sets `window.isNewBuild`. */
function deployNewBuild({ directory }) {
  const index = join(directory, 'index.html');
  const html = readFileSync(index, 'utf8');
  const [oldBundle] = html.match(/_expo\S+entry-\w+\.js/);
  const newBundle = oldBundle.replace(/\w{32}/, 'f'.repeat(32));
  renameSync(join(directory, oldBundle), join(directory, newBundle));
  appendFileSync(join(directory, newBundle), '\nwindow.isNewBuild = true;');
  writeFileSync(index, html.replace(oldBundle, newBundle));
  execFileSync(process.execPath, ['scripts/generate-service-worker.mjs', directory]);
  return join(directory, newBundle);
}

test('after one visit, a deep link reloads offline with its project and fonts', async ({
  app,
  page,
  context,
  host,
}) => {
  await app.open();
  await app.create({ name: 'Logo', notes: 'Three concepts' });
  await untilPrecached(page);
  host.stop();
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto('/projects');
  await app.row('Logo').click();
  await expect(page).toHaveURL(/\/project\//);
  await page.reload();
  await expect(app.text('Three concepts')).toBeVisible();
  const fontStates = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(new Set(fontStates)).toEqual(new Set(['loaded']));

  await page.goto(page.url().replace('project/', 'editor?id='));
  await app.field('Name').fill('Logo, offline');
  await app.button('Save').click();
  await expect(app.field('Name')).toBeHidden();
  await page.goto('/projects');
  await app.expectRows(['Logo, offline']);
});

test('offline, a reminder rings and opens Detail', async ({ app, page, host }) => {
  await app.open('/', [{ name: 'Pitch', deadline: inMinutes(120), reminderOffsetMin: 0 }]);
  await untilPrecached(page);
  host.stop();
  await page.reload();
  await app.expectCounts({ total: 1 });
  await app.settle();
  await page.clock.fastForward('02:00:00');
  await expect.poll(() => app.notifications()).toMatchObject([{ title: 'Pitch' }]);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(app.button('Mark complete')).toBeVisible();
});

test('a new build takes over only once the old page has closed, and keeps the projects', async ({
  app,
  page,
  context,
  host,
}) => {
  await app.open();
  await app.create({ name: 'Logo' });
  await untilPrecached(page);

  deployNewBuild(host);
  const arriving = context.waitForEvent('serviceworker');
  await page.reload();
  const newWorker = await arriving;
  const stateOfNewWorker = () => newWorker.evaluate(() => self.serviceWorker.state);
  await expect.poll(stateOfNewWorker).toBe('installed');
  host.stop();
  await page.reload();
  await app.expectRows(['Logo']);
  expect([await page.evaluate(() => window.isNewBuild), await stateOfNewWorker()]).toEqual([
    undefined,
    'installed',
  ]);

  await page.close();
  await expect.poll(stateOfNewWorker).toBe('activated');
  const next = await context.newPage();
  await next.goto('/projects');
  await expect(next.getByTestId('project-row')).toContainText(['Logo']);
  expect(await next.evaluate(() => window.isNewBuild)).toBe(true);
});

test('a build that is only half copied to the server is not taken', async ({ app, page, host }) => {
  await app.open();
  await untilPrecached(page);
  rmSync(deployNewBuild(host));
  const outcome = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing;
    await new Promise((resolve) => worker.addEventListener('statechange', resolve));
    return worker.state;
  });
  expect(outcome).toBe('redundant');
});

// A browser installs nothing from the private profile that other tests run in.
test('the browser finds the app installable', async ({ playwright, launchOptions }, testInfo) => {
  const profile = testInfo.outputPath('profile');
  const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
  const page = await context.newPage();
  await page.goto('/trash');
  const devTools = await context.newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await context.close();
});

for (const [refusal, refuse] of Object.entries({
  'has no service workers': () => delete Navigator.prototype.serviceWorker,
  'refuses the service worker': () => {
    navigator.serviceWorker.register = () => Promise.reject(new DOMException('', 'SecurityError'));
  },
})) {
  test(`a browser that ${refusal} runs the app online`, async ({ app, page, context }) => {
    await page.addInitScript(refuse);
    await app.open();
    await app.create({ name: 'Logo' });
    await page.reload();
    await app.expectRows(['Logo']);
    expect(context.serviceWorkers()).toEqual([]);
  });
}
