import type { Translation } from '../../types';
import type { chart as english } from '../en/chart';

export const chart: Translation<typeof english> = {
  title: '차트',
};
