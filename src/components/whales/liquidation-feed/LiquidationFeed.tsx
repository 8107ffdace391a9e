import Zap from 'lucide-react-native/icons/zap';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiquidations } from '../../../hooks/useLiquidations';
import { useNotionalTotals } from '../../../hooks/useNotionalTotals';
import type { Liquidation } from '../../../services/api/types';
import { Chip } from '../../ui/chip/Chip';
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
  const [isLarge, setIsLarge] = useState(false);
  const feed = useLiquidations({ side, symbol, isLarge });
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
      filterKey={JSON.stringify([side, isLarge])}
      sourceKinds={['futuresTrades']}
      header={<LiquidationTotalsCard query={totalsQuery} />}
      filters={
        <FeedFilters options={SIDES} value={side} onChange={setSide}>
          <Chip
            role="checkbox"
            label={t('filters.large')}
            accessibilityHint={t('filters.largeHint')}
            isSelected={isLarge}
            onPress={() => setIsLarge(!isLarge)}
          />
        </FeedFilters>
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
