import type { PlotCandle } from '../../../services/charts/candleSeries';
import type { ChartOptions } from './types';

/** A linear map from prices to y. */
export interface PriceScale {
  /** The price at y = 0. */
  topPrice: number;
  pointsPerUnit: number;
  /** The y at which the volume bars begin, or the pane ends. */
  bottom: number;
}

export const VOLUME_HEIGHT_RATIO = 0.15;
export const MAX_PRICE_TICK_COUNT = 10;

/** Leaves room for a marker above the highest candle and below the lowest. */
const VERTICAL_PADDING = 26;
const MIN_TICK_DISTANCE = 24;
/** Gives a flat series an axis. */
const MIN_SPAN_IN_TICK_SIZES = 8;

const RSI_TOP_PADDING = 12;

/** Fits the scale to `candles` and the selected level. */
export function fitPriceScale(candles: PlotCandle[], options: ChartOptions): PriceScale {
  'worklet';
  let low = options.selectedLevel?.price ?? Infinity;
  let high = options.selectedLevel?.price ?? -Infinity;
  for (const candle of candles) {
    if (candle.low < low) low = candle.low;
    if (candle.high > high) high = candle.high;
  }
  const span = Math.max(high - low, MIN_SPAN_IN_TICK_SIZES * 10 ** -options.pricePrecision);
  const volumeRatio = options.overlays.volume ? VOLUME_HEIGHT_RATIO : 0;
  const bottom = options.layout.priceHeight * (1 - volumeRatio);
  const pointsPerUnit = (bottom - 2 * VERTICAL_PADDING) / span;
  return { topPrice: (high + low) / 2 + bottom / 2 / pointsPerUnit, pointsPerUnit, bottom };
}

export function getPriceY(price: number, scale: PriceScale): number {
  'worklet';
  return (scale.topPrice - price) * scale.pointsPerUnit;
}

export function getPriceAtY(y: number, scale: PriceScale): number {
  'worklet';
  return scale.topPrice - y / scale.pointsPerUnit;
}

/** Returns the prices in view that are multiples of 1, 2 or 5 times a power of ten. */
export function getPriceTicks(scale: PriceScale, pricePrecision: number): number[] {
  'worklet';
  const minDistance = Math.max(MIN_TICK_DISTANCE, scale.bottom / (MAX_PRICE_TICK_COUNT - 1));
  const minIncrement = Math.max(minDistance / scale.pointsPerUnit, 10 ** -pricePrecision);
  const magnitude = 10 ** Math.floor(Math.log10(minIncrement));
  const increment = magnitude * ([1, 2, 5].find((m) => m * magnitude >= minIncrement) ?? 10);

  const ticks: number[] = [];
  const lowestPrice = Math.max(0, getPriceAtY(scale.bottom, scale));
  const highestMultiple = Math.floor(scale.topPrice / increment);
  for (let multiple = highestMultiple; multiple * increment >= lowestPrice; multiple -= 1) {
    ticks.push(multiple * increment);
  }
  return ticks;
}

/** The RSI pane has a fixed scale from 0 to 100. The result is relative to the pane. */
export function getRsiY(rsi: number, rsiHeight: number): number {
  'worklet';
  return rsiHeight - (rsi / 100) * (rsiHeight - RSI_TOP_PADDING);
}
