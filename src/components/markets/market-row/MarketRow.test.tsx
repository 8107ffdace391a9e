import { screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FakeApi } from '../../../../test/fakes/FakeApi';
import { buildTicker, buildTickerUpdate } from '../../../../test/fixtures/markets';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { MarketStatus } from '../market-status/MarketStatus';
import { MarketRow } from './MarketRow';

test('each update renders its own row once and no other row', async () => {
  const bitcoin = buildTicker();
  const items = [bitcoin, buildTicker({ baseAsset: 'ETH' }), buildTicker({ baseAsset: 'SOL' })];
  const renderedSymbols: string[] = [];
  const { socket } = await renderWithProviders(
    <>
      <MarketStatus />
      {items.map(({ symbol }) => (
        <Profiler key={symbol} id={symbol} onRender={() => renderedSymbols.push(symbol)}>
          <MarketRow symbol={symbol} query="" onPress={jest.fn()} />
        </Profiler>
      ))}
    </>,
    { api: new FakeApi().on('GET', '/v1/tickers', { items, nextCursor: null }) },
  );
  await waitFor(() => expect(screen.getAllByRole('button')).toHaveLength(3));
  renderedSymbols.length = 0;

  for (const lastPrice of ['101.0', '102.0']) {
    socket.emitFromServer('ticker', [buildTickerUpdate(bitcoin, { lastPrice })]);
    await screen.findByText(`$${lastPrice}`);
  }

  expect(renderedSymbols).toEqual(['BTCUSDT', 'BTCUSDT']);
});
