export const markets = {
  title: 'Markets',
} as const;
