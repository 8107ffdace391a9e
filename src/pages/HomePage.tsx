import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CalendarSection } from '../components/calendar/CalendarSection';
import { NewsList, type NewsListRef } from '../components/news/NewsList';
import { ConnectionBadge } from '../components/status/ConnectionBadge';
import { DataStatusBanner } from '../components/status/DataStatusBanner';
import { RefusalBanner } from '../components/status/RefusalBanner';
import { SUMMARY_SOURCE_KINDS, SummarySection } from '../components/summary/SummarySection';
import { Logo } from '../components/ui/logo/Logo';
import { PageHeader } from '../components/ui/page-header/PageHeader';
import { Screen } from '../components/ui/screen/Screen';
import { useIndicators } from '../hooks/useIndicators';
import { useSummary } from '../hooks/useSummary';
import type { PageProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function HomePage({ navigation, route }: PageProps<'Home'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { query: summaryQuery, refusal } = useSummary();
  const indicatorsQuery = useIndicators();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<NewsListRef>(null);
  const sectionsRef = useRef<View>(null);
  useScrollToTop(listRef);

  function scrollToView(view: View | null): void {
    if (sectionsRef.current === null) return;
    view?.measureLayout(sectionsRef.current, (_left, top) =>
      listRef.current?.scrollToOffset({ offset: top - spacing.xs, animated: !isMotionReduced }),
    );
  }

  function refetchSections(): Promise<unknown> {
    return Promise.all([summaryQuery.refetch(), indicatorsQuery.refetch()]);
  }

  return (
    <Screen>
      <PageHeader
        title={t('appName')}
        leading={<Logo size={32} />}
        trailing={<ConnectionBadge />}
      />
      <NewsList ref={listRef} refetchSections={refetchSections}>
        <View ref={sectionsRef} collapsable={false} style={styles.sections}>
          <DataStatusBanner
            query={{
              dataUpdatedAt: summaryQuery.dataUpdatedAt,
              isError: summaryQuery.isError,
              refetch: () => queryClient.refetchQueries({ type: 'active' }),
            }}
            sourceKinds={SUMMARY_SOURCE_KINDS}
            style={styles.banner}
          />
          <RefusalBanner refusal={refusal} style={styles.banner} />
          <SummarySection query={summaryQuery} />
          <CalendarSection
            query={indicatorsQuery}
            targetCode={route.params?.indicatorCode}
            onTargetChange={(indicatorCode) => navigation.setParams({ indicatorCode })}
            scrollToView={scrollToView}
          />
        </View>
      </NewsList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  banner: { marginBottom: spacing.xs },
});
