import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a server with its own database.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    // Installing the worker downloads the whole app. Journeys that reload offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
