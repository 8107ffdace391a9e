import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const SERVER_START_TIMEOUT_MS = 600_000;
const ADVANCES_CLOCK_TAG = /@advancesClock/;

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  globalSetup: './e2e/support/waitForData.ts',
  // The tests steer one server and one clock.
  workers: 1,
  // The server's clock cannot be set back, and a jump leaves gaps in its data, so the tests that
  // advance it run last. With one worker, projects run in this order.
  projects: [
    { name: 'system clock', grepInvert: ADVANCES_CLOCK_TAG },
    { name: 'advanced clock', grep: ADVANCES_CLOCK_TAG },
  ],
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev.run --scratch --no-ambient-events --port ${API_PORT}`,
      url: `${API_URL}/readyz`,
      env: { SOURCES_FILE: '', LOG_LEVEL: 'WARNING' },
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `expo export --platform web --output-dir dist/${APP_PORT} dev && sirv dev/dist/${APP_PORT} --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_OFFLINE: '1' },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
