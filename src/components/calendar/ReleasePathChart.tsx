import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n/i18n';
import type { ReleaseRecord } from '../../services/api/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { parseReferencePeriod } from '../../utils/formatRelease';
import { formatDate, formatTime } from '../../utils/formatTime';
import { AreaChart } from '../ui/area-chart/AreaChart';
import { Change } from '../ui/change/Change';
import { Text } from '../ui/text/Text';

const CHART_HEIGHT = 96;
/** The axis spans this many minutes on each side of the release. */
const WINDOW_MINUTES = 60;

function ReferencePeriodLabel({ referencePeriod }: Pick<ReleaseRecord, 'referencePeriod'>) {
  const { t } = useTranslation('home', { keyPrefix: 'releases.periods' });
  const language = useLanguage();
  const period = parseReferencePeriod(referencePeriod);
  if (period === null) return null;
  return (
    <Text variant="micro" color="textMuted">
      {period.kind === 'quarter' && t('quarter', { year: period.year, quarter: period.quarter })}
      {period.kind === 'month' &&
        t('month', { month: formatDate(period.time, language, 'monthYear') })}
      {period.kind === 'week' && t('week', { date: formatDate(period.time, language) })}
    </Text>
  );
}

/** BTC's price around one release, relative to its price at the release. */
export function ReleasePathChart({ record }: { record: ReleaseRecord }) {
  const { t } = useTranslation('home', { keyPrefix: 'releases' });
  const language = useLanguage();
  const styles = useStyles();
  const { describeChange } = useFormatters();
  const { btcPath, releasedAt } = record;
  const date = formatDate(releasedAt, language, 'full');
  const values = btcPath.map(({ changePct }) => changePct);

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="caption" weight="semibold">
          {t('pathTitle', { date })}
        </Text>
        <ReferencePeriodLabel referencePeriod={record.referencePeriod} />
      </View>
      {values.length < 2 ? (
        <Text variant="caption" color="textMuted">
          {t('noPath')}
        </Text>
      ) : (
        <View style={styles.chart}>
          <View style={styles.plot}>
            <AreaChart
              values={values}
              positions={btcPath.map(
                ({ offsetMinutes }) => (offsetMinutes + WINDOW_MINUTES) / (2 * WINDOW_MINUTES),
              )}
              height={CHART_HEIGHT}
              baseline={0}
              markerIndex={btcPath.findIndex(({ offsetMinutes }) => offsetMinutes === 0)}
              label={t('pathDescription', {
                date,
                before: describeChange(record.btcPre60Pct),
                after: describeChange(record.btcPost60Pct),
              })}
            />
            <View aria-hidden style={styles.timeAxis}>
              <Text variant="micro" color="textMuted" style={styles.axisEnd}>
                {t('pathStart')}
              </Text>
              <Text variant="micro" weight="semibold" color="textSecondary" tabular>
                {formatTime(releasedAt)}
              </Text>
              <Text variant="micro" color="textMuted" align="right" style={styles.axisEnd}>
                {t('pathEnd')}
              </Text>
            </View>
          </View>
          <View aria-hidden style={styles.changeAxis}>
            <Change variant="micro" percent={Math.max(0, ...values)} />
            <Change variant="micro" percent={Math.min(0, ...values)} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  chart: { flexDirection: 'row', gap: spacing.xxs },
  plot: { flex: 1, gap: spacing.xxs },
  timeAxis: { flexDirection: 'row' },
  axisEnd: { flex: 1 },
  changeAxis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
}));
