import { act, screen, waitFor, within } from '@testing-library/react-native';

import { FakeAlertApi } from '../../test/fakes/FakeAlertApi';
import { buildAlert } from '../../test/fixtures/alerts';
import { buildIndicator, createHomeApi } from '../../test/fixtures/home';
import { renderApp } from '../../test/renderApp';

const MINUTE_MS = 60_000;
const NOW = Date.UTC(2026, 9, 21, 11, 45);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

test('"Next up" counts down to the next release', async () => {
  const indicators = [buildIndicator({ nextReleaseAt: NOW + 45 * MINUTE_MS })];

  await renderApp({ api: createHomeApi({ indicators }) });

  expect(await screen.findByRole('button', { name: /^Next up, .*in 45 min$/ })).toBeOnTheScreen();
});

test('acceptance check 8: a card shows "45 min", its 15-minute lead pushes once, and a result push follows', async () => {
  const api = new FakeAlertApi();
  const indicators = [buildIndicator({ nextReleaseAt: NOW + 45 * MINUTE_MS })];
  const { user, services, pushSystem } = await renderApp({
    api: createHomeApi({ indicators, api }),
  });
  await act(() => services.deviceSync.enable());
  const card = within(await screen.findByTestId('indicator-cpi'));
  expect(card.getByText('45 min')).toBeOnTheScreen();

  await user.press(card.getByRole('button', { name: /^Alerts for/ }));
  await user.press(screen.getByRole('checkbox', { name: '15 min before' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(api.record?.settings.indicatorAlerts).toEqual([
      { indicatorCode: 'cpi', enabled: true, leads: [15] },
    ]),
  );

  // Delivery is at least once, and the server also lists the alert for recovery.
  const subject = { indicatorCode: 'cpi', symbol: null } as const;
  jest.setSystemTime(NOW + 30 * MINUTE_MS);
  const reminder = buildAlert({
    ...subject,
    id: 'reminder',
    type: 'indicatorReminder',
    title: 'CPI in 15 min',
  });
  api.alerts = [reminder];
  act(() => pushSystem.deliverPush(reminder));
  act(() => pushSystem.deliverPush(reminder));
  await act(() => services.deviceSync.sync());
  await user.press(screen.getByRole('tab', { name: /^Alerts/ }));
  expect(screen.getAllByTestId('alert-row')).toHaveLength(1);

  jest.setSystemTime(NOW + 46 * MINUTE_MS);
  const result = buildAlert({
    ...subject,
    id: 'result',
    type: 'indicatorResult',
    title: 'CPI released: 3.1%',
  });
  act(() => pushSystem.deliverPush(result));
  const rows = await screen.findAllByTestId('alert-row');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/CPI released: 3\.1%/);
  expect(rows[1]).toHaveTextContent(/CPI in 15 min/);
});

test('at the release, the card awaits the value and then shows it without a refresh', async () => {
  const releaseAt = NOW + MINUTE_MS;
  const api = createHomeApi({ indicators: [buildIndicator({ nextReleaseAt: releaseAt })] });
  await renderApp({ api });
  await screen.findByText('1 min');

  await advanceTime(MINUTE_MS);
  expect(screen.getByText('Released – awaiting value')).toBeOnTheScreen();
  expect(screen.queryByText('2.9%')).toBeNull();

  const published = buildIndicator({ latestValue: '3.1', latestReleasedAt: releaseAt });
  api.on('GET', '/v1/indicators', { items: [published], nextCursor: null });
  await advanceTime(5_000);

  expect(await screen.findByText('3.1%')).toBeOnTheScreen();
  expect(screen.queryByText('Released – awaiting value')).toBeNull();
});

test('a card that a link expanded can be collapsed', async () => {
  const { user } = await renderApp({ api: createHomeApi(), path: '/?indicatorCode=cpi' });
  const cardQuery = { name: /^Consumer prices/ };
  expect(await screen.findByRole('button', cardQuery)).toBeExpanded();
  await advanceTime(1_000);

  await user.press(screen.getByRole('button', cardQuery));

  expect(screen.getByRole('button', cardQuery)).toBeCollapsed();
});
