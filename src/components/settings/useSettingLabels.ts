import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/i18n';
import type { QuietHours } from '../../services/api/types';
import { formatCompact, formatCurrency } from '../../utils/formatNumber';
import { getBaseAsset } from '../../utils/symbols';

/** `22:30` for 1350. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** `BTC, ETH` */
export function formatCoinList(symbols: string[]): string {
  return symbols.map(getBaseAsset).join(', ');
}

/** Returns the functions that word the values of alert settings and thresholds. */
export function useSettingLabels() {
  const { t } = useTranslation('settings');
  const language = useLanguage();

  /** `$1M`: a threshold is a round number, so zero decimals are dropped. */
  function formatThreshold(amountUsd: number): string {
    return formatCurrency(formatCompact(amountUsd, language).replace(/\.0+(?=\D*$)/, ''));
  }

  function formatDuration(minutes: number): string {
    return minutes % 60 === 0 ? t('hours', { hours: minutes / 60 }) : t('minutes', { minutes });
  }

  return {
    formatThreshold,
    formatDuration,
    formatMinAmount: (amountUsd: number) =>
      amountUsd === 0
        ? t('minAmount.none')
        : t('minAmount.atLeast', { amount: formatThreshold(amountUsd) }),
    formatGrouping: (minutes: number) =>
      minutes === 0 ? t('off') : t('grouping.every', { duration: formatDuration(minutes) }),
    formatQuietHours: (quietHours: QuietHours | null) =>
      quietHours === null
        ? t('off')
        : `${formatMinuteOfDay(quietHours.startMinute)} – ${formatMinuteOfDay(quietHours.endMinute)}`,
  };
}
