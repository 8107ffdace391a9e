import { buildTicker, buildTickerUpdate } from '../../test/fixtures/markets';
import { applyTickerUpdates } from './applyTickerUpdates';

const BTC = buildTicker();

test('an update older than the ticker is ignored', () => {
  expect(
    applyTickerUpdates([BTC], [buildTickerUpdate(BTC, { lastPrice: '1', updatedAt: 0 })]),
  ).toEqual([BTC]);
});

test('an update of an unlisted symbol adds nothing', () => {
  expect(applyTickerUpdates([BTC], [buildTickerUpdate(BTC, { symbol: 'NEWUSDT' })])).toEqual([BTC]);
});

test('a newer ticker changes the price and not the market cap', () => {
  const newer = buildTicker({ lastPrice: '1', marketCapUsd: 1, updatedAt: 2000 });

  expect(applyTickerUpdates([BTC], [newer])).toEqual([{ ...BTC, lastPrice: '1', updatedAt: 2000 }]);
});
