import { expect, type Locator, type Page } from '@playwright/test';

const ROW_PREFIX = 'market-row-';

export class MarketsPage {
  readonly searchInput: Locator;
  readonly watchlistChip: Locator;
  private readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByTestId('markets-page');
    this.searchInput = this.root.getByRole('searchbox');
    this.watchlistChip = this.root.getByRole('checkbox', { name: 'Watchlist' });
  }

  getRow(symbol: string): Locator {
    return this.root.getByTestId(ROW_PREFIX + symbol);
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(this.getRow('BTCUSDT')).toBeVisible();
  }

  async selectSort(name: 'Market cap' | 'Gainers' | 'Losers'): Promise<void> {
    await this.root.getByRole('radio', { name }).tap();
  }

  /** Lists the rendered rows from top to bottom; the list recycles its elements out of order. */
  async listRows(): Promise<{ symbol: string; text: string }[]> {
    const rows = await this.root.getByTestId(new RegExp(`^${ROW_PREFIX}`)).evaluateAll((elements) =>
      elements.map((element) => ({
        testId: element.getAttribute('data-testid') ?? '',
        text: element.textContent ?? '',
        top: element.getBoundingClientRect().top,
      })),
    );
    return rows
      .sort((first, second) => first.top - second.top)
      .map(({ testId, text }) => ({ symbol: testId.slice(ROW_PREFIX.length), text }));
  }

  async listSymbols(): Promise<string[]> {
    return (await this.listRows()).map(({ symbol }) => symbol);
  }
}
