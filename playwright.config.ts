import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8097;

/** A preview that is already running. Without it, the tests start their own. */
const externalUrl = process.env.E2E_BASE_URL;

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser')
    .toString()
    .trim();

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    isMobile: true,
    hasTouch: true,
    launchOptions: {
      executablePath,
      args: ['--disable-gpu', '--disable-background-networking'],
    },
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        // Requesting the bundle makes Metro build it before the first test.
        url: `http://localhost:${PORT}/main.ts.bundle?platform=web&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
        env: { EXPO_UNSTABLE_HEADLESS: '1' },
        timeout: 300_000,
      },
});
