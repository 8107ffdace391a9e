import Decimal from 'decimal.js';

import type { Language } from '../i18n/types';
import type { Indicator } from '../services/api/types';
import { formatNumber, formatPrice, MISSING_VALUE } from './formatNumber';
import { formatDate, formatDay, formatTime, getCalendarDayOffset } from './formatTime';

const UNIT_SUFFIXES = { percent: '%', thousands: 'K', millions: 'M' };
/** Korean counts in 만 (10,000). */
const MYRIADS_PER_UNIT = { thousands: '0.1', millions: '100' };
const DAYS_PER_WEEK = 7;

export type ReferencePeriod =
  { kind: 'quarter'; year: number; quarter: number } | { kind: 'month' | 'week'; time: number };

/** Formats a released value with its unit: `2.9%`, `+22K` or `7.181M`; in Korean, `+2.2만`. */
export function formatIndicatorValue(
  value: string | null,
  { unit, basis }: Pick<Indicator, 'unit' | 'basis'>,
  language: Language,
): string {
  if (value === null) return MISSING_VALUE;
  const decimal = new Decimal(value);
  const sign = basis === 'change' && decimal.gt(0) ? '+' : '';
  return language === 'ko' && unit !== 'percent'
    ? `${sign}${formatNumber(decimal.times(MYRIADS_PER_UNIT[unit]))}만`
    : `${sign}${formatPrice(value)}${UNIT_SUFFIXES[unit]}`;
}

/** `Today 12:30`, within the coming week `Fri 12:30`, and otherwise `Oct 31, 12:30`. */
export function formatReleaseTime(time: number, now: number, language: Language): string {
  const dayOffset = getCalendarDayOffset(time, now);
  if (Math.abs(dayOffset) <= 1) return `${formatDay(time, now, language)} ${formatTime(time)}`;
  if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) {
    return `${formatDate(time, language, 'weekday')} ${formatTime(time)}`;
  }
  return `${formatDate(time, language)}${language === 'en' ? ',' : ''} ${formatTime(time)}`;
}

/** A date for a narrow column: `Sep 11 ’25` or `25.09.11`. */
export function formatShortDate(time: number, language: Language): string {
  const date = new Date(time);
  const [year, month, day] = [date.getFullYear() % 100, date.getMonth() + 1, date.getDate()].map(
    (part) => String(part).padStart(2, '0'),
  );
  return language === 'ko' ? `${year}.${month}.${day}` : `${formatDate(time, language)} ’${year}`;
}

/** Parses `2026-Q2`, `2026-08` or a week's last day, `2026-08-29`. `time` is in local time. */
export function parseReferencePeriod(text: string | null): ReferencePeriod | null {
  const match = /^(\d{4})-(?:Q(\d)|(\d\d)(?:-(\d\d))?)$/.exec(text ?? '');
  if (match === null) return null;
  const [, year, quarter, month, day] = match;
  if (quarter) return { kind: 'quarter', year: Number(year), quarter: Number(quarter) };
  const time = new Date(Number(year), Number(month) - 1, Number(day ?? 1)).getTime();
  return { kind: day ? 'week' : 'month', time };
}
