import type { CandleSeries, PlotCandle } from '../../../services/charts/candleSeries';

/** A `CandleSeries` for the UI thread, which receives a typed array as one memory copy. */
export interface PlotSeries {
  packedHistory: Float64Array;
  latest: PlotCandle;
  firstIndex: number;
  lastIndex: number;
}

const FIELD_COUNT = 12;

export function createPlotSeries({ history, latest, firstIndex }: CandleSeries): PlotSeries {
  const packedHistory = new Float64Array(history.length * FIELD_COUNT);
  history.forEach((candle, historyIndex) => {
    const { openTime, displayTime, open, high, low, close, volume } = candle;
    const { sma20, ema20, ema50, ema200, rsi14 } = candle;
    packedHistory.set(
      [openTime, displayTime, open, high, low, close, volume, sma20, ema20, ema50, ema200, rsi14],
      historyIndex * FIELD_COUNT,
    );
  });
  return { packedHistory, latest, firstIndex, lastIndex: firstIndex + history.length };
}

/** `index` must be from `series.firstIndex` to `series.lastIndex`. */
export function readCandle(series: PlotSeries, index: number): PlotCandle {
  'worklet';
  if (index === series.lastIndex) return series.latest;
  const values = series.packedHistory;
  const offset = (index - series.firstIndex) * FIELD_COUNT;
  return {
    openTime: values[offset]!,
    displayTime: values[offset + 1]!,
    open: values[offset + 2]!,
    high: values[offset + 3]!,
    low: values[offset + 4]!,
    close: values[offset + 5]!,
    volume: values[offset + 6]!,
    sma20: values[offset + 7]!,
    ema20: values[offset + 8]!,
    ema50: values[offset + 9]!,
    ema200: values[offset + 10]!,
    rsi14: values[offset + 11]!,
  };
}
