import { expect, type Locator, type Page } from '@playwright/test';

import type { WhaleTrade } from '../../src/services/api/types';
import type { StandIns } from '../support/StandIns';

interface WhaleTradeRequest {
  symbol: string;
  market?: 'spot' | 'futures';
  /** Without it, open interest is unavailable around the trade. */
  openInterestChangePct?: number;
}

/** Sends the raw fills of a USD 2M buy through the production classifier. */
export function injectWhaleTrade(
  standIns: StandIns,
  request: WhaleTradeRequest,
): Promise<WhaleTrade> {
  return standIns.post<WhaleTrade>('whale-trades', request);
}

export class WhalesPage {
  readonly totals: Locator;
  readonly sheet: Locator;
  readonly liquidationRows: Locator;
  private readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByTestId('whales-page');
    this.totals = this.root.getByTestId('totals-card');
    this.sheet = page.getByRole('dialog');
    this.liquidationRows = this.root.getByTestId(/^liquidation-row-/);
  }

  getRow({ id }: WhaleTrade): Locator {
    return this.root.getByTestId(`whale-row-${id}`);
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(this.totals).toContainText('$');
    await expect(this.root.getByRole('status')).toHaveText('Demo data');
  }

  /** Selects a segment, a filter or a totals window. */
  async selectOption(name: string): Promise<void> {
    await this.root.getByRole('radio', { name, exact: true }).tap();
  }
}
