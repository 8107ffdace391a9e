export const chart = {
  title: 'Chart',
} as const;
