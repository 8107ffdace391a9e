import Star from 'lucide-react-native/icons/star';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MarketList, type MarketFilters } from '../components/markets/market-list/MarketList';
import { MARKET_SORTS } from '../components/markets/market-list/sortTickers';
import { MarketStatus } from '../components/markets/market-status/MarketStatus';
import { ConnectionBadge } from '../components/status/ConnectionBadge';
import { Chip } from '../components/ui/chip/Chip';
import { ChipRow } from '../components/ui/chip/ChipRow';
import { PageHeader } from '../components/ui/page-header/PageHeader';
import { Screen } from '../components/ui/screen/Screen';
import { SearchInput } from '../components/ui/search-input/SearchInput';
import { useEffectiveWidth } from '../hooks/useEffectiveWidth';
import type { PageProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

const INITIAL_FILTERS: MarketFilters = { query: '', sort: 'marketCap', isWatchlistOnly: false };

/** Below this width the four chips fit only without the watchlist's label. */
const NARROW_WIDTH = 375;

export function MarketsPage({ navigation }: PageProps<'Markets'>) {
  const { t } = useTranslation('markets');
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const isNarrow = useEffectiveWidth() < NARROW_WIDTH;

  function updateFilters(changes: Partial<MarketFilters>) {
    setFilters((current) => ({ ...current, ...changes }));
  }

  const openCoinDetail = useCallback(
    (symbol: string) => {
      Keyboard.dismiss();
      navigation.navigate('CoinDetail', { symbol });
    },
    [navigation],
  );

  return (
    <Screen testID="markets-page">
      <PageHeader title={t('title')} trailing={<ConnectionBadge />} />
      <MarketStatus />
      <SearchInput
        value={filters.query}
        onChangeText={(query) => updateFilters({ query })}
        placeholder={t('searchPlaceholder')}
        style={styles.search}
      />
      <ChipRow
        trailing={
          <Chip
            role="checkbox"
            icon={Star}
            isIconOnly={isNarrow}
            label={t('watchlist.title')}
            isSelected={filters.isWatchlistOnly}
            onPress={() => updateFilters({ isWatchlistOnly: !filters.isWatchlistOnly })}
          />
        }
      >
        {MARKET_SORTS.map((sort) => (
          <Chip
            key={sort}
            label={t(`sort.${sort}`)}
            isSelected={filters.sort === sort}
            onPress={() => updateFilters({ sort })}
          />
        ))}
      </ChipRow>
      <MarketList
        filters={filters}
        onClearFilters={() => updateFilters({ query: '', isWatchlistOnly: false })}
        onSelectSymbol={openCoinDetail}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginBottom: spacing.xxs },
});
