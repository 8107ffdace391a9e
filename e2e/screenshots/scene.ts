import { resolve } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { Preferences } from '../../src/hooks/usePreferences';
import { en } from '../../src/i18n/locales/en';
import { ko } from '../../src/i18n/locales/ko';
import { expect, test as base } from '../support/fixtures';
import { App } from './App';
import { findAxeViolations, findHorizontalOverflow, findInvalidText } from './checks';
import { Network } from './Network';

export interface SceneOptions {
  language: 'en' | 'ko';
  upColor: Preferences['upColor'];
}

/** Brings the app into a state. A returned element is scrolled to the top of each image. */
export type Scene = (app: App) => Promise<Locator | void>;

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const THEMES = ['dark', 'light'] as const;
const SELECTED_WIDTHS = process.env.SCREENSHOT_WIDTHS?.split(',').map(Number);
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 430, height: 932 },
  { width: 320, height: 568 },
].filter(({ width }) => SELECTED_WIDTHS?.includes(width) ?? true);
const QUIET_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 60;

const test = base.extend<SceneOptions>({
  language: ['en', { option: true }],
  upColor: ['green', { option: true }],
});

/** Waits until the DOM stops changing. A resize takes several rounds of layout events. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietFrameCount, maxFrameCount }) => {
      let remainingCount = quietFrameCount;
      const observer = new MutationObserver(() => (remainingCount = quietFrameCount));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frame = 0; frame < maxFrameCount && remainingCount > 0; frame += 1) {
        remainingCount -= 1;
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { quietFrameCount: QUIET_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

/** Saves one image for each viewport and theme, and returns the problems that they show. */
async function captureVariants(page: Page, pathPrefix: string, anchor: Locator | void) {
  const problems: string[] = [];
  for (const [index, viewport] of VIEWPORTS.entries()) {
    await page.setViewportSize(viewport);
    if (anchor) {
      await waitForLayout(page);
      await anchor.evaluate((element) => element.scrollIntoView());
    }
    // Alternating the order saves one theme change for each viewport.
    for (const theme of index % 2 === 0 ? THEMES : [...THEMES].reverse()) {
      await page.emulateMedia({ colorScheme: theme });
      await waitForLayout(page);
      await page.screenshot({ path: `${pathPrefix}-${theme}-${viewport.width}.png` });
      if (index > 0) continue;
      problems.push(...(await findAxeViolations(page)).map((item) => `axe, ${theme}: ${item}`));
    }
    problems.push(
      ...(await findInvalidText(page)).map((text) => `invalid text: ${text}`),
      ...(await findHorizontalOverflow(page)).map((text) => `overflow, ${viewport.width}: ${text}`),
    );
  }
  return [...new Set(problems)];
}

/** Declares the test `<screen>/<state>`, which saves `<state>-<language>-<theme>-<width>.png`. */
export function defineScenes(screen: string, scenesByState: Record<string, Scene>): void {
  for (const [state, enterScene] of Object.entries(scenesByState)) {
    test(`${screen}/${state}`, async ({ page, openApp, touchscreen, language, upColor }) => {
      const network = await Network.attach(page);
      const app = new App(page, network, touchscreen, language === 'ko' ? ko : en, openApp);
      await app.seedStore('preferences', { theme: 'system', language, upColor });

      const anchor = await enterScene(app);
      const pathPrefix = resolve(OUTPUT_DIRECTORY, screen, `${state}-${language}`);
      const problems = await captureVariants(page, pathPrefix, anchor);

      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(problems).toEqual([]);
    });
  }
}
