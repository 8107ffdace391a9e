import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/types';
import { formatDay, formatTime } from '../../utils/formatTime';

/** `Just now`, `8 min ago`, `2 h ago` and, from 24 hours on, the date and time. */
export function formatAge(
  time: number,
  now: number,
  language: Language,
  t: TFunction<'home'>,
): string {
  const minutes = Math.floor((now - time) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('news.age.now');
  if (hours < 1) return t('news.age.minutes', { minutes });
  if (hours < 24) return t('news.age.hours', { hours });
  return `${formatDay(time, now, language)} ${formatTime(time)}`;
}
