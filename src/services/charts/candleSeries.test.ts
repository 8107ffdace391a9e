import {
  buildCandle,
  buildCandles,
  buildChart,
  buildSeries,
  getOpenTime,
} from '../../../test/fixtures/charts';
import type { CandleUpdate } from '../api/types';
import {
  applyCandleUpdate,
  findCandleIndex,
  mergePage,
  parseCandle,
  type CandleSeries,
} from './candleSeries';

function applyUpdate(series: CandleSeries, update: CandleUpdate) {
  return applyCandleUpdate(series, parseCandle(update, update.overlays), update.interval);
}

function getOpenTimes({ history, latest }: CandleSeries) {
  return [...history, latest].map(({ openTime }) => openTime);
}

describe('applyCandleUpdate', () => {
  const series = buildSeries(buildCandles(-9, 0));

  test('a tick replaces the latest candle and keeps the identity of the history', () => {
    const result = applyUpdate(series, buildCandle(0, { close: '101000', volume: '9000' }));

    expect(result.series.latest.close).toBe(101_000);
    expect(result.series.history).toBe(series.history);
    expect(result.shouldRefetch).toBe(false);
  });

  test('a late tick with less volume is ignored', () => {
    const result = applyUpdate(series, buildCandle(0, { close: '1', volume: '1' }));

    expect(result.series.latest).toBe(series.latest);
  });

  test('a tick never reopens a closed candle', () => {
    const closed = applyUpdate(series, buildCandle(0, { isClosed: true })).series;

    expect(applyUpdate(closed, buildCandle(0, { close: '1' })).series.latest).toBe(closed.latest);
  });

  test('a closing candle requests a refetch, and its duplicate does not', () => {
    const first = applyUpdate(series, buildCandle(0, { isClosed: true }));
    const second = applyUpdate(first.series, buildCandle(0, { isClosed: true }));

    expect([first.shouldRefetch, second.shouldRefetch]).toEqual([true, false]);
    expect(second.series).toEqual(first.series);
  });

  test('the next candle is appended', () => {
    const closed = applyUpdate(series, buildCandle(0, { isClosed: true })).series;
    const result = applyUpdate(closed, buildCandle(1));

    expect(getOpenTimes(result.series)).toEqual([...getOpenTimes(series), getOpenTime(1)]);
    expect(result.shouldRefetch).toBe(false);
  });

  test('the next candle requests a refetch if the close of the previous one was missed', () => {
    expect(applyUpdate(series, buildCandle(1)).shouldRefetch).toBe(true);
  });

  test('a close that arrives after the next candle corrects the history', () => {
    const advanced = applyUpdate(series, buildCandle(1)).series;
    const result = applyUpdate(advanced, buildCandle(0, { close: '100123', isClosed: true }));

    expect(result.series.history.at(-1)?.close).toBe(100_123);
    expect(result.series.latest.openTime).toBe(getOpenTime(1));
  });

  test('a candle that skips others is not appended and requests a refetch', () => {
    expect(applyUpdate(series, buildCandle(3))).toEqual({ series, shouldRefetch: true });
  });

  test('monthly candles follow the calendar', () => {
    const months = buildSeries(buildCandles(-3, 1, { interval: '1M' }));
    const result = applyUpdate(months, buildCandle(2, { interval: '1M' }));

    expect(result.series.latest.openTime).toBe(Date.UTC(2026, 7, 1));
  });
});

describe('mergePage', () => {
  const series = mergePage(null, buildChart(buildCandles(-9, 0), { hasOlder: true }))!;

  test('an older page leaves the index of every loaded candle unchanged', () => {
    const merged = mergePage(series, buildChart(buildCandles(-29, -10)))!;

    expect(findCandleIndex(merged, getOpenTime(-4))).toBe(findCandleIndex(series, getOpenTime(-4)));
    expect(merged).toMatchObject({ firstIndex: -29, hasOlder: false });
  });

  test('a newer page fills the gap and keeps the older candles', () => {
    const merged = mergePage(series, buildChart(buildCandles(-2, 3)))!;

    expect(getOpenTimes(merged)).toEqual(getOpenTimes(buildSeries(buildCandles(-9, 3))));
    expect(merged.hasOlder).toBe(true);
  });

  test('a page that starts after the series replaces it', () => {
    const merged = mergePage(series, buildChart(buildCandles(20, 22)))!;

    expect(getOpenTimes(merged)).toEqual([20, 21, 22].map((position) => getOpenTime(position)));
  });

  test('a response does not undo a newer tick', () => {
    const ticked = applyUpdate(series, buildCandle(0, { close: '101000', volume: '9000' })).series;

    expect(mergePage(ticked, buildChart(buildCandles(-9, 0)))?.latest.close).toBe(101_000);
  });

  test('an empty page ends the history', () => {
    expect(mergePage(series, buildChart([]))).toEqual({ ...series, hasOlder: false });
  });
});

test('findCandleIndex returns the candle that contains the time, or null before the first', () => {
  const series = buildSeries(buildCandles(-9, 0));
  const times = [getOpenTime(-9) - 1, getOpenTime(-9), getOpenTime(-3) - 1, getOpenTime(0) + 1];

  expect(times.map((time) => findCandleIndex(series, time))).toEqual([null, -9, -4, 0]);
});
