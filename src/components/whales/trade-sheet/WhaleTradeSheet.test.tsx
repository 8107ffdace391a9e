import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../test/fakes/FakeApi';
import { buildWhaleTrade, buildWhaleTradeDetail } from '../../../../test/fixtures/whales';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import type { WhaleTrade } from '../../../services/api/types';
import { WhaleTradeSheet } from './WhaleTradeSheet';

async function openSheet(
  trade: WhaleTrade,
  api = new FakeApi().on('GET', '/v1/whale-trades/{id}', buildWhaleTradeDetail(trade)),
) {
  const handlers = { onClose: jest.fn(), onShowOnChart: jest.fn() };
  const { user } = await renderWithProviders(<WhaleTradeSheet trade={trade} {...handlers} />, {
    api,
  });
  return { user, ...handlers };
}

test('shows the merged fills and the open interest before and after', async () => {
  await openSheet(buildWhaleTrade());

  expect(await screen.findByText('80,000 BTC')).toBeOnTheScreen();
  expect(screen.getByText('80,400 BTC')).toBeOnTheScreen();
  expect(screen.getByText('37')).toBeOnTheScreen();
});

test.each([
  [{ label: 'newLong', oiDelta: 0.5 }, 'Open interest up'],
  [{ label: 'shortClosed', oiDelta: -0.5 }, 'Open interest down'],
  [{ label: 'large', oiDelta: 0.04 }, 'Change too small'],
  [{ label: 'large', oiDelta: null }, 'Open interest unknown'],
] as const)('explains %j as "%s"', async (overrides, expectedEvidence) => {
  await openSheet(buildWhaleTrade(overrides));
  await screen.findByText('$1.00M');

  expect(screen.getByText(expectedEvidence)).toBeOnTheScreen();
});

test('a spot trade shows no open interest', async () => {
  await openSheet(buildWhaleTrade({ market: 'spot', label: 'spotBuy', oiDelta: null }));
  await screen.findByText('$1.00M');

  expect(screen.queryByText(/open interest/i)).toBeNull();
});

test('a failed detail request keeps the figures of the trade', async () => {
  await openSheet(buildWhaleTrade(), new FakeApi().fail('GET', '/v1/whale-trades/{id}'));

  expect(await screen.findByText('Couldn’t load the details.')).toBeOnTheScreen();
  expect(screen.getByText('20 BTC bought')).toBeOnTheScreen();
});

test('"Show on chart" closes the sheet and passes the trade', async () => {
  const trade = buildWhaleTrade();
  const { user, onClose, onShowOnChart } = await openSheet(trade);

  await user.press(screen.getByRole('button', { name: 'Show on chart' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onShowOnChart).toHaveBeenCalledWith(trade);
});
