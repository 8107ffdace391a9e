import AxeBuilder from '@axe-core/playwright';

import { CoinDetailPage } from './pages/CoinDetailPage';
import { expect, test } from './support/fixtures';
import type { Point, Touchscreen } from './support/Touchscreen';

let coin: CoinDetailPage;

test.beforeEach(async ({ page, openApp }) => {
  coin = new CoinDetailPage(page);
  await openApp('/markets/BTCUSDT');
  await coin.waitForChart();
});

/** Holds a finger at `point` until the crosshair appears. */
async function startCrosshair(touchscreen: Touchscreen, point: Point): Promise<void> {
  await touchscreen.press(point);
  await expect(coin.crosshairTime).not.toHaveValue('');
}

/**
 * Drags the chart back in time and leaves the finger down. A slow machine can delay the first move
 * until the press is a long press, so the drag is repeated until the chart has moved.
 */
async function startPan(touchscreen: Touchscreen): Promise<void> {
  const start = await coin.getPlotPoint(60);
  await expect(async () => {
    await touchscreen.press(start);
    await touchscreen.moveTo({ ...start, x: 300 });
    const isCrosshairShown = (await coin.crosshairTime.inputValue()) !== '';
    if (isCrosshairShown) await touchscreen.release();
    expect(isCrosshairShown).toBe(false);
  }).toPass();
}

/** Returns the time of the candle at `point`, and dismisses the crosshair. */
async function readCandleTime(touchscreen: Touchscreen, point: Point): Promise<string> {
  await startCrosshair(touchscreen, point);
  const time = await coin.crosshairTime.inputValue();
  await touchscreen.release();
  await coin.plot.tap();
  await expect(coin.crosshairTime).toHaveValue('');
  return time;
}

test('a pan shows older candles, and "Jump to latest" returns', async ({ touchscreen }) => {
  const xsAtLatest = await coin.getCandleXs();

  await startPan(touchscreen);
  await touchscreen.release();
  await expect(coin.jumpToLatestButton).toBeVisible();
  expect(await coin.getCandleXs()).not.toEqual(xsAtLatest);
  // Chromium sends no click for a tap that closely follows a fling.
  await coin.jumpToLatestButton.click();

  await expect.poll(() => coin.getCandleXs()).toEqual(xsAtLatest);
  await expect(coin.jumpToLatestButton).toBeHidden();
});

test('panning back loads older history', async ({ page, touchscreen }) => {
  let hasOlderPage = false;
  page.on('response', (response) => {
    hasOlderPage ||= response.ok() && response.url().includes('before=');
  });

  await expect(async () => {
    await touchscreen.swipe(await coin.getPlotPoint(40), await coin.getPlotPoint(380));
    expect(hasOlderPage).toBe(true);
  }).toPass({ intervals: [0] });
});

test('a pinch zooms around its focal point', async ({ touchscreen }) => {
  const { x, y } = await coin.getPlotPoint(150);
  const step = await coin.getCandleStep();
  const focalTime = await readCandleTime(touchscreen, { x, y });

  await touchscreen.press({ x: x - 30, y }, { x: x + 30, y });
  await touchscreen.moveTo({ x: x - 110, y }, { x: x + 110, y });
  await touchscreen.release();

  await expect.poll(() => coin.getCandleStep()).toBeGreaterThan(step * 1.5);
  // The fingers move one after the other, so the focal point can shift by a candle.
  const shiftMs = Date.parse(await readCandleTime(touchscreen, { x, y })) - Date.parse(focalTime);
  expect(Math.abs(shiftMs)).toBeLessThanOrEqual(3_600_000);
});

test('the crosshair follows the finger and shows each candle’s values', async ({ touchscreen }) => {
  const xs = await coin.getCandleXs();
  await startCrosshair(touchscreen, await coin.getPlotPoint(100));
  const firstTime = await coin.crosshairTime.inputValue();
  const firstOpen = await coin.getLegendValue('open').inputValue();

  await touchscreen.moveTo(await coin.getPlotPoint(220));

  await expect(coin.crosshairTime).not.toHaveValue(firstTime);
  await expect(coin.getLegendValue('open')).not.toHaveValue(firstOpen);
  await expect(coin.getLegendValue('ema20')).toHaveValue(/^[\d,]+\.\d+$/);
  expect(await coin.getCandleXs()).toEqual(xs);
});

test('the RSI line stays under its candles after a zoom and a pan', async ({ touchscreen }) => {
  const { x, y } = await coin.getPlotPoint(150);
  await touchscreen.press({ x: x - 40, y }, { x: x + 40, y });
  await touchscreen.moveTo({ x: x - 110, y }, { x: x + 110, y });
  await touchscreen.release();
  await startPan(touchscreen);
  await touchscreen.release();

  await startCrosshair(touchscreen, { x, y });

  await expect.poll(() => coin.getRsiMisalignment()).toBeLessThan(1.5);
});

test('a vertical drag on the chart scrolls the page', async ({ touchscreen }) => {
  const { x, y } = await coin.getPlotPoint(150);
  const xs = await coin.getCandleXs();

  await expect(async () => {
    await touchscreen.swipe({ x, y: y + 100 }, { x, y: y - 140 });
    expect(await coin.getScrollOffset()).toBeGreaterThan(100);
  }).toPass();

  expect(await coin.getCandleXs()).toEqual(xs);
});

test('a gesture causes no React render per frame', async ({ page, context, touchscreen }) => {
  // React reports each commit to this hook, in release builds too.
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => { window.commitCount += 1; },
      onCommitFiberUnmount: () => {},
    };
  `);
  await page.reload();
  await coin.waitForChart();
  // Offline, no price update or countdown renders meanwhile.
  await context.setOffline(true);
  await expect(page.getByTestId('chart-countdown')).toBeHidden();
  const getCommitCount = () => page.evaluate<number>('window.commitCount');
  const commitCountBefore = await getCommitCount();

  // Each of the four moves takes 12 frames.
  await startCrosshair(touchscreen, await coin.getPlotPoint(60));
  await touchscreen.moveTo(await coin.getPlotPoint(280));
  await touchscreen.release();
  await startPan(touchscreen);
  for (const x of [160, 280]) await touchscreen.moveTo(await coin.getPlotPoint(x));

  await expect(coin.jumpToLatestButton).toBeVisible();
  expect(commitCountBefore).toBeGreaterThan(0);
  expect((await getCommitCount()) - commitCountBefore).toBeLessThan(10);
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('group', { name: 'Open interest' })).toBeVisible();

    const { violations } = await new AxeBuilder({ page })
      .include('[data-testid="coin-detail-page"]')
      .analyze();

    expect(violations).toEqual([]);
  });
}
