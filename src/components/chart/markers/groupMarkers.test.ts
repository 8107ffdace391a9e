import { buildSeries, getOpenTime } from '../../../../test/fixtures/charts';
import { buildLiquidation, buildWhaleTrade } from '../../../../test/fixtures/whales';
import { groupMarkers } from './groupMarkers';

const SERIES = buildSeries();

test('trades of one candle and side are summed, largest first', () => {
  const trades = [
    buildWhaleTrade({ time: getOpenTime(-1), side: 'sell', notionalUsd: 3 }),
    buildWhaleTrade({ time: getOpenTime(-5), notionalUsd: 2 }),
    buildWhaleTrade({ time: getOpenTime(-4) - 1, notionalUsd: 2 }),
  ];

  expect(groupMarkers(SERIES, { trades, liquidations: [] }, String)).toEqual([
    { index: -5, kind: 'trade', side: 'buy', label: '4' },
    { index: -1, kind: 'trade', side: 'sell', label: '3' },
  ]);
});

test('a liquidated long is a sell', () => {
  const liquidations = [buildLiquidation({ time: getOpenTime(0), side: 'long' })];

  expect(groupMarkers(SERIES, { trades: [], liquidations }, String)).toMatchObject([
    { kind: 'liquidation', side: 'sell' },
  ]);
});

test('an event before the loaded candles has no marker', () => {
  const trades = [buildWhaleTrade({ time: getOpenTime(-300) })];

  expect(groupMarkers(SERIES, { trades, liquidations: [] }, String)).toEqual([]);
});
