import type { PlotCandle } from '../../../services/charts/candleSeries';
import { readCandle, type PlotSeries } from './plotSeries';
import { fitPriceScale, type PriceScale } from './priceScale';
import { roundToHalf } from './svgPaths';
import type { ChartOptions } from './types';
import { getCandleX, getVisibleRange, type Viewport } from './viewport';

/** The visible candles and their coordinates. */
export interface Projection {
  candles: PlotCandle[];
  /** The centre of each candle. */
  xs: number[];
  /** The index of `candles[0]` in the series. */
  firstIndex: number;
  step: number;
  scale: PriceScale;
}

export function projectSeries(
  series: PlotSeries,
  viewport: Viewport,
  options: ChartOptions,
): Projection {
  'worklet';
  const { plotWidth } = options.layout;
  const { firstIndex, lastIndex } = getVisibleRange(viewport, series, plotWidth);
  const candles: PlotCandle[] = [];
  const xs: number[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    candles.push(readCandle(series, index));
    xs.push(roundToHalf(getCandleX(index, viewport, plotWidth)));
  }
  return { candles, xs, firstIndex, step: viewport.step, scale: fitPriceScale(candles, options) };
}
