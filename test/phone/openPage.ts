import { act, waitFor } from '@testing-library/react-native';

import type { Services } from '../../src/services/services';
import { CHART_PATH, STATS_PATH } from '../coinDetail';
import { FakeAlertApi } from '../fakes/FakeAlertApi';
import type { FakeApi } from '../fakes/FakeApi';
import { buildCandles, buildChart, buildSymbolStats } from '../fixtures/charts';
import { createHomeApi } from '../fixtures/home';
import { buildTicker } from '../fixtures/markets';
import { buildLiquidation, buildNotionalTotals, buildWhaleTrade } from '../fixtures/whales';
import { renderApp } from '../renderApp';

export const PAGE_PATHS = [
  '/',
  '/markets',
  '/markets/BTCUSDT',
  '/whales',
  '/alerts',
  '/settings',
  '/settings/coins',
  '/settings/conditions',
  '/settings/stored-data',
  '/settings/sources',
  '/settings/about',
];

function buildList(items: object[]) {
  return { items, nextCursor: null };
}

/** Serves data for every page. */
export function createAppApi(): FakeApi {
  const totals = (['1h', '4h', '24h'] as const).map((window) => buildNotionalTotals({ window }));
  return createHomeApi({ api: new FakeAlertApi() })
    .on('GET', '/v1/tickers', buildList([buildTicker()]))
    .on('GET', CHART_PATH, buildChart(buildCandles(-59, 0)))
    .on('GET', STATS_PATH, buildSymbolStats())
    .on('GET', '/v1/whale-trades', buildList([buildWhaleTrade()]))
    .on('GET', '/v1/liquidations', buildList([buildLiquidation()]))
    .on('GET', '/v1/notional-totals', buildList(totals));
}

/** Waits for the pending requests and then for the frames that draw their data. */
export async function waitUntilLoaded({ queryClient }: Services): Promise<void> {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function openPage(path: string, api = createAppApi()) {
  const app = await renderApp({ path, api });
  await waitUntilLoaded(app.services);
  return app;
}
