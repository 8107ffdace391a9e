import { buildAlert } from '../../../test/fixtures/alerts';
import {
  addAlerts,
  clearAlertHistory,
  markAlertRead,
  MAX_HISTORY_LENGTH,
  useAlertHistory,
} from './alertHistory';

function getIds(): string[] {
  return useAlertHistory.getState().entries.map(({ id }) => id);
}

test('orders alerts newest first, whatever their order of arrival', () => {
  addAlerts([buildAlert({ id: 'new', time: 2 })]);
  addAlerts([buildAlert({ id: 'old', time: 1 })]);

  expect(getIds()).toEqual(['new', 'old']);
});

test('a repeated alert is neither duplicated nor unread again', () => {
  addAlerts([buildAlert({ id: 'a' })]);
  markAlertRead('a');

  addAlerts([buildAlert({ id: 'a' })]);

  expect(useAlertHistory.getState().entries).toMatchObject([{ id: 'a', isRead: true }]);
});

test('a cleared alert does not return', () => {
  addAlerts([buildAlert({ id: 'a' })]);
  clearAlertHistory();

  addAlerts([buildAlert({ id: 'a' }), buildAlert({ id: 'b' })]);

  expect(getIds()).toEqual(['b']);
});

test('drops the oldest alert beyond the maximum length', () => {
  addAlerts(
    Array.from({ length: MAX_HISTORY_LENGTH + 1 }, (_, time) =>
      buildAlert({ id: `${time}`, time }),
    ),
  );

  expect(getIds()).toHaveLength(MAX_HISTORY_LENGTH);
  expect(getIds()).not.toContain('0');
});
