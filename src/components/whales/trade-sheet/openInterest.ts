import type { Language } from '../../../i18n/types';
import type { OpenInterestPoint, WhaleTrade } from '../../../services/api/types';
import { formatCompact, formatNumber, MISSING_VALUE } from '../../../utils/formatNumber';

/** Open interest is compared between this long before a trade and this long after it. */
export const COMPARISON_OFFSET_MS = 5 * 60_000;

/** A sample further from the trade does not represent it. */
const MAX_MARKER_DISTANCE_MS = 30_000;

/** Returns what open interest showed, according to the label that the server gave. */
export function getEvidence({ label, oiDelta }: WhaleTrade): 'up' | 'down' | 'small' | 'missing' {
  if (oiDelta === null) return 'missing';
  if (label === 'large') return 'small';
  return oiDelta > 0 ? 'up' : 'down';
}

/** Positions `samples` on a time axis whose centre is `tradeTime`, and finds the trade's sample. */
export function getSampleSeries(samples: readonly OpenInterestPoint[], tradeTime: number) {
  const distances = samples.map(({ time }) => Math.abs(time - tradeTime));
  const nearestDistance = Math.min(...distances);
  const halfSpan = Math.max(COMPARISON_OFFSET_MS, ...distances);
  return {
    values: samples.map(({ openInterest }) => Number(openInterest)),
    positions: samples.map(({ time }) => 0.5 + (time - tradeTime) / (2 * halfSpan)),
    markerIndex:
      nearestDistance <= MAX_MARKER_DISTANCE_MS ? distances.indexOf(nearestDistance) : undefined,
  };
}

/** Formats open interest with enough digits to show a change of 0.1%: `76,058 BTC`, `1.2045B DOGE`. */
export function formatOpenInterest(
  value: string | null | undefined,
  baseAsset: string,
  language: Language,
): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  const amount =
    Number(value) < 1e7
      ? formatNumber(value, Number(value) < 1e4 ? 1 : 0)
      : formatCompact(value, language, 5);
  return `${amount} ${baseAsset}`;
}
