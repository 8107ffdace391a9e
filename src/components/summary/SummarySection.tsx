import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEffectiveWidth } from '../../hooks/useEffectiveWidth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsOutdated } from '../../hooks/useIsOutdated';
import { useSources } from '../../hooks/useSources';
import type { FigureSource, MarketSummary, SourceKind } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { Card } from '../ui/card/Card';
import { InlineError } from '../ui/inline-error/InlineError';
import { DominanceCard } from './DominanceCard';
import { FearGreedCard } from './FearGreedCard';
import type { FigureStatus } from './FigureCard';
import { KrwRateCard } from './KrwRateCard';
import { SourceCredits } from './SourceCredits';
import { SummarySkeleton } from './SummarySkeleton';

export const SUMMARY_SOURCE_KINDS: readonly SourceKind[] = ['fearGreed', 'dominance', 'krwRate'];
const MIN_TWO_COLUMN_WIDTH = 300;

export function SummarySection({ query }: { query: UseQueryResult<MarketSummary> }) {
  const { t } = useTranslation('home', { keyPrefix: 'summary' });
  const isOnline = useIsOnline();
  const isOutdated = useIsOutdated(query);
  const hasTwoColumns = useEffectiveWidth() >= MIN_TWO_COLUMN_WIDTH;
  const sourceStatuses = useSources().data?.items;
  const summary = query.data;

  if (summary === undefined) {
    if (!query.isError) return <SummarySkeleton />;
    return (
      <Card style={styles.error}>
        <InlineError message={t(isOnline ? 'loadFailed' : 'offline')} onRetry={query.refetch} />
      </Card>
    );
  }

  function getFigureStatus(kind: SourceKind, source: FigureSource | null): FigureStatus {
    const sourceStatus = sourceStatuses?.find((status) => status.kind === kind);
    return {
      source,
      isOutdated: isOutdated || sourceStatus?.isStale === true,
      isConfigured: sourceStatuses === undefined || sourceStatus !== undefined,
    };
  }

  return (
    <View testID="summary">
      <View style={[styles.cards, hasTwoColumns && styles.row]}>
        <View style={hasTwoColumns && styles.narrowColumn}>
          <FearGreedCard
            summary={summary}
            status={getFigureStatus('fearGreed', summary.fearGreedSource)}
          />
        </View>
        <View style={[styles.cards, hasTwoColumns && styles.wideColumn]}>
          <DominanceCard
            summary={summary}
            status={getFigureStatus('dominance', summary.dominanceSource)}
          />
          <KrwRateCard
            rate={summary.krwPerUsdt}
            status={getFigureStatus('krwRate', summary.krwPerUsdtSource)}
          />
        </View>
      </View>
      <SourceCredits summary={summary} showsUpdateTime={!isOutdated} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3 },
  error: { marginBottom: spacing.xs },
});
