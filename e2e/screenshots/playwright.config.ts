import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { API_PORT } from '../support/addresses';
import type { SceneOptions } from './scene';

const ROOT_DIRECTORY = resolve(__dirname, '../..');
const { use, webServer } = baseConfig;

export default defineConfig<SceneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: resolve(ROOT_DIRECTORY, `test-results/screenshots-${API_PORT}`),
  globalSetup: '../support/waitForData.ts',
  // A scene changes only its own page's network, never the server.
  fullyParallel: true,
  workers: 2,
  use: {
    ...use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      ...use?.launchOptions,
      // Hinting rounds glyph advances to whole pixels, which phones do not.
      args: [
        ...(use?.launchOptions?.args ?? []),
        '--font-render-hinting=none',
        '--enable-font-subpixel-positioning',
      ],
    },
  },
  // The Korean images also cover the red-up colours, which are the convention in Korea.
  projects: [
    { name: 'en', use: { language: 'en', upColor: 'green' } },
    { name: 'ko', use: { language: 'ko', upColor: 'red', timezoneId: 'Asia/Seoul' } },
  ],
  webServer: [webServer ?? []].flat().map((server) => ({
    ...server,
    cwd: ROOT_DIRECTORY,
    // Ambient events fill the whale, liquidation and alert lists.
    command: server.command.replace(' --no-ambient-events', ''),
  })),
});
