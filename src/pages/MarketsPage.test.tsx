import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { setOnline } from '../../test/device';
import { FakeApi } from '../../test/fakes/FakeApi';
import { FakeSocket } from '../../test/fakes/FakeSocket';
import { buildTicker, buildTickerUpdate } from '../../test/fixtures/markets';
import { buildSourceList, buildSourceStatus } from '../../test/fixtures/sources';
import { renderApp } from '../../test/renderApp';
import { updatePreferences } from '../hooks/usePreferences';

const BTC = buildTicker();
const ETH = buildTicker({
  baseAsset: 'ETH',
  name: 'Ethereum',
  lastPrice: '3871.31',
  pricePrecision: 2,
  change24hPct: -1.04,
  marketCapUsd: 467e9,
});
const PEPE = buildTicker({
  baseAsset: '1000PEPE',
  name: null,
  lastPrice: '0.00712',
  pricePrecision: 7,
  change24hPct: 8.5,
  marketCapUsd: null,
});

function createApi(items = [PEPE, ETH, BTC]) {
  return new FakeApi().on('GET', '/v1/tickers', { items, nextCursor: null });
}

async function openMarkets(api = createApi(), socket = new FakeSocket()) {
  const app = await renderApp({ path: '/markets', api, socket });
  await screen.findByTestId('market-row-BTCUSDT');
  return app;
}

function getRow(symbol: string) {
  return screen.getByTestId(`market-row-${symbol}`, { includeHiddenElements: true });
}

/** FlashList recycles its cells, so the order on screen is that of `data`, not that of the tree. */
function getListedSymbols() {
  return screen.UNSAFE_getByType(FlashList).props.data;
}

describe('list', () => {
  test('a row shows the coin, its market cap, every digit of the price and the change', async () => {
    await openMarkets();

    expect(getRow('BTCUSDT')).toHaveTextContent('BTCBitcoin· $2.17T$108,728.0↑ 0.32%');
  });

  test('a row without a name or market cap shows the coin and a dash', async () => {
    await openMarkets();

    expect(getRow('1000PEPEUSDT')).toHaveTextContent(/PEPE· —\$0\.0071200/);
  });

  test('a row is spoken with the direction as a word', async () => {
    await openMarkets();

    expect(getRow('ETHUSDT')).toHaveAccessibleName(
      'ETH, Ethereum, $3,871.31, Down 1.04%, market cap $467B',
    );
  });

  test('Korean uses Korean names and units', async () => {
    updatePreferences({ language: 'ko' });
    await openMarkets();

    expect(getRow('ETHUSDT')).toHaveTextContent(/이더리움· \$4,670억/);
  });

  test.each([
    ['Market cap', ['BTCUSDT', 'ETHUSDT', '1000PEPEUSDT']],
    ['Gainers', ['1000PEPEUSDT', 'BTCUSDT', 'ETHUSDT']],
    ['Losers', ['ETHUSDT', 'BTCUSDT', '1000PEPEUSDT']],
  ])('sorts by %s', async (name, expectedSymbols) => {
    const { user } = await openMarkets();

    await user.press(screen.getByRole('radio', { name }));

    expect(getListedSymbols()).toEqual(expectedSymbols);
  });

  test('pull to refresh fetches the tickers again', async () => {
    const { api } = await openMarkets();
    api.on('GET', '/v1/tickers', { items: [{ ...BTC, marketCapUsd: 3e12 }], nextCursor: null });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('· $3.00T')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['ether', 'Ether'],
    ['이더', '이더'],
  ])('%s lists Ethereum and highlights the match', async (query, expectedMatch) => {
    await openMarkets();

    fireEvent.changeText(screen.getByRole('searchbox'), query);

    expect(getListedSymbols()).toEqual(['ETHUSDT']);
    expect(within(getRow('ETHUSDT')).getByTestId('search-match')).toHaveTextContent(expectedMatch);
  });

  test('a query without a match offers to show all coins', async () => {
    const { user } = await openMarkets();

    fireEvent.changeText(screen.getByRole('searchbox'), '(.*');
    expect(screen.getByText('No coin matches “(.*”')).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Show all coins' }));
    expect(getListedSymbols()).toHaveLength(3);
  });
});

describe('watchlist', () => {
  test('an empty watchlist says how to add a coin', async () => {
    const { user } = await openMarkets();

    await user.press(screen.getByRole('checkbox', { name: 'Watchlist' }));

    expect(screen.getByText(/Press and hold a coin/)).toBeOnTheScreen();
  });

  test('a long press adds a coin, which survives a relaunch and is never uploaded', async () => {
    const firstLaunch = await openMarkets();
    await firstLaunch.user.longPress(getRow('ETHUSDT'));
    firstLaunch.unmount();

    const { user, api } = await openMarkets(firstLaunch.api);
    await user.press(screen.getByRole('checkbox', { name: 'Watchlist' }));

    expect(getListedSymbols()).toEqual(['ETHUSDT']);
    expect(JSON.stringify(api.requests)).not.toContain('ETH');
  });
});

describe('live prices', () => {
  // React gives a host element new props each time that its parent renders.
  test('an update renders only its own row', async () => {
    const { socket } = await openMarkets();
    // FlashList renders once more, a frame after its first rows.
    await act(() => jest.advanceTimersByTimeAsync(100));
    const otherElements = [
      getRow('ETHUSDT'),
      getRow('1000PEPEUSDT'),
      screen.getByTestId('market-list'),
      screen.getByRole('searchbox'),
    ];
    const propsBefore = otherElements.map(({ props }) => props);

    socket.emitFromServer('ticker', [buildTickerUpdate(BTC, { lastPrice: '109000.5' })]);
    await screen.findByText('$109,000.5');

    const renderedElements = otherElements.filter(
      ({ props }, index) => props !== propsBefore[index],
    );
    expect(renderedElements.map(({ props }) => props.testID)).toEqual([]);
  });

  test('a hidden tab is unsubscribed and does not render when the tickers change', async () => {
    const { socket, services, user } = await openMarkets();
    await user.press(screen.getByRole('tab', { name: 'Whales' }));
    const propsBefore = getRow('BTCUSDT').props;

    await act(async () => {
      services.queryClient.setQueryData(['tickers'], [{ ...BTC, lastPrice: '1' }]);
    });
    await screen.findByText('Couldn’t load this');

    expect(socket.subscriptions).toEqual([{ topic: 'whales' }]);
    expect(getRow('BTCUSDT').props === propsBefore).toBe(true);
  });

  test('returning to the tab fetches the prices that it missed', async () => {
    const { api, user } = await openMarkets();
    await user.press(screen.getByRole('tab', { name: 'Whales' }));
    api.on('GET', '/v1/tickers', {
      items: [{ ...BTC, lastPrice: '99000', updatedAt: 5000 }],
      nextCursor: null,
    });

    await user.press(screen.getByRole('tab', { name: 'Markets' }));

    expect(await screen.findByText('$99,000.0')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    await renderApp({ path: '/markets', api: new FakeApi().stall('GET', '/v1/tickers') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('says when the server has no coins', async () => {
    await renderApp({ path: '/markets', api: createApi([]) });

    expect(await screen.findByText('No coins yet')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { api, user } = await renderApp({
      path: '/markets',
      api: new FakeApi().fail('GET', '/v1/tickers'),
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.on('GET', '/v1/tickers', { items: [BTC], nextCursor: null });

    await user.press(retryButton);

    await waitFor(() => expect(getListedSymbols()).toEqual(['BTCUSDT']));
  });

  test('offline keeps the prices and shows their time', async () => {
    await openMarkets();

    setOnline(false);

    expect(screen.getByText(/as of \d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByText('$108,728.0')).toBeOnTheScreen();
  });

  test('a stale price source is named', async () => {
    const sources = buildSourceList({ items: [buildSourceStatus({ isStale: true })] });
    await openMarkets(createApi().on('GET', '/v1/sources', sources));

    expect(await screen.findByText(/Example Exchange/)).toBeOnTheScreen();
  });

  test('a refused subscription shows an inline error', async () => {
    const socket = new FakeSocket();
    socket.refuseSubscriptions({
      code: 'too_many_subscriptions',
      message: 'Too many subscriptions.',
    });
    await openMarkets(createApi(), socket);

    expect(screen.getByText('Live updates are unavailable')).toBeOnTheScreen();
  });
});
