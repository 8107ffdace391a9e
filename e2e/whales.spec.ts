import AxeBuilder from '@axe-core/playwright';

import { injectWhaleTrade, WhalesPage } from './pages/WhalesPage';
import { expect, test } from './support/fixtures';

let whales: WhalesPage;

test.beforeEach(async ({ page, openApp }) => {
  whales = new WhalesPage(page);
  await openApp('/whales');
  await whales.waitUntilLoaded();
});

test('acceptance check 3: a futures buy of USD 2M with open interest +0.5% is a new long with a futures tag', async ({
  standIns,
}) => {
  const trade = await injectWhaleTrade(standIns, { symbol: 'BTCUSDT', openInterestChangePct: 0.5 });

  await expect(whales.getRow(trade)).toContainText(/New long\$2\.00MFuturesOI ↑ 0\.50%/);
});

test('acceptance check 4: the same trade without open interest is a large trade with no direction', async ({
  standIns,
}) => {
  const trade = await injectWhaleTrade(standIns, { symbol: 'BTCUSDT' });

  // A pending row reads "checking open interest", so this text is the final label.
  await expect(whales.getRow(trade)).toContainText(/Large trade\$2\.00MFuturesOI not confirmed/);
  await expect(whales.getRow(trade)).not.toContainText(/long|short|buy|sell|↑|↓/i);
});

test('acceptance check 5: a spot trade is only a buy or a sell, and the futures filter hides it', async ({
  standIns,
}) => {
  const futuresTrade = await injectWhaleTrade(standIns, { symbol: 'SOLUSDT' });
  const spotTrade = await injectWhaleTrade(standIns, { symbol: 'BTCUSDT', market: 'spot' });
  await expect(whales.getRow(spotTrade)).toContainText(/BTCBuy\$2\.00MSpot/);

  await whales.selectOption('Futures');

  await expect(whales.getRow(futuresTrade)).toBeVisible();
  await expect(whales.getRow(spotTrade)).toBeHidden();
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
