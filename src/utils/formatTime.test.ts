import {
  formatDate,
  formatDay,
  formatTime,
  formatTimeOrDateTime,
  formatTimeWithSeconds,
} from './formatTime';

const NOW = new Date(2026, 9, 21, 0, 5, 9).getTime();

test('times use a zero-padded 24-hour clock', () => {
  expect([formatTime(NOW), formatTimeWithSeconds(NOW)]).toEqual(['00:05', '00:05:09']);
});

test('dates follow the language', () => {
  expect([formatDate(NOW, 'en'), formatDate(NOW, 'ko')]).toEqual(['Oct 21', '10월 21일']);
});

test('a time before midnight belongs to yesterday', () => {
  expect(formatDay(new Date(2026, 9, 20, 23, 59).getTime(), NOW, 'en')).toBe('Yesterday');
});

test('a day of another year includes the year', () => {
  expect(formatDay(new Date(2025, 11, 31).getTime(), NOW, 'en')).toBe('Dec 31, 2025');
});

test('a time on another day includes the date', () => {
  expect(formatTimeOrDateTime(new Date(2026, 9, 20, 23, 59).getTime(), NOW, 'en')).toBe(
    'Oct 20 23:59',
  );
});

test.each([null, undefined, NaN])('%p formats as a dash', (time) => {
  expect([formatTime(time), formatDate(time, 'en'), formatDay(time, NOW, 'ko')]).toEqual([
    '—',
    '—',
    '—',
  ]);
});
