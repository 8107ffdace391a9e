import { expect, type Locator, type Page } from '@playwright/test';

import { getCenter, type Point } from '../support/Touchscreen';

export class CoinDetailPage {
  readonly plot: Locator;
  readonly pinnedTimeframes: Locator;
  readonly jumpToLatestButton: Locator;
  readonly crosshairTime: Locator;

  constructor(private readonly page: Page) {
    this.plot = page.getByRole('img', { name: /candlestick chart/ });
    this.pinnedTimeframes = page
      .getByRole('radiogroup', { name: 'Pinned timeframes' })
      .getByRole('radio');
    this.jumpToLatestButton = page.getByRole('button', { name: 'Jump to latest' });
    this.crosshairTime = page.getByTestId('chart-label-time');
  }

  getTimeframe(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getLegendValue(field: string): Locator {
    return this.page.getByTestId(`chart-legend-${field}`);
  }

  /** The first load of a chart can wait for the exchange. */
  async waitForChart(): Promise<void> {
    await expect(this.page.getByTestId('chart-countdown')).toBeVisible({ timeout: 60_000 });
    await expect(this.page.getByTestId('chart-rsi-segment').first()).toBeAttached();
  }

  /** Returns a point at `x` on the screen, at the height of the candles. */
  async getPlotPoint(x: number): Promise<Point> {
    return { x, y: (await getCenter(this.plot)).y - 40 };
  }

  /** Returns the centre of each candle's wick, from left to right. */
  async getCandleXs(): Promise<number[]> {
    const path = await this.page
      .getByTestId(/^chart-(up|down)Candles$/)
      .evaluateAll((paths) => paths.map((element) => element.getAttribute('d')).join(''));
    return [...path.matchAll(/M(-?[\d.]+) -?[\d.]+h1v/g)]
      .map((match) => Number(match[1]) + 0.5)
      .sort((first, second) => first - second);
  }

  async getCandleStep(): Promise<number> {
    const xs = await this.getCandleXs();
    return (xs.at(-1)! - xs[0]!) / (xs.length - 1);
  }

  /** Returns the distance from the crosshair's RSI dot to the RSI line, in pixels. */
  getRsiMisalignment(): Promise<number> {
    return this.page.evaluate(() => {
      const dot = document.querySelector('[data-testid=chart-rsiDot]')!.getBoundingClientRect();
      const lines = document.querySelectorAll<SVGPathElement>(
        '[data-testid=chart-rsi-segment] path',
      );
      const distances = Array.from(lines).flatMap((line) =>
        [...(line.getAttribute('d') ?? '').matchAll(/[ML]\s*([\d.]+) ([\d.]+)/g)].map((match) => {
          const point = new DOMPoint(Number(match[1]), Number(match[2]));
          const { x, y } = point.matrixTransform(line.getScreenCTM()!);
          return Math.hypot(x - dot.x - dot.width / 2, y - dot.y - dot.height / 2);
        }),
      );
      return Math.min(...distances);
    });
  }

  getScrollOffset(): Promise<number> {
    return this.plot.evaluate((plot) => {
      let offset = 0;
      for (let node: Element | null = plot; node; node = node.parentElement)
        offset += node.scrollTop;
      return offset;
    });
  }
}
