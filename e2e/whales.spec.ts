import AxeBuilder from '@axe-core/playwright';

import { injectWhaleTrade, WhalesPage } from './pages/WhalesPage';
import { expect, test } from './support/fixtures';

let whales: WhalesPage;

test.beforeEach(async ({ page, openApp }) => {
  whales = new WhalesPage(page);
  await openApp('/whales');
  await whales.waitUntilLoaded();
});

test('the trade sheet shows the open interest and opens the chart', async ({ page, standIns }) => {
  const trade = await injectWhaleTrade(standIns, {
    symbol: 'ETHUSDT',
    openInterestChangePct: -0.3,
  });
  await expect(whales.getRow(trade)).toContainText('Short closed');

  await whales.getRow(trade).tap();
  await expect(whales.sheet).toContainText(/5 min before[\d,.]+ ETH.*5 min after[\d,.]+ ETH/);

  await whales.sheet.getByRole('button', { name: 'Show on chart' }).tap();
  await expect(page).toHaveURL(new RegExp(`/whales/ETHUSDT\\?focusTime=${trade.time}`));
  await expect(whales.sheet).toBeHidden();
});

test('a liquidation on the exchange appears live', async ({ standIns }) => {
  await whales.selectOption('Liquidations');
  await expect(whales.totals).toContainText('Lower bounds');

  await standIns.post('exchange/liquidations', {
    symbol: 'XRPUSDT',
    side: 'long',
    notionalUsd: 321_000,
  });

  await expect(
    whales.liquidationRows.filter({ hasText: 'XRPLong liquidated$321K' }),
  ).not.toHaveCount(0);
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page, standIns }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const trade = await injectWhaleTrade(standIns, {
      symbol: 'DOGEUSDT',
      openInterestChangePct: 0.5,
    });
    await expect(whales.getRow(trade)).toContainText('New long');

    const { violations } = await new AxeBuilder({ page })
      .include('[data-testid="whales-page"]')
      .analyze();

    expect(violations).toEqual([]);
  });
}
