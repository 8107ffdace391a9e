import { test as base, expect } from '@playwright/test';

import { API_URL } from './addresses';
import { ServerApi } from './ServerApi';
import { StandIns } from './StandIns';
import { Touchscreen } from './Touchscreen';

/** Chromium logs these itself for a refused request or a lost connection; the app cannot. */
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;
const MAX_CLOCK_SKEW_MS = 5_000;

interface Fixtures {
  serverApi: ServerApi;
  standIns: StandIns;
  touchscreen: Touchscreen;
  /** Opens the app at a deep link, connected to the test stack. */
  openApp: (path?: string) => Promise<void>;
  /** Moves the server's clock and the page's forward. Tag the test `@advancesClock`. */
  advanceClock: (durationMs: number) => Promise<void>;
  consoleProblems: string[];
}

export const test = base.extend<Fixtures>({
  serverApi: async ({ request }, provide) => provide(new ServerApi(request)),

  standIns: async ({ request }, provide) => provide(new StandIns(request)),

  touchscreen: async ({ page }, provide) => provide(await Touchscreen.attach(page)),

  openApp: async ({ page, standIns }, provide) => {
    await provide(async (path = '/') => {
      const serverTime = await standIns.getServerTime();
      if (serverTime - Date.now() > MAX_CLOCK_SKEW_MS) await page.clock.setSystemTime(serverTime);
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}server=${API_URL}`);
    });
  },

  advanceClock: async ({ page, standIns }, provide) => {
    await provide(async (durationMs) => {
      const { time } = await standIns.post<{ time: number }>('clock/advance', { durationMs });
      await page.clock.setSystemTime(time);
    });
  },

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
          problems.push(message.text());
        }
      });
      await provide(problems);
      // Expo's development server adds the deprecation notices of react-native-web.
      if (!process.env.E2E_APP_URL) expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
