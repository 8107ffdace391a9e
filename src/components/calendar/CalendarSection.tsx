import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsOutdated } from '../../hooks/useIsOutdated';
import type { Indicator } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { DataStatusBanner } from '../status/DataStatusBanner';
import { AsOfLabel } from '../ui/as-of-label/AsOfLabel';
import { Card } from '../ui/card/Card';
import { InfoButton } from '../ui/info-button/InfoButton';
import { InlineError } from '../ui/inline-error/InlineError';
import { SectionHeader } from '../ui/section-header/SectionHeader';
import { Text } from '../ui/text/Text';
import { CalendarSkeleton } from './CalendarSkeleton';
import { IndicatorList, type IndicatorTargetProps } from './IndicatorList';

interface CalendarSectionProps extends IndicatorTargetProps {
  query: UseQueryResult<Indicator[]>;
}

export function CalendarSection({ query, ...targetProps }: CalendarSectionProps) {
  const { t } = useTranslation('home', { keyPrefix: 'calendar' });
  const isOnline = useIsOnline();
  const isOutdated = useIsOutdated(query);
  const sectionRef = useRef<View>(null);

  function renderContent() {
    if (query.data === undefined) {
      if (!query.isError) return <CalendarSkeleton />;
      return (
        <Card>
          <InlineError message={t(isOnline ? 'loadFailed' : 'offline')} onRetry={query.refetch} />
        </Card>
      );
    }
    if (query.data.length === 0) {
      return (
        <Card style={styles.empty}>
          <Text variant="caption" color="textMuted" align="center">
            {t('notConfigured')}
          </Text>
        </Card>
      );
    }
    return (
      <IndicatorList
        indicators={query.data}
        onCollapse={() => targetProps.scrollToView(sectionRef.current)}
        {...targetProps}
      />
    );
  }

  return (
    <View ref={sectionRef} testID="calendar">
      <SectionHeader
        title={t('title')}
        trailing={
          <View style={styles.order}>
            {isOutdated ? (
              <AsOfLabel time={query.dataUpdatedAt} />
            ) : (
              <Text variant="caption" color="textMuted">
                {t('order')}
              </Text>
            )}
            <InfoButton title={t('title')} body={t('info')} />
          </View>
        }
      />
      {!isOutdated && (
        <DataStatusBanner query={query} sourceKinds={['calendar']} style={styles.banner} />
      )}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  order: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  banner: { marginBottom: spacing.xs },
  empty: { paddingVertical: spacing.xl },
});
