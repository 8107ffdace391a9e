// The app's general formatters use decimal.js and Intl, which a worklet cannot call.
import { DAY_MS } from '../../../utils/durations';
import { MISSING_VALUE } from '../../../utils/formatNumber';
import type { LabelLocale } from './types';

export const LABEL_FONT_SIZE = 10;
export const LABEL_HEIGHT = 18;

/** The advance of JetBrains Mono. */
export const CHARACTER_WIDTH = 0.6 * LABEL_FONT_SIZE;

const FIRST_HANGUL_CODE = 0xac00;

export function measureLabelWidth(text: string): number {
  'worklet';
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += text.charCodeAt(index) >= FIRST_HANGUL_CODE ? LABEL_FONT_SIZE : CHARACTER_WIDTH;
  }
  return width;
}

/** `108,728.0` */
export function formatLabelNumber(value: number, decimalPlaces: number): string {
  'worklet';
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const [integerPart = '', fraction] = value.toFixed(decimalPlaces).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction === undefined ? grouped : `${grouped}.${fraction}`;
}

/** `14.56K` or `1.456만` */
export function formatLabelVolume(volume: number, locale: LabelLocale): string {
  'worklet';
  const unit = locale.compactUnits.find(({ size }) => volume >= size);
  const scaled = volume / (unit?.size ?? 1);
  const integerDigitCount = String(Math.floor(scaled)).length;
  return formatLabelNumber(scaled, Math.max(0, 4 - integerDigitCount)) + (unit?.suffix ?? '');
}

/** `12:00` */
export function formatLabelClock(displayTime: number): string {
  'worklet';
  return new Date(displayTime).toISOString().slice(11, 16);
}

export function formatLabelDate(displayTime: number, template: string, months: string[]): string {
  'worklet';
  const date = new Date(displayTime);
  return template
    .replace('{day}', String(date.getUTCDate()))
    .replace('{month}', months[date.getUTCMonth()] ?? '')
    .replace('{year}', String(date.getUTCFullYear()));
}

/** Names one candle: `Oct 21 12:00`, `Oct 21, 2026` or `Oct 2026`. */
export function formatCandleTime(
  displayTime: number,
  intervalMs: number,
  locale: LabelLocale,
): string {
  'worklet';
  if (intervalMs < DAY_MS) {
    const date = formatLabelDate(displayTime, locale.monthDay, locale.months);
    return `${date} ${formatLabelClock(displayTime)}`;
  }
  const template = intervalMs > 7 * DAY_MS ? locale.monthYear : locale.fullDate;
  return formatLabelDate(displayTime, template, locale.months);
}
