import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { toggleWatchlistSymbol, useWatchlist } from '../../src/hooks/useWatchlist';
import { addAlerts, useAlertHistory } from '../../src/services/alerts/alertHistory';
import { loadSavedNews, writeSavedNews } from '../../src/services/news/savedNewsStorage';
import { setAppState } from '../device';
import { buildAlert } from '../fixtures/alerts';
import { buildNewsItem, buildSummary } from '../fixtures/home';
import { openPage, waitUntilLoaded } from './openPage';

describe('background and resume', () => {
  test('the app makes no request and holds no socket in the background', async () => {
    const { api, socket } = await openPage('/');
    const requestCount = api.requests.length;

    setAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(180_000));

    expect(socket.isConnected).toBe(false);
    expect(api.requests).toHaveLength(requestCount);
  });

  test('a resume shows what changed meanwhile', async () => {
    const { api, socket } = await openPage('/');
    setAppState('background');
    api.on('GET', '/v1/summary', buildSummary({ krwPerUsdt: 1502 }));

    setAppState('active');

    expect(await screen.findByText('₩1,502')).toBeOnTheScreen();
    expect(socket.subscriptions).toEqual([{ topic: 'summary' }]);
  });

  test('a system dialog above the app keeps the socket', async () => {
    const { socket } = await openPage('/');

    setAppState('inactive');

    expect(socket.isConnected).toBe(true);
  });

  test('live data is saved before the system can terminate the app', async () => {
    const { socket, services } = await openPage('/');
    socket.emitFromServer('summary', buildSummary({ krwPerUsdt: 1502 }));

    setAppState('background');

    await waitUntilLoaded(services);
    expect(await AsyncStorage.getItem('tidemark.query.["summary"]')).toContain('1502');
  });
});

test.each([
  ['/', ['/v1/summary', '/v1/indicators', '/v1/news']],
  ['/markets/BTCUSDT', ['/v1/symbols/BTCUSDT/chart', '/v1/symbols/BTCUSDT/stats']],
  ['/whales', ['/v1/whale-trades', '/v1/notional-totals']],
])('pull to refresh on %s requests %j and then hides the spinner', async (path, expectedPaths) => {
  const { api, services } = await openPage(path);
  const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props;
  api.requests.length = 0;

  act(() => void getRefreshControl().onRefresh());
  expect(getRefreshControl().refreshing).toBe(true);
  await waitUntilLoaded(services);

  expect(api.requests.map((request) => request.path)).toEqual(
    expect.arrayContaining(expectedPaths),
  );
  expect(getRefreshControl().refreshing).toBe(false);
});

test.each([
  ['tidemark.query.["summary"]', { symbols: 1, alerts: 1, stories: 2 }],
  ['tidemark.store.watchlist', { symbols: 0, alerts: 1, stories: 2 }],
  ['tidemark.store.alertHistory', { symbols: 1, alerts: 0, stories: 2 }],
  ['tidemark.savedNews.story-1', { symbols: 1, alerts: 1, stories: 1 }],
])('a corrupt entry under %s resets only itself', async (key, expectedCounts) => {
  toggleWatchlistSymbol('BTCUSDT');
  addAlerts([buildAlert()]);
  for (const number of [1, 2]) await writeSavedNews({ savedAt: 0, item: buildNewsItem(number) });
  await AsyncStorage.setItem(key, '{"version":1,"sta');

  await openPage('/');

  expect(screen.getByText('₩1,478')).toBeOnTheScreen();
  expect({
    symbols: useWatchlist.getState().symbols.length,
    alerts: useAlertHistory.getState().entries.length,
    stories: (await loadSavedNews()).length,
  }).toEqual(expectedCounts);
});
