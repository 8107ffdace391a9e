import type { CrosshairFrame } from './crosshair';
import { LAST_PRICE_HEIGHT, type ChartFrame } from './frame';
import { LABEL_HEIGHT, measureLabelWidth } from './labelText';
import type { Label } from './types';

const MIN_VERTICAL_DISTANCE = 15;
const MIN_HORIZONTAL_GAP = 10;

/** Blanks the axis labels that the last price, the selected level or the crosshair would cover. */
export function selectAxisLabels(
  { labels, lastPrice }: ChartFrame,
  crosshair: CrosshairFrame,
): { labels: Record<'priceAxis' | 'timeAxis', Label[]> } {
  'worklet';
  const coveredYs = [
    lastPrice.y,
    lastPrice.y + LAST_PRICE_HEIGHT - LABEL_HEIGHT,
    ...[...labels.selectedPrice, ...crosshair.labels.price].map(({ y }) => y),
  ];
  const isPriceCovered = (label: Label) =>
    coveredYs.some((y) => Math.abs(label.y - y) < MIN_VERTICAL_DISTANCE);
  const isTimeCovered = (label: Label) =>
    crosshair.labels.time.some(
      ({ x, text }) =>
        Math.abs(label.x - x) < measureLabelWidth(label.text + text) / 2 + MIN_HORIZONTAL_GAP,
    );

  // A blank label keeps its index, so the other views of the pool keep their text.
  return {
    labels: {
      priceAxis: labels.priceAxis.map((label) =>
        isPriceCovered(label) ? { ...label, text: '' } : label,
      ),
      timeAxis: labels.timeAxis.map((label) =>
        isTimeCovered(label) ? { ...label, text: '' } : label,
      ),
    },
  };
}
