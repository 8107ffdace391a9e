import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { Market, WhaleTrade } from '../services/api/types';
import { useLiveFeed, type LiveFeed } from './useLiveFeed';

export function useWhaleTrades({
  market,
  symbol,
}: {
  market?: Market;
  symbol?: string;
}): LiveFeed<WhaleTrade> {
  const { api } = useServices();

  return useLiveFeed({
    queryKey: ['whale-trades', { market, symbol }],
    eventName: 'whale',
    fetchPage: (cursor, signal) =>
      getResponseData(
        api.GET('/v1/whale-trades', { params: { query: { market, symbol, cursor } }, signal }),
      ),
    matchesFilter: (trade) =>
      (market === undefined || trade.market === market) &&
      (symbol === undefined || trade.symbol === symbol),
  });
}
