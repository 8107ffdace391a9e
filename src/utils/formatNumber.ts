import Decimal from 'decimal.js';

import type { Language } from '../i18n/types';

export const MISSING_VALUE = '—';

/** A number or decimal string. Null, undefined and non-finite values format as `MISSING_VALUE`. */
export type NumericValue = Decimal | string | number | null | undefined;

export type Direction = 'up' | 'down' | 'flat';

export const COMPACT_UNITS = {
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  ko: [
    { size: 1e12, suffix: '조' },
    { size: 1e8, suffix: '억' },
    { size: 1e4, suffix: '만' },
  ],
};

function parseDecimal(value: NumericValue): Decimal | null {
  if (value === null || value === undefined || value === '') return null;
  return Number.isFinite(Number(value)) ? new Decimal(value) : null;
}

/** Formats `value` with thousands separators and `decimalPlaces` decimals (default: all it has). */
export function formatNumber(value: NumericValue, decimalPlaces?: number): string {
  const decimal = parseDecimal(value);
  if (decimal === null) return MISSING_VALUE;
  const decimalCount = decimalPlaces ?? decimal.decimalPlaces();
  // Rounding first drops the sign of a negative value that rounds to zero.
  const text = decimal.toDecimalPlaces(decimalCount).toFixed(decimalCount);
  return text.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/**
 * Formats a price with every digit of the tick size, without a currency sign: `108,728.0`.
 * Without `pricePrecision`, a decimal string keeps all of its decimals, trailing zeros included.
 */
export function formatPrice(value: NumericValue, pricePrecision?: number): string {
  const writtenPrecision = typeof value === 'string' ? value.split('.')[1]?.length : undefined;
  return formatNumber(value, pricePrecision ?? writtenPrecision);
}

/** Formats an amount to about `digitCount` digits: `4.82M` and `467B`, or `482만` and `4,673억`. */
export function formatCompact(value: NumericValue, language: Language, digitCount = 3): string {
  const decimal = parseDecimal(value);
  if (decimal === null) return MISSING_VALUE;
  // A Korean unit spans four digits. The unit follows the rounded value, so 999,999 is 1.00M.
  const magnitude = decimal
    .abs()
    .toSignificantDigits(Math.max(digitCount, language === 'ko' ? 4 : 3));
  const unit = COMPACT_UNITS[language].find(({ size }) => magnitude.gte(size));
  if (unit === undefined) return formatNumber(decimal.toDecimalPlaces(magnitude.gte(100) ? 0 : 2));
  const scaled = decimal.div(unit.size);
  const integerDigitCount = scaled.toSignificantDigits(digitCount).e + 1;
  return formatNumber(scaled, Math.max(0, digitCount - integerDigitCount)) + unit.suffix;
}

/** Formats a value that is already a percentage: 0.32 gives `0.32%`. */
export function formatPercent(value: NumericValue, decimalPlaces = 2): string {
  const text = formatNumber(value, decimalPlaces);
  return text === MISSING_VALUE ? text : `${text}%`;
}

/** Prefixes a formatted amount with a currency sign, unless the amount is missing. */
export function formatCurrency(formattedAmount: string, sign = '$'): string {
  return formattedAmount === MISSING_VALUE ? formattedAmount : sign + formattedAmount;
}

/** Returns the direction of a change as displayed: one that rounds to zero is `flat`. */
export function getDirection(change: NumericValue, decimalPlaces = 2): Direction {
  const rounded = parseDecimal(change)?.toDecimalPlaces(decimalPlaces);
  if (rounded === undefined || rounded.isZero()) return 'flat';
  return rounded.isPositive() ? 'up' : 'down';
}

/** Formats a signed percentage without its sign. */
export function formatUnsignedPercent(percent: NumericValue): string {
  return formatPercent(parseDecimal(percent)?.abs());
}

/** Formats a signed percentage as an arrow and an unsigned value: `↓ 1.04%`. Zero has no arrow. */
export function formatChange(percent: NumericValue): string {
  const arrow = { up: '↑ ', down: '↓ ', flat: '' }[getDirection(percent)];
  return arrow + formatUnsignedPercent(percent);
}
