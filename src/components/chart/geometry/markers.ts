import { measureLabelWidth } from './labelText';
import { getPriceY } from './priceScale';
import type { Projection } from './projection';
import {
  buildCirclePath,
  buildDiamondPath,
  buildTrianglePath,
  buildVerticalPath,
} from './svgPaths';
import type { ChartLayout, Drawing, Label, PlotMarker } from './types';

export type MarkersFrame = Drawing<
  `${PlotMarker['side']}${'Outlines' | 'Arrows' | 'Stems'}`,
  'amounts'
>;

interface Box {
  left: number;
  right: number;
  y: number;
}

export const MAX_MARKER_LABEL_COUNT = 3;

const MAX_MARKER_COUNT = 14;
const RADIUS = 7.5;
const SIZE = 2 * RADIUS + 3;
const CANDLE_DISTANCE = 16;
const LABEL_GAP = 4;

function isDisjoint(box: Box, drawnBoxes: Box[]): boolean {
  'worklet';
  return drawnBoxes.every(
    (other) =>
      box.right <= other.left || box.left >= other.right || Math.abs(box.y - other.y) >= SIZE,
  );
}

/**
 * Puts buys below their candle and sells above it: a circle for trades, a diamond for
 * liquidations. Earlier `markers` take precedence where they overlap.
 */
export function buildMarkersFrame(
  markers: PlotMarker[],
  { candles, xs, firstIndex, scale }: Projection,
  layout: ChartLayout,
): MarkersFrame {
  'worklet';
  const paths = {
    buyOutlines: '',
    buyArrows: '',
    buyStems: '',
    sellOutlines: '',
    sellArrows: '',
    sellStems: '',
  };
  const amounts: Label[] = [];
  const drawnBoxes: Box[] = [];

  for (const { index, kind, side, label } of markers) {
    if (drawnBoxes.length === MAX_MARKER_COUNT) break;
    const candle = candles[index - firstIndex];
    const x = xs[index - firstIndex];
    if (candle === undefined || x === undefined || x < 0 || x > layout.plotWidth) continue;

    const direction = side === 'buy' ? 1 : -1;
    const candleY = getPriceY(side === 'buy' ? candle.low : candle.high, scale);
    const box = {
      left: x - SIZE / 2,
      right: x + SIZE / 2,
      y: candleY + direction * CANDLE_DISTANCE,
    };
    if (!isDisjoint(box, drawnBoxes)) box.y += direction * SIZE;
    const { y } = box;
    if (y < RADIUS || y > layout.priceHeight - RADIUS || !isDisjoint(box, drawnBoxes)) continue;

    paths[`${side}Outlines`] +=
      kind === 'trade' ? buildCirclePath(x, y, RADIUS) : buildDiamondPath(x, y, RADIUS + 2);
    paths[`${side}Arrows`] += buildTrianglePath(x, y, direction);
    paths[`${side}Stems`] += buildVerticalPath(x, candleY, y - direction * RADIUS);

    const width = measureLabelWidth(label) + LABEL_GAP;
    const left = box.right + width <= layout.plotWidth ? box.right : box.left - width;
    const labelBox = { left, right: left + width, y };
    if (amounts.length < MAX_MARKER_LABEL_COUNT && isDisjoint(labelBox, drawnBoxes)) {
      amounts.push({ x: left + width / 2, y, text: label, color: side === 'buy' ? 'up' : 'down' });
      box.left = Math.min(box.left, labelBox.left);
      box.right = Math.max(box.right, labelBox.right);
    }
    drawnBoxes.push(box);
  }
  return { paths, labels: { amounts } };
}
