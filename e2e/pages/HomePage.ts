import type { Locator, Page } from '@playwright/test';

import type { IndicatorCode } from '../../src/services/api/types';
import { getCenter, type Touchscreen } from '../support/Touchscreen';

export class HomePage {
  readonly list: Locator;
  readonly summary: Locator;
  readonly calendar: Locator;
  readonly indicatorCards: Locator;
  readonly newsHeader: Locator;
  readonly newsRows: Locator;
  readonly folderButton: Locator;

  constructor(page: Page) {
    this.list = page.getByTestId('home-list');
    this.summary = this.list.getByTestId('summary');
    this.calendar = this.list.getByTestId('calendar');
    this.indicatorCards = this.calendar.getByTestId(/^indicator-/);
    this.newsHeader = this.list.getByTestId('news-header');
    this.newsRows = this.list.getByTestId('news-row');
    this.folderButton = this.newsHeader.getByRole('checkbox', { name: /^Saved news/ });
  }

  getCard(code: IndicatorCode): Locator {
    return this.calendar.getByTestId(`indicator-${code}`);
  }

  async showAllIndicators(): Promise<void> {
    await this.calendar.getByRole('button', { name: 'Show all 15' }).tap();
  }

  /** Waits for the sections above the news, which move it while they load. */
  async scrollToNews(): Promise<void> {
    await this.summary.waitFor();
    await this.indicatorCards.first().waitFor();
    await this.newsHeader.evaluate((element) => element.scrollIntoView());
    await this.newsRows.first().waitFor();
  }

  async swipeLeft(row: Locator, touchscreen: Touchscreen): Promise<void> {
    const { x, y } = await getCenter(row);
    await touchscreen.swipe({ x: x + 80, y }, { x: x - 80, y });
  }
}
