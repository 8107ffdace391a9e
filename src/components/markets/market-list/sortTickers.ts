import type { Ticker } from '../../../services/api/types';

export const MARKET_SORTS = ['marketCap', 'gainers', 'losers'] as const;

export type MarketSort = (typeof MARKET_SORTS)[number];

const COMPARATORS: Record<MarketSort, (first: Ticker, second: Ticker) => number> = {
  marketCap: (first, second) => (second.marketCapUsd ?? -1) - (first.marketCapUsd ?? -1),
  gainers: (first, second) => second.change24hPct - first.change24hPct,
  losers: (first, second) => first.change24hPct - second.change24hPct,
};

/** An unknown market cap sorts last. Ties sort by symbol, so that equal rows never swap. */
export function sortTickers(tickers: readonly Ticker[], sort: MarketSort): Ticker[] {
  return [...tickers].sort(
    (first, second) => COMPARATORS[sort](first, second) || (first.symbol < second.symbol ? -1 : 1),
  );
}
