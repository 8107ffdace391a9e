import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { DataStatusBanner } from '../status/DataStatusBanner';
import { Card } from '../ui/card/Card';
import { ErrorState } from '../ui/error-state/ErrorState';
import { Screen } from '../ui/screen/Screen';
import { Skeleton, SkeletonGroup } from '../ui/skeleton/Skeleton';
import { StackHeader } from '../ui/stack-header/StackHeader';

const SKELETON_TITLE_WIDTHS = [120, 96, 148, 108];

export function SettingsSubpage({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <StackHeader title={title} onBack={() => navigation.goBack()} />
      {/* `tabIndex` lets a hardware keyboard scroll a page that has no controls. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return (
      <>
        <DataStatusBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) return <ErrorState isOffline={!isOnline} onRetry={query.refetch} />;
  return (
    <SkeletonGroup style={styles.skeletons}>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.skeletonCard}>
          <Skeleton width={width} height={14} />
          <Skeleton height={10} />
          <Skeleton width="60%" height={10} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xl,
  },
  skeletons: { gap: spacing.xs },
  skeletonCard: { gap: spacing.sm, paddingVertical: spacing.md },
});
