import type { components } from '../../src/services/api/schema';
import { expect } from '../support/fixtures';
import type { App } from './App';
import { createLiveScenes } from './commonScenes';
import { defineScenes } from './scene';

/** Inside the price pane at every viewport size. */
const CROSSHAIR_POINT = { x: 160, y: 310 };

const markets = createLiveScenes({
  async open(app) {
    await app.seedStore('watchlist', { symbols: ['BTCUSDT', 'ETHUSDT', 'SOLUSDT'] });
    await app.open('/markets');
  },
  async waitForData(app) {
    await app.waitForTestId('market-row-BTCUSDT');
    await app.waitUntilLoaded();
  },
});

async function searchCoins(app: App, query: string): Promise<void> {
  await markets.loaded(app);
  await app.page.getByRole('searchbox').fill(query);
}

defineScenes('markets', {
  ...markets,
  search: (app) => searchCoins(app, 'pe'),
  'no-match': (app) => searchCoins(app, 'no such coin'),
  async empty(app) {
    await app.open('/markets');
    await app.tapControl('checkbox', app.messages.markets.watchlist.title);
    await app.waitForText(app.messages.markets.empty.watchlistTitle);
  },
});

async function waitForChart(app: App): Promise<void> {
  await app.page.getByTestId('chart-rsi-segment').first().waitFor({ state: 'attached' });
  await app.waitUntilLoaded();
}

const coin = createLiveScenes({
  open: (app) => app.open('/markets/BTCUSDT'),
  waitForData: waitForChart,
});

defineScenes('coin-detail', {
  ...coin,
  async empty(app) {
    await app.network.editResponses<components['schemas']['Chart']>('symbols/\\w+/chart', () => ({
      candles: [],
      overlays: [],
      levels: [],
      hasOlder: false,
    }));
    await app.open('/markets/BTCUSDT');
    await app.waitForText(app.messages.chart.plot.emptyTitle);
  },
  async 'pinned-timeframes'(app) {
    await app.seedStore('chart', {
      interval: '4h',
      favouriteIntervals: ['15m', '1h', '4h'],
      overlays: { sma: false, ema: true, rsi: true, volume: true, levels: true, whales: false },
    });
    await coin.loaded(app);
  },
  async stats(app) {
    await coin.loaded(app);
    return app.getControl('heading', app.messages.chart.stats.title);
  },
  async 'low-price'(app) {
    await app.open('/markets/1000PEPEUSDT');
    await waitForChart(app);
    await app.tapControl('checkbox', app.messages.chart.overlays.sma);
    await app.tapControl('checkbox', app.messages.chart.overlays.whales);
  },
  async crosshair(app) {
    await coin.loaded(app);
    await app.touchscreen.press(CROSSHAIR_POINT);
    await expect(app.page.getByTestId('chart-label-time')).toHaveValue(/\d/);
  },
  async untracked(app) {
    await app.open('/markets/UNKNOWNUSDT');
    await app.waitForText(app.messages.chart.untracked.title);
  },
});
