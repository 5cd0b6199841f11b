import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/launcher/prerequisites';
import { LOCAL_ENVIRONMENT } from './dev/settings';

Object.assign(process.env, LOCAL_ENVIRONMENT);

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The emulator does not redeliver a trigger event, as production does. A retried test is reported as flaky.
  retries: 1,
  timeout: 150_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
});
