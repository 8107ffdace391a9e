import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setAppState } from '../../test/device';
import { FakeSocket } from '../../test/fakes/FakeSocket';
import { renderWithProviders } from '../../test/renderWithProviders';
import { useLiveSubscription } from './useLiveSubscription';

function Subscriber({ symbol }: { symbol: string }) {
  const { refusal } = useLiveSubscription({ symbol, interval: '1h' }, {});
  return <Text>{refusal?.message ?? 'Accepted'}</Text>;
}

test('a changed symbol replaces the subscription', async () => {
  const { socket, rerender } = await renderWithProviders(<Subscriber symbol="BTCUSDT" />);

  rerender(<Subscriber symbol="ETHUSDT" />);

  expect(socket.subscriptions).toEqual([{ symbol: 'ETHUSDT', interval: '1h' }]);
});

test('returns the reason of a refusal', async () => {
  const socket = new FakeSocket();
  socket.refuseSubscriptions({ code: 'unknown_symbol', message: 'Not tracked' });

  await renderWithProviders(<Subscriber symbol="NOPEUSDT" />, { socket });

  expect(screen.getByText('Not tracked')).toBeOnTheScreen();
});

test('disconnects in the background and resubscribes on resume', async () => {
  const { socket } = await renderWithProviders(<Subscriber symbol="BTCUSDT" />);

  await act(async () => setAppState('background'));
  expect(socket.isConnected).toBe(false);
  await act(async () => setAppState('active'));
  expect(socket.subscriptions).toEqual([{ symbol: 'BTCUSDT', interval: '1h' }]);
});
