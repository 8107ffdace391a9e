import type { PlotCandle } from '../../../services/charts/candleSeries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/durations';
import { formatLabelClock, formatLabelDate } from './labelText';
import type { LabelLocale } from './types';

export interface TimeTick {
  /** The index among the candles in view. */
  visibleIndex: number;
  text: string;
  /** True at the start of the next larger unit: a day among hours, or a year among months. */
  isMajor: boolean;
}

export const MAX_TIME_TICK_COUNT = 8;

const MIN_TICK_DISTANCE = 58;
const MONTH_MS = 30 * DAY_MS;
const PERIODS_MS = [
  ...[5, 10, 15, 30].map((count) => count * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map((count) => count * HOUR_MS),
  ...[1, 2, 4, 7, 14].map((count) => count * DAY_MS),
  ...[1, 2, 3, 6, 12, 24, 48].map((count) => count * MONTH_MS),
];

function getPeriodNumber(displayTime: number, periodMs: number): number {
  'worklet';
  if (periodMs < MONTH_MS) return Math.floor(displayTime / periodMs);
  const date = new Date(displayTime);
  return Math.floor((date.getUTCFullYear() * 12 + date.getUTCMonth()) / (periodMs / MONTH_MS));
}

function describeTick(
  displayTime: number,
  previousTime: number,
  periodMs: number,
  { months, monthDay }: LabelLocale,
): { text: string; isMajor: boolean } {
  'worklet';
  if (periodMs >= MONTH_MS) {
    const isMajor = new Date(displayTime).getUTCMonth() === 0;
    return { text: formatLabelDate(displayTime, isMajor ? '{year}' : '{month}', months), isMajor };
  }
  const isNewDay = getPeriodNumber(displayTime, DAY_MS) !== getPeriodNumber(previousTime, DAY_MS);
  return isNewDay
    ? { text: formatLabelDate(displayTime, monthDay, months), isMajor: periodMs < DAY_MS }
    : { text: formatLabelClock(displayTime), isMajor: false };
}

/** Marks the first candle of each round period, so that a tick stays on its candle in a pan. */
export function getTimeTicks(
  candles: PlotCandle[],
  {
    step,
    plotWidth,
    intervalMs,
    locale,
  }: { step: number; plotWidth: number; intervalMs: number; locale: LabelLocale },
): TimeTick[] {
  'worklet';
  const minDistance = Math.max(MIN_TICK_DISTANCE, plotWidth / (MAX_TIME_TICK_COUNT - 1));
  const minPeriodMs = (minDistance / step) * intervalMs;
  const periodMs =
    PERIODS_MS.find(
      (period) => period >= minPeriodMs && (period >= DAY_MS || period % intervalMs === 0),
    ) ?? Math.ceil(minPeriodMs / (12 * MONTH_MS)) * 12 * MONTH_MS;

  const ticks: TimeTick[] = [];
  let previousPeriod = getPeriodNumber(candles[0]!.displayTime, periodMs);
  for (let visibleIndex = 1; visibleIndex < candles.length; visibleIndex += 1) {
    const { displayTime } = candles[visibleIndex]!;
    const period = getPeriodNumber(displayTime, periodMs);
    if (period <= previousPeriod) continue;
    previousPeriod = period;
    const previousTime = candles[visibleIndex - 1]!.displayTime;
    ticks.push({ visibleIndex, ...describeTick(displayTime, previousTime, periodMs, locale) });
  }
  return ticks;
}
