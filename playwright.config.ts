import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';

process.env.ORT_DISABLE_TELEMETRY = '1';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, a server and its OCR process.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    // Workers load this file again after globalSetup has set the variable.
    baseURL: process.env.E2E_APP_URL,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
