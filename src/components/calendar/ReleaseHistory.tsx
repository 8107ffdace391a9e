import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReleases } from '../../hooks/useIndicators';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsOutdated } from '../../hooks/useIsOutdated';
import type { Indicator } from '../../services/api/types';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AsOfLabel } from '../ui/as-of-label/AsOfLabel';
import { Divider } from '../ui/divider/Divider';
import { InfoButton } from '../ui/info-button/InfoButton';
import { InlineError } from '../ui/inline-error/InlineError';
import { Skeleton, SkeletonGroup } from '../ui/skeleton/Skeleton';
import { Text } from '../ui/text/Text';
import { ReleaseTable } from './ReleaseTable';

const SKELETON_ROW_COUNT = 12;

/** The expanded part of an indicator card. */
export const ReleaseHistory = memo(function ReleaseHistory({
  indicator,
}: {
  indicator: Indicator;
}) {
  const { t } = useTranslation('home');
  const query = useReleases(indicator);
  const isOnline = useIsOnline();
  const isOutdated = useIsOutdated(query) && !query.isPlaceholderData;

  function renderContent() {
    if (query.data === undefined) {
      return query.isError ? (
        <View style={styles.message}>
          <InlineError
            message={t(isOnline ? 'releases.loadFailed' : 'releases.offline')}
            onRetry={query.refetch}
          />
        </View>
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Skeleton key={index} height={20} />
          ))}
        </SkeletonGroup>
      );
    }
    if (query.data.length === 0) {
      return (
        <Text variant="caption" color="textMuted" align="center" style={styles.message}>
          {t('releases.empty')}
        </Text>
      );
    }
    return <ReleaseTable indicator={indicator} records={query.data} />;
  }

  return (
    <>
      <Divider />
      {renderContent()}
      <Divider />
      <View style={styles.footer}>
        <View style={styles.notes}>
          <Text variant="micro" color="textMuted">
            {t('releases.footnote')}
          </Text>
          {isOutdated && <AsOfLabel time={query.dataUpdatedAt} />}
        </View>
        <InfoButton
          title={t(`indicatorNames.${indicator.code}`)}
          body={`${t(`indicatorDescriptions.${indicator.code}`)}\n\n${t('releases.info')}`}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  message: { padding: spacing.md },
  skeleton: { gap: spacing.xl, padding: spacing.sm },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xxs,
  },
  notes: { flex: 1 },
});
