import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { Market, WhaleTrade } from '../services/api/types';
import { useLiveFeed, type LiveFeed } from './useLiveFeed';

interface WhaleTradeFilter {
  market?: Market;
  symbol?: string;
  /** The page size; by default the server's. */
  limit?: number;
}

export function useWhaleTrades({ market, symbol, limit }: WhaleTradeFilter): LiveFeed<WhaleTrade> {
  const { api } = useServices();

  return useLiveFeed({
    queryKey: ['whale-trades', { market, symbol, limit }],
    eventName: 'whale',
    fetchPage: (cursor, signal) =>
      getResponseData(
        api.GET('/v1/whale-trades', {
          params: { query: { market, symbol, limit, cursor } },
          signal,
        }),
      ),
    matchesFilter: (trade) =>
      (market === undefined || trade.market === market) &&
      (symbol === undefined || trade.symbol === symbol),
  });
}
