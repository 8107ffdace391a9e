import { getPriceY, VOLUME_HEIGHT_RATIO } from './priceScale';
import type { Projection } from './projection';
import { buildRectanglePath, roundToHalf, roundToTenth } from './svgPaths';

export type AverageName = 'sma20' | 'ema20' | 'ema50' | 'ema200';

export interface DirectionalPaths {
  up: string;
  down: string;
}

const WICK_WIDTH = 1;
const BODY_WIDTH_RATIO = 0.7;

function getBodyWidth(step: number): number {
  'worklet';
  return Math.max(WICK_WIDTH, Math.floor(step * BODY_WIDTH_RATIO));
}

export function buildCandlePaths({ candles, xs, step, scale }: Projection): DirectionalPaths {
  'worklet';
  const bodyWidth = getBodyWidth(step);
  let up = '';
  let down = '';
  for (let visibleIndex = 0; visibleIndex < candles.length; visibleIndex += 1) {
    const { open, high, low, close } = candles[visibleIndex]!;
    const x = xs[visibleIndex]!;
    const highY = roundToHalf(getPriceY(high, scale));
    const wickHeight = Math.max(1, roundToHalf(getPriceY(low, scale)) - highY);
    let path = buildRectanglePath(x - WICK_WIDTH / 2, highY, WICK_WIDTH, wickHeight);
    if (bodyWidth > WICK_WIDTH) {
      const openY = roundToHalf(getPriceY(open, scale));
      const closeY = roundToHalf(getPriceY(close, scale));
      const bodyHeight = Math.max(1, Math.abs(openY - closeY));
      path += buildRectanglePath(x - bodyWidth / 2, Math.min(openY, closeY), bodyWidth, bodyHeight);
    }
    if (close >= open) up += path;
    else down += path;
  }
  return { up, down };
}

export function buildVolumePaths(
  { candles, xs, step }: Projection,
  paneHeight: number,
): DirectionalPaths {
  'worklet';
  const barWidth = getBodyWidth(step);
  const maxVolume = candles.reduce((max, { volume }) => Math.max(max, volume), 0);
  let up = '';
  let down = '';
  for (let visibleIndex = 0; visibleIndex < candles.length; visibleIndex += 1) {
    const { open, close, volume } = candles[visibleIndex]!;
    if (volume === 0) continue;
    const height = Math.max(1, Math.round((volume / maxVolume) * paneHeight * VOLUME_HEIGHT_RATIO));
    const path = buildRectanglePath(
      xs[visibleIndex]! - barWidth / 2,
      paneHeight,
      barWidth,
      -height,
    );
    if (close >= open) up += path;
    else down += path;
  }
  return { up, down };
}

/** The line begins at the first candle that has a value. */
export function buildAveragePath({ candles, xs, scale }: Projection, name: AverageName): string {
  'worklet';
  let path = '';
  let command = 'M';
  for (let visibleIndex = 0; visibleIndex < candles.length; visibleIndex += 1) {
    const value = candles[visibleIndex]![name];
    if (Number.isNaN(value)) continue;
    path += `${command}${xs[visibleIndex]} ${roundToTenth(getPriceY(value, scale))}`;
    command = 'L';
  }
  return path;
}
