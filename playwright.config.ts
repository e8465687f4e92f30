import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs a second try shows a race, so it fails.
  retries: 0,
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
});
