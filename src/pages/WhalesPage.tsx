import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../components/ui/chip/Chip';
import { ChipRow } from '../components/ui/chip/ChipRow';
import { PageHeader } from '../components/ui/page-header/PageHeader';
import { Screen } from '../components/ui/screen/Screen';
import { SegmentedControl } from '../components/ui/segmented-control/SegmentedControl';
import { LiquidationFeed } from '../components/whales/liquidation-feed/LiquidationFeed';
import { TradeFeed } from '../components/whales/trade-feed/TradeFeed';
import type { PageProps } from '../navigation/routes';
import { getBaseAsset } from '../utils/symbols';

const SEGMENTS = ['trades', 'liquidations'] as const;

export function WhalesPage({ navigation, route }: PageProps<'Whales'>) {
  const { t } = useTranslation('whales');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('trades');
  const symbol = route.params?.symbol?.toUpperCase() || undefined;
  const Feed = segment === 'trades' ? TradeFeed : LiquidationFeed;

  const showOnChart = useCallback(
    (event: { symbol: string; time: number }) =>
      navigation.navigate('CoinDetail', { symbol: event.symbol, focusTime: event.time }),
    [navigation],
  );

  return (
    <Screen testID="whales-page">
      <PageHeader
        title={t('title')}
        trailing={
          <SegmentedControl
            label={t('segments.label')}
            options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        }
      />
      {symbol !== undefined && (
        <ChipRow>
          <Chip
            role="button"
            icon={X}
            label={t('symbolFilter.label', { coin: getBaseAsset(symbol) })}
            accessibilityHint={t('symbolFilter.clear')}
            isSelected
            onPress={() => navigation.setParams({ symbol: undefined })}
          />
        </ChipRow>
      )}
      <Feed key={symbol} symbol={symbol} onShowOnChart={showOnChart} />
    </Screen>
  );
}
