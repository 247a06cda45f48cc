import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: Number(process.env.PATIENCE_MS ?? 15_000) },
  // A click can land just as late content moves its target. A test that needed a retry is listed as flaky.
  retries: 1,
  reporter: 'list',
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    hasTouch: true,
    actionTimeout: Number(process.env.PATIENCE_MS ?? 15_000),
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
  projects: [
    { name: 'phone', grepInvert: /@tablet/, use: { viewport: { width: 360, height: 740 } } },
    {
      name: 'tablet',
      grep: /acceptance \d|@both|@tablet/,
      use: { viewport: { width: 1180, height: 820 } },
    },
  ],
});
