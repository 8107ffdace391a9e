import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SeriesStore } from '../../../hooks/useChart';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSymbolStats } from '../../../hooks/useSymbolStats';
import type { Interval } from '../../../services/api/types';
import { radii, spacing } from '../../../styles/tokens';
import { formatPrice } from '../../../utils/formatNumber';
import { getBaseAsset } from '../../../utils/symbols';
import { AsOfLabel } from '../../ui/as-of-label/AsOfLabel';
import { InlineError } from '../../ui/inline-error/InlineError';
import { SectionHeader } from '../../ui/section-header/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton/Skeleton';
import { Text } from '../../ui/text/Text';
import { DerivativeTiles } from './DerivativeTiles';
import { TILE_PADDING } from './StatTile';
import { TechnicalTiles } from './TechnicalTiles';

interface StatsPanelProps {
  symbol: string;
  interval: Interval;
  store: SeriesStore;
  pricePrecision: number;
}

const DIGIT_WIDTH = 8.4;
/** The longest title with its info button is as wide as this many digits. */
const MIN_CHARACTER_COUNT = 10;
/** The server refreshes these figures far more often while the exchange answers. */
const MAX_DERIVATIVE_AGE_MS = 10 * 60_000;

export const StatsPanel = memo(function StatsPanel(props: StatsPanelProps) {
  const { symbol, interval, store, pricePrecision } = props;
  const { t } = useTranslation('chart');
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, isError, refetch } = useSymbolStats(symbol, interval);

  const priceLength = formatPrice(data?.technicals.ema20, pricePrecision).length + 1;
  const contentWidth = Math.max(priceLength, MIN_CHARACTER_COUNT) * DIGIT_WIDTH * fontScale;
  const thirdWidth = (width - 2 * spacing.md - 2 * spacing.xs) / 3;
  const hasThreeColumns = contentWidth + 2 * TILE_PADDING <= thirdWidth;

  function getAsOfTime(): number | null {
    if (data === undefined) return null;
    const fetchedAt = data.derivStats?.fetchedAt ?? dataUpdatedAt;
    if (dataUpdatedAt - fetchedAt > MAX_DERIVATIVE_AGE_MS) return fetchedAt;
    return isError || !isOnline ? dataUpdatedAt : null;
  }
  const asOfTime = getAsOfTime();

  return (
    <View>
      <SectionHeader
        title={t('stats.title')}
        accessory={asOfTime !== null && <AsOfLabel time={asOfTime} />}
        trailing={
          <Text variant="caption" color="textMuted">
            {t('stats.interval', { interval: t(`intervals.${interval}`) })}
          </Text>
        }
      />
      {data !== undefined ? (
        <View style={styles.stack}>
          <View style={styles.grid}>
            <TechnicalTiles
              technicals={data.technicals}
              store={store}
              pricePrecision={pricePrecision}
              tileStyle={hasThreeColumns ? styles.third : styles.half}
            />
          </View>
          <DerivativeTiles
            stats={data.derivStats}
            baseAsset={getBaseAsset(symbol)}
            sideColumnWidth={hasThreeColumns ? thirdWidth : null}
          />
        </View>
      ) : isError ? (
        <InlineError message={t('stats.error')} onRetry={refetch} />
      ) : (
        <SkeletonGroup style={styles.stack}>
          {[60, 60, 146].map((height, row) => (
            <Skeleton key={row} height={height} radius={radii.md} />
          ))}
        </SkeletonGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  third: { flexBasis: '30%' },
  half: { flexBasis: '45%' },
});
