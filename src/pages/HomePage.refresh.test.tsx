import { act, screen } from '@testing-library/react-native';

import { createErrorResponse, type RecordedRequest } from '../../test/fakes/FakeApi';
import {
  buildNewsItem,
  buildSummary,
  createHomeApi,
  createNewsHandler,
} from '../../test/fixtures/home';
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

test('after a failed refresh, the retry below the news fetches the newest page', async () => {
  const stories = [1, 2, 3, 4].map((number) => buildNewsItem(number));
  const getPage = createNewsHandler(stories, 2);
  const api = createHomeApi().on('GET', '/v1/news', (request: RecordedRequest) =>
    request.query.cursor ? createErrorResponse(400) : getPage(request),
  );
  const { services, user } = await renderApp({ api });
  await screen.findByText('Couldn’t load older news.');
  api.fail('GET', '/v1/news', 400);
  await act(() => services.queryClient.invalidateQueries({ queryKey: ['news'] }));
  api.on('GET', '/v1/news', createNewsHandler([buildNewsItem(0), ...stories], 2));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Story 0')).toBeOnTheScreen();
});

test('returning to Home fetches the summary events that it missed', async () => {
  const { api, user } = await renderApp({ api: createHomeApi() });
  await screen.findByText('₩1,478');
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  api.on('GET', '/v1/summary', buildSummary({ krwPerUsdt: 1502 }));

  await user.press(screen.getByRole('tab', { name: 'Home' }));

  expect(await screen.findByText('₩1,502')).toBeOnTheScreen();
});
