import { screen } from '@testing-library/react-native';

import { setOnline } from '../../../test/device';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { buildSourceList, buildSourceStatus } from '../../../test/fixtures/sources';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ConnectionBadge } from './ConnectionBadge';

test('changes from Live to Reconnecting when the socket drops', async () => {
  const { socket } = await renderWithProviders(<ConnectionBadge />);
  await screen.findByText('Live');

  socket.drop();

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

test('shows Offline without a network', async () => {
  await renderWithProviders(<ConnectionBadge />);

  setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([
  ['Demo data', buildSourceList({ isDemo: true })],
  ['Delayed', buildSourceList({ items: [buildSourceStatus({ isStale: true })] })],
])('shows %s when the sources say so', async (label, sources) => {
  const api = new FakeApi().on('GET', '/v1/sources', sources);

  await renderWithProviders(<ConnectionBadge />, { api });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
