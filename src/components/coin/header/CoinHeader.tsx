import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEffectiveWidth } from '../../../hooks/useEffectiveWidth';
import { useIsPriceLive } from '../../../hooks/useIsPriceLive';
import { useTicker } from '../../../hooks/useTickers';
import { toggleWatchlistSymbol, useIsWatched } from '../../../hooks/useWatchlist';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';
import { triggerSelectionHaptic } from '../../../utils/haptics';
import { getBaseAsset } from '../../../utils/symbols';
import { ConnectionBadge } from '../../status/ConnectionBadge';
import { Change } from '../../ui/change/Change';
import { CoinIcon } from '../../ui/coin-icon/CoinIcon';
import { IconButton } from '../../ui/icon-button/IconButton';
import { Money } from '../../ui/money/Money';
import { StackHeader } from '../../ui/stack-header/StackHeader';
import { Text } from '../../ui/text/Text';

interface CoinHeaderProps {
  symbol: string;
  name: string | undefined;
  /** True once the large price has scrolled out of view. */
  isScrolled: boolean;
  onBack: () => void;
}

/** Below this width the subtitle has room only for the coin's name. */
const NARROW_WIDTH = 375;
/** On a narrow screen, a longer symbol needs the room of the badge's label. */
const MAX_SHORT_SYMBOL_LENGTH = 4;

/** Replaces the connection badge only while the price is live. */
function CompactPrice({ symbol }: { symbol: string }) {
  const ticker = useTicker(symbol, { shouldFetch: false }).data;
  const isLive = useIsPriceLive();
  if (!ticker || !isLive) return <ConnectionBadge />;

  return (
    <View>
      <Money value={ticker.lastPrice} precision={ticker.pricePrecision} align="right" />
      <Change percent={ticker.change24hPct} align="right" />
    </View>
  );
}

export function CoinHeader({ symbol, name, isScrolled, onBack }: CoinHeaderProps) {
  const { t } = useTranslation(['chart', 'markets']);
  const styles = useStyles();
  const isWatched = useIsWatched(symbol);
  const baseAsset = getBaseAsset(symbol);
  const isNarrow = useEffectiveWidth() < NARROW_WIDTH;

  function getSubtitle(): string {
    if (name === undefined) return t('header.perpetual');
    return isNarrow ? name : t('header.subtitle', { name });
  }

  function toggleWatched(): void {
    triggerSelectionHaptic();
    toggleWatchlistSymbol(symbol);
  }

  return (
    <View style={[styles.header, isScrolled && styles.scrolled]}>
      <StackHeader
        onBack={onBack}
        trailing={
          <View style={styles.trailing}>
            {isScrolled ? (
              <CompactPrice symbol={symbol} />
            ) : (
              <ConnectionBadge isCompact={isNarrow && baseAsset.length > MAX_SHORT_SYMBOL_LENGTH} />
            )}
            <IconButton
              icon={Star}
              size={22}
              color={isWatched ? 'accent' : 'textMuted'}
              filled={isWatched}
              label={t(isWatched ? 'markets:watchlist.remove' : 'markets:watchlist.add')}
              onPress={toggleWatched}
            />
          </View>
        }
      >
        <CoinIcon base={baseAsset} size={30} />
        <View style={styles.titles}>
          <Text role="heading" variant="subheading" weight="bold" numberOfLines={1}>
            {baseAsset}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {getSubtitle()}
          </Text>
        </View>
      </StackHeader>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: 'transparent' },
  scrolled: { borderColor: colors.border },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.xxs },
}));
