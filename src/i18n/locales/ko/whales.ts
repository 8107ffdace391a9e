import type { Translation } from '../../types';
import type { whales as english } from '../en/whales';

export const whales: Translation<typeof english> = {
  title: '고래',
};
