import { DAY_MS, HOUR_MS } from '../../utils/durations';
import { getDisplayTime, selectIntervalForAge } from './intervals';

test('an intraday candle displays local time', () => {
  const localNoon = new Date(2026, 9, 21, 12).getTime();

  expect(getDisplayTime(localNoon, '1h')).toBe(Date.UTC(2026, 9, 21, 12));
});

test('a daily candle displays its UTC date', () => {
  expect(getDisplayTime(Date.UTC(2026, 9, 21), '1d')).toBe(Date.UTC(2026, 9, 21));
});

test('a recent event keeps the preferred interval', () => {
  expect(selectIntervalForAge('1m', HOUR_MS)).toBe('1m');
});

test('an old event selects the shortest interval that reaches it', () => {
  expect(selectIntervalForAge('1m', 5 * DAY_MS)).toBe('5m');
});
