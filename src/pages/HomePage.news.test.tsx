import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setOnline } from '../../test/device';
import { createErrorResponse, type RecordedRequest } from '../../test/fakes/FakeApi';
import { buildNewsItem, createHomeApi, createNewsHandler } from '../../test/fixtures/home';
import { renderApp } from '../../test/renderApp';
import { loadSavedNews, writeSavedNews } from '../services/news/savedNewsStorage';

const STORIES = [1, 2, 3, 4].map((number) => buildNewsItem(number));

async function renderNews(api = createHomeApi()) {
  const app = await renderApp({ api });
  await screen.findByText('Story 1');
  return app;
}

async function swipeStory(number: number, translationX = -120, finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`news-swipe-story-${number}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
}

/** Sorted, because the list recycles its rows out of order. */
function listTitles() {
  return screen
    .queryAllByTestId('news-title')
    .map(({ props }) => props.children)
    .sort();
}

function findFolderButton(savedCount: number) {
  return screen.findByRole('checkbox', { name: `Saved news (${savedCount})` });
}

test('a row has the headline, source, age and summary', async () => {
  await renderNews();

  expect(screen.getByRole('link', { name: /^Story 1/ })).toHaveTextContent(
    /^Example Wire · \d+ min agoStory 1Summary of story 1\.$/,
  );
});

test('a chip lists one region', async () => {
  const { user } = await renderNews();

  await user.press(screen.getByRole('radio', { name: 'Domestic' }));

  await waitFor(() => expect(listTitles()).toEqual(['Story 2']));
});

test('acceptance check 9: a swiped item is the only one in the folder, and nothing is uploaded', async () => {
  const { api, user } = await renderNews();

  await swipeStory(2);
  await user.press(await findFolderButton(1));

  expect(listTitles()).toEqual(['Story 2']);
  expect(api.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  expect(JSON.stringify(api.requests)).not.toContain('story-2');
});

test('a second swipe removes the item', async () => {
  await renderNews();
  await swipeStory(2);
  await findFolderButton(1);

  await swipeStory(2);

  await findFolderButton(0);
  expect(await loadSavedNews()).toEqual([]);
});

test('crossing the swipe threshold gives haptic feedback', async () => {
  const impactAsync = jest.spyOn(Haptics, 'impactAsync');
  await renderNews();

  await swipeStory(1);

  await findFolderButton(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['short', -40, State.END],
  ['rightward', 120, State.END],
  ['cancelled', -120, State.CANCELLED],
])('a %s swipe saves nothing', async (_name, translationX, finalState) => {
  await renderNews();

  await swipeStory(1, translationX, finalState);
  await swipeStory(3);

  await screen.findByRole('button', { name: 'Remove from saved: Story 3' });
  expect(screen.getByRole('button', { name: 'Save: Story 1' })).toBeOnTheScreen();
});

test('an item saved with its button survives a relaunch offline, without the cache', async () => {
  const firstLaunch = await renderNews();
  await firstLaunch.user.press(screen.getByRole('button', { name: 'Save: Story 3' }));
  await findFolderButton(1);
  firstLaunch.unmount();
  firstLaunch.services.queryPersister.clear();

  setOnline(false);
  const { user } = await renderApp();
  await user.press(await findFolderButton(1));

  expect(screen.getByText('Summary of story 3.')).toBeOnTheScreen();
});

test('a removal from the folder can be undone', async () => {
  const item = buildNewsItem(9);
  await writeSavedNews({ savedAt: 1, item });
  const { user } = await renderNews();
  await user.press(await findFolderButton(1));
  await swipeStory(9);
  await screen.findByText('Nothing saved yet');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Story 9')).toBeOnTheScreen();
  expect(await loadSavedNews()).toMatchObject([{ item }]);
});

test('a failed write is reported and the item does not show as saved', async () => {
  const { user } = await renderNews();
  await screen.findByTestId('summary');
  await screen.findByTestId('indicator-cpi');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

  await user.press(screen.getByRole('button', { name: 'Save: Story 1' }));

  expect(await screen.findByText('Couldn’t update saved news')).toBeOnTheScreen();
  expect(await findFolderButton(0)).toBeOnTheScreen();
});

test('pull to refresh fetches newer items', async () => {
  const { api } = await renderNews();
  api.on('GET', '/v1/news', createNewsHandler([buildNewsItem(0), ...STORIES]));

  await act(() => screen.getByTestId('home-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Story 0')).toBeOnTheScreen();
});

test('the end of the list loads older pages until the oldest story', async () => {
  await renderNews(createHomeApi().on('GET', '/v1/news', createNewsHandler(STORIES, 2)));

  expect(await screen.findByText('You’ve reached the oldest story.')).toBeOnTheScreen();
  expect(listTitles()).toEqual(['Story 1', 'Story 2', 'Story 3', 'Story 4']);
});

test('a failed older page keeps the rows and can be retried', async () => {
  const handler = createNewsHandler(STORIES, 2);
  const api = createHomeApi().on('GET', '/v1/news', (request: RecordedRequest) =>
    request.query.cursor ? createErrorResponse(500) : handler(request),
  );
  const { user } = await renderNews(api);
  await screen.findByText('Couldn’t load older news.');
  expect(listTitles()).toEqual(['Story 1', 'Story 2']);

  api.on('GET', '/v1/news', handler);
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Story 4')).toBeOnTheScreen();
});

test('while the reader is in the list, a newer item waits behind a pill', async () => {
  const { api, services, user } = await renderNews();
  fireEvent.scroll(screen.getByTestId('home-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 50 },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  api.on('GET', '/v1/news', createNewsHandler([buildNewsItem(0), ...STORIES.slice(0, 3)]));
  await act(() => services.queryClient.invalidateQueries());

  const pill = await screen.findByRole('button', { name: '1 new' });
  expect(screen.queryByText('Story 0')).toBeNull();
  await user.press(pill);
  expect(await screen.findByText('Story 0')).toBeOnTheScreen();
});

test('a failed first page offers a retry', async () => {
  const { api, user } = await renderApp({ api: createHomeApi().fail('GET', '/v1/news') });
  await screen.findByText('Couldn’t load the news');

  api.on('GET', '/v1/news', createNewsHandler(STORIES));
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Story 1')).toBeOnTheScreen();
});
