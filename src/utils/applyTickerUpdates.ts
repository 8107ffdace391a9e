import type { Ticker, TickerUpdate } from '../services/api/types';

/** Applies each update that is not older than its ticker. Other tickers keep their identity. */
export function applyTickerUpdates(
  tickers: readonly Ticker[],
  updates: readonly TickerUpdate[],
): Ticker[] {
  const updatesBySymbol = new Map(updates.map((update) => [update.symbol, update]));
  return tickers.map((ticker) => {
    const update = updatesBySymbol.get(ticker.symbol);
    if (update === undefined || update.updatedAt < ticker.updatedAt) return ticker;
    const { lastPrice, change24hPct, high24h, low24h, volume24hUsd, updatedAt } = update;
    return { ...ticker, lastPrice, change24hPct, high24h, low24h, volume24hUsd, updatedAt };
  });
}
