export interface Viewport {
  /** The fractional candle index at the right edge of the plot. */
  rightIndex: number;
  /** The distance between two candles, in points. */
  step: number;
}

export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/** The minimum bounds the candles in view, and with them the cost of a frame. */
export const MIN_STEP = 1.5;
export const MAX_STEP = 24;
const DEFAULT_STEP = 5;

/** Keeps the latest candle clear of the levels' touch counts. */
const RIGHT_MARGIN = 32;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getCandleX(index: number, viewport: Viewport, plotWidth: number): number {
  'worklet';
  return plotWidth - (viewport.rightIndex - index) * viewport.step;
}

/** Returns the fractional candle index at `x`. */
export function getIndexAtX(x: number, viewport: Viewport, plotWidth: number): number {
  'worklet';
  return viewport.rightIndex - (plotWidth - x) / viewport.step;
}

/** Returns the `rightIndex` that shows the latest candle. */
export function getLatestRightIndex(lastIndex: number, step: number): number {
  'worklet';
  return lastIndex + RIGHT_MARGIN / step;
}

export function clampViewport(viewport: Viewport, loaded: IndexRange, plotWidth: number): Viewport {
  'worklet';
  const { step } = viewport;
  const max = getLatestRightIndex(loaded.lastIndex, step);
  const min = Math.min(max, loaded.firstIndex - 1 + plotWidth / step);
  return { step, rightIndex: clamp(viewport.rightIndex, min, max) };
}

/** Scales the viewport by `factor`, and keeps the candle at `focalX` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalX: number,
  plotWidth: number,
): Viewport {
  'worklet';
  const step = clamp(viewport.step * factor, MIN_STEP, MAX_STEP);
  const focalIndex = getIndexAtX(focalX, viewport, plotWidth);
  return { step, rightIndex: focalIndex + (plotWidth - focalX) / step };
}

/** Returns the loaded candles in view, and one beyond each edge for the lines that cross it. */
export function getVisibleRange(
  viewport: Viewport,
  loaded: IndexRange,
  plotWidth: number,
): IndexRange {
  'worklet';
  const { firstIndex, lastIndex } = loaded;
  return {
    firstIndex: clamp(Math.floor(getIndexAtX(0, viewport, plotWidth)), firstIndex, lastIndex),
    lastIndex: clamp(Math.ceil(viewport.rightIndex), firstIndex, lastIndex),
  };
}

/** Shows the latest candles, and widens them if there are too few to fill the plot. */
export function createInitialViewport(loaded: IndexRange, plotWidth: number): Viewport {
  const candleCount = loaded.lastIndex - loaded.firstIndex + 1;
  const step = clamp((plotWidth - RIGHT_MARGIN) / candleCount, DEFAULT_STEP, MAX_STEP);
  return { step, rightIndex: getLatestRightIndex(loaded.lastIndex, step) };
}
