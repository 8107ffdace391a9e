import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  CHART_PATH,
  countDrawnCandles,
  createCoinApi,
  getChartLabels,
  getChartPath,
  getChartText,
  openCoinDetail,
  STATS_PATH,
} from '../../test/coinDetail';
import { setOnline } from '../../test/device';
import { createErrorResponse } from '../../test/fakes/FakeApi';
import { FakeSocket } from '../../test/fakes/FakeSocket';
import {
  buildCandle,
  buildCandles,
  buildChart,
  buildLevel,
  buildSymbolStats,
  getOpenTime,
} from '../../test/fixtures/charts';
import { buildTicker, buildTickerUpdate } from '../../test/fixtures/markets';
import { buildSourceList, buildSourceStatus } from '../../test/fixtures/sources';
import { buildWhaleTrade } from '../../test/fixtures/whales';
import { renderApp } from '../../test/renderApp';
import { updatePreferences } from '../hooks/usePreferences';
import { formatTime } from '../utils/formatTime';

const PATH = '/markets/BTCUSDT';
const HIDDEN = { includeHiddenElements: true };

function getPinnedTimeframes() {
  const group = screen.queryByLabelText('Pinned timeframes');
  return group
    ? within(group)
        .getAllByRole('radio')
        .map(({ props }) => props.accessibilityLabel)
    : [];
}

function getTile(title: string) {
  return within(screen.getByLabelText(title));
}

beforeEach(() => {
  jest.useFakeTimers({ now: getOpenTime(0) });
});

describe('timeframes and overlays', () => {
  test('acceptance check 2: a long press on 4h pins it, and that survives a relaunch', async () => {
    const { user, unmount } = await openCoinDetail();
    expect(screen.getByRole('radio', { name: '1 hour' })).toBeChecked();

    await user.longPress(screen.getByRole('radio', { name: '4 hours' }));

    expect(getPinnedTimeframes()).toEqual(['4 hours']);
    expect(screen.getByRole('radio', { name: '1 hour' })).toBeChecked();
    unmount();
    await openCoinDetail();
    expect(getPinnedTimeframes()).toEqual(['4 hours']);
    expect(screen.getAllByRole('radio')).toHaveLength(10);
  });

  test('a screen reader action pins and unpins a timeframe', async () => {
    await openCoinDetail();
    const togglePin = () =>
      fireEvent(screen.getByRole('radio', { name: '1 day' }), 'accessibilityAction', {
        nativeEvent: { actionName: 'togglePin' },
      });

    togglePin();
    expect(getPinnedTimeframes()).toEqual(['1 day']);
    togglePin();
    expect(getPinnedTimeframes()).toEqual([]);
  });

  test('the timeframe and the overlay toggles survive a relaunch', async () => {
    const { user, unmount } = await openCoinDetail();
    await user.press(screen.getByRole('checkbox', { name: 'SMA' }));
    await user.press(screen.getByRole('checkbox', { name: 'Volume' }));
    await user.press(screen.getByRole('radio', { name: '15 minutes' }));
    unmount();

    const { socket } = await openCoinDetail();

    expect(socket.subscriptions).toContainEqual({ symbol: 'BTCUSDT', interval: '15m' });
    expect(getChartPath('sma20')).toMatch(/^M/);
    expect(getChartPath('upVolume')).toBe('');
  });
});

describe('content', () => {
  test('the header follows the ticker', async () => {
    const { socket } = await openCoinDetail();

    socket.emitFromServer('ticker', [buildTickerUpdate(buildTicker(), { lastPrice: '108900.5' })]);

    await waitFor(() => expect(screen.getByTestId('last-price')).toHaveTextContent('$108,900.5'));
    expect(screen.getByText('Bitcoin · Perpetual')).toBeOnTheScreen();
  });

  test('the header keeps every digit of a price of 0.00000712', async () => {
    const ticker = buildTicker({ lastPrice: '0.00000712', pricePrecision: 8 });

    await openCoinDetail({ api: createCoinApi(undefined, ticker) });

    expect(screen.getByTestId('last-price')).toHaveTextContent('$0.00000712');
  });

  test('the star adds the coin to the watchlist', async () => {
    const { user } = await openCoinDetail();

    await user.press(screen.getByRole('button', { name: 'Add to watchlist' }));

    expect(screen.getByRole('button', { name: 'Remove from watchlist' })).toBeOnTheScreen();
  });

  test('the chart has a spoken summary', async () => {
    await openCoinDetail();

    expect(
      screen.getByRole('img', {
        name: /^BTC candlestick chart, 1 hour per candle\..*last close \$99,505\.0\. (Up|Down) /,
      }),
    ).toBeOnTheScreen();
  });

  test('the stats panel shows every figure', async () => {
    await openCoinDetail();

    const figures = {
      'RSI 14': '50.00',
      'ATR 14': '$937.4',
      'Vol. multiple': '1.93×',
      'EMA 50': '$100,200.0',
      'EMA 200': '$99,500.0',
      'Open interest': '$8.31B',
      'Funding · 8 h': '0.0042%',
      'Long / short': '1.84',
    };
    for (const [title, value] of Object.entries(figures)) {
      expect(getTile(title).getByText(value)).toBeOnTheScreen();
    }
  });

  test('the RSI tile follows the live candle', async () => {
    const { socket } = await openCoinDetail();
    const candle = buildCandle(0);

    socket.emitFromServer('candle', {
      ...candle,
      overlays: { ...candle.overlays, rsi14: '61.20' },
    });

    expect(getTile('RSI 14').getByText('61.20')).toBeOnTheScreen();
  });

  test('missing derivative figures are dashes', async () => {
    await openCoinDetail({
      api: createCoinApi().on('GET', STATS_PATH, buildSymbolStats({ derivStats: null })),
    });

    for (const title of ['Open interest', 'Funding', 'Long / short']) {
      expect(getTile(title).getByText('—')).toBeOnTheScreen();
    }
  });

  test('an info button explains its figure', async () => {
    const { user } = await openCoinDetail();

    await user.press(screen.getByRole('button', { name: 'About ATR 14' }));

    expect(await screen.findByText(/average true range/)).toBeOnTheScreen();
  });

  test('the page is in Korean when that is the language', async () => {
    updatePreferences({ language: 'ko' });
    await openCoinDetail();

    expect(screen.getByRole('radio', { name: '1시간봉' })).toBeChecked();
    expect(getChartLabels('timeAxis')).toContain('5월 31일');
  });
});

describe('levels', () => {
  const levels = ['90000', '98000', '99000', '101000', '102000'].map((price) =>
    buildLevel(price, [-290, -210, -200]),
  );

  test('the list has the four nearest levels, highest first, until all are requested', async () => {
    const { user } = await openCoinDetail({
      api: createCoinApi(buildChart(undefined, { levels })),
    });
    const getPrices = () =>
      screen
        .getAllByRole('button', { name: /3 touches/ })
        .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
    expect(getPrices()).toEqual(['$102,000.0', '$101,000.0', '$99,000.0', '$98,000.0']);

    await user.press(screen.getByRole('button', { name: 'Show all 5' }));

    expect(getPrices()).toHaveLength(5);
  });

  test('a row moves the chart to the level’s last touch and marks the touches', async () => {
    const { user } = await openCoinDetail({
      api: createCoinApi(buildChart(undefined, { levels })),
    });

    await user.press(screen.getByRole('button', { name: /^\$99,000\.0/ }));

    await waitFor(() =>
      expect(getChartLabels('selectedCaption')).toEqual(['3 touches · 2 in view']),
    );
    expect(getChartLabels('selectedPrice')).toEqual(['99,000.0']);
  });

  test('levels and stats are refetched when a candle closes', async () => {
    const { api, socket } = await openCoinDetail();
    const stats = buildSymbolStats();
    api.on('GET', CHART_PATH, buildChart(undefined, { levels }));
    api.on('GET', STATS_PATH, {
      ...stats,
      technicals: { ...stats.technicals, volumeMultiple: '3.5' },
    });

    socket.emitFromServer('candle', buildCandle(0, { isClosed: true }));

    expect(await screen.findByText('Show all 5')).toBeOnTheScreen();
    expect(await screen.findByText('3.50×')).toBeOnTheScreen();
  });
});

describe('whales', () => {
  test('a link to a trade loads history back to it and marks its candle', async () => {
    const trade = buildWhaleTrade({ time: getOpenTime(-420) + 60_000 });
    const api = createCoinApi()
      .on('GET', '/v1/whale-trades', { items: [trade], nextCursor: null })
      .on('GET', CHART_PATH, ({ query }) =>
        query.before
          ? buildChart(buildCandles(-799, -300))
          : buildChart(undefined, { hasOlder: true }),
      );

    await openCoinDetail({ api, path: `${PATH}?focusTime=${trade.time}` });

    await waitFor(() => expect(getChartLabels('amounts')).toEqual(['$2.00M']));
    expect(getChartText('legend-close')?.replace(',', '')).toBe(buildCandle(-420).close);
  });

  test('the recent whales follow the socket', async () => {
    const { socket } = await openCoinDetail();
    expect(screen.getByText('No recent whale trades in BTC.')).toBeOnTheScreen();

    socket.emitFromServer('whale', buildWhaleTrade());

    expect(await screen.findByRole('button', { name: /New long/ })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a hidden page receives no candles, and catches up when it is shown again', async () => {
    const { api, socket, user } = await openCoinDetail({
      api: createCoinApi(buildChart(buildCandles(-7, 0))),
    });
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    expect(socket.subscriptions).toEqual([]);
    api.on('GET', CHART_PATH, buildChart(buildCandles(-7, 2)));

    await user.press(screen.getByRole('tab', { name: 'Markets' }));

    await waitFor(() => expect(countDrawnCandles()).toBe(10));
  });

  test('the chart keeps loading while the server is fetching its history', async () => {
    const responses = [createErrorResponse(503, 'history_pending'), buildChart()];
    const api = createCoinApi().on('GET', CHART_PATH, () => responses.shift());

    await openCoinDetail({ api });

    expect(api.getRequests('GET', CHART_PATH)).toHaveLength(2);
  });

  test('a failed request shows an error, and a retry loads the chart', async () => {
    const api = createCoinApi().fail('GET', CHART_PATH);
    const { user } = await renderApp({ path: PATH, api });
    await screen.findByText('Couldn’t load the chart');
    api.on('GET', CHART_PATH, buildChart());

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByTestId('chart')).toBeOnTheScreen();
  });

  test('a coin without candles says so, until its first one arrives', async () => {
    const api = createCoinApi(buildChart([]));
    const { socket } = await renderApp({ path: PATH, api });
    await screen.findByText('No candles yet');
    api.on('GET', CHART_PATH, buildChart([buildCandle(0)]));

    socket.emitFromServer('candle', buildCandle(0));

    expect(await screen.findByTestId('chart')).toBeOnTheScreen();
  });

  test('a symbol that is not tracked says so', async () => {
    await renderApp({ path: '/markets/OLDUSDT', api: createCoinApi() });

    expect(await screen.findByText('OLD isn’t tracked')).toBeOnTheScreen();
  });

  test('a symbol that only the saved ticker list lacks is not reported as untracked', async () => {
    (await openCoinDetail()).unmount();

    await renderApp({ path: '/markets/NEWUSDT', api: createCoinApi().stall('GET', '/v1/tickers') });

    expect(screen.queryByText('NEW isn’t tracked')).toBeNull();
    expect(await screen.findByTestId('chart')).toBeOnTheScreen();
  });

  test('a dropped socket shows the badge and keeps the chart, without its countdown', async () => {
    const { socket } = await openCoinDetail();
    expect(screen.getByTestId('chart-countdown', HIDDEN)).toBeOnTheScreen();

    socket.drop();

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(getChartText('last-price')).toBe('100,000.0');
    expect(screen.queryByTestId('chart-countdown', HIDDEN)).toBeNull();
  });

  test('a refused subscription shows an inline error', async () => {
    const socket = new FakeSocket();
    socket.refuseSubscriptions({ code: 'too_many_subscriptions', message: 'Too many.' });

    await openCoinDetail({ socket });

    expect(screen.getByText(/Live updates/i)).toBeOnTheScreen();
  });

  test('a stale price source says since when', async () => {
    const sources = buildSourceList({
      items: [buildSourceStatus({ kind: 'prices', isStale: true })],
    });

    await openCoinDetail({ api: createCoinApi().on('GET', '/v1/sources', sources) });

    expect(screen.getByText(/^No update from .* since/)).toBeOnTheScreen();
  });

  test('an offline launch shows the saved chart with its time', async () => {
    (await openCoinDetail()).unmount();
    setOnline(false);

    await openCoinDetail();

    expect(screen.getByText(/^Showing saved data as of/)).toBeOnTheScreen();
    expect(getChartText('last-price')).toBe('100,000.0');
  });

  test('going offline shows the time of the last tick, not of the last response', async () => {
    const { socket } = await openCoinDetail();
    const tickTime = getOpenTime(0) + 20 * 60_000;
    jest.setSystemTime(tickTime);
    socket.emitFromServer('candle', buildCandle(0));

    setOnline(false);

    expect(screen.getByText(`Showing saved data as of ${formatTime(tickTime)}`)).toBeOnTheScreen();
  });

  test('the saved copy of a chart is under 35 kB', async () => {
    await openCoinDetail({ api: createCoinApi(buildChart(buildCandles(-499, 0))) });

    const key = (await AsyncStorage.getAllKeys()).find((name) => name.includes('["chart"'));

    expect((await AsyncStorage.getItem(key!))?.length).toBeLessThan(35_000);
  });
});
