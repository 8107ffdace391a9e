import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWhaleTrades } from '../../../hooks/useWhaleTrades';
import { useAppNavigation } from '../../../navigation/routes';
import type { WhaleTrade } from '../../../services/api/types';
import { radii } from '../../../styles/tokens';
import { getBaseAsset } from '../../../utils/symbols';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';
import { InlineError } from '../../ui/inline-error/InlineError';
import { ListGroup } from '../../ui/list-group/ListGroup';
import { SectionHeader } from '../../ui/section-header/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton/Skeleton';
import { Text } from '../../ui/text/Text';
import { WhaleTradeSheet } from '../../whales/trade-sheet/WhaleTradeSheet';
import { WhaleRow } from '../../whales/whale-row/WhaleRow';

interface RecentWhalesProps {
  symbol: string;
  onShowOnChart: (time: number) => void;
}

const ROW_COUNT = 3;

export const RecentWhales = memo(function RecentWhales({
  symbol,
  onShowOnChart,
}: RecentWhalesProps) {
  const { t } = useTranslation('chart');
  const navigation = useAppNavigation();
  const { items, query } = useWhaleTrades({ symbol });
  const [openedTrade, setOpenedTrade] = useState<WhaleTrade | null>(null);

  function openWhalesTab(): void {
    navigation.navigate('WhalesTab', { screen: 'Whales', params: { symbol }, pop: true });
  }

  function renderRows() {
    if (items.length > 0) {
      return (
        <ListGroup>
          {items.slice(0, ROW_COUNT).map((trade) => (
            <WhaleRow key={trade.id} trade={trade} onPress={setOpenedTrade} />
          ))}
        </ListGroup>
      );
    }
    if (query.isError) return <InlineError message={t('markers.error')} onRetry={query.refetch} />;
    if (query.isPending) {
      return (
        <SkeletonGroup>
          <Skeleton height={60} radius={radii.md} />
        </SkeletonGroup>
      );
    }
    return (
      <Card>
        <Text variant="caption" color="textMuted" align="center">
          {t('whales.empty', { coin: getBaseAsset(symbol) })}
        </Text>
      </Card>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('whales.title')}
        trailing={<Button variant="text" label={t('whales.seeAll')} onPress={openWhalesTab} />}
      />
      {renderRows()}
      <WhaleTradeSheet
        // A pending trade receives its label while the sheet is open.
        trade={items.find(({ id }) => id === openedTrade?.id) ?? openedTrade}
        onClose={() => setOpenedTrade(null)}
        onShowOnChart={({ time }) => onShowOnChart(time)}
      />
    </View>
  );
});
