import { formatLabelNumber, LABEL_HEIGHT, measureLabelWidth } from './labelText';
import { buildLevelsFrame, buildSelectedLevelFrame, type SelectedLevelFrame } from './levels';
import { readCandle, type PlotSeries } from './plotSeries';
import { getPriceTicks, getPriceY, getRsiY, type PriceScale } from './priceScale';
import { projectSeries, type Projection } from './projection';
import {
  buildAveragePath,
  buildCandlePaths,
  buildVolumePaths,
  type AverageName,
  type DirectionalPaths,
} from './seriesPaths';
import { buildHorizontalPath, buildVerticalPath, roundToTenth } from './svgPaths';
import { getTimeTicks } from './timeTicks';
import type { ChartOptions, Drawing, Label } from './types';
import { clamp, getCandleX, type Viewport } from './viewport';

export const TIME_AXIS_HEIGHT = 26;
/** The last-price label has a second line for the countdown. */
export const LAST_PRICE_HEIGHT = 30;

type PathName =
  | `${keyof DirectionalPaths}${'Candles' | 'Volume'}`
  | AverageName
  | keyof SelectedLevelFrame['paths']
  | 'priceGrid'
  | 'timeGrid'
  | 'levels'
  | 'lastPrice'
  | 'latestRsi';
type GroupName = keyof SelectedLevelFrame['labels'] | 'priceAxis' | 'timeAxis' | 'levels';

/** Everything that the chart draws for one viewport. */
export interface ChartFrame extends Drawing<PathName, GroupName> {
  projection: Projection;
  lastPrice: { y: number; text: string; isUp: boolean };
}

interface Axis {
  gridPath: string;
  labels: Label[];
}

function buildLastPrice(
  { latest }: PlotSeries,
  scale: PriceScale,
  { layout, pricePrecision }: ChartOptions,
): ChartFrame['lastPrice'] {
  'worklet';
  const y = getPriceY(latest.close, scale);
  const maxLabelY = layout.priceHeight - LAST_PRICE_HEIGHT + LABEL_HEIGHT / 2;
  return {
    y: clamp(y, LABEL_HEIGHT / 2, maxLabelY),
    text: formatLabelNumber(latest.close, pricePrecision),
    isUp: latest.close >= latest.open,
  };
}

function buildPriceAxis(scale: PriceScale, { layout, pricePrecision }: ChartOptions): Axis {
  'worklet';
  const x = layout.plotWidth + layout.axisWidth / 2;
  const labels: Label[] = [];
  let gridPath = '';
  for (const price of getPriceTicks(scale, pricePrecision)) {
    const y = getPriceY(price, scale);
    if (y < LABEL_HEIGHT / 2 || y > layout.priceHeight - LABEL_HEIGHT / 2) continue;
    gridPath += buildHorizontalPath(y, layout.plotWidth);
    labels.push({ x, y, text: formatLabelNumber(price, pricePrecision) });
  }
  return { gridPath, labels };
}

function buildTimeAxis(
  { candles, xs, step }: Projection,
  { layout, intervalMs, locale }: ChartOptions,
): Axis {
  'worklet';
  const { plotWidth, priceHeight, rsiHeight } = layout;
  const y = priceHeight + rsiHeight + TIME_AXIS_HEIGHT / 2;
  const labels: Label[] = [];
  let gridPath = '';
  for (const tick of getTimeTicks(candles, { step, plotWidth, intervalMs, locale })) {
    const x = xs[tick.visibleIndex]!;
    gridPath += buildVerticalPath(x, 0, priceHeight);
    if (x > measureLabelWidth(tick.text) / 2) {
      labels.push({ x, y, text: tick.text, color: tick.isMajor ? 'textSecondary' : 'textMuted' });
    }
  }
  return { gridPath, labels };
}

/** The last segment of the RSI line is drawn here, because it changes with each tick. */
function buildLatestRsiPath(
  series: PlotSeries,
  viewport: Viewport,
  { layout }: ChartOptions,
): string {
  'worklet';
  const { firstIndex, lastIndex, latest } = series;
  const previousRsi = lastIndex > firstIndex ? readCandle(series, lastIndex - 1).rsi14 : NaN;
  if (Number.isNaN(previousRsi) || Number.isNaN(latest.rsi14)) return '';
  const x = getCandleX(lastIndex, viewport, layout.plotWidth);
  const startY = roundToTenth(getRsiY(previousRsi, layout.rsiHeight));
  const endY = roundToTenth(getRsiY(latest.rsi14, layout.rsiHeight));
  return `M${roundToTenth(x - viewport.step)} ${startY}L${roundToTenth(x)} ${endY}`;
}

/** The cost depends on the number of candles in view, not on the number loaded. */
export function buildFrame(
  series: PlotSeries,
  viewport: Viewport,
  options: ChartOptions,
): ChartFrame {
  'worklet';
  const { overlays, layout } = options;
  const projection = projectSeries(series, viewport, options);
  const { scale } = projection;
  const priceAxis = buildPriceAxis(scale, options);
  const timeAxis = buildTimeAxis(projection, options);
  const candles = buildCandlePaths(projection);
  const volume = overlays.volume ? buildVolumePaths(projection, layout.priceHeight) : null;
  const levels = buildLevelsFrame(scale, options);
  const selectedLevel = buildSelectedLevelFrame(projection, options);

  return {
    projection,
    lastPrice: buildLastPrice(series, scale, options),
    paths: {
      priceGrid: priceAxis.gridPath,
      timeGrid: timeAxis.gridPath,
      upCandles: candles.up,
      downCandles: candles.down,
      upVolume: volume?.up ?? '',
      downVolume: volume?.down ?? '',
      sma20: overlays.sma ? buildAveragePath(projection, 'sma20') : '',
      ema20: overlays.ema ? buildAveragePath(projection, 'ema20') : '',
      ema50: overlays.ema ? buildAveragePath(projection, 'ema50') : '',
      ema200: overlays.ema ? buildAveragePath(projection, 'ema200') : '',
      lastPrice: buildHorizontalPath(getPriceY(series.latest.close, scale), layout.plotWidth),
      latestRsi: overlays.rsi ? buildLatestRsiPath(series, viewport, options) : '',
      levels: levels.path,
      ...selectedLevel.paths,
    },
    labels: {
      priceAxis: priceAxis.labels,
      timeAxis: timeAxis.labels,
      levels: levels.labels,
      ...selectedLevel.labels,
    },
  };
}
