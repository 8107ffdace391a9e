import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/i18n';
import type { Interval } from '../../services/api/types';
import { getDisplayTime, INTERVAL_DURATIONS_MS } from '../../services/charts/intervals';
import { COMPACT_UNITS } from '../../utils/formatNumber';
import { formatDate } from '../../utils/formatTime';
import { formatCandleTime } from './geometry/labelText';
import type { LabelLocale } from './geometry/types';

export function useLabelLocale(): LabelLocale {
  const { t } = useTranslation('chart');
  const language = useLanguage();

  return useMemo(
    () => ({
      months: Array.from({ length: 12 }, (_, month) =>
        formatDate(Date.UTC(2000, month, 15), language, 'month'),
      ),
      monthDay: t('dateTemplates.monthDay'),
      monthYear: t('dateTemplates.monthYear'),
      fullDate: t('dateTemplates.fullDate'),
      compactUnits: COMPACT_UNITS[language],
    }),
    [language, t],
  );
}

/** Names the candle that opens at `openTime` as the chart's time axis does. */
export function formatOpenTime(openTime: number, interval: Interval, locale: LabelLocale): string {
  const displayTime = getDisplayTime(openTime, interval);
  return formatCandleTime(displayTime, INTERVAL_DURATIONS_MS[interval], locale);
}
