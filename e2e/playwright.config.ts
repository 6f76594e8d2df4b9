import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../scripts/chromium';

const PORT = 4310;

export default defineConfig({
  outputDir: '../test-results/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: process.env.CI
    ? [['list'], ['json', { outputFile: '../test-results/reports/e2e.playwright.json' }]]
    : 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx ../apps/server/test/serve.ts',
    env: { PORT: String(PORT) },
    url: `http://localhost:${PORT}/health`,
    // The default, SIGKILL, would leave the temporary database behind.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
