export const markets = {
  title: 'Markets',
  searchPlaceholder: 'Search by symbol or name',
  sort: { marketCap: 'Market cap', gainers: 'Gainers', losers: 'Losers' },
  columns: { coin: 'Coin · Market cap', trend: '24 h', price: 'Price · Change' },
  row: { marketCap: 'market cap {{amount}}', watched: 'on your watchlist' },
  watchlist: {
    title: 'Watchlist',
    add: 'Add to watchlist',
    remove: 'Remove from watchlist',
    added: 'Added {{coin}} to your watchlist',
    removed: 'Removed {{coin}} from your watchlist',
  },
  empty: {
    showAll: 'Show all coins',
    noMatchTitle: 'No coin matches “{{query}}”',
    noMatchMessage: 'Try a symbol such as BTC, or a name in English or Korean.',
    noWatchlistMatchMessage: 'Only your watchlist was searched.',
    watchlistTitle: 'Your watchlist is empty',
    watchlistMessage:
      'Press and hold a coin, or tap the star on its page. The list stays on this phone.',
    noCoinsTitle: 'No coins yet',
    noCoinsMessage: 'The server hasn’t received the exchange’s markets yet.',
  },
} as const;
