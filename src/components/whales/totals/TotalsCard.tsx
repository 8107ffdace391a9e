import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEffectiveWidth } from '../../../hooks/useEffectiveWidth';
import type { NotionalTotals, TotalsWindow } from '../../../services/api/types';
import { radii, spacing } from '../../../styles/tokens';
import { AsOfLabel } from '../../ui/as-of-label/AsOfLabel';
import { Card } from '../../ui/card/Card';
import { InfoButton } from '../../ui/info-button/InfoButton';
import { InlineError } from '../../ui/inline-error/InlineError';
import { SegmentedControl } from '../../ui/segmented-control/SegmentedControl';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton/Skeleton';
import { Text } from '../../ui/text/Text';

export type TotalsQuery = UseQueryResult<NotionalTotals[]>;

interface TotalsCardProps {
  query: TotalsQuery;
  initialWindow: TotalsWindow;
  explanation: string;
  /** The height of the content, which the loading state reserves. */
  contentHeight: number;
  getCaption: (totals: NotionalTotals) => string | undefined;
  renderContent: (totals: NotionalTotals) => ReactNode;
}

const WINDOWS = ['1h', '4h', '24h'] as const;
/** Below this width the caption does not fit beside the window selector. */
const NARROW_WIDTH = 360;

/** The frame of both totals cards: title, window selector, and loading, error and stale states. */
export function TotalsCard({
  query,
  initialWindow,
  explanation,
  contentHeight,
  getCaption,
  renderContent,
}: TotalsCardProps) {
  const { t } = useTranslation('whales');
  const [selectedWindow, setSelectedWindow] = useState(initialWindow);
  const totals = query.data?.find(({ window }) => window === selectedWindow);
  const isNarrow = useEffectiveWidth() < NARROW_WIDTH;
  const captionText = totals && getCaption(totals);
  const caption = captionText !== undefined && (
    <Text variant="micro" color="textMuted">
      {captionText}
    </Text>
  );

  function renderBody() {
    if (totals !== undefined) return renderContent(totals);
    if (!query.isPending)
      return <InlineError message={t('totals.loadFailed')} onRetry={query.refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton height={contentHeight} radius={radii.md} />
      </SkeletonGroup>
    );
  }

  return (
    <Card testID="totals-card" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.title}>
            <Text weight="semibold" role="heading" aria-level={2}>
              {t('totals.title')}
            </Text>
            <InfoButton title={t('totals.title')} body={explanation} />
          </View>
          {!isNarrow && caption}
          {totals && query.isError && <AsOfLabel time={query.dataUpdatedAt} />}
        </View>
        <SegmentedControl
          size="small"
          label={t('totals.windowLabel')}
          options={WINDOWS.map((value) => ({ value, label: t(`totals.windows.${value}`) }))}
          value={selectedWindow}
          onChange={setSelectedWindow}
        />
      </View>
      {renderBody()}
      {isNarrow && caption}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, marginHorizontal: spacing.md, paddingTop: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
