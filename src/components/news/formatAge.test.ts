import { i18n } from '../../i18n/i18n';
import { formatAge } from './formatAge';

const NOW = new Date(2026, 5, 10, 11, 45).getTime();

test.each([
  [-2, 'Just now'],
  [0.9, 'Just now'],
  [1, '1 min ago'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60 - 1, '23 h ago'],
  [24 * 60, 'Yesterday 11:45'],
  [3 * 24 * 60, 'Jun 7 11:45'],
])('an age of %d minutes is %s', (minutes, expected) => {
  expect(formatAge(NOW - minutes * 60_000, NOW, 'en', i18n.getFixedT('en', 'home'))).toBe(expected);
});
