import type { Translation } from '../../types';
import type { alerts as english } from '../en/alerts';

export const alerts: Translation<typeof english> = {
  title: '알림',
};
