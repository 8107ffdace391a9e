import { setTimeZone } from '../../test/timeZone';
import {
  formatIndicatorValue,
  formatReleaseTime,
  formatShortDate,
  parseReferencePeriod,
} from './formatRelease';

setTimeZone('America/Los_Angeles');

test.each([
  ['3.0', 'percent', 'yearOnYear', '3.0%', '3.0%'],
  ['-0.1', 'percent', 'monthOnMonth', '-0.1%', '-0.1%'],
  ['22', 'thousands', 'change', '+22K', '+2.2만'],
  ['-105', 'thousands', 'change', '-105K', '-10.5만'],
  ['0', 'thousands', 'change', '0K', '0만'],
  ['231', 'thousands', 'level', '231K', '23.1만'],
  ['7.181', 'millions', 'level', '7.181M', '718.1만'],
  [null, 'percent', 'level', '—', '—'],
] as const)('the value %s in %s (%s) has its unit', (value, unit, basis, english, korean) => {
  expect(formatIndicatorValue(value, { unit, basis }, 'en')).toBe(english);
  expect(formatIndicatorValue(value, { unit, basis }, 'ko')).toBe(korean);
});

test.each([
  ['2026-10-21T12:30-07:00', 'Today 12:30'],
  ['2026-10-22T05:30-07:00', 'Tomorrow 05:30'],
  ['2026-10-27T05:30-07:00', 'Tue 05:30'],
  ['2026-10-28T05:30-07:00', 'Oct 28, 05:30'],
])('a release at %s shows its local day and time', (time, expected) => {
  expect(formatReleaseTime(Date.parse(time), Date.parse('2026-10-21T11:45-07:00'), 'en')).toBe(
    expected,
  );
});

test('a short date follows the order of its language', () => {
  const time = Date.parse('2025-09-11T05:30-07:00');

  expect([formatShortDate(time, 'en'), formatShortDate(time, 'ko')]).toEqual([
    'Sep 11 ’25',
    '25.09.11',
  ]);
});

test.each([
  ['2026-Q2', { kind: 'quarter', year: 2026, quarter: 2 }],
  ['2026-08', { kind: 'month', time: Date.parse('2026-08-01T00:00-07:00') }],
  ['2026-08-29', { kind: 'week', time: Date.parse('2026-08-29T00:00-07:00') }],
  ['August', null],
  [null, null],
])('the reference period %s parses in local time', (text, expected) => {
  expect(parseReferencePeriod(text)).toEqual(expected);
});
