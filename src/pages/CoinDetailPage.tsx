import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinHeader } from '../components/coin/header/CoinHeader';
import { CoinOverview } from '../components/coin/overview/CoinOverview';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { Screen } from '../components/ui/screen/Screen';
import { useTickers } from '../hooks/useTickers';
import { useLanguage } from '../i18n/i18n';
import type { PageProps } from '../navigation/routes';
import type { Ticker } from '../services/api/types';
import { getCoinName } from '../utils/coinSearch';
import { getBaseAsset } from '../utils/symbols';

export function CoinDetailPage({ navigation, route }: PageProps<'CoinDetail'>) {
  const { symbol, focusTime } = route.params;
  const { t } = useTranslation('chart');
  const language = useLanguage();
  const [scrolledSymbol, setScrolledSymbol] = useState<string | null>(null);
  const handleScrolledChange = useCallback(
    (isScrolled: boolean) => setScrolledSymbol(isScrolled ? symbol : null),
    [symbol],
  );

  // Selecting only the fixed fields keeps price updates from re-rendering the page.
  const selectInstrument = useCallback(
    (tickers: Ticker[]) => {
      const ticker = tickers.find((candidate) => candidate.symbol === symbol);
      if (ticker === undefined) return null;
      return { name: getCoinName(ticker, language), pricePrecision: ticker.pricePrecision };
    },
    [language, symbol],
  );
  const tickersQuery = useTickers(selectInstrument);
  const instrument = tickersQuery.data;
  // The tracked coins change hourly, so a cached list can lack the coin of a notification.
  const isUntracked = instrument === null && tickersQuery.isSuccess && !tickersQuery.isFetching;

  // From iOS 26 on, a swipe anywhere goes back by default, which would take over the chart's pan.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen testID="coin-detail-page">
      <CoinHeader
        symbol={symbol}
        name={instrument?.name}
        isScrolled={scrolledSymbol === symbol}
        onBack={navigation.goBack}
      />
      {isUntracked ? (
        <EmptyState
          icon={SearchX}
          title={t('untracked.title', { coin: getBaseAsset(symbol) })}
          message={t('untracked.message')}
          action={{
            label: t('untracked.action'),
            onPress: () => navigation.navigate('MarketsTab', { screen: 'Markets', pop: true }),
          }}
        />
      ) : (
        <CoinOverview
          key={symbol}
          symbol={symbol}
          focusTime={focusTime}
          pricePrecision={instrument?.pricePrecision}
          onScrolledChange={handleScrolledChange}
        />
      )}
    </Screen>
  );
}
