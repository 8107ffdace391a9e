import { formatLabelNumber, LABEL_HEIGHT, measureLabelWidth } from './labelText';
import { getPriceY, type PriceScale } from './priceScale';
import type { Projection } from './projection';
import { buildCirclePath, buildRectanglePath, roundToHalf } from './svgPaths';
import type { ChartOptions, Drawing, Label, PlotLevel } from './types';
import { clamp } from './viewport';

export const MAX_LEVEL_LABEL_COUNT = 8;
export const MAX_TOUCH_LABEL_COUNT = 4;
/** The space at the right end of a level's line for its touch count. */
const LEVEL_LABEL_WIDTH = 22;

const MIN_LABEL_DISTANCE = 11;
const TAP_TOLERANCE = 22;
const TOUCH_RADIUS = 4.5;
const CAPTION_DISTANCE = 24;

export function getLevelLineWidth(touchCount: number): number {
  'worklet';
  return Math.min(1 + touchCount - 3, 5);
}

function buildLevelPath(level: PlotLevel, y: number, plotWidth: number): string {
  'worklet';
  const lineWidth = getLevelLineWidth(level.touchCount);
  const top = roundToHalf(y - lineWidth / 2);
  return buildRectanglePath(0, top, plotWidth - LEVEL_LABEL_WIDTH, lineWidth);
}

/** Where two labels would overlap, the level with more touches keeps its own. */
export function buildLevelsFrame(
  scale: PriceScale,
  { levels, selectedLevel, layout }: ChartOptions,
): { path: string; labels: Label[] } {
  'worklet';
  let path = '';
  const labels: Label[] = [];
  for (const level of levels) {
    const y = getPriceY(level.price, scale);
    if (y < MIN_LABEL_DISTANCE / 2 || y > scale.bottom) continue;
    path += buildLevelPath(level, y, layout.plotWidth);
    if (labels.every((label) => Math.abs(label.y - y) >= MIN_LABEL_DISTANCE)) {
      labels.push({
        x: layout.plotWidth - LEVEL_LABEL_WIDTH / 2,
        y,
        text: `×${level.touchCount}`,
        color: level.price === selectedLevel?.price ? 'accent' : undefined,
      });
    }
  }
  return { path, labels };
}

export type SelectedLevelFrame = Drawing<
  'selectedLevel' | 'touches',
  'touchDates' | 'selectedPrice' | 'selectedCaption'
>;

export function buildSelectedLevelFrame(
  { xs, firstIndex, scale }: Projection,
  { layout, pricePrecision, selectedLevel: level }: ChartOptions,
): SelectedLevelFrame {
  'worklet';
  if (level === null) {
    return {
      paths: { selectedLevel: '', touches: '' },
      labels: { touchDates: [], selectedPrice: [], selectedCaption: [] },
    };
  }
  const { plotWidth, axisWidth, priceHeight } = layout;
  const y = getPriceY(level.price, scale);
  // The caption goes below the line and the dates above it, unless the pane ends there.
  const side = y + CAPTION_DISTANCE + LABEL_HEIGHT / 2 > priceHeight ? -1 : 1;
  const touchLabels: Label[] = [];
  let touchesPath = '';
  let visibleCount = 0;
  let occupiedUntilX = -Infinity;
  for (const { index, date } of level.touches) {
    const x = xs[index - firstIndex];
    if (x === undefined || x < 0 || x > plotWidth) continue;
    visibleCount += 1;
    touchesPath += buildCirclePath(x, y, TOUCH_RADIUS);
    const halfWidth = measureLabelWidth(date) / 2 + 4;
    const labelX = clamp(x, halfWidth, plotWidth - halfWidth);
    if (labelX - halfWidth < occupiedUntilX) continue;
    occupiedUntilX = labelX + halfWidth;
    touchLabels.push({ x: labelX, y: y - side * (LABEL_HEIGHT - 1), text: date });
  }

  const caption = level.captions[visibleCount] ?? '';
  const captionX = CAPTION_DISTANCE + measureLabelWidth(caption) / 2;
  const price = formatLabelNumber(level.price, pricePrecision);
  return {
    paths: { selectedLevel: buildLevelPath(level, y, plotWidth), touches: touchesPath },
    labels: {
      touchDates: touchLabels,
      selectedPrice: [{ x: plotWidth + axisWidth / 2, y, text: price }],
      selectedCaption: [{ x: captionX, y: y + side * CAPTION_DISTANCE, text: caption }],
    },
  };
}

/** Returns the price of the drawn level nearest to a tap at `y`, or null if none is near. */
export function findLevelAtY(y: number, levels: PlotLevel[], scale: PriceScale): number | null {
  'worklet';
  let nearestPrice: number | null = null;
  let nearestDistance = TAP_TOLERANCE;
  for (const { price } of levels) {
    const levelY = getPriceY(price, scale);
    if (levelY < 0 || levelY > scale.bottom || Math.abs(levelY - y) > nearestDistance) continue;
    nearestPrice = price;
    nearestDistance = Math.abs(levelY - y);
  }
  return nearestPrice;
}
