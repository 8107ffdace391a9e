import Waves from 'lucide-react-native/icons/waves';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotionalTotals } from '../../../hooks/useNotionalTotals';
import { useWhaleTrades } from '../../../hooks/useWhaleTrades';
import type { Market, WhaleTrade } from '../../../services/api/types';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { EventFeed } from '../event-feed/EventFeed';
import { FeedFilters } from '../event-feed/FeedFilters';
import { TradeTotalsCard } from '../totals/TradeTotalsCard';
import { WhaleTradeSheet } from '../trade-sheet/WhaleTradeSheet';
import { WhaleRow } from '../whale-row/WhaleRow';

interface TradeFeedProps {
  symbol: string | undefined;
  onShowOnChart: (trade: WhaleTrade) => void;
}

const MARKETS = ['spot', 'futures'] as const;

const SOURCE_KINDS = {
  all: ['futuresTrades', 'spotTrades', 'openInterest'],
  futures: ['futuresTrades', 'openInterest'],
  spot: ['spotTrades'],
} as const;

export function TradeFeed({ symbol, onShowOnChart }: TradeFeedProps) {
  const { t } = useTranslation('whales');
  const [market, setMarket] = useState<Market>();
  const [pressedTrade, setPressedTrade] = useState<WhaleTrade | null>(null);
  const feed = useWhaleTrades({ market, symbol });
  const totalsQuery = useNotionalTotals(symbol);
  const renderRow = useCallback(
    ({ item }: { item: WhaleTrade }) => <WhaleRow trade={item} onPress={setPressedTrade} />,
    [],
  );

  return (
    <>
      <EventFeed
        feed={feed}
        filterKey={market ?? 'all'}
        sourceKinds={SOURCE_KINDS[market ?? 'all']}
        header={<TradeTotalsCard query={totalsQuery} />}
        filters={<FeedFilters options={MARKETS} value={market} onChange={setMarket} />}
        emptyState={
          <EmptyState
            icon={Waves}
            title={t('feed.noTradesTitle')}
            message={t('feed.noTradesMessage')}
          />
        }
        renderItem={renderRow}
        refetchHeader={totalsQuery.refetch}
      />
      <WhaleTradeSheet
        trade={feed.items.find(({ id }) => id === pressedTrade?.id) ?? pressedTrade}
        onClose={() => setPressedTrade(null)}
        onShowOnChart={onShowOnChart}
      />
    </>
  );
}
