import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../../i18n/i18n';
import type { WhaleTrade, WhaleTradeDetail } from '../../../services/api/types';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { getToneColors } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { formatTime, formatTimeWithSeconds } from '../../../utils/formatTime';
import { getBaseAsset } from '../../../utils/symbols';
import { AreaChart } from '../../ui/area-chart/AreaChart';
import { Card } from '../../ui/card/Card';
import { Change } from '../../ui/change/Change';
import { Divider } from '../../ui/divider/Divider';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton/Skeleton';
import { Tag } from '../../ui/tag/Tag';
import { Text, type TextProps } from '../../ui/text/Text';
import { LABEL_TONES } from '../whaleTones';
import {
  COMPARISON_OFFSET_MS,
  formatOpenInterest,
  getEvidence,
  getSampleSeries,
} from './openInterest';

interface OpenInterestCardProps {
  trade: WhaleTrade;
  /** Undefined while loading. */
  detail: WhaleTradeDetail | undefined;
}

const CHART_HEIGHT = 76;

/** Shows the open interest from which a futures trade's label was inferred. */
export function OpenInterestCard({ trade, detail }: OpenInterestCardProps) {
  const { t } = useTranslation('whales');
  const language = useLanguage();
  const styles = useStyles();
  const tone = LABEL_TONES[trade.label];
  const baseAsset = getBaseAsset(trade.symbol);
  const before = formatOpenInterest(detail?.openInterestBefore, baseAsset, language);
  const after = formatOpenInterest(detail?.openInterestAfter, baseAsset, language);

  function renderChart() {
    if (detail === undefined) {
      return (
        <SkeletonGroup>
          <Skeleton height={CHART_HEIGHT} radius={radii.md} />
        </SkeletonGroup>
      );
    }
    const series = getSampleSeries(detail.openInterestSamples, trade.time);
    if (series.values.length < 2)
      return (
        <Text variant="caption" color="textMuted">
          {t('sheet.noSamples')}
        </Text>
      );
    return (
      <AreaChart
        {...series}
        height={CHART_HEIGHT}
        label={t('sheet.chartLabel', { before, after })}
        markerColor={getToneColors(tone).foreground}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text weight="medium">{t('sheet.openInterest')}</Text>
        <Change percent={trade.oiDelta} variant="body" />
      </View>
      {renderChart()}
      <View style={styles.row}>
        <Figure label={t('sheet.before')} value={before} align="left" />
        <Figure label={t('sheet.trade')} value={formatTimeWithSeconds(trade.time)} align="center" />
        <Figure label={t('sheet.after')} value={after} align="right" />
      </View>
      <Divider />
      {trade.isPending ? (
        <Text variant="caption" color="warning" align="center">
          {t('sheet.pending', { time: formatTime(trade.time + COMPARISON_OFFSET_MS) })}
        </Text>
      ) : (
        <View accessible style={styles.equation}>
          <Tag label={t(`sheet.sides.${trade.side}`)} />
          <Text variant="caption" color="textMuted">
            +
          </Text>
          <Tag label={t(`sheet.evidence.${getEvidence(trade)}`)} />
          <Text variant="caption" color="textMuted">
            =
          </Text>
          <Tag label={t(`labels.${trade.label}`)} tone={tone} />
        </View>
      )}
    </Card>
  );
}

function Figure({
  label,
  value,
  align,
}: {
  label: string;
  value: string;
  align: TextProps['align'];
}) {
  const styles = useStyles();

  return (
    <View accessible style={align !== 'center' && styles.outerFigure}>
      <Text variant="micro" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="caption" weight="semibold" mono align={align}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, backgroundColor: colors.surface },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  outerFigure: { flex: 1 },
  equation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
