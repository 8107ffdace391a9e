import { act, screen, waitFor } from '@testing-library/react-native';

import type { Chart, Ticker } from '../src/services/api/types';
import type { Services } from '../src/services/services';
import { FakeApi } from './fakes/FakeApi';
import { buildCandles, buildChart, buildSymbolStats } from './fixtures/charts';
import { buildTicker } from './fixtures/markets';
import { renderApp } from './renderApp';

export const CHART_PATH = '/v1/symbols/{symbol}/chart';
export const STATS_PATH = '/v1/symbols/{symbol}/stats';

const EMPTY_PAGE = { items: [], nextCursor: null };
/** The drawing is hidden from screen readers, which get the summary instead. */
const HIDDEN = { includeHiddenElements: true };

/** Serves `chart`, or by default 300 candles of the requested interval. */
export function createCoinApi(chart?: Chart, ticker: Ticker = buildTicker()): FakeApi {
  return new FakeApi()
    .on('GET', '/v1/tickers', { items: [ticker], nextCursor: null })
    .on(
      'GET',
      CHART_PATH,
      ({ query }) =>
        chart ?? buildChart(buildCandles(-299, 0, { interval: query.interval as '1h' })),
    )
    .on('GET', STATS_PATH, buildSymbolStats())
    .on('GET', '/v1/whale-trades', EMPTY_PAGE)
    .on('GET', '/v1/liquidations', EMPTY_PAGE);
}

/** Needs fake timers. */
export function advanceFrames(durationMs = 40): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitForChart({ queryClient }: Services): Promise<void> {
  await screen.findByTestId('chart');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await advanceFrames();
}

export async function openCoinDetail(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ path: '/markets/BTCUSDT', api: createCoinApi(), ...options });
  await waitForChart(app.services);
  return app;
}

/** Reads the props that Reanimated sets without a render. */
function getAnimatedProps(testID: string): { text: string; d: string }[] {
  return screen.queryAllByTestId(testID, HIDDEN).map(({ props }) => props.jestAnimatedProps.value);
}

export function getChartText(name: string): string | undefined {
  return getAnimatedProps(`chart-${name}`)[0]?.text;
}

export function getChartLabels(group: string): string[] {
  return getAnimatedProps(`chart-label-${group}`)
    .map(({ text }) => text)
    .filter(Boolean);
}

export function getChartPath(name: string): string {
  const [path] = screen.UNSAFE_root.findAll(
    ({ props }) => props.testID === `chart-${name}` && props.jestAnimatedProps !== undefined,
  );
  return path?.props.jestAnimatedProps.value.d;
}

/** Each candle is two rectangles: its wick and its body. */
export function countDrawnCandles(): number {
  return (getChartPath('upCandles') + getChartPath('downCandles')).split('z').slice(1).length / 2;
}
