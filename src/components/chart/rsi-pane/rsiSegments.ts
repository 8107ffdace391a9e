import type { CandleSeries } from '../../../services/charts/candleSeries';
import { getIndexAtX, type Viewport } from '../geometry/viewport';

/** The segments to mount, by number, and the step to draw them at. */
export interface SegmentWindow {
  firstSegment: number;
  lastSegment: number;
  drawnStep: number;
}

export interface SegmentValues {
  firstIndex: number;
  values: number[];
}

const SEGMENT_LENGTH = 120;
/** Segments mount this many candles before they come into view. */
const MOUNT_MARGIN = 60;
/** Scaling distorts the line's width, so it is redrawn at the nearest of these steps. */
const DRAWN_STEPS = [2, 5, 12];

/** The result changes only every `SEGMENT_LENGTH` candles of a pan, and twice in a full zoom. */
export function getSegmentWindow(viewport: Viewport, plotWidth: number): SegmentWindow {
  'worklet';
  return {
    firstSegment: Math.floor((getIndexAtX(0, viewport, plotWidth) - MOUNT_MARGIN) / SEGMENT_LENGTH),
    lastSegment: Math.floor((viewport.rightIndex + MOUNT_MARGIN) / SEGMENT_LENGTH),
    drawnStep: DRAWN_STEPS.find((step) => viewport.step < step * 1.6) ?? Math.max(...DRAWN_STEPS),
  };
}

/** Returns the RSI of the closed candles. Adjacent segments share a point, so that they join. */
export function selectSegmentValues(
  { history, firstIndex }: CandleSeries,
  { firstSegment, lastSegment }: SegmentWindow,
): SegmentValues[] {
  const segments: SegmentValues[] = [];
  for (let segment = firstSegment; segment <= lastSegment; segment += 1) {
    const start = Math.max(0, segment * SEGMENT_LENGTH - firstIndex);
    const end = Math.max(0, (segment + 1) * SEGMENT_LENGTH + 1 - firstIndex);
    const allValues = history.slice(start, end).map(({ rsi14 }) => rsi14);
    const offset = allValues.findIndex((value) => !Number.isNaN(value));
    if (offset === -1 || allValues.length - offset < 2) continue;

    // A flat stretch has no RSI; the line holds its previous value there.
    const values: number[] = [];
    for (const value of allValues.slice(offset)) {
      values.push(Number.isNaN(value) ? values[values.length - 1]! : value);
    }
    segments.push({ firstIndex: firstIndex + start + offset, values });
  }
  return segments;
}
