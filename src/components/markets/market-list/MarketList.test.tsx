import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../test/fakes/FakeApi';
import { buildTicker, buildTickerUpdate } from '../../../../test/fixtures/markets';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { MarketStatus } from '../market-status/MarketStatus';
import { MarketList, REORDER_INTERVAL_MS } from './MarketList';

const BTC = buildTicker({ change24hPct: 2 });
const ETH = buildTicker({ baseAsset: 'ETH', change24hPct: 1 });

function getListedSymbols() {
  return screen.UNSAFE_getByType(FlashList).props.data;
}

test('the order holds under a finger and follows after it lifts', async () => {
  jest.useFakeTimers();
  const { socket } = await renderWithProviders(
    <>
      <MarketStatus />
      <MarketList
        filters={{ query: '', sort: 'gainers', isWatchlistOnly: false }}
        onClearFilters={jest.fn()}
        onSelectSymbol={jest.fn()}
      />
    </>,
    { api: new FakeApi().on('GET', '/v1/tickers', { items: [BTC, ETH], nextCursor: null }) },
  );
  await screen.findByText('↑ 1.00%');

  fireEvent(screen.getByTestId('market-list'), 'touchStart');
  socket.emitFromServer('ticker', [buildTickerUpdate(ETH, { change24hPct: 20 })]);
  await screen.findByText('↑ 20.00%');
  await act(async () => jest.advanceTimersByTime(3 * REORDER_INTERVAL_MS));
  expect(getListedSymbols()).toEqual(['BTCUSDT', 'ETHUSDT']);

  fireEvent(screen.getByTestId('market-list'), 'touchEnd');
  await act(async () => jest.advanceTimersByTime(REORDER_INTERVAL_MS));
  expect(getListedSymbols()).toEqual(['ETHUSDT', 'BTCUSDT']);
});
