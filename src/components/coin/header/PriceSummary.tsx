import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useIsPriceLive } from '../../../hooks/useIsPriceLive';
import { useTicker } from '../../../hooks/useTickers';
import { spacing } from '../../../styles/tokens';
import { formatPrice } from '../../../utils/formatNumber';
import { AsOfLabel } from '../../ui/as-of-label/AsOfLabel';
import { Change } from '../../ui/change/Change';
import { InlineError } from '../../ui/inline-error/InlineError';
import { Money } from '../../ui/money/Money';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton/Skeleton';
import { Text } from '../../ui/text/Text';

/** The width that each character of the price needs in both columns, and the width of the rest. */
const WIDTH_PER_CHARACTER = 25;
const FIXED_WIDTH = 130;

function DayFigure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="micro" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** The last price and the 24 h figures. */
export function PriceSummary({ symbol, isRefused }: { symbol: string; isRefused: boolean }) {
  const { t } = useTranslation('chart');
  const { describeChange } = useFormatters();
  const { width } = useWindowDimensions();
  const isLive = useIsPriceLive() && !isRefused;
  const { data: ticker, isError, refetch } = useTicker(symbol, { shouldFetch: false });

  if (!ticker) {
    return isError ? (
      <InlineError message={t('header.priceError')} onRetry={refetch} />
    ) : (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={180} height={30} />
        <Skeleton width={96} height={14} />
      </SkeletonGroup>
    );
  }

  const precision = ticker.pricePrecision;
  const characterCount = formatPrice(ticker.high24h, precision).length;
  const isNarrow = characterCount * WIDTH_PER_CHARACTER + FIXED_WIDTH > width;
  const figure = { variant: 'micro', weight: 'medium', mono: true } as const;

  return (
    <View style={styles.summary}>
      <View>
        <Money
          testID="last-price"
          variant={isNarrow ? 'title' : 'display'}
          weight="bold"
          value={ticker.lastPrice}
          precision={precision}
        />
        <View style={styles.change}>
          <Change
            variant="body"
            percent={ticker.change24hPct}
            accessibilityLabel={describeChange(ticker.change24hPct)}
          />
          {isLive ? (
            <Text variant="caption" color="textMuted">
              {t('header.changePeriod')}
            </Text>
          ) : (
            <AsOfLabel time={ticker.updatedAt} />
          )}
        </View>
      </View>
      <View style={styles.figures}>
        <DayFigure label={t('header.high')}>
          <Money {...figure} value={ticker.high24h} precision={precision} />
        </DayFigure>
        <DayFigure label={t('header.low')}>
          <Money {...figure} value={ticker.low24h} precision={precision} />
        </DayFigure>
        <DayFigure label={t('header.volume')}>
          <Money {...figure} value={ticker.volume24hUsd} compact />
        </DayFigure>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  skeleton: { height: 60, justifyContent: 'center', gap: spacing.xs, paddingLeft: spacing.md },
  change: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { gap: 3 },
  figure: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
});
