import { defineConfig } from '@playwright/test';

import type { ServerOptions } from './e2e/support/apiServer';
import { findChromium } from './e2e/support/chromium';
import type { TestOptions } from './e2e/support/fixtures';
import { DEFAULT_VIEWPORT } from './e2e/support/screenshots';

export default defineConfig<TestOptions, ServerOptions>({
  globalSetup: './e2e/support/exportPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The report lists a test that passes only on retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: DEFAULT_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: './e2e/flows' },
    { name: 'screenshots-en', testDir: './e2e/screenshots', use: { hasDemoData: true } },
    {
      name: 'screenshots-ru',
      testDir: './e2e/screenshots',
      use: { hasDemoData: true, appLocale: 'ru', locale: 'ru-RU' },
    },
  ],
});
