import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { DEMO_BUILD_SETTINGS, EMULATORS, originOf } from './dev/demoProject';
import { chromiumPath } from './scripts/chromium';

const BUILD_URL = 'http://127.0.0.1:4173';

const SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run emulators',
    url: originOf(EMULATORS.auth),
    reuseExistingServer: true,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    timeout: 300_000,
  },
  {
    command: 'npm run build && npm run preview',
    env: DEMO_BUILD_SETTINGS,
    url: BUILD_URL,
    timeout: 600_000,
  },
];

/** A server that is already running, to test against in place of a fresh production build. */
const runningServer = process.env.E2E_BASE_URL;

// Set once and inherited by the workers, so that runs side by side keep their results apart.
process.env.E2E_RUN ??= runningServer ? `run-${process.pid}` : 'build';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  fullyParallel: true,
  workers: runningServer ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningServer ?? BUILD_URL,
    launchOptions: { executablePath: chromiumPath() },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 1280, height: 800 },
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningServer ? [] : SERVERS,
});
