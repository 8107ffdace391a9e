import type { Language } from '../i18n/types';
import { DAY_MS } from './durations';
import { MISSING_VALUE } from './formatNumber';

/** Epoch milliseconds. All formats use the device's time zone and a 24-hour clock. */
type Timestamp = number | null | undefined;

const DATE_FORMATS = {
  monthDay: { month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'short' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

const RELATIVE_DAYS: Record<Language, Record<number, string>> = {
  en: { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' },
  ko: { [-1]: '어제', 0: '오늘', 1: '내일' },
};

function isValidTimestamp(time: Timestamp): time is number {
  return Number.isFinite(time);
}

function joinClockParts(parts: number[]): string {
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** `11:35` */
export function formatTime(time: Timestamp): string {
  if (!isValidTimestamp(time)) return MISSING_VALUE;
  const date = new Date(time);
  return joinClockParts([date.getHours(), date.getMinutes()]);
}

/** `11:35:18` */
export function formatTimeWithSeconds(time: Timestamp): string {
  if (!isValidTimestamp(time)) return MISSING_VALUE;
  const date = new Date(time);
  return joinClockParts([date.getHours(), date.getMinutes(), date.getSeconds()]);
}

/** `Oct 21` or `10월 21일` by default. */
export function formatDate(
  time: Timestamp,
  language: Language,
  format: DateFormat = 'monthDay',
): string {
  if (!isValidTimestamp(time)) return MISSING_VALUE;
  return new Date(time).toLocaleDateString(language, DATE_FORMATS[format]);
}

/** Counts local calendar days from `now` to `time`: 0 for today, -1 for yesterday. */
export function getCalendarDayOffset(time: number, now: number): number {
  const getStartOfDay = (timestamp: number) => new Date(timestamp).setHours(0, 0, 0, 0);
  // Rounding absorbs the 23- and 25-hour days of daylight saving time.
  return Math.round((getStartOfDay(time) - getStartOfDay(now)) / DAY_MS);
}

/** `Today`, `Yesterday`, `Tomorrow` or the date, with the year if it differs from that of `now`. */
export function formatDay(time: Timestamp, now: number, language: Language): string {
  if (!isValidTimestamp(time)) return MISSING_VALUE;
  const isSameYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return (
    RELATIVE_DAYS[language][getCalendarDayOffset(time, now)] ??
    formatDate(time, language, isSameYear ? 'monthDay' : 'full')
  );
}

/** `11:35` on the day of `now`, otherwise `Oct 21 11:35`. */
export function formatTimeOrDateTime(time: Timestamp, now: number, language: Language): string {
  if (!isValidTimestamp(time)) return MISSING_VALUE;
  return getCalendarDayOffset(time, now) === 0
    ? formatTime(time)
    : `${formatDate(time, language)} ${formatTime(time)}`;
}
