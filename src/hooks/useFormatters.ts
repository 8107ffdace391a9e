import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../i18n/i18n';
import {
  formatCompact,
  formatCurrency,
  formatUnsignedPercent,
  getDirection,
  type NumericValue,
} from '../utils/formatNumber';
import { formatTimeOrDateTime } from '../utils/formatTime';

/** Returns the formatters that depend on the displayed language. */
export function useFormatters() {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(
    () => ({
      /** `$4.82M` or `$482만` */
      formatCompactUsd: (value: NumericValue) => formatCurrency(formatCompact(value, language)),
      /** `11:35` today, otherwise `Oct 21 11:35` */
      formatTimestamp: (time: number | null | undefined) =>
        formatTimeOrDateTime(time, Date.now(), language),
      /** The spoken form of a signed percentage: `Up 0.32%` */
      describeChange: (percent: number | null | undefined) =>
        percent === null || percent === undefined
          ? t('change.missing')
          : t(`change.${getDirection(percent)}`, { percent: formatUnsignedPercent(percent) }),
    }),
    [language, t],
  );
}
