import * as v from 'valibot';

import { createPersistedStore } from '../services/storage/createPersistedStore';

const watchlistSchema = v.object({ symbols: v.array(v.string()) });

const initialState: v.InferOutput<typeof watchlistSchema> = { symbols: [] };

/** The starred symbols. They are stored on the device and never sent to the server. */
export const useWatchlist = createPersistedStore({
  name: 'watchlist',
  version: 1,
  schema: watchlistSchema,
  initialState,
});

export function useIsWatched(symbol: string): boolean {
  return useWatchlist(({ symbols }) => symbols.includes(symbol));
}

export function toggleWatchlistSymbol(symbol: string): void {
  useWatchlist.setState(({ symbols }) => ({
    symbols: symbols.includes(symbol)
      ? symbols.filter((other) => other !== symbol)
      : [...symbols, symbol],
  }));
}
