export const whales = {
  title: 'Whales',
} as const;
