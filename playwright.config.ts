import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium';

const PORT = Number(process.env.E2E_PORT ?? 8790);
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', testIgnore: 'webcam.spec.ts' },
    // Chromium's file camera drops frames under load, so this project runs alone.
    { name: 'camera', testMatch: 'webcam.spec.ts', dependencies: ['app'] },
    { name: 'screenshots', testMatch: '*.capture.ts' },
    { name: 'bench', testMatch: '*.bench.ts', workers: 1 },
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: baseURL,
  },
});
