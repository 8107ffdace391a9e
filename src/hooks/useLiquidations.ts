import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { Liquidation } from '../services/api/types';
import { useLiveFeed, type LiveFeed } from './useLiveFeed';

export function useLiquidations({
  side,
  symbol,
}: {
  side?: Liquidation['side'];
  symbol?: string;
}): LiveFeed<Liquidation> {
  const { api } = useServices();

  return useLiveFeed({
    queryKey: ['liquidations', { side, symbol }],
    eventName: 'liquidation',
    fetchPage: (cursor, signal) =>
      getResponseData(
        api.GET('/v1/liquidations', { params: { query: { side, symbol, cursor } }, signal }),
      ),
    matchesFilter: (liquidation) =>
      (side === undefined || liquidation.side === side) &&
      (symbol === undefined || liquidation.symbol === symbol),
  });
}
