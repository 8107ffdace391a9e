import type { Translation } from '../../types';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: '설정',
};
