import type { Translation } from '../../types';
import type { markets as english } from '../en/markets';

export const markets: Translation<typeof english> = {
  title: '마켓',
};
