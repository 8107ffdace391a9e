import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceFrames,
  CHART_PATH,
  countDrawnCandles,
  createCoinApi,
  getChartLabels,
  getChartPath,
  getChartText,
  waitForChart,
} from '../../../../test/coinDetail';
import { setAppState } from '../../../../test/device';
import {
  buildCandle,
  buildCandles,
  buildChart,
  buildLevel,
  getOpenTime,
} from '../../../../test/fixtures/charts';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { useChart } from '../../../hooks/useChart';
import { saveInterval } from '../../../hooks/useChartPreferences';
import { useChartSelection } from '../../../hooks/useChartSelection';
import type { CandleUpdate, Chart } from '../../../services/api/types';
import { ChartSection } from '../chart-section/ChartSection';

const NO_OVERLAYS = { sma20: null, ema20: null, ema50: null, ema200: null, rsi14: null };
const HIDDEN = { includeHiddenElements: true };

function BitcoinChart({ pricePrecision }: { pricePrecision: number }) {
  const selection = useChartSelection(undefined);
  const chart = useChart('BTCUSDT', selection.interval);
  return (
    <ChartSection
      symbol="BTCUSDT"
      chart={chart}
      selection={selection}
      pricePrecision={pricePrecision}
    />
  );
}

async function renderChart(api = createCoinApi(), pricePrecision = 1) {
  const onRender = jest.fn();
  const view = await renderWithProviders(
    <Profiler id="chart" onRender={onRender}>
      <BitcoinChart pricePrecision={pricePrecision} />
    </Profiler>,
    { api },
  );
  await waitForChart(view.services);
  return { ...view, onRender };
}

function openChart(candles: CandleUpdate[], overrides: Partial<Chart> = {}) {
  return renderChart(createCoinApi(buildChart(candles, overrides)));
}

function fireGesture(name: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(`chart-${name}`), events));
}

function panBy(distance: number, velocityX = 0) {
  fireGesture('pan', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: distance },
    { state: State.END, translationX: distance, velocityX },
  ]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: getOpenTime(0) });
});

describe('unusual data', () => {
  test('a price of 0.00000712 keeps every digit', async () => {
    const prices = {
      open: '0.00000705',
      high: '0.00000731',
      low: '0.00000690',
      close: '0.00000712',
    };
    const chart = buildChart(buildCandles(-99, 0, { ...prices, overlays: NO_OVERLAYS }));

    await renderChart(createCoinApi(chart), 8);

    expect(getChartText('last-price')).toBe('0.00000712');
    expect(getChartText('legend-low')).toBe('0.00000690');
    expect(getChartLabels('priceAxis')).toEqual(
      expect.arrayContaining(['0.00000730', '0.00000690']),
    );
  });

  test('a coin with 8 candles shows all of them, without averages', async () => {
    await openChart(buildCandles(-7, 0, { overlays: NO_OVERLAYS }));

    expect(countDrawnCandles()).toBe(8);
    expect(getChartPath('ema20')).toBe('');
    expect(getChartText('legend-rsi14')).toBe('—');
  });

  test('a flat series has an axis around its price', async () => {
    const prices = { open: '50.0', high: '50.0', low: '50.0', close: '50.0', volume: '0' };

    await openChart(buildCandles(-29, 0, { ...prices, overlays: NO_OVERLAYS }));

    expect(countDrawnCandles()).toBe(30);
    expect(getChartPath('upCandles')).not.toMatch(/NaN|Infinity/);
    expect(getChartLabels('priceAxis')).toEqual(expect.arrayContaining(['50.2', '49.8']));
    expect(getChartText('legend-change')).toBe('0.00%');
  });

  test('a monthly chart without an EMA 200 draws the other averages', async () => {
    saveInterval('1M');
    const overlays = { ...buildCandle(0).overlays, ema200: null };

    await openChart(buildCandles(-79, 0, { interval: '1M', overlays }));

    expect(getChartPath('ema50')).toMatch(/^M/);
    expect(getChartPath('ema200')).toBe('');
    expect(getChartText('legend-ema200')).toBe('—');
  });
});

describe('live candles', () => {
  test('a late or duplicate candle changes nothing', async () => {
    const { socket } = await openChart(buildCandles(-7, 0));
    const next = buildCandle(1, { close: '100400.0' });

    socket.emitFromServer('candle', next);
    socket.emitFromServer('candle', next);
    socket.emitFromServer('candle', buildCandle(1, { close: '1.0', volume: '1' }));
    socket.emitFromServer('candle', buildCandle(-3, { close: '2.0', isClosed: false }));

    await waitFor(() => expect(getChartText('last-price')).toBe('100,400.0'));
    expect(countDrawnCandles()).toBe(9);
  });

  test('a reply that arrives after a timeframe switch is not shown', async () => {
    let sendHourlyChart = () => {};
    const hourlyChart = new Promise((resolve) => {
      sendHourlyChart = () => resolve(buildChart());
    });
    const dailyChart = buildChart(buildCandles(-11, 0, { interval: '1d' }));
    const api = createCoinApi().on('GET', CHART_PATH, ({ query }) =>
      query.interval === '1h' ? hourlyChart : dailyChart,
    );
    const { user, socket } = await renderWithProviders(<BitcoinChart pricePrecision={1} />, {
      api,
    });

    await user.press(await screen.findByRole('radio', { name: '1 day' }));
    await screen.findByTestId('chart');
    sendHourlyChart();
    socket.emitFromServer('candle', buildCandle(0, { close: '1.0', volume: '9000' }));
    await advanceFrames();

    expect(countDrawnCandles()).toBe(12);
    expect(getChartText('last-price')).toBe('100,000.0');
  });

  describe.each(['an outage', 'a period in the background', 'skipped events'])(
    'after %s of three minutes',
    (cause) => {
      test('no candle is missing', async () => {
        saveInterval('1m');
        const { api, socket } = await openChart(buildCandles(-7, 0, { interval: '1m' }));
        api.on('GET', CHART_PATH, buildChart(buildCandles(-7, 3, { interval: '1m' })));

        if (cause === 'an outage') {
          socket.drop();
          socket.restore();
        } else if (cause === 'skipped events') {
          socket.emitFromServer('candle', buildCandle(3, { interval: '1m' }));
        } else {
          setAppState('background');
          setAppState('active');
        }

        await waitFor(() => expect(countDrawnCandles()).toBe(11));
      });
    },
  );

  test('a new candle does not move a chart that is panned back', async () => {
    const { socket } = await renderChart();
    panBy(300);
    await screen.findByRole('button', { name: 'Jump to latest' });
    const pathBefore = getChartPath('upCandles');

    socket.emitFromServer('candle', buildCandle(1, { close: '100400.0' }));

    await waitFor(() => expect(getChartText('last-price')).toBe('100,400.0'));
    expect(getChartPath('upCandles')).toBe(pathBefore);
  });
});

describe('gestures', () => {
  test('older candles load during a pan without moving the chart', async () => {
    let sendOlderPage = () => {};
    const olderPage = new Promise((resolve) => {
      sendOlderPage = () => resolve(buildChart(buildCandles(-799, -300)));
    });
    const api = createCoinApi().on('GET', CHART_PATH, ({ query }) =>
      query.before ? olderPage : buildChart(undefined, { hasOlder: true }),
    );
    await renderChart(api);
    panBy(500);
    await screen.findByText('Loading history');
    const pathBefore = getChartPath('upCandles');

    sendOlderPage();
    await waitFor(() => expect(screen.queryByText('Loading history')).toBeNull());
    await advanceFrames();

    expect(api.getRequests('GET', CHART_PATH).at(-1)?.query.before).toBe(String(getOpenTime(-299)));
    expect(getChartPath('upCandles')).toBe(pathBefore);
  });

  test('a fling keeps moving after the finger lifts', async () => {
    await renderChart();
    panBy(10, 2000);
    const pathAtRelease = getChartPath('upCandles');

    await advanceFrames(5);

    expect(getChartPath('upCandles')).not.toBe(pathAtRelease);
  });

  test('a pinch to twice the size shows half as many candles', async () => {
    await renderChart();
    const candleCount = countDrawnCandles();

    fireGesture('pinch', [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2, focalX: 650 },
    ]);

    expect(countDrawnCandles() / candleCount).toBeCloseTo(0.5, 1);
  });

  test('"Jump to latest" returns to the latest candle', async () => {
    const { user } = await renderChart();
    const latestPath = getChartPath('upCandles');
    panBy(300);

    await user.press(await screen.findByRole('button', { name: 'Jump to latest' }));

    await waitFor(() => expect(getChartPath('upCandles')).toBe(latestPath));
  });

  test('a long press shows that candle in the legend, until a tap', async () => {
    await renderChart();

    // Jest's window is 750 points wide, which puts the latest candle at x = 650.
    fireGesture('long-press', [{ x: 600, y: 100 }]);
    await waitFor(() =>
      expect(getChartText('legend-close')?.replace(',', '')).toBe(buildCandle(-10).close),
    );

    fireGesture('tap', [{ x: 600, y: 100 }]);
    await waitFor(() => expect(getChartText('legend-close')).toBe('100,000.0'));
  });

  test('a tap on a level dates its touches', async () => {
    await openChart(buildCandles(-299, 0), { levels: [buildLevel('101000', [-200, -60, -20])] });
    const levelY = Number(/^M0 ([\d.]+)/.exec(getChartPath('levels'))?.[1]);

    fireGesture('tap', [{ x: 100, y: levelY + 10 }]);

    await waitFor(() => expect(getChartLabels('touchDates')).toHaveLength(2));
  });
});

describe('cost', () => {
  async function openSettledChart(candleCount: number) {
    const view = await openChart(buildCandles(1 - candleCount, 0));
    await screen.findAllByTestId('chart-rsi-segment', HIDDEN);
    // The test then ends before the countdown's next second.
    await advanceFrames(1000 - (Date.now() % 1000));
    view.onRender.mockClear();
    return view;
  }

  test('a tick redraws the chart without a React render', async () => {
    const { socket, onRender } = await openSettledChart(500);

    socket.emitFromServer('candle', buildCandle(0, { close: '100050.0', volume: '9000' }));
    await advanceFrames();

    expect(getChartText('last-price')).toBe('100,050.0');
    expect(onRender).not.toHaveBeenCalled();
  });

  test('the frames of a pan and of the crosshair cause no React render', async () => {
    const { onRender } = await openSettledChart(500);
    const drawings = new Set();

    for (let frameNumber = 0; frameNumber < 8; frameNumber += 1) {
      panBy(3);
      fireGesture('long-press', [{ x: 50 * frameNumber, y: 100 }]);
      await advanceFrames();
      drawings.add(getChartPath('upCandles')).add(getChartText('label-time'));
    }

    expect(drawings.size).toBe(16);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('the host element count does not grow with the number of candles', async () => {
    const counts = [];
    for (const candleCount of [500, 5000]) {
      const { unmount } = await openSettledChart(candleCount);
      counts.push(
        screen.getByTestId('chart').findAll(({ type }) => typeof type === 'string').length,
      );
      unmount();
    }

    expect(counts[1]).toBe(counts[0]);
    expect(counts[0]).toBeLessThan(200);
  });
});
