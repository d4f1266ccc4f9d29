import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.E2E_PORT ?? 4173);

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH');

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.mjs' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.mjs' },
    { name: 'bench', testDir: 'bench', testMatch: 'browser.mjs' },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['notifications'],
    serviceWorkers: 'block', // Each test would copy the whole build, and hide requests from its routes.
    actionTimeout: 15_000,
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://localhost:${PORT} dist`,
    port: PORT,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
