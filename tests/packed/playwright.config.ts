import { defineConfig } from '@playwright/test';
import browser from '../../playwright.config';

export default defineConfig({
  ...browser,
  testDir: '.',
  timeout: 900_000,
  retries: 0,
  projects: browser.projects.slice(0, 1),
});
