import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = Number(process.env.E2E_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // The first page of a run waits for Metro's cold bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: ['flows/*.spec.ts', 'accessibility.spec.ts'] },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    port,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
