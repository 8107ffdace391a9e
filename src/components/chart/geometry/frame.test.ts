import { buildCandles, buildChartOptions, buildSeries } from '../../../../test/fixtures/charts';
import type { CandleUpdate } from '../../../services/api/types';
import { INTERVAL_DURATIONS_MS, INTERVALS } from '../../../services/charts/intervals';
import { selectAxisLabels } from './axisLabels';
import { buildCrosshairFrame, locateCrosshair } from './crosshair';
import { buildFrame } from './frame';
import { measureLabelWidth } from './labelText';
import { findLevelAtY, getLevelLineWidth } from './levels';
import { buildMarkersFrame } from './markers';
import { createPlotSeries } from './plotSeries';
import { getPriceY, MAX_PRICE_TICK_COUNT } from './priceScale';
import { MAX_TIME_TICK_COUNT } from './timeTicks';
import type { ChartOptions, Label, PlotMarker } from './types';
import { createInitialViewport, getCandleX, MAX_STEP, MIN_STEP, type Viewport } from './viewport';

function drawChart(
  candles: CandleUpdate[],
  overrides: Partial<ChartOptions> = {},
  viewportOverrides: Partial<Viewport> = {},
) {
  const options = buildChartOptions(overrides);
  const series = createPlotSeries(buildSeries(candles));
  const viewport = {
    ...createInitialViewport(series, options.layout.plotWidth),
    ...viewportOverrides,
  };
  const frame = buildFrame(series, viewport, options);
  return { frame, series, viewport, options, scale: frame.projection.scale };
}

function getTexts(labels: Label[]) {
  return labels.map(({ text }) => text);
}

const CANDLES = buildCandles(-299, 0);

describe('price axis', () => {
  test('fits the visible candles above the volume bars', () => {
    const { frame, scale } = drawChart(CANDLES, {}, { rightIndex: -120, step: 20 });
    const ys = frame.projection.candles.flatMap(({ high, low }) => [
      getPriceY(high, scale),
      getPriceY(low, scale),
    ]);

    expect(Math.min(...ys)).toBeCloseTo(26);
    expect(Math.max(...ys)).toBeCloseTo(320 * 0.85 - 26);
  });

  test('has round ticks', () => {
    expect(getTexts(drawChart(CANDLES).frame.labels.priceAxis)).toEqual([
      '102,000.0',
      '101,000.0',
      '100,000.0',
      '99,000.0',
      '98,000.0',
    ]);
  });

  test('a tall pane has no more ticks than there are label views', () => {
    const layout = { plotWidth: 320, axisWidth: 70, priceHeight: 900, rsiHeight: 0 };

    expect(drawChart(CANDLES, { layout }).frame.labels.priceAxis.length).toBeLessThanOrEqual(
      MAX_PRICE_TICK_COUNT,
    );
  });

  test('the last-price label stays on the axis when the price is out of view', () => {
    const candles = [
      ...buildCandles(-299, -1),
      ...buildCandles(0, 0, { close: '150000', high: '150000' }),
    ];

    expect(drawChart(candles, {}, { rightIndex: -50 }).frame.lastPrice).toMatchObject({
      y: 9,
      text: '150,000.0',
    });
  });
});

describe('time axis', () => {
  const cases = INTERVALS.flatMap((interval) =>
    [MIN_STEP, 5, MAX_STEP].map((step) => [interval, step] as const),
  );

  test.each(cases)('labels of %s candles at step %d do not overlap', (interval, step) => {
    const intervalMs = INTERVAL_DURATIONS_MS[interval];
    const { frame } = drawChart(
      buildCandles(-299, 0, { interval }),
      { intervalMs },
      { step, rightIndex: 0 },
    );
    const labels = frame.labels.timeAxis;
    const gaps = labels.slice(1).map((label, index) => {
      const previous = labels[index]!;
      return label.x - previous.x - measureLabelWidth(label.text + previous.text) / 2;
    });

    expect(labels.length).toBeGreaterThan(0);
    expect(labels.length).toBeLessThanOrEqual(MAX_TIME_TICK_COUNT);
    expect(Math.min(...gaps)).toBeGreaterThan(8);
  });

  test('monthly candles are labelled by year', () => {
    const { frame } = drawChart(buildCandles(-40, 0, { interval: '1M' }), {
      intervalMs: INTERVAL_DURATIONS_MS['1M'],
    });

    expect(getTexts(frame.labels.timeAxis)).toEqual(['2024', '2025', '2026']);
  });
});

test('a frame is the same with 500 and with 5,000 candles loaded', () => {
  const zoomedOut = { step: MIN_STEP };

  expect(drawChart(buildCandles(-4999, 0), {}, zoomedOut).frame).toEqual(
    drawChart(buildCandles(-499, 0), {}, zoomedOut).frame,
  );
});

describe('levels', () => {
  const levels = [
    { price: 101_000, touchCount: 7 },
    { price: 101_050, touchCount: 3 },
    { price: 99_000, touchCount: 4 },
    { price: 120_000, touchCount: 3 },
  ];

  test('the line is 1 px for 3 touches and grows to 5 px', () => {
    expect([3, 4, 5, 6, 7, 12].map(getLevelLineWidth)).toEqual([1, 2, 3, 4, 5, 5]);
  });

  test('levels in view are drawn, and of two close ones the first is labelled', () => {
    const { frame } = drawChart(CANDLES, { levels });

    expect(frame.paths.levels.match(/v\d+/g)).toEqual(['v5', 'v1', 'v2']);
    expect(getTexts(frame.labels.levels)).toEqual(['×7', '×4']);
  });

  test('a tap selects the nearest level within a thumb’s reach', () => {
    const { scale } = drawChart(CANDLES, { levels });
    const y = getPriceY(99_000, scale);

    expect(findLevelAtY(y + 20, levels, scale)).toBe(99_000);
    expect(findLevelAtY(y + 30, levels, scale)).toBeNull();
  });

  test('a selected level is brought into view, with its visible touches dated', () => {
    const selectedLevel = {
      price: 120_000,
      touchCount: 3,
      touches: [-200, -40, -10].map((index) => ({ index, date: `at ${index}` })),
      captions: ['none', 'one', 'two', 'three'],
    };
    const { labels } = drawChart(CANDLES, { levels, selectedLevel }).frame;

    expect(labels.selectedPrice[0]?.y).toBeCloseTo(26);
    expect(getTexts(labels.touchDates)).toEqual(['at -40', 'at -10']);
    expect(getTexts(labels.selectedCaption)).toEqual(['two']);
  });
});

describe('crosshair', () => {
  const chart = drawChart(CANDLES);
  const { series, viewport, options, scale, frame } = chart;

  test('moves to the candle nearest the finger', () => {
    const x = getCandleX(-20, viewport, options.layout.plotWidth) + 2;

    expect(locateCrosshair({ x, y: 90 }, series, viewport, options)).toEqual({ index: -20, y: 90 });
  });

  test('stops at the latest candle', () => {
    expect(locateCrosshair({ x: 389, y: 90 }, series, viewport, options).index).toBe(0);
  });

  test('snaps to the close when the finger is near it', () => {
    const y = getPriceY(100_000, scale) + 4;

    expect(getTexts(buildCrosshairFrame({ index: 0, y }, chart, options).labels.price)).toEqual([
      '100,000.0',
    ]);
  });

  test('blanks the axis label that its own label covers', () => {
    const crosshair = buildCrosshairFrame(
      { index: -20, y: getPriceY(102_000, scale) + 8 },
      chart,
      options,
    );

    expect(getTexts(selectAxisLabels(frame, crosshair).labels.priceAxis).slice(0, 2)).toEqual([
      '',
      '101,000.0',
    ]);
  });
});

describe('markers', () => {
  const { frame, options, scale } = drawChart(CANDLES);
  const buy: PlotMarker = { index: -20, kind: 'trade', side: 'buy', label: '$2.00M' };

  test('a buy is below its candle and a sell above it', () => {
    const { amounts } = buildMarkersFrame(
      [buy, { ...buy, side: 'sell' }],
      frame.projection,
      options.layout,
    ).labels;
    const candle = CANDLES.at(-21)!;

    expect(amounts[0]?.y).toBeGreaterThan(getPriceY(Number(candle.low), scale));
    expect(amounts[1]?.y).toBeLessThan(getPriceY(Number(candle.high), scale));
  });

  test('a marker out of view is not drawn', () => {
    const markers = buildMarkersFrame([{ ...buy, index: -200 }], frame.projection, options.layout);

    expect(markers.paths.buyOutlines).toBe('');
  });
});
