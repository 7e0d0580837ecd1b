import {defineConfig} from '@playwright/test';

import {PHONE_VIEWPORT} from './dev/preview/deviceState';

// Workers inherit the variable. Concurrent runs therefore keep separate output directories.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: ['./test/support/checkPostgres.ts', './test/browser/support/globalSetup.ts'],
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
