import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

test('opens on Home with five tabs', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(5);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Whales' }));

  expect(screen.getByRole('tab', { name: 'Whales' })).toBeSelected();
});

test.each([
  ['/markets', 'Markets'],
  ['/markets/BTCUSDT', 'Markets'],
  ['/whales?symbol=BTCUSDT', 'Whales'],
  ['/alerts', 'Alerts'],
  ['/settings', 'Settings'],
  ['/no/such/page', 'Home'],
])('the deep link %s opens the %s tab', async (path, name) => {
  await renderApp({ path });

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('only the visible page is subscribed', async () => {
  const { user, socket } = await renderApp({ path: '/markets' });
  expect(socket.subscriptions).toEqual([{ topic: 'tickers' }]);

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(socket.subscriptions).toEqual([]);
});

test('pressing the selected tab returns to its first page', async () => {
  const { user } = await renderApp({ path: '/settings/about' });

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('switch', { name: 'Push alerts' })).toBeOnTheScreen();
});
