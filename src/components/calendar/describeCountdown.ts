import type { TFunction } from 'i18next';

import type { Countdown } from '../../utils/releaseSchedule';

/** Returns `countdown` in words: `in 2 days`, `in 6 h 15 min` or `in 45 min`. */
export function describeCountdown(countdown: Countdown, t: TFunction<'home'>): string {
  switch (countdown.kind) {
    case 'days':
      return t('calendar.countdown.days', { count: countdown.days });
    case 'hours':
      return t('calendar.countdown.inHours', {
        hours: countdown.hours,
        minutes: countdown.minutes,
      });
    case 'minutes':
      return t('calendar.countdown.inMinutes', { minutes: countdown.minutes });
  }
}
