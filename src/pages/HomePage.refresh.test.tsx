import { act, screen } from '@testing-library/react-native';

import { buildSummary, createHomeApi } from '../../test/fixtures/home';
import { renderApp } from '../../test/renderApp';

test('a response that was in flight does not replace a newer summary event', async () => {
  const { api, socket, services } = await renderApp({ api: createHomeApi() });
  await screen.findByText('₩1,478');
  const response = new Promise((resolve) => setTimeout(resolve, 1000, buildSummary()));
  api.on('GET', '/v1/summary', () => response);
  void services.queryClient.invalidateQueries({ queryKey: ['summary'] });

  act(() => socket.emitFromServer('summary', buildSummary({ krwPerUsdt: 1502 })));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByText('₩1,502')).toBeOnTheScreen();
});
