import { TIME_AXIS_HEIGHT } from './frame';
import { formatCandleTime, formatLabelNumber, measureLabelWidth } from './labelText';
import { readCandle, type PlotSeries } from './plotSeries';
import { getPriceAtY, getPriceY, getRsiY, type PriceScale } from './priceScale';
import { buildCirclePath, buildHorizontalPath, buildVerticalPath } from './svgPaths';
import type { ChartOptions, Drawing } from './types';
import { clamp, getCandleX, getIndexAtX, type Viewport } from './viewport';

export interface Crosshair {
  index: number;
  /** Null puts the horizontal line at the candle's close. */
  y: number | null;
}

export type CrosshairFrame = Drawing<'lines' | 'dot' | 'rsiLine' | 'rsiDot', 'price' | 'time'>;

const SNAP_DISTANCE = 6;
const DOT_RADIUS = 3;

/** Returns the crosshair for a finger at `point`: on the nearest candle that is in view. */
export function locateCrosshair(
  point: { x: number; y: number },
  series: PlotSeries,
  viewport: Viewport,
  { layout }: ChartOptions,
): Crosshair {
  'worklet';
  const { plotWidth, priceHeight } = layout;
  const x = clamp(point.x, viewport.step / 2, plotWidth - viewport.step / 2);
  const index = Math.round(getIndexAtX(x, viewport, plotWidth));
  return {
    index: clamp(index, series.firstIndex, series.lastIndex),
    y: point.y > priceHeight ? null : Math.max(0, point.y),
  };
}

/** The horizontal line snaps to the candle's close, high, low or open when it is near one. */
export function buildCrosshairFrame(
  crosshair: Crosshair | null,
  { series, viewport, scale }: { series: PlotSeries; viewport: Viewport; scale: PriceScale },
  { layout, pricePrecision, intervalMs, locale }: ChartOptions,
): CrosshairFrame {
  'worklet';
  if (crosshair === null) {
    return {
      paths: { lines: '', dot: '', rsiLine: '', rsiDot: '' },
      labels: { price: [], time: [] },
    };
  }
  const { plotWidth, axisWidth, priceHeight, rsiHeight } = layout;
  const candle = readCandle(series, clamp(crosshair.index, series.firstIndex, series.lastIndex));
  const x = getCandleX(crosshair.index, viewport, plotWidth);
  const fingerY = crosshair.y ?? getPriceY(candle.close, scale);
  const price =
    [candle.close, candle.high, candle.low, candle.open].find(
      (candidate) => Math.abs(getPriceY(candidate, scale) - fingerY) <= SNAP_DISTANCE,
    ) ?? Math.max(0, getPriceAtY(fingerY, scale));
  const y = getPriceY(price, scale);
  const time = formatCandleTime(candle.displayTime, intervalMs, locale);
  const timeX = Math.max(x, measureLabelWidth(time) / 2 + 10);

  return {
    paths: {
      lines: buildVerticalPath(x, 0, priceHeight) + buildHorizontalPath(y, plotWidth),
      dot: buildCirclePath(x, y, DOT_RADIUS),
      rsiLine: buildVerticalPath(x, 0, rsiHeight),
      rsiDot: Number.isNaN(candle.rsi14)
        ? ''
        : buildCirclePath(x, getRsiY(candle.rsi14, rsiHeight), DOT_RADIUS),
    },
    labels: {
      price: [{ x: plotWidth + axisWidth / 2, y, text: formatLabelNumber(price, pricePrecision) }],
      time: [{ x: timeX, y: priceHeight + rsiHeight + TIME_AXIS_HEIGHT / 2, text: time }],
    },
  };
}
