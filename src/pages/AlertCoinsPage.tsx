import { FlashList } from '@shopify/flash-list';
import Coins from 'lucide-react-native/icons/coins';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCoinList } from '../components/settings/useSettingLabels';
import { Checkbox } from '../components/ui/checkbox/Checkbox';
import { CoinIcon } from '../components/ui/coin-icon/CoinIcon';
import { Divider } from '../components/ui/divider/Divider';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { ErrorState } from '../components/ui/error-state/ErrorState';
import { ListGroup } from '../components/ui/list-group/ListGroup';
import { ListRow } from '../components/ui/list-row/ListRow';
import { Screen } from '../components/ui/screen/Screen';
import { SearchInput } from '../components/ui/search-input/SearchInput';
import { CoinListSkeleton } from '../components/ui/skeleton/CoinListSkeleton';
import { StackHeader } from '../components/ui/stack-header/StackHeader';
import { Switch } from '../components/ui/switch/Switch';
import { Text } from '../components/ui/text/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTickers } from '../hooks/useTickers';
import { useLanguage } from '../i18n/i18n';
import type { PageProps } from '../navigation/routes';
import { updateAlertPreferences, useAlertPreferences } from '../services/alerts/alertPreferences';
import { spacing } from '../styles/tokens';
import { getCoinName, searchTickers } from '../utils/coinSearch';
import { getBaseAsset } from '../utils/symbols';

function CoinChecklist({ symbols, query }: { symbols: string[] | null; query: string }) {
  const { t } = useTranslation(['settings', 'markets']);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: tickers, isError, refetch } = useTickers();
  const [initialSymbols] = useState(symbols ?? []);

  if (tickers === undefined) {
    return isError ? <ErrorState isOffline={!isOnline} onRetry={refetch} /> : <CoinListSkeleton />;
  }

  // A selected coin that the server no longer tracks stays listed, so that it can be deselected.
  const untrackedRows = initialSymbols
    .filter((symbol) => query === '' && !tickers.some((ticker) => ticker.symbol === symbol))
    .map((symbol) => ({ symbol, name: undefined }));
  const trackedRows = searchTickers(tickers, query).map((ticker) => ({
    symbol: ticker.symbol,
    name: getCoinName(ticker, language),
  }));

  function setSelected(symbol: string, isSelected: boolean): void {
    const otherSymbols = (symbols ?? []).filter((other) => other !== symbol);
    updateAlertPreferences({ symbols: isSelected ? [...otherSymbols, symbol] : otherSymbols });
  }

  return (
    <FlashList
      data={[...trackedRows, ...untrackedRows]}
      keyExtractor={({ symbol }) => symbol}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={t('coins.noMatch')}
          message={t('markets:empty.noMatchMessage')}
        />
      }
      renderItem={({ item: { symbol, name } }) => (
        <Checkbox
          label={getBaseAsset(symbol)}
          leading={<CoinIcon base={getBaseAsset(symbol)} size={28} />}
          detail={name}
          isChecked={symbols?.includes(symbol) ?? false}
          onChange={(isChecked) => setSelected(symbol, isChecked)}
        />
      )}
    />
  );
}

export function AlertCoinsPage({ navigation }: PageProps<'AlertCoins'>) {
  const { t } = useTranslation('settings');
  const symbols = useAlertPreferences((preferences) => preferences.symbols);
  const [query, setQuery] = useState('');
  const [previousSymbols, setPreviousSymbols] = useState<string[]>([]);

  function setAllCoins(isAll: boolean): void {
    if (isAll) setPreviousSymbols(symbols ?? []);
    updateAlertPreferences({ symbols: isAll ? null : previousSymbols });
  }

  function describeSelection(): string {
    if (symbols === null) return t('coins.pickHint');
    if (symbols.length === 0) return t('coins.noneSelected');
    return formatCoinList(symbols);
  }

  return (
    <Screen>
      <StackHeader title={t('coins.title')} onBack={() => navigation.goBack()} />
      <View style={styles.controls}>
        <ListGroup>
          <ListRow
            icon={Coins}
            title={t('coins.all')}
            subtitle={t('coins.allHint')}
            trailing={
              <Switch label={t('coins.all')} value={symbols === null} onValueChange={setAllCoins} />
            }
          />
        </ListGroup>
        <SearchInput value={query} onChangeText={setQuery} placeholder={t('coins.search')} />
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {describeSelection()}
        </Text>
      </View>
      <Divider />
      <CoinChecklist symbols={symbols} query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
