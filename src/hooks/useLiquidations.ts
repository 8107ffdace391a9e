import { useServices } from '../context/ServicesContext';
import { getResponseData } from '../services/api/client';
import type { AlertConditions, Liquidation } from '../services/api/types';
import { useAlertConditions } from './useAlertConditions';
import { useLiveFeed, type LiveFeed } from './useLiveFeed';

interface LiquidationFilter {
  side?: Liquidation['side'];
  symbol?: string;
  /** Keeps only liquidations that reach the whale threshold of their symbol. */
  isLarge?: boolean;
  /** The page size; by default the server's. */
  limit?: number;
}

function reachesWhaleThreshold(
  { symbol, notionalUsd }: Liquidation,
  { majorSymbols, whaleNotionalUsd }: AlertConditions,
): boolean {
  return notionalUsd >= whaleNotionalUsd[majorSymbols.includes(symbol) ? 'major' : 'other'];
}

export function useLiquidations({
  side,
  symbol,
  isLarge = false,
  limit,
}: LiquidationFilter): LiveFeed<Liquidation> {
  const { api } = useServices();
  const conditions = useAlertConditions().data;

  return useLiveFeed({
    queryKey: ['liquidations', { side, symbol, isLarge, limit }],
    eventName: 'liquidation',
    fetchPage: (cursor, signal) =>
      getResponseData(
        api.GET('/v1/liquidations', {
          params: { query: { side, symbol, limit, cursor, isLarge: isLarge || undefined } },
          signal,
        }),
      ),
    matchesFilter: (liquidation) =>
      (side === undefined || liquidation.side === side) &&
      (symbol === undefined || liquidation.symbol === symbol) &&
      (!isLarge || (conditions !== undefined && reachesWhaleThreshold(liquidation, conditions))),
  });
}
