import {
  formatChange,
  formatCompact,
  formatCurrency,
  formatPercent,
  formatPrice,
} from './formatNumber';

test.each([
  ['108728', 1, '108,728.0'],
  ['0.00000071', 8, '0.00000071'],
  ['0.0123456', undefined, '0.0123456'],
  ['1.005', 2, '1.01'],
  ['-1234.5', 2, '-1,234.50'],
  ['-0.001', 2, '0.00'],
  ['9007199254740993.1', 1, '9,007,199,254,740,993.1'],
])('formatPrice(%s, %s) is %s', (value, precision, expected) => {
  expect(formatPrice(value, precision)).toBe(expected);
});

test('formatPrice keeps the trailing zeros of a decimal string by default', () => {
  expect(formatPrice('108254.30')).toBe('108,254.30');
});

test.each([
  [0, '0', '0'],
  [12.345, '12.35', '12.35'],
  [950, '950', '950'],
  [9_500, '9.50K', '9,500'],
  [412_000, '412K', '41.2만'],
  [999_999, '1.00M', '100만'],
  [4_820_000, '4.82M', '482만'],
  [99_999_999, '100M', '1.00억'],
  [467_300_000_000, '467B', '4,673억'],
  [2.17e12, '2.17T', '2.17조'],
  [-22_000, '-22.0K', '-2.20만'],
])('formatCompact(%d) is %s in English and %s in Korean', (value, english, korean) => {
  expect([formatCompact(value, 'en'), formatCompact(value, 'ko')]).toEqual([english, korean]);
});

test.each([
  [0.32, '↑ 0.32%'],
  [-1.04, '↓ 1.04%'],
  [0, '0.00%'],
  [-0.004, '0.00%'],
])('formatChange(%d) is %s', (percent, expected) => {
  expect(formatChange(percent)).toBe(expected);
});

test.each([null, undefined, NaN, Infinity, '', 'abc'])('%p formats as a dash', (value) => {
  expect([
    formatCurrency(formatPrice(value, 2)),
    formatCompact(value, 'en'),
    formatPercent(value),
    formatChange(value),
  ]).toEqual(['—', '—', '—', '—']);
});
