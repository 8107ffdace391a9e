import { act, screen, waitFor } from '@testing-library/react-native';

import { FakePushSystem } from '../../dev/push/FakePushSystem';
import { setOnline } from '../../test/device';
import { FakeAlertApi } from '../../test/fakes/FakeAlertApi';
import { buildAlert } from '../../test/fixtures/alerts';
import { renderApp } from '../../test/renderApp';
import { addAlerts } from '../services/alerts/alertHistory';

test('acceptance check 1: a fresh install has no alerts and has not asked for permission', async () => {
  const { user, pushSystem } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Alerts' }));

  expect(screen.getByText('No alerts yet.')).toBeOnTheScreen();
  expect(pushSystem.promptCount).toBe(0);
});

test('the empty state leads to Settings', async () => {
  const { user } = await renderApp({ path: '/alerts' });

  await user.press(screen.getByRole('button', { name: 'Set up alerts' }));

  expect(screen.getByRole('switch', { name: 'Push alerts' })).toBeOnTheScreen();
});

test('lists alerts by day, newest first', async () => {
  const yesterday = new Date().setHours(-12);
  addAlerts([
    buildAlert({ id: 'old', title: 'ETH price drop', time: yesterday }),
    buildAlert({ id: 'new', title: 'BTC price surge' }),
  ]);

  await renderApp({ path: '/alerts' });

  const texts = screen.getAllByText(/^(Today|Yesterday|\w+ price \w+)$/);
  expect(texts.map(({ children }) => children[0])).toEqual([
    'Today',
    'BTC price surge',
    'Yesterday',
    'ETH price drop',
  ]);
});

test('a push counts as unread until the user leaves the list', async () => {
  const { user, pushSystem } = await renderApp({ path: '/settings' });
  act(() => pushSystem.deliverPush(buildAlert()));

  await user.press(screen.getByRole('tab', { name: 'Alerts, 1 unread' }));
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
});

test('clearing asks first, then empties the history and the tray', async () => {
  const { user, pushSystem } = await renderApp({ path: '/alerts' });
  act(() => pushSystem.deliverPush(buildAlert()));

  await user.press(screen.getByRole('button', { name: 'Clear all' }));
  await user.press(screen.getByRole('button', { name: 'Clear history' }));

  expect(screen.getByText('No alerts yet.')).toBeOnTheScreen();
  expect(pushSystem.tray).toEqual([]);
});

test('a row opens the chart of its coin', async () => {
  addAlerts([buildAlert({ symbol: 'ETHUSDT' })]);
  const { user, socket } = await renderApp({ path: '/alerts' });

  await user.press(screen.getByTestId('alert-row'));

  expect(socket.subscriptions).toContainEqual(expect.objectContaining({ symbol: 'ETHUSDT' }));
});

test('a notification that launches the app opens its chart above the alert list', async () => {
  const pushSystem = new FakePushSystem();
  pushSystem.tapNotification(buildAlert({ symbol: 'ETHUSDT' }));

  const { user, socket } = await renderApp({ pushSystem });
  await waitFor(() =>
    expect(socket.subscriptions).toContainEqual(expect.objectContaining({ symbol: 'ETHUSDT' })),
  );
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByTestId('alert-row')).toBeOnTheScreen();
  expect(socket.subscriptions).toEqual([]);
});

test('a tapped calendar notification opens Home', async () => {
  const { pushSystem } = await renderApp({ path: '/settings' });
  const alert = buildAlert({ type: 'indicatorResult', symbol: null, indicatorCode: 'cpi' });

  await act(async () => pushSystem.tapNotification(alert));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('offline, the history says since when it can be incomplete', async () => {
  const { services } = await renderApp({ path: '/alerts', api: new FakeAlertApi() });
  await act(() => services.deviceSync.enable());

  setOnline(false);

  expect(screen.getByText(/^Showing alerts as of /)).toBeOnTheScreen();
});
