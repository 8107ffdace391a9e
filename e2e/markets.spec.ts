import AxeBuilder from '@axe-core/playwright';

import { MarketsPage } from './pages/MarketsPage';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/Touchscreen';

let markets: MarketsPage;

test.beforeEach(async ({ page, openApp }) => {
  markets = new MarketsPage(page);
  await openApp('/markets');
  await markets.waitUntilLoaded();
});

test('the list starts with the largest coins', async () => {
  await expect
    .poll(async () => (await markets.listSymbols()).slice(0, 2))
    .toEqual(['BTCUSDT', 'ETHUSDT']);
});

test('prices move without a reload', async () => {
  const row = markets.getRow('BTCUSDT');

  await expect(row).not.toHaveText((await row.textContent()) ?? '');
});

test('gainers start with a rise and losers with a fall', async () => {
  await markets.selectSort('Gainers');
  await expect.poll(async () => (await markets.listRows())[0]?.text).toContain('↑');

  await markets.selectSort('Losers');
  await expect.poll(async () => (await markets.listRows())[0]?.text).toContain('↓');
});

test('a Korean name finds its coin and is highlighted', async () => {
  await markets.searchInput.fill('솔라나');

  await expect.poll(() => markets.listSymbols()).toEqual(['SOLUSDT']);
  await expect(markets.getRow('SOLUSDT').getByTestId('search-match')).toHaveText('솔라나');
});

test('a long press adds a coin to the watchlist, which survives a reload', async ({
  page,
  touchscreen,
}) => {
  await touchscreen.press(await getCenter(markets.getRow('ETHUSDT')));
  await expect(markets.getRow('ETHUSDT')).toHaveAccessibleName(/on your watchlist/);
  await touchscreen.release();

  await page.reload();
  await markets.watchlistChip.tap();

  await expect.poll(() => markets.listSymbols()).toEqual(['ETHUSDT']);
});

test('a tap opens the coin', async ({ page }) => {
  await markets.getRow('ETHUSDT').tap();

  await expect(page).toHaveURL(/\/markets\/ETHUSDT/);
});

test('offline keeps the prices and shows their time', async ({ page, context }) => {
  await context.setOffline(true);

  await expect(page.getByText(/as of .*\d\d:\d\d/)).toBeVisible();
  await expect(markets.getRow('BTCUSDT')).toContainText('$');
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });

    const { violations } = await new AxeBuilder({ page })
      .include('[data-testid="markets-page"]')
      .analyze();

    expect(violations).toEqual([]);
  });
}
