import type { components } from '../../src/services/api/schema';
import type { WhaleTrade } from '../../src/services/api/types';
import type { App } from './App';
import { createDataScenes, createLiveScenes } from './commonScenes';
import { defineScenes } from './scene';

type TradePredicate = (trade: WhaleTrade, index: number) => boolean;

const TRADE_ROW = /^whale-row-/;
const SAMPLING_INTERVAL = 8;

async function filterTrades(app: App, isSelected: TradePredicate): Promise<void> {
  await app.network.editResponses<components['schemas']['Page_WhaleTrade_']>(
    'whale-trades($|\\?)',
    ({ items }) => ({ items: items.filter(isSelected), nextCursor: null }),
  );
}

async function waitForFeed(app: App, rowTestId: RegExp): Promise<void> {
  await app.waitForTestId(rowTestId);
  await app.page.getByTestId('totals-card').getByText('$').first().waitFor();
  await app
    .getControl('status', app.messages.common.status.connecting)
    .waitFor({ state: 'hidden' });
}

async function openLiquidations(app: App): Promise<void> {
  await app.open('/whales');
  await app.tapControl('radio', app.messages.whales.segments.liquidations);
}

const trades = createLiveScenes({
  open: (app) => app.open('/whales'),
  waitForData: (app) => waitForFeed(app, TRADE_ROW),
});

defineScenes('whales', {
  ...trades,
  async loaded(app) {
    // Pending and spot trades would fill the screen: only older futures trades have a label.
    await filterTrades(app, ({ market, isPending }, index) =>
      market === 'spot' || isPending ? index % SAMPLING_INTERVAL === 0 : true,
    );
    await trades.loaded(app);
  },
  async empty(app) {
    await app.network.emptyLists('whale-trades');
    await app.open('/whales?symbol=ETCUSDT');
    await app.waitForText(app.messages.whales.feed.noTradesTitle);
    await app.waitUntilLoaded();
  },
  async scrolled(app) {
    await trades.loaded(app);
    return app.page.getByTestId(TRADE_ROW).nth(4);
  },
});

defineScenes('liquidations', {
  ...createLiveScenes({
    open: openLiquidations,
    waitForData: (app) => waitForFeed(app, /^liquidation-row-/),
  }),
  async empty(app) {
    await app.network.emptyLists('liquidations');
    await openLiquidations(app);
    await app.waitForText(app.messages.whales.feed.noLiquidationsTitle);
  },
});

async function openTradeSheet(app: App, isSelected: TradePredicate): Promise<void> {
  await filterTrades(app, isSelected);
  await trades.loaded(app);
  await app.page.getByTestId(TRADE_ROW).first().tap();
  await app.waitForSheet();
}

const { loaded, loading, error } = createDataScenes({
  path: 'whale-trades/',
  open: (app) => openTradeSheet(app, ({ label }) => label === 'newLong'),
  waitForData: (app) => app.waitUntilLoaded(),
});

defineScenes('trade-sheet', {
  loaded,
  loading,
  error,
  async pending(app) {
    await openTradeSheet(app, ({ isPending }) => isPending);
    await app.waitUntilLoaded();
  },
  async spot(app) {
    await openTradeSheet(app, ({ market }) => market === 'spot');
    await app.waitUntilLoaded();
  },
});
