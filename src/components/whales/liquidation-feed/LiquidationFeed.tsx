import Zap from 'lucide-react-native/icons/zap';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiquidations } from '../../../hooks/useLiquidations';
import { useNotionalTotals } from '../../../hooks/useNotionalTotals';
import type { Liquidation } from '../../../services/api/types';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { EventFeed } from '../event-feed/EventFeed';
import { FeedFilters } from '../event-feed/FeedFilters';
import { LiquidationRow } from '../liquidation-row/LiquidationRow';
import { LiquidationTotalsCard } from '../totals/LiquidationTotalsCard';

interface LiquidationFeedProps {
  symbol: string | undefined;
  onShowOnChart: (liquidation: Liquidation) => void;
}

const SIDES = ['long', 'short'] as const;

export function LiquidationFeed({ symbol, onShowOnChart }: LiquidationFeedProps) {
  const { t } = useTranslation('whales');
  const [side, setSide] = useState<Liquidation['side']>();
  const feed = useLiquidations({ side, symbol });
  const totalsQuery = useNotionalTotals(symbol);
  const renderRow = useCallback(
    ({ item }: { item: Liquidation }) => (
      <LiquidationRow liquidation={item} onPress={onShowOnChart} />
    ),
    [onShowOnChart],
  );

  return (
    <EventFeed
      feed={feed}
      filterKey={side ?? 'all'}
      sourceKinds={['futuresTrades']}
      header={
        <>
          <LiquidationTotalsCard query={totalsQuery} />
          <FeedFilters options={SIDES} value={side} onChange={setSide} />
        </>
      }
      emptyState={
        <EmptyState
          icon={Zap}
          title={t('feed.noLiquidationsTitle')}
          message={t('feed.noLiquidationsMessage')}
        />
      }
      renderItem={renderRow}
      refetchHeader={totalsQuery.refetch}
    />
  );
}
