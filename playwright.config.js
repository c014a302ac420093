import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium.js';

// Sample data is made in Node and read in the browser, so both keep the same time.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/build.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
