import type { Candle, Chart, Interval, OverlayValues } from '../api/types';
import { getCloseTime, getDisplayTime } from './intervals';

/** A candle in floats, for pixel geometry. An overlay without a value is NaN. */
export interface PlotCandle {
  openTime: number;
  /** See `getDisplayTime`. */
  displayTime: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
  sma20: number;
  ema20: number;
  ema50: number;
  ema200: number;
  rsi14: number;
}

export interface SeriesCandle extends PlotCandle {
  isClosed: boolean;
  /** The decimal strings behind the overlay floats. */
  overlays: OverlayValues;
}

/** Consecutive candles. A tick replaces only `latest`, so `history` keeps its identity. */
export interface CandleSeries {
  /** Every candle before `latest`, oldest first. */
  history: readonly SeriesCandle[];
  latest: SeriesCandle;
  /** The index of the oldest candle. Loading older ones lowers it, so a candle keeps its index. */
  firstIndex: number;
  hasOlder: boolean;
}

export function parseCandle(candle: Candle, overlays: OverlayValues): SeriesCandle {
  return {
    openTime: candle.openTime,
    displayTime: getDisplayTime(candle.openTime, candle.interval),
    open: Number(candle.open),
    high: Number(candle.high),
    low: Number(candle.low),
    close: Number(candle.close),
    volume: Number(candle.volume),
    sma20: Number(overlays.sma20 ?? NaN),
    ema20: Number(overlays.ema20 ?? NaN),
    ema50: Number(overlays.ema50 ?? NaN),
    ema200: Number(overlays.ema200 ?? NaN),
    rsi14: Number(overlays.rsi14 ?? NaN),
    isClosed: candle.isClosed,
    overlays,
  };
}

export function getFirstOpenTime({ history, latest }: CandleSeries): number {
  return (history[0] ?? latest).openTime;
}

/** Returns the index of the candle that contains `time`, or null if it precedes the series. */
export function findCandleIndex(series: CandleSeries, time: number): number | null {
  const { history, latest, firstIndex } = series;
  if (time >= latest.openTime) return firstIndex + history.length;
  let low = 0;
  let high = history.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (history[middle]!.openTime <= time) low = middle + 1;
    else high = middle;
  }
  return low === 0 ? null : firstIndex + low - 1;
}

/** Messages carry no sequence number, but a candle's volume only grows until it closes. */
function selectNewerVersion(current: SeriesCandle, incoming: SeriesCandle): SeriesCandle {
  if (incoming.isClosed) return incoming;
  return current.isClosed || incoming.volume < current.volume ? current : incoming;
}

/** Adds a page of the API. One that starts after `series.latest` replaces the series. */
export function mergePage(series: CandleSeries | null, page: Chart): CandleSeries | null {
  const incoming = page.candles.map((candle, index) => parseCandle(candle, page.overlays[index]!));
  const pageStart = incoming[0]?.openTime;
  if (pageStart === undefined) return series && { ...series, hasOlder: false };

  if (series === null || pageStart > series.latest.openTime) {
    const lastIndex = series === null ? 0 : series.firstIndex + series.history.length;
    const latest = incoming.pop()!;
    const firstIndex = lastIndex - incoming.length;
    return { history: incoming, latest, firstIndex, hasOlder: page.hasOlder };
  }

  const candlesByTime = new Map(
    [...series.history, series.latest].map((candle) => [candle.openTime, candle]),
  );
  for (const candle of incoming) {
    const current = candlesByTime.get(candle.openTime);
    candlesByTime.set(candle.openTime, current ? selectNewerVersion(current, candle) : candle);
  }
  const candles = [...candlesByTime.values()].sort((a, b) => a.openTime - b.openTime);
  const seriesStart = getFirstOpenTime(series);
  return {
    history: candles.slice(0, -1),
    latest: candles[candles.length - 1]!,
    firstIndex: series.firstIndex - candles.findIndex(({ openTime }) => openTime === seriesStart),
    hasOlder: pageStart <= seriesStart ? page.hasOlder : series.hasOlder,
  };
}

export interface UpdateResult {
  series: CandleSeries;
  /** True if a candle closed, which changes the levels and stats, or if candles are missing. */
  shouldRefetch: boolean;
}

/** Applies a socket event. A candle that skips others is left for the refetch to deliver. */
export function applyCandleUpdate(
  series: CandleSeries,
  candle: SeriesCandle,
  interval: Interval,
): UpdateResult {
  const { history, latest, firstIndex } = series;

  if (candle.openTime === latest.openTime) {
    return {
      series: { ...series, latest: selectNewerVersion(latest, candle) },
      shouldRefetch: candle.isClosed && !latest.isClosed,
    };
  }
  if (candle.openTime === getCloseTime(latest.openTime, interval)) {
    return {
      series: { ...series, history: [...history, latest], latest: candle },
      shouldRefetch: candle.isClosed || !latest.isClosed,
    };
  }
  if (candle.openTime > latest.openTime) return { series, shouldRefetch: true };

  const index = findCandleIndex(series, candle.openTime);
  const current = index === null ? undefined : history[index - firstIndex];
  if (current?.openTime !== candle.openTime || current.isClosed || !candle.isClosed) {
    return { series, shouldRefetch: false };
  }
  return {
    series: { ...series, history: history.map((other) => (other === current ? candle : other)) },
    shouldRefetch: true,
  };
}
