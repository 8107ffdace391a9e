import { buildTicker } from '../../test/fixtures/markets';
import { findMatch, searchTickers } from './coinSearch';

const TICKERS = [
  buildTicker({ baseAsset: 'BTC', name: 'Bitcoin' }),
  buildTicker({ baseAsset: 'SOL', name: 'Solana' }),
  buildTicker({ baseAsset: '1000PEPE', name: null }),
  buildTicker({ baseAsset: 'S', name: 'Sonic' }),
];

test.each([
  ['  ', ['BTC', 'SOL', '1000PEPE', 'S']],
  [' btc ', ['BTC']],
  ['BTCUSDT', ['BTC']],
  ['btc/usdt', ['BTC']],
  ['btcus', ['BTC']],
  ['coin', ['BTC']],
  ['pepe', ['1000PEPE']],
  ['페페', ['1000PEPE']],
  ['ㅂㅌ', ['BTC']],
  ['비트코이', ['BTC']],
  ['s', ['S', 'SOL']],
  ['[', []],
])('the query %j finds %j', (query, expectedBases) => {
  expect(searchTickers(TICKERS, query).map(({ baseAsset }) => baseAsset)).toEqual(expectedBases);
});

test('a match at the start ranks above a match inside', () => {
  const tickers = [
    buildTicker({ baseAsset: 'VET', name: null }),
    buildTicker({ baseAsset: 'ETC', name: null }),
  ];

  expect(searchTickers(tickers, 'et').map(({ coin }) => coin)).toEqual(['ETC', 'VET']);
});

test('findMatch returns the range of the first occurrence', () => {
  expect(findMatch('1000PEPE', 'pe')).toEqual({ start: 4, end: 6 });
});
