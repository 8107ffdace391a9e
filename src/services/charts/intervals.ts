import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import type { Interval } from '../api/types';

/** Shortest first. */
export const INTERVALS = [
  '1m',
  '3m',
  '5m',
  '15m',
  '30m',
  '1h',
  '4h',
  '1d',
  '1w',
  '1M',
] as const satisfies readonly Interval[];

/** The duration of `1M` is nominal; `getCloseTime` follows the calendar. */
export const INTERVAL_DURATIONS_MS: Record<Interval, number> = {
  '1m': MINUTE_MS,
  '3m': 3 * MINUTE_MS,
  '5m': 5 * MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '30m': 30 * MINUTE_MS,
  '1h': HOUR_MS,
  '4h': 4 * HOUR_MS,
  '1d': DAY_MS,
  '1w': 7 * DAY_MS,
  '1M': 30 * DAY_MS,
};

/** How far back, in candles, the chart loads history to show one event. */
const MAX_FOCUS_DISTANCE = 1500;

/** Returns the open time of the candle after the one that opens at `openTime`. */
export function getCloseTime(openTime: number, interval: Interval): number {
  if (interval !== '1M') return openTime + INTERVAL_DURATIONS_MS[interval];
  const date = new Date(openTime);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
}

/**
 * Shifts `time` so that its UTC fields are the ones to display: local time for intraday candles,
 * and UTC for longer ones, which would otherwise show the previous date west of Greenwich.
 */
export function getDisplayTime(time: number, interval: Interval): number {
  if (INTERVAL_DURATIONS_MS[interval] >= DAY_MS) return time;
  return time - new Date(time).getTimezoneOffset() * MINUTE_MS;
}

/** Returns `preferred`, or the shortest longer interval whose chart reaches back `ageMs`. */
export function selectIntervalForAge(preferred: Interval, ageMs: number): Interval {
  return (
    INTERVALS.slice(INTERVALS.indexOf(preferred)).find(
      (interval) => ageMs <= INTERVAL_DURATIONS_MS[interval] * MAX_FOCUS_DISTANCE,
    ) ?? '1M'
  );
}
