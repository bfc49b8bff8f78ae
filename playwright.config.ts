import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser', { nothrow: true });

if (executablePath === null) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

const screenOptions = { testDir: 'e2e/screens', timeout: 180_000 };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'contracts', testDir: 'e2e/contracts' },
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screens-light', ...screenOptions, use: { deviceScaleFactor: 2 } },
    { name: 'screens-dark', ...screenOptions, use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'screens-chinese', ...screenOptions, use: { deviceScaleFactor: 2, locale: 'zh-CN' } },
    {
      name: 'screens-large-text',
      ...screenOptions,
      metadata: { fontScale: 2 },
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://localhost:${port} dev/dist`,
    port,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
