import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useTicker } from '../../../hooks/useTickers';
import { toggleWatchlistSymbol, useIsWatched } from '../../../hooks/useWatchlist';
import { useLanguage } from '../../../i18n/i18n';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';
import { findMatch, getCoinName, getCoinNames } from '../../../utils/coinSearch';
import { formatCurrency, formatPrice, getDirection } from '../../../utils/formatNumber';
import { triggerImpactHaptic } from '../../../utils/haptics';
import { Change } from '../../ui/change/Change';
import { CoinIcon } from '../../ui/coin-icon/CoinIcon';
import { Icon } from '../../ui/icon/Icon';
import { Money } from '../../ui/money/Money';
import { PriceTint } from '../../ui/price-tint/PriceTint';
import { Sparkline } from '../../ui/sparkline/Sparkline';
import { Text } from '../../ui/text/Text';
import { showToast } from '../../ui/toast/toastStore';
import { Touchable } from '../../ui/touchable/Touchable';
import { HighlightedText } from './HighlightedText';
import { useMarketColumns } from './useMarketColumns';

interface MarketRowProps {
  symbol: string;
  /** The search text to highlight. */
  query: string;
  onPress: (symbol: string) => void;
}

export const MarketRow = memo(function MarketRow({ symbol, query, onPress }: MarketRowProps) {
  const { t } = useTranslation('markets');
  const language = useLanguage();
  const styles = useStyles();
  const { formatCompactUsd, describeChange } = useFormatters();
  const { sparklineWidth, priceWidth } = useMarketColumns();
  const isWatched = useIsWatched(symbol);
  const ticker = useTicker(symbol, { shouldFetch: false }).data;
  if (!ticker) return null;

  const { baseAsset, lastPrice, pricePrecision, change24hPct, marketCapUsd } = ticker;
  // A name that matches in the other language is shown, so that the match is visible.
  const name =
    getCoinNames(ticker, language).find((candidate) => findMatch(candidate, query)) ??
    getCoinName(ticker, language);
  const direction = getDirection(change24hPct);
  const marketCap = formatCompactUsd(marketCapUsd);
  const label = [
    baseAsset,
    name,
    formatCurrency(formatPrice(lastPrice, pricePrecision)),
    describeChange(change24hPct),
    marketCapUsd !== null && t('row.marketCap', { amount: marketCap }),
    isWatched && t('row.watched'),
  ];

  function toggleWatched() {
    triggerImpactHaptic();
    toggleWatchlistSymbol(symbol);
    showToast({
      tone: 'success',
      title: t(isWatched ? 'watchlist.removed' : 'watchlist.added', { coin: baseAsset }),
    });
  }

  return (
    <Touchable
      testID={`market-row-${symbol}`}
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityActions={[
        { name: 'toggleWatched', label: t(isWatched ? 'watchlist.remove' : 'watchlist.add') },
      ]}
      onAccessibilityAction={toggleWatched}
      feedback="highlight"
      onPress={() => onPress(symbol)}
      onLongPress={toggleWatched}
      style={styles.row}
    >
      <CoinIcon base={baseAsset} />
      <View style={styles.coinColumn}>
        <View style={styles.line}>
          <Text weight="bold" numberOfLines={1} style={styles.truncated}>
            <HighlightedText text={baseAsset} query={query} />
          </Text>
          {isWatched && <Icon icon={Star} size={11} color="accent" filled />}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.truncated}>
            <HighlightedText text={name} query={query} />
          </Text>
          <Text variant="caption" color="textMuted" style={styles.untruncated}>
            · {marketCap}
          </Text>
        </View>
      </View>
      {sparklineWidth > 0 && (
        <Sparkline
          values={ticker.sparkline}
          color={direction === 'flat' ? 'textMuted' : direction}
          width={sparklineWidth}
          height={28}
        />
      )}
      <View style={[styles.priceColumn, { minWidth: priceWidth }]}>
        <PriceTint symbol={symbol} price={lastPrice}>
          <Money value={lastPrice} precision={pricePrecision} mono maxFontSizeMultiplier={1.4} />
        </PriceTint>
        <Change percent={change24hPct} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  coinColumn: { flex: 1, gap: 2, paddingLeft: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  truncated: { flexShrink: 1 },
  untruncated: { flexShrink: 0 },
  priceColumn: { alignItems: 'flex-end', gap: 2 },
}));
